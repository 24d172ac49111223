import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '@/shared/components/AppText';
import {Icon} from '@/shared/components/Icon';
import {styles} from '../styles/PollResultRow.styles';

const GROWTH_TIMING = {duration: 500};
const STAGGER_MS = 60;

interface PollResultRowProps {
  label: string;
  percentage: number;
  isOwnVote: boolean;
  index: number;
}

export function PollResultRow({
  label,
  percentage,
  isOwnVote,
  index,
}: PollResultRowProps): ReactElement {
  const {t} = useTranslation();
  const barPercentage = useSharedValue(0);
  const barStyle = useAnimatedStyle(() => ({width: `${barPercentage.get()}%`}));
  const color = isOwnVote ? 'primaryText' : 'textPrimary';

  useEffect(
    () =>
      barPercentage.set(
        withDelay(index * STAGGER_MS, withTiming(percentage, GROWTH_TIMING)),
      ),
    [barPercentage, index, percentage],
  );

  return (
    <View
      accessible
      role="listitem"
      aria-label={t(isOwnVote ? 'polls.ownResult' : 'polls.result', {
        label,
        percentage,
      })}
      style={styles.result}>
      <View style={styles.header}>
        <AppText
          variant={isOwnVote ? 'bodyStrong' : 'bodyMedium'}
          color={color}
          style={styles.label}>
          {label}
        </AppText>
        {isOwnVote && (
          <Icon name="check-circle" size={18} color="primaryText" />
        )}
        <AppText variant="cardTitle" color={color} style={styles.percentage}>
          {t('polls.percentage', {percentage})}
        </AppText>
      </View>
      <View style={styles.track}>
        <Animated.View style={barStyle}>
          <View style={styles.bar(isOwnVote)} />
        </Animated.View>
      </View>
    </View>
  );
}
