import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useContentInsets} from '../hooks/useContentInsets';
import {styles} from '../styles/Screen.styles';
import {AppText} from './AppText';
import {BackButton} from './BackButton';
import {OfflineBanner} from './OfflineBanner';

interface ScreenProps {
  children: ReactNode;
  title?: string;
  /** `tab` has a large title, `stack` a back button and `modal` a close button. */
  kind?: 'tab' | 'stack' | 'modal';
  /** Stands at the right of the title. */
  headerAccessory?: ReactNode;
  /** The `updatedAt` of the screen's query. A screen without it shows no offline banner. */
  updatedAt?: number;
  background?: 'background' | 'surface';
}

/** The frame of a screen: safe area, offline banner and header, shortened by the keyboard. */
export function Screen({
  children,
  title,
  kind = 'stack',
  headerAccessory,
  updatedAt,
  background = 'background',
}: ScreenProps): ReactElement {
  const insets = useContentInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={styles.screen(background, insets.top)}>
      <View style={styles.top}>
        {updatedAt !== undefined && <OfflineBanner updatedAt={updatedAt} />}
        <View style={styles.header}>
          <View style={styles.titleGroup}>
            {kind !== 'tab' && <BackButton isModal={kind === 'modal'} />}
            {title !== undefined && (
              <AppText
                variant={kind === 'tab' ? 'display' : 'title'}
                role="heading"
                numberOfLines={2}
                style={styles.title}>
                {title}
              </AppText>
            )}
          </View>
          {headerAccessory}
        </View>
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}
