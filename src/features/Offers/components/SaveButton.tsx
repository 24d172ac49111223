import type {OfferSummary} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {Icon} from '@/shared/components/Icon';
import {PressableSurface} from '@/shared/components/PressableSurface';
import {styles} from '@/shared/styles/IconButton.styles';
import {MIN_TOUCH_TARGET} from '@/shared/styles/themes';
import {useSaveToggle} from '../hooks/useSaveToggle';

const PULSE_SCALE = 1.25;
const HALF_PULSE_TIMING = {duration: 120};

export function SaveButton({
  offer,
  size = 36,
}: {
  offer: OfferSummary;
  size?: number;
}): ReactElement {
  const {t} = useTranslation();
  const {isSaved, toggleSaved} = useSaveToggle(offer);
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));

  function toggleWithPulse(): void {
    if (!isSaved) {
      scale.set(
        withSequence(
          withTiming(PULSE_SCALE, HALF_PULSE_TIMING),
          withTiming(1, HALF_PULSE_TIMING),
        ),
      );
    }
    toggleSaved();
  }

  return (
    <PressableSurface
      role="switch"
      aria-label={t('offers.saved.toggle', {title: offer.title})}
      aria-checked={isSaved}
      hitSlop={(MIN_TOUCH_TARGET - size) / 2}
      onPress={toggleWithPulse}
      style={styles.button(size, 'surface')}>
      <Animated.View style={pulseStyle}>
        <Icon
          name={isSaved ? 'heart' : 'heart-outline'}
          color={isSaved ? 'danger' : 'textPrimary'}
        />
      </Animated.View>
    </PressableSurface>
  );
}
