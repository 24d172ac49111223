import {useQuery} from '@tanstack/react-query';
import type {ApiClient, CallableInput, OfferSummary} from '@zuckerl/contracts';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {usePreference} from '@/shared/preferences/usePreference';
import {useServices} from '@/shared/services/appServices';
import {useSession} from '@/shared/session/useSession';
import {
  filterAvailableEntries,
  reconcileSavedOffers,
  selectSavedEntries,
} from '../reducers/savedOffersSlice';
import {useExpiryClock} from './useExpiryClock';
import {useUserCoordinates} from './useUserCoordinates';

interface SavedOffers {
  /** The most recently saved first. */
  offers: OfferSummary[];
  updatedAt: number;
  refetch: () => Promise<unknown>;
}

async function listAllOffers(
  apiClient: ApiClient,
  request: CallableInput<'listOffers'>,
): Promise<OfferSummary[]> {
  const {items, nextCursor} = await apiClient.call('listOffers', request);
  return nextCursor
    ? [
        ...items,
        ...(await listAllOffers(apiClient, {...request, cursor: nextCursor})),
      ]
    : items;
}

/** Reads the saved offers from the phone, and reconciles them with the server in the background. */
export function useSavedOffers(): SavedOffers {
  const {apiClient} = useServices();
  const dispatch = useDispatch();
  const {userId} = useSession();
  const cityId = usePreference('cityId');
  const {userCoordinates} = useUserCoordinates();
  const entries = useSelector(selectSavedEntries);
  const currentTime = useExpiryClock(entries.map(entry => entry.offer));

  const {dataUpdatedAt, refetch} = useQuery({
    queryKey: ['savedOffers', userId],
    async queryFn() {
      const offerIds = entries.map(entry => entry.offer.id);
      const offers = await listAllOffers(apiClient, {
        cityId,
        offerIds,
        userCoordinates,
      });
      dispatch(
        reconcileSavedOffers({
          requestedIds: offerIds,
          offers,
          currentTime: Date.now(),
        }),
      );
      return null;
    },
    enabled: entries.length > 0,
    staleTime: 0,
  });

  const offers = useMemo(
    () =>
      filterAvailableEntries(entries, currentTime).map(entry => entry.offer),
    [currentTime, entries],
  );
  return {offers, updatedAt: dataUpdatedAt, refetch};
}

export function useSavedOfferCount(): number {
  return useSavedOffers().offers.length;
}
