import type {CallableInput, OfferSummary} from '@zuckerl/contracts';
import {useMemo} from 'react';
import {usePagedQuery, type PagedQueryState} from '@/shared/api/usePagedQuery';
import {usePreference} from '@/shared/preferences/usePreference';
import {isOfferExpired} from '../utils/isOfferExpired';
import {useExpiryClock} from './useExpiryClock';
import {useUserCoordinates} from './useUserCoordinates';

type OfferListRequest = Omit<
  CallableInput<'listOffers'>,
  'cityId' | 'userCoordinates'
>;

/** The offers for the user's city and position, without those that expired while cached. */
export function useOfferList(
  request: OfferListRequest,
): PagedQueryState<OfferSummary> {
  const cityId = usePreference('cityId');
  const {userCoordinates, refreshCoordinates} = useUserCoordinates();
  const query = usePagedQuery('listOffers', {
    ...request,
    cityId,
    userCoordinates,
  });
  const currentTime = useExpiryClock(query.data);
  const offers = useMemo(
    () => query.data?.filter(offer => !isOfferExpired(offer, currentTime)),
    [currentTime, query.data],
  );
  const expiredCount = (query.data?.length ?? 0) - (offers?.length ?? 0);

  return {
    ...query,
    data: offers,
    totalCount:
      query.totalCount === undefined
        ? undefined
        : query.totalCount - expiredCount,
    refetch() {
      if (userCoordinates) {
        void refreshCoordinates();
      }
      return query.refetch();
    },
  };
}

export function useNewOffers(): PagedQueryState<OfferSummary> {
  return useOfferList({sortOrder: 'newest'});
}
