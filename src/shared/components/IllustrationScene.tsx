import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IllustrationName} from '../res/illustrations';
import {styles} from '../styles/IllustrationScene.styles';
import {Illustration} from './Illustration';

export interface IllustrationSceneProps {
  illustration: IllustrationName;
  /** Smaller objects at the lower left and the lower right. */
  accents?: [IllustrationName, IllustrationName];
  size: number;
}

export function IllustrationScene({
  illustration,
  accents,
  size,
}: IllustrationSceneProps): ReactElement {
  return (
    <View style={styles.outerDisc(size)}>
      <View style={styles.innerDisc}>
        <Illustration
          name={illustration}
          size={size * 0.58}
          style={styles.subject}
        />
      </View>
      <Illustration name="sparkles" size={size * 0.2} style={styles.sparkles} />
      {accents && (
        <>
          <Illustration
            name={accents[0]}
            size={size * 0.28}
            style={styles.leftAccent}
          />
          <Illustration
            name={accents[1]}
            size={size * 0.32}
            style={styles.rightAccent}
          />
        </>
      )}
    </View>
  );
}
