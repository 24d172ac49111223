import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {LIMITS, type OfferSummary} from '@zuckerl/contracts';
import {array, boolean, object, string} from 'yup';
import {endSession} from '@/shared/session/sessionSlice';
import {clearLocalData} from '@/shared/storage/clearLocalData';
import type {StorageFormat} from '@/shared/storage/storageFormat';
import {isOfferExpired} from '../utils/isOfferExpired';

interface SavedOfferEntry {
  /** A copy, so that the offer is readable offline whatever the query cache holds. */
  offer: OfferSummary;
  /** False while the server does not list the offer. It may be published again. */
  isListed: boolean;
}

interface ServerListing {
  requestedIds: string[];
  offers: OfferSummary[];
  currentTime: number;
}

const initialState: {entries: SavedOfferEntry[]} = {entries: []};

export function filterAvailableEntries(
  entries: SavedOfferEntry[],
  currentTime: number,
): SavedOfferEntry[] {
  return entries.filter(
    ({offer, isListed}) => isListed && !isOfferExpired(offer, currentTime),
  );
}

export const savedOffersSlice = createSlice({
  name: 'savedOffers',
  initialState,
  reducers: {
    /** At the limit, unavailable entries are evicted. If there are none, the offer is not saved. */
    saveOffer(
      state,
      {payload}: PayloadAction<{offer: OfferSummary; currentTime: number}>,
    ) {
      state.entries = state.entries.filter(
        ({offer}) => offer.id !== payload.offer.id,
      );
      if (state.entries.length >= LIMITS.savedOfferCount) {
        state.entries = filterAvailableEntries(
          state.entries,
          payload.currentTime,
        );
      }
      if (state.entries.length < LIMITS.savedOfferCount) {
        state.entries.unshift({offer: payload.offer, isListed: true});
      }
    },
    removeSavedOffer(state, {payload: offerId}: PayloadAction<string>) {
      state.entries = state.entries.filter(({offer}) => offer.id !== offerId);
    },
    /** Updates the copies, hides the unlisted offers, and deletes those that have also expired. */
    reconcileSavedOffers(state, {payload}: PayloadAction<ServerListing>) {
      const offersById = new Map(
        payload.offers.map(offer => [offer.id, offer]),
      );
      for (const entry of state.entries) {
        if (payload.requestedIds.includes(entry.offer.id)) {
          entry.isListed = offersById.has(entry.offer.id);
          entry.offer = offersById.get(entry.offer.id) ?? entry.offer;
        }
      }
      state.entries = state.entries.filter(
        ({offer, isListed}) =>
          isListed || !isOfferExpired(offer, payload.currentTime),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearLocalData, () => initialState)
      // Early access belongs to the account, not to the phone.
      .addCase(endSession, state => {
        for (const entry of state.entries) {
          entry.isListed &&= !entry.offer.isEarlyAccess;
        }
      }),
  selectors: {
    selectSavedEntries: state => state.entries,
    selectSavedOffer: (state, offerId: string) =>
      state.entries.find(
        ({offer, isListed}) => isListed && offer.id === offerId,
      )?.offer,
  },
});

export const savedOffersStorageFormat: StorageFormat = {
  key: 'savedOffers',
  version: 1,
  schema: object({
    entries: array(
      object({
        offer: object({
          id: string().required(),
          title: string().required(),
          discountText: string().required(),
          expiresAt: string().required(),
        }).required(),
        isListed: boolean().required(),
      }),
    ).required(),
  }),
};

export const {saveOffer, removeSavedOffer, reconcileSavedOffers} =
  savedOffersSlice.actions;
export const {selectSavedEntries, selectSavedOffer} =
  savedOffersSlice.selectors;
export type StateWithSavedOffers = Parameters<typeof selectSavedEntries>[0];
