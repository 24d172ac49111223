import type {Redemption} from '@zuckerl/contracts';
import {useEffect} from 'react';
import {useDispatch} from 'react-redux';
import {usePagedQuery, type PagedQueryState} from '@/shared/api/usePagedQuery';
import {useSession} from '@/shared/session/useSession';
import {recordRedemptions} from '../reducers/issuedCodesSlice';

/** Loads the user's redemptions while `enabled`, and updates the stored codes from them. */
export function useRedemptionList({
  enabled = true,
}: {enabled?: boolean} = {}): PagedQueryState<Redemption> {
  const dispatch = useDispatch();
  const {isSignedIn} = useSession();
  const query = usePagedQuery(
    'listRedemptions',
    {},
    {enabled: enabled && isSignedIn},
  );
  const {data: redemptions, updatedAt} = query;

  useEffect(() => {
    if (redemptions) {
      dispatch(recordRedemptions({redemptions, receivedAt: updatedAt}));
    }
  }, [dispatch, redemptions, updatedAt]);

  return query;
}
