import {useEffect, type ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {styles} from '../styles/TicketFooter.styles';

const HALF_PERIOD_TIMING = {duration: 500};

/** A dot that pulses once a second. */
export function LiveIndicator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.25, HALF_PERIOD_TIMING), -1, true));
    }
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View style={styles.liveDot} />
    </Animated.View>
  );
}
