import {addMilliseconds} from 'date-fns/addMilliseconds';
import {millisecondsInMinute} from 'date-fns/constants';
import {useSelector} from 'react-redux';
import {useCurrentTime} from '@/shared/hooks/useCurrentTime';
import {selectClockOffsetMs} from '../reducers/issuedCodesSlice';

/** The server's time. It advances every minute and at each of `deadlines` (ISO instants). */
export function useServerTime(deadlines: string[]): Date {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const phoneTime = useCurrentTime(
    millisecondsInMinute,
    deadlines.map(deadline =>
      addMilliseconds(deadline, -clockOffsetMs).toISOString(),
    ),
  );
  return addMilliseconds(phoneTime, clockOffsetMs);
}
