import type {UnknownAction} from '@reduxjs/toolkit';
import {LIMITS, type OfferSummary} from '@zuckerl/contracts';
import {
  reconcileSavedOffers,
  savedOffersSlice,
  saveOffer,
} from '@/features/Offers/reducers/savedOffersSlice';
import {endSession} from '@/shared/session/sessionSlice';
import {clearLocalData} from '@/shared/storage/clearLocalData';
import {DISTANT_PAST} from '../../support/builders';
import {buildOfferSummary} from './offerFixtures';

const currentTime = Date.parse('2030-01-01T00:00:00Z');
const offer = buildOfferSummary();
const expiredOffer = buildOfferSummary({expiresAt: DISTANT_PAST});

function createListing(offers: OfferSummary[]): UnknownAction {
  return reconcileSavedOffers({requestedIds: [offer.id], offers, currentTime});
}

function reduceEntries(
  savedOffers: OfferSummary[],
  ...actions: UnknownAction[]
) {
  const entries = savedOffers.map(savedOffer => ({
    offer: savedOffer,
    isListed: true,
  }));
  return actions.reduce(savedOffersSlice.reducer, {entries}).entries;
}

describe('savedOffersSlice', () => {
  it('is emptied by clearLocalData', () => {
    expect(reduceEntries([offer], clearLocalData())).toEqual([]);
  });

  it('hides only the offers in early access at sign-out', () => {
    const earlyOffer = buildOfferSummary({id: 'early', isEarlyAccess: true});

    expect(reduceEntries([offer, earlyOffer], endSession())).toEqual([
      {offer, isListed: true},
      {offer: earlyOffer, isListed: false},
    ]);
  });

  it('restores an offer that is published again', () => {
    expect(
      reduceEntries([offer], createListing([]), createListing([offer])),
    ).toEqual([{offer, isListed: true}]);
  });

  it('deletes an offer that is unlisted and expired', () => {
    expect(reduceEntries([expiredOffer], createListing([]))).toEqual([]);
  });

  it('keeps an expired offer that an editor has extended', () => {
    expect(reduceEntries([expiredOffer], createListing([offer]))).toEqual([
      {offer, isListed: true},
    ]);
  });

  it('keeps an offer that was saved while the request was pending', () => {
    const newOffer = buildOfferSummary({id: 'new'});

    expect(reduceEntries([newOffer], createListing([]))).toEqual([
      {offer: newOffer, isListed: true},
    ]);
  });

  it('evicts expired offers at the limit', () => {
    const expiredOffers = Array.from(
      {length: LIMITS.savedOfferCount},
      (_value, index) => ({...expiredOffer, id: `offer-${index}`}),
    );

    expect(
      reduceEntries(expiredOffers, saveOffer({offer, currentTime})),
    ).toEqual([{offer, isListed: true}]);
  });
});
