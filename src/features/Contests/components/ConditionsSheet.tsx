import type {PublicContest} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/shared/components/AppText';
import {AttributeList, AttributeRow} from '@/shared/components/AttributeList';
import {Sheet} from '@/shared/components/Sheet';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {describeEligibility} from '../utils/describeEligibility';

const GENERAL_TERMS = [
  'free',
  'draw',
  'contact',
  'privacy',
  'sponsors',
] as const;

export function ConditionsSheet({
  contest,
  onClose,
}: {
  contest: PublicContest;
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatTime} = useFormatters();

  return (
    <Sheet title={t('contests.conditions')} onClose={onClose}>
      {contest.conditions !== '' && <AppText>{contest.conditions}</AppText>}
      <AttributeList>
        <AttributeRow
          icon="account-check-outline"
          label={t('contests.eligibility.label')}
          value={describeEligibility(contest.eligibleBirthYears, t)}
        />
        <AttributeRow
          icon="calendar-clock-outline"
          label={t('contests.deadline')}
          value={`${formatDate(contest.endsAt)}, ${formatTime(contest.endsAt)}`}
        />
        <AttributeRow
          icon="trophy-outline"
          label={t('contests.draw')}
          value={formatDate(contest.drawAt)}
        />
      </AttributeList>
      <AppText variant="cardTitle" role="heading">
        {t('contests.generalTerms.title')}
      </AppText>
      {GENERAL_TERMS.map(term => (
        <AppText key={term} color="textSecondary">
          {t(`contests.generalTerms.${term}`)}
        </AppText>
      ))}
    </Sheet>
  );
}
