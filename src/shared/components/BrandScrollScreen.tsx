import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {styles} from '../styles/BrandScrollScreen.styles';
import {Stripes} from './Stripes';

interface BrandScrollScreenProps extends Pick<
  ScrollViewProps,
  'refreshControl'
> {
  /** Starts with a `BrandHeader`. */
  children: ReactNode;
  background?: 'background' | 'surface';
}

/** A scrolling screen that stays blue behind the status bar and when it is pulled down. */
export function BrandScrollScreen({
  children,
  background = 'background',
  refreshControl,
}: BrandScrollScreenProps): ReactElement {
  const {top} = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen(background)}>
      <View style={styles.overscrollBackdrop} />
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        refreshControl={refreshControl}>
        <View style={styles.content(background)}>{children}</View>
      </ScrollView>
      <View style={styles.statusBarBackdrop(top)}>
        <Stripes />
      </View>
    </KeyboardAvoidingView>
  );
}
