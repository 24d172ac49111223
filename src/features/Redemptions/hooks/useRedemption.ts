import {useIsFocused} from '@react-navigation/native';
import type {Redemption} from '@zuckerl/contracts';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {QueryState} from '@/shared/api/queryState';
import {useApiQuery} from '@/shared/api/useApiQuery';
import {useCachedListItem} from '@/shared/api/useCachedListItem';
import {
  recordRedemptions,
  selectIssuedCodes,
} from '../reducers/issuedCodesSlice';

const POLL_INTERVAL_MS = 2000;

/** One redemption, from the phone's storage if possible. Polls until the server reports its end. */
export function useRedemption(redemptionId: string): QueryState<Redemption> {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const storedCode = useSelector(selectIssuedCodes).find(
    code => code.id === redemptionId,
  );
  const listItem = useCachedListItem('listRedemptions', redemptionId);
  const knownStatus = (storedCode ?? listItem)?.status;

  const query = useApiQuery(
    'getRedemption',
    {redemptionId},
    {
      enabled: knownStatus !== 'used',
      staleTime: 0,
      refetchInterval:
        isFocused && knownStatus === 'active' && POLL_INTERVAL_MS,
    },
  );
  const {data: response, updatedAt} = query;

  useEffect(() => {
    if (response) {
      dispatch(
        recordRedemptions({redemptions: [response], receivedAt: updatedAt}),
      );
    }
  }, [dispatch, response, updatedAt]);

  return {...query, data: storedCode ?? response ?? listItem};
}
