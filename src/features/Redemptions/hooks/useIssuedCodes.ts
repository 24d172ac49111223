import type {Redemption} from '@zuckerl/contracts';
import {useSelector} from 'react-redux';
import {selectIssuedCodes} from '../reducers/issuedCodesSlice';
import {getCurrentStatus} from '../utils/getCurrentStatus';
import {useServerTime} from './useServerTime';

interface IssuedCodes {
  /** Newest first, each with its current status. */
  codes: Redemption[];
  activeCode: Redemption | undefined;
}

/** The codes stored on this phone: those of `offerId`, or else all. */
export function useIssuedCodes(offerId?: string): IssuedCodes {
  const storedCodes = useSelector(selectIssuedCodes).filter(
    code => offerId === undefined || code.offerId === offerId,
  );
  const serverTime = useServerTime(storedCodes.map(code => code.expiresAt));
  const codes = storedCodes.map(code => ({
    ...code,
    status: getCurrentStatus(code, serverTime),
  }));
  return {codes, activeCode: codes.find(code => code.status === 'active')};
}
