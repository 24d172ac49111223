import {useEffect} from 'react';
import {useInvalidateQueries} from '@/shared/api/useInvalidateQueries';
import {useIssuedCodes} from './useIssuedCodes';
import {useRedemptionList} from './useRedemptionList';

/** The user's used and active codes for an offer. `serverCount` is that number as last loaded. */
export function useConsumedCodeCount(offerId: string, serverCount = 0): number {
  const invalidateQueries = useInvalidateQueries();
  const storedCount = useIssuedCodes(offerId).codes.filter(
    code => code.status !== 'expired',
  ).length;
  const consumedCount = Math.max(serverCount, storedCount);
  const unmatchedCount = consumedCount - storedCount;

  useRedemptionList({enabled: consumedCount > 0});

  // A counted code that is not stored here may have just expired, or be active on another phone.
  useEffect(() => {
    if (unmatchedCount > 0) {
      void invalidateQueries('getOffer', 'listRedemptions');
    }
  }, [invalidateQueries, unmatchedCount]);

  return consumedCount;
}
