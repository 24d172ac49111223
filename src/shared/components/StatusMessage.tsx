import type {ReactElement} from 'react';
import {ScrollView, View, type ScrollViewProps} from 'react-native';
import {styles} from '../styles/StatusMessage.styles';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {
  IllustrationScene,
  type IllustrationSceneProps,
} from './IllustrationScene';

export interface StatusMessageProps
  extends IllustrationSceneProps, Pick<ScrollViewProps, 'refreshControl'> {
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
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}>
      <IllustrationScene {...sceneProps} />
      <View style={styles.text}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {description}
        </AppText>
      </View>
      {action && <Button {...action} containerStyle={styles.action} />}
    </ScrollView>
  );
}
