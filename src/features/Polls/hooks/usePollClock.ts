import type {Poll} from '@zuckerl/contracts';
import {millisecondsInMinute} from 'date-fns/constants';
import {useCurrentTime} from '@/shared/hooks/useCurrentTime';

/** The current time. It advances every minute, and when one of `polls` closes. */
export function usePollClock(polls: Poll[]): Date {
  return useCurrentTime(
    millisecondsInMinute,
    polls.map(poll => poll.closesAt),
  );
}
