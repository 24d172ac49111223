import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useUnistyles} from 'react-native-unistyles';
import {styles} from '../styles/Stripes.styles';
import type {ColorName} from '../styles/themes';

export const STRIPE_PERIOD = 80;

/** Larger than any screen, so that the pattern needs no measurement. */
const PATTERN_SIZE = 1400;
const SKEW_OFFSET = Math.round(PATTERN_SIZE * Math.tan((24 * Math.PI) / 180));
const STRIPE_COUNT = Math.ceil((PATTERN_SIZE + SKEW_OFFSET) / STRIPE_PERIOD);
const STRIPE_PATH = Array.from(
  {length: STRIPE_COUNT},
  (_, index) =>
    `M${index * STRIPE_PERIOD} 0h${STRIPE_PERIOD / 2}l${-SKEW_OFFSET} ${PATTERN_SIZE}h${-STRIPE_PERIOD / 2}Z`,
).join('');

/** Fills its parent with the brand's diagonal stripes. */
export function Stripes({
  color = 'brandStripe',
}: {
  color?: ColorName;
}): ReactElement {
  const {theme} = useUnistyles();

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%">
        <Path d={STRIPE_PATH} fill={theme.colors[color]} />
      </Svg>
    </View>
  );
}
