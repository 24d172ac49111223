import {keepPreviousData, useInfiniteQuery} from '@tanstack/react-query';
import type {Bounds, OfferMarker} from '@zuckerl/contracts';
import {buildQueryKey, getRetentionMs} from '@/shared/api/queryKeys';
import {usePreference} from '@/shared/preferences/usePreference';
import {useServices} from '@/shared/services/appServices';
import {useSession} from '@/shared/session/useSession';
import type {OfferFilters} from './useOfferFilters';

export interface MarkerSearch {
  /** The previous search's markers stay until the next response. */
  markers: OfferMarker[];
  isLoading: boolean;
  hasFailed: boolean;
  retrySearch: () => void;
}

export function useMapMarkers(
  bounds: Bounds,
  filters: OfferFilters,
): MarkerSearch {
  const {apiClient} = useServices();
  const request = {
    ...filters,
    bounds,
    cityId: usePreference('cityId'),
    itemScope: 'pins' as const,
  };
  const queryKey = buildQueryKey('listOffers', request, useSession().userId);
  // The first page has every marker. It is cached as a paged list, so that a pin's offer opens from it.
  const {data, isFetching, isError, refetch} = useInfiniteQuery({
    queryKey,
    queryFn: () => apiClient.call('listOffers', request),
    initialPageParam: null,
    getNextPageParam: () => null,
    gcTime: getRetentionMs(queryKey),
    placeholderData: keepPreviousData,
  });

  return {
    markers: data?.pages[0]?.markers ?? [],
    isLoading: isFetching,
    hasFailed: isError,
    retrySearch: () => void refetch(),
  };
}
