import type {ReactElement} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {useIsSmallScreen} from '../hooks/useIsSmallScreen';
import {styles} from '../styles/StatusMessage.styles';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {FlexibleScene, type FlexibleSceneProps} from './FlexibleScene';

export interface StatusMessageProps
  extends FlexibleSceneProps, Pick<ScrollViewProps, 'refreshControl'> {
  title: string;
  description: string;
  action?: ButtonProps;
}

/** Fills a screen's content area with an empty, error, guest or not-found state. */
export function StatusMessage({
  title,
  description,
  action,
  refreshControl,
  ...sceneProps
}: StatusMessageProps): ReactElement {
  const isSmallScreen = useIsSmallScreen();

  return (
    <ScrollView
      contentContainerStyle={styles.content(isSmallScreen)}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      <FlexibleScene {...sceneProps} />
      <View style={styles.text}>
        <AppText
          variant={isSmallScreen ? 'heading' : 'title'}
          role="heading"
          isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.description}>
          {description}
        </AppText>
      </View>
      {action && <Button {...action} containerStyle={styles.action} />}
    </ScrollView>
  );
}
