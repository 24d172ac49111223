import type {PublicContest} from '@zuckerl/contracts';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AttributeList, AttributeRow} from '@/shared/components/AttributeList';
import {TextButton} from '@/shared/components/TextButton';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {styles} from '../styles/ContestAttributes.styles';
import {describeEligibility} from '../utils/describeEligibility';
import {ConditionsSheet} from './ConditionsSheet';

export function ContestAttributes({
  contest,
}: {
  contest: PublicContest;
}): ReactElement {
  const {t} = useTranslation();
  const {formatShortDate, formatTime} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <AttributeList>
        <AttributeRow
          icon="gift-outline"
          label={t('contests.prize')}
          value={contest.prize}
        />
        <AttributeRow
          icon="calendar-clock-outline"
          label={t('contests.deadline')}
          value={t('contests.deadlineAndDraw', {
            endDate: formatShortDate(contest.endsAt),
            endTime: formatTime(contest.endsAt),
            drawDate: formatShortDate(contest.drawAt),
          })}
        />
        <AttributeRow
          icon="account-check-outline"
          label={t('contests.conditions')}
          value={describeEligibility(contest.eligibleBirthYears, t)}
        />
        <View style={styles.conditionsLink}>
          <TextButton
            label={t('contests.fullConditions')}
            trailingIcon="chevron-right"
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      </AttributeList>
      {isSheetOpen && (
        <ConditionsSheet
          contest={contest}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
