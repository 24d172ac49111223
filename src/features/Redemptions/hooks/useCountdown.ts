import {useSelector} from 'react-redux';
import {useRemainingSeconds} from '@/shared/hooks/useRemainingSeconds';
import {selectClockOffsetMs} from '../reducers/issuedCodesSlice';

/** The whole seconds until `expiresAt` on the server's clock. Renders its caller every second. */
export function useCountdown(expiresAt: string): number {
  return useRemainingSeconds(
    Date.parse(expiresAt) - useSelector(selectClockOffsetMs),
  );
}
