import {getContestStatus, type PublicContest} from '@zuckerl/contracts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Tag} from '@/shared/components/Tag';
import {getRemainingTime} from '@/shared/utils/getRemainingTime';

interface ContestTagsProps {
  contest: PublicContest;
  currentTime: Date;
}

/** The tags that a card and the detail screen share, for a `TagRow`: early access, and the time left or else the status. */
export function ContestTags({
  contest,
  currentTime,
}: ContestTagsProps): ReactElement {
  const {t} = useTranslation();
  const status = getContestStatus(contest, currentTime);
  const {unit, count} = getRemainingTime(contest.endsAt, currentTime);

  return (
    <>
      {contest.isEarlyAccess && (
        <Tag
          tone="inverse"
          icon="lightning-bolt"
          label={t('common.earlyAccess')}
        />
      )}
      {status === 'open' ? (
        <Tag tone="primary" label={t(`contests.timeLeft.${unit}`, {count})} />
      ) : (
        <Tag label={t(`contests.statuses.${status}`)} />
      )}
    </>
  );
}
