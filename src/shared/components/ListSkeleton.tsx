import {LinearGradient} from 'expo-linear-gradient';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useUnistyles} from 'react-native-unistyles';
import {styles} from '../styles/ListSkeleton.styles';
import {Logo} from './Logo';

const SWEEP_DURATION_MS = 1200;

/** The shape of the awaited cards: with a cover, with a thumbnail, or text only. */
export type SkeletonVariant = 'cover' | 'compact' | 'text';

/** With reduced motion Reanimated jumps to the end value, which lies outside the card. */
function GradientSweep(): ReactElement {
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

function SkeletonCard({variant}: {variant: SkeletonVariant}): ReactElement {
  return (
    <View style={[styles.card, variant === 'compact' && styles.row]}>
      {variant === 'cover' && (
        <View style={styles.cover}>
          <View style={styles.logo}>
            <Logo size={72} variant="muted" />
          </View>
        </View>
      )}
      {variant === 'compact' && <View style={styles.thumbnail} />}
      <View style={styles.lines}>
        <View style={styles.line('66%', 16)} />
        {variant === 'text' && (
          <>
            <View style={styles.line('100%', 12)} />
            <View style={styles.line('90%', 12)} />
          </>
        )}
        <View style={styles.line('38%', 12)} />
      </View>
      <GradientSweep />
    </View>
  );
}

/** Placeholder cards with the screen's horizontal padding, one for each of `cards`. */
export function ListSkeleton({
  cards,
}: {
  cards: SkeletonVariant[];
}): ReactElement {
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      {cards.map((variant, index) => (
        <SkeletonCard key={index} variant={variant} />
      ))}
    </View>
  );
}
