import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {useUnistyles} from 'react-native-unistyles';
import {Illustration} from '@/shared/components/Illustration';
import {styles} from '../styles/TicketOutcome.styles';

const SCALE_SPRING = {damping: 14, stiffness: 180, mass: 1};

export function SuccessMark({size}: {size: number}): ReactElement {
  const {colors} = useUnistyles().theme;
  const scale = useSharedValue(0.3);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  useEffect(() => scale.set(withSpring(1, SCALE_SPRING)), [scale]);

  return (
    <View aria-hidden style={styles.successDisc(size)}>
      <Animated.View style={scaleStyle}>
        <Svg width={size * 0.7} height={size * 0.7} viewBox="0 0 112 112">
          <Circle cx={56} cy={56} r={56} fill={colors.success} />
          <Path
            d="M33 58l16 16l31-35"
            fill="none"
            stroke={colors.surface}
            strokeWidth={10}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
      <Illustration
        name="sparkles"
        size={size * 0.34}
        style={styles.sparkles}
      />
      <Illustration name="candy" size={size * 0.36} style={styles.candy} />
    </View>
  );
}
