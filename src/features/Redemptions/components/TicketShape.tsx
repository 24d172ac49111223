import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {useUnistyles} from 'react-native-unistyles';
import {styles} from '../styles/TicketShape.styles';

const NOTCH_RADIUS = 14;
/** The notch plus one point at each end, which overlaps the neighbouring part to avoid a seam. */
const PERFORATION_HEIGHT = 2 * NOTCH_RADIUS + 2;
const NOTCH_WIDTH = 24;
const NOTCH_PATH = `M0 0v1a${NOTCH_RADIUS} ${NOTCH_RADIUS} 0 0 1 0 ${2 * NOTCH_RADIUS}v1H${NOTCH_WIDTH}V0Z`;

const TOOTH_COUNT = 20;
const TOOTH_HEIGHT = 8;
const ZIGZAG_PATH = `M0 0v1${`l1 ${TOOTH_HEIGHT}l1 ${-TOOTH_HEIGHT}`.repeat(TOOTH_COUNT)}V0Z`;

function Notch({isMirrored = false}: {isMirrored?: boolean}): ReactElement {
  const {colors} = useUnistyles().theme;
  return (
    <Svg width={NOTCH_WIDTH} height={PERFORATION_HEIGHT}>
      <Path
        d={NOTCH_PATH}
        fill={colors.surface}
        transform={
          isMirrored ? `translate(${NOTCH_WIDTH} 0) scale(-1 1)` : undefined
        }
      />
    </Svg>
  );
}

interface TicketShapeProps {
  children: ReactNode;
  /** The content below the perforation. */
  footer: ReactNode;
}

/** The ticket's outline. It is assembled from strips, so that it grows with its content. */
export function TicketShape({
  children,
  footer,
}: TicketShapeProps): ReactElement {
  const {colors} = useUnistyles().theme;

  return (
    <View>
      <View style={styles.body}>{children}</View>
      <View aria-hidden style={styles.perforation}>
        <Notch />
        <View style={styles.perforationLine}>
          <Svg width="100%" height={2}>
            <Line
              x1={0}
              y1={1}
              x2="100%"
              y2={1}
              stroke={colors.borderControl}
              strokeOpacity={0.6}
              strokeWidth={2}
              strokeDasharray="6 6"
            />
          </Svg>
        </View>
        <Notch isMirrored />
      </View>
      <View style={styles.footer}>{footer}</View>
      <View aria-hidden style={styles.zigzag}>
        <Svg
          width="100%"
          height={TOOTH_HEIGHT + 1}
          viewBox={`0 0 ${2 * TOOTH_COUNT} ${TOOTH_HEIGHT + 1}`}
          preserveAspectRatio="none">
          <Path d={ZIGZAG_PATH} fill={colors.surface} />
        </Svg>
      </View>
    </View>
  );
}
