import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const PRESS_TIMING = {duration: 100};

interface PressableSurfaceProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Positions the surface in its parent, for example with `flex`. It must not depend on the theme. */
  containerStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shrinks while pressed, or fades with reduced motion. */
export function PressableSurface({
  containerStyle,
  role = 'button',
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? {opacity: 1 - 0.3 * pressProgress.get()}
      : {transform: [{scale: 1 - 0.03 * pressProgress.get()}]},
  );

  return (
    <Animated.View style={[containerStyle, feedbackStyle]}>
      <Pressable
        role={role}
        onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
        onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
        {...pressableProps}
      />
    </Animated.View>
  );
}
