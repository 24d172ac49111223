import type {PollResults, PublicPoll} from '@zuckerl/contracts';
import {useTranslation} from 'react-i18next';
import type {QueryState} from '@/shared/api/queryState';
import {useApiQuery} from '@/shared/api/useApiQuery';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useSession} from '@/shared/session/useSession';
import {getRemainingTime} from '@/shared/utils/getRemainingTime';
import {hasPollClosed} from '../utils/hasPollClosed';
import {usePollClock} from './usePollClock';

interface PollState {
  hasClosed: boolean;
  hasVoted: boolean;
  /** "Closes in 2 days" or "Closed on 9 Jan". */
  deadlineLabel: string;
  /** Loads only for a signed-in user who has voted, or once the poll has closed. */
  resultsQuery: QueryState<PollResults>;
}

export function usePollState(poll: PublicPoll): PollState {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {isSignedIn} = useSession();
  const currentTime = usePollClock([poll]);
  const hasClosed = hasPollClosed(poll, currentTime);
  const resultsQuery = useApiQuery(
    'getPollResults',
    {pollId: poll.id},
    {enabled: isSignedIn && (hasClosed || poll.votedOptionId !== null)},
  );
  const {unit, count} = getRemainingTime(poll.closesAt, currentTime);

  return {
    hasClosed,
    // The response to a vote fills the results before the list has reloaded.
    hasVoted: Boolean(poll.votedOptionId ?? resultsQuery.data?.votedOptionId),
    deadlineLabel: hasClosed
      ? t('polls.closedOn', {date: formatShortDate(poll.closesAt)})
      : t(`polls.closesIn.${unit}`, {count}),
    resultsQuery,
  };
}
