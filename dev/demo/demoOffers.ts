import {
  BUNDLED_CITIES,
  type Branch,
  type ContentInput,
} from '@zuckerl/contracts';
import {ALPINE_OFFERS} from './data/alpineOffers';
import type {BranchDefinition, OfferDefinition} from './data/definitions';
import {GRAZ_OFFERS} from './data/grazOffers';
import {NATIONWIDE_OFFERS} from './data/nationwideOffers';
import {NORTHERN_OFFERS} from './data/northernOffers';
import {UNLISTED_OFFERS} from './data/unlistedOffers';
import {VIENNA_OFFERS} from './data/viennaOffers';
import {buildMetadata, createSlug, type DemoContext} from './recordFields';

export const OFFERS = [
  ...GRAZ_OFFERS,
  ...VIENNA_OFFERS,
  ...NORTHERN_OFFERS,
  ...ALPINE_OFFERS,
  ...NATIONWIDE_OFFERS,
  ...UNLISTED_OFFERS,
];

function buildBranch([name, address, lat, lng]: BranchDefinition): Branch {
  const [street = '', postcode = '', city = ''] = address.split(/, (\d{4}) /);
  return {id: createSlug(name), name, street, postcode, city, lat, lng};
}

export function buildOffer(
  offer: OfferDefinition,
  context: DemoContext,
): ContentInput<'offers'> {
  const partnerId = createSlug(offer.partnerName);
  const branches = (offer.branches ?? []).map(buildBranch);
  const isOnline = branches.length === 0;
  const branchCities = BUNDLED_CITIES.filter(({name}) =>
    branches.some(({city}) => city === name),
  );
  return {
    ...buildMetadata(offer, context),
    partnerId,
    title: offer.title,
    discountText: offer.discountText,
    category: offer.category,
    kind: isOnline ? 'online' : 'in_store',
    imageUrl: context.getCoverUrl(offer.coverName),
    // A scheduled offer is valid already, so that an editor can push it as early access.
    validFrom: context.getDate(Math.min(offer.publishDay ?? 0, 0)),
    validTo: context.getDate(offer.endDay),
    conditions: offer.conditions,
    onlineUrl: isOnline ? `https://example.com/${partnerId}` : undefined,
    onlineCode: offer.onlineCode,
    maxRedemptionsPerUser: offer.maxRedemptionsPerUser ?? 1,
    branches,
    cityIds: offer.isNationwide ? [] : branchCities.map(({id}) => id),
  };
}
