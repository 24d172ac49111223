import type {RedemptionStatus} from '@zuckerl/contracts';
import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {STRIPE_PERIOD, Stripes} from '@/shared/components/Stripes';
import {styles} from '../styles/TicketBackdrop.styles';

const STRIPE_TIMING = {duration: 4000, easing: Easing.linear};
const FADE_TIMING = {duration: 300, reduceMotion: ReduceMotion.Never};

/** Blue stripes that move while the code is active, which a screenshot cannot imitate; green once used. */
export function TicketBackdrop({
  status,
}: {
  status: RedemptionStatus;
}): ReactElement {
  const stripeOffset = useSharedValue(0);
  const stripeStyle = useAnimatedStyle(() => ({
    transform: [{translateX: stripeOffset.get()}],
  }));
  const successStyle = useAnimatedStyle(() => ({
    opacity: withTiming(status === 'used' ? 1 : 0, FADE_TIMING),
  }));

  useEffect(() => {
    if (status === 'active') {
      stripeOffset.set(
        withRepeat(withTiming(STRIPE_PERIOD, STRIPE_TIMING), -1),
      );
    }
    return () => cancelAnimation(stripeOffset);
  }, [status, stripeOffset]);

  return (
    <View aria-hidden style={styles.backdrop}>
      <Animated.View
        style={[StyleSheet.absoluteFill, {left: -STRIPE_PERIOD}, stripeStyle]}>
        <Stripes />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, successStyle]}>
        <View style={styles.success}>
          <Stripes color="successStripe" />
        </View>
      </Animated.View>
    </View>
  );
}
