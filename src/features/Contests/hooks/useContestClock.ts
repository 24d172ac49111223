import type {Contest} from '@zuckerl/contracts';
import {millisecondsInMinute} from 'date-fns/constants';
import {useCurrentTime} from '@/shared/hooks/useCurrentTime';

/** The current time. It advances every minute, and when one of `contests` starts or ends. */
export function useContestClock(contests: Contest[]): Date {
  return useCurrentTime(
    millisecondsInMinute,
    contests.flatMap(({startsAt, endsAt}) => [startsAt, endsAt]),
  );
}
