import {useQueryClient} from '@tanstack/react-query';
import type {CallableInput, OfferSummary} from '@zuckerl/contracts';
import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {buildQueryKey} from '@/shared/api/queryKeys';
import {usePagedQuery, type PagedQueryState} from '@/shared/api/usePagedQuery';
import {usePreference} from '@/shared/preferences/usePreference';
import {useSession} from '@/shared/session/useSession';
import {isOfferExpired} from '../utils/isOfferExpired';
import {useExpiryClock} from './useExpiryClock';
import {useUserCoordinates} from './useUserCoordinates';

type OfferListOptions = Omit<
  CallableInput<'listOffers'>,
  'cityId' | 'userCoordinates'
>;

/** Query keys omit `userCoordinates`, so React Query does not notice a new position. */
function useReloadOnPositionChange(request: CallableInput<'listOffers'>): void {
  const queryClient = useQueryClient();
  const {userId} = useSession();
  const {userCoordinates} = request;
  const previousCoordinates = useRef(userCoordinates);

  const reloadList = useEffectEvent(async () => {
    const filters = {
      queryKey: buildQueryKey('listOffers', request, userId),
      exact: true,
    };
    // A refetch alone would reuse a first request that is still pending with the old position.
    await queryClient.cancelQueries(filters);
    await queryClient.refetchQueries(filters);
  });

  useEffect(() => {
    if (previousCoordinates.current !== userCoordinates) {
      previousCoordinates.current = userCoordinates;
      void reloadList();
    }
  }, [userCoordinates]);
}

/** The offers for the user's city and position, without those that expired while cached. */
export function useOfferList(
  options: OfferListOptions,
): PagedQueryState<OfferSummary> {
  const cityId = usePreference('cityId');
  const {userCoordinates, refreshCoordinates} = useUserCoordinates();
  const request = {...options, cityId, userCoordinates};
  const query = usePagedQuery('listOffers', request);
  useReloadOnPositionChange(request);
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
