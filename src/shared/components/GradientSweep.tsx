import {LinearGradient} from 'expo-linear-gradient';
import {useEffect, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useUnistyles} from 'react-native-unistyles';
import {styles} from '../styles/Skeleton.styles';

const SWEEP_DURATION_MS = 1200;

/** With reduced motion Reanimated jumps to the end value, which lies outside the skeleton. */
export function GradientSweep(): ReactElement {
  const {colors} = useUnistyles().theme;
  const distance = useWindowDimensions().width * 1.5;
  const progress = useSharedValue(0);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{translateX: progress.get() * distance}],
  }));

  useEffect(
    () =>
      progress.set(
        withRepeat(withTiming(1, {duration: SWEEP_DURATION_MS}), -1),
      ),
    [progress],
  );

  return (
    <Animated.View style={[styles.sweep, sweepStyle]}>
      <LinearGradient
        colors={[
          colors.skeletonSweepEdge,
          colors.skeletonSweep,
          colors.skeletonSweepEdge,
        ]}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 0}}
        style={{flex: 1}}
      />
    </Animated.View>
  );
}
