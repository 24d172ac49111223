import {createCatalogLoader} from '../catalog/catalogLoader';
import {compareCodeUnits} from '../catalog/textOrder';
import type {StoredContent} from '../content/contentStore';

export type StoredOffer = StoredContent<'offers'>;

function compareNewestFirst(first: StoredOffer, second: StoredOffer): number {
  return compareCodeUnits(second.publishedAt ?? '', first.publishedAt ?? '');
}

export const loadOfferCatalog = createCatalogLoader('offers', {
  compareRecords: compareNewestFirst,
  expiryField: 'validTo',
});
