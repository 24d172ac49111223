import AsyncStorage from '@react-native-async-storage/async-storage';
import type {OfferSummary} from '@zuckerl/contracts';
import {
  buildBranch,
  DISTANT_FUTURE,
  DISTANT_PAST,
} from '../../support/builders';
import {serializeSlice} from '../../support/storedState';
import {createTestPhone, type TestPhone} from '../../support/testPhone';

export const SAVED_OFFERS_STORAGE_KEY = 'zuckerl:savedOffers';

/** A list item of an offer that the server does not have. */
export function buildOfferSummary(
  overrides: Partial<OfferSummary> = {},
): OfferSummary {
  return {
    id: 'unknown-offer',
    publishedAt: DISTANT_PAST,
    isArchived: false,
    revision: 1,
    partnerId: 'partner',
    partnerName: 'Forno',
    title: 'Two for one',
    discountText: '2 for 1',
    category: 'food',
    kind: 'in_store',
    imageUrl: 'https://images.invalid/cover.webp',
    validFrom: '2000-01-01',
    validTo: '2098-12-31',
    conditions: '',
    maxRedemptionsPerUser: 1,
    cityIds: ['graz'],
    nearestBranch: {id: 'branch', ...buildBranch()},
    branchCount: 1,
    expiresAt: DISTANT_FUTURE,
    isEarlyAccess: false,
    ...overrides,
  };
}

export function createPhoneWithOfferList(items: OfferSummary[]): TestPhone {
  const phone = createTestPhone();
  phone.network.setResponse('listOffers', {
    items,
    nextCursor: null,
    totalCount: items.length,
  });
  return phone;
}

export async function storeSavedOffers(offers: OfferSummary[]): Promise<void> {
  await AsyncStorage.setItem(
    SAVED_OFFERS_STORAGE_KEY,
    serializeSlice({entries: offers.map(offer => ({offer, isListed: true}))}),
  );
}
