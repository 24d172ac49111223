import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useUnistyles} from 'react-native-unistyles';
import {styles} from '../styles/ZigzagEdge.styles';

const TOOTH_WIDTH = 20;
const TOOTH_HEIGHT = 8;
/** Enough for the widest screen. */
const TOOTH_COUNT = 70;
const TEETH =
  `l${TOOTH_WIDTH / 2} ${TOOTH_HEIGHT}l${TOOTH_WIDTH / 2} ${-TOOTH_HEIGHT}`.repeat(
    TOOTH_COUNT,
  );

/** Cuts teeth into the lower edge of its parent, in the colour of the surface below. */
export function ZigzagEdge(): ReactElement {
  const {theme} = useUnistyles();

  return (
    <View aria-hidden style={styles.edge}>
      <Svg width="100%" height={TOOTH_HEIGHT + 2}>
        <Path
          d={`M0 0${TEETH}V${TOOTH_HEIGHT + 2}H0Z`}
          fill={theme.colors.surface}
        />
      </Svg>
    </View>
  );
}
