import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {styles} from '../styles/FlexibleScene.styles';
import {
  IllustrationScene,
  type IllustrationSceneProps,
} from './IllustrationScene';

const MIN_SCENE_SIZE = 72;

export type FlexibleSceneProps = Omit<IllustrationSceneProps, 'size'>;

/** Takes only the free height of its column, so that it never pushes text or a button out of view. */
export function FlexibleScene(sceneProps: FlexibleSceneProps): ReactElement {
  const [size, setSize] = useState(0);

  return (
    <View
      style={styles.slot}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout.height)}>
      {size >= MIN_SCENE_SIZE && (
        <View style={styles.scene}>
          <IllustrationScene {...sceneProps} size={size} />
        </View>
      )}
    </View>
  );
}
