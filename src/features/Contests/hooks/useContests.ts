import {getContestStatus, type PublicContest} from '@zuckerl/contracts';
import type {QueryState} from '@/shared/api/queryState';
import {usePagedQuery, type PagedQueryState} from '@/shared/api/usePagedQuery';
import {usePreference} from '@/shared/preferences/usePreference';
import {useContestClock} from './useContestClock';

/** The nationwide contests and those of the selected city. */
export function useContests(): PagedQueryState<PublicContest> {
  return usePagedQuery('listContests', {cityId: usePreference('cityId')});
}

export function useOpenContests(): QueryState<PublicContest[]> {
  const query = useContests();
  const currentTime = useContestClock(query.data ?? []);

  return {
    ...query,
    data: query.data?.filter(
      contest => getContestStatus(contest, currentTime) === 'open',
    ),
  };
}
