import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IllustrationName} from '../res/illustrations';
import {styles} from '../styles/RingedIllustration.styles';
import {Illustration} from './Illustration';

interface RingedIllustrationProps {
  name: IllustrationName;
  palette: 'polls' | 'trends';
  /** The diameter of the disc. */
  size: number;
}

/** The ring diameters, as multiples of the disc's. */
const RING_SCALES = [1.75, 2.7];

/** An illustration on a disc. The rings overflow the disc, so the parent must clip them. */
export function RingedIllustration({
  name,
  palette,
  size,
}: RingedIllustrationProps): ReactElement {
  return (
    <View style={styles.disc(size, `${palette}Disc`)}>
      {RING_SCALES.map(scale => (
        <View key={scale} style={styles.ring(size * scale, `${palette}Ring`)} />
      ))}
      <Illustration name={name} size={size * 0.8} />
    </View>
  );
}
