import {object} from 'yup';
import type {CallableContracts, CountedPage} from './callableContract';
import {contentMetadataSchema, type ContentMetadata} from './contentMetadata';
import {
  calendarDateField,
  createEnumField,
  createListField,
  idField,
  integerField,
  longTextField,
  pageRequestSchema,
  searchQueryField,
  textField,
  titleField,
  webUrlField,
} from './fields';
import {
  austrianCoordinateFields,
  boundsSchema,
  coordinatesSchema,
  type Bounds,
  type Coordinates,
} from './geography';
import {LIMITS} from './limits';
import {createOrderTest} from './orderTest';

export const OFFER_CATEGORIES = [
  'food',
  'fashion',
  'nightlife',
  'cinema',
  'sport',
  'other',
] as const;
export type OfferCategory = (typeof OFFER_CATEGORIES)[number];

export const OFFER_KINDS = ['in_store', 'online'] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

export interface Branch extends Coordinates {
  id: string;
  name: string;
  street: string;
  postcode: string;
  city: string;
}

export interface Offer extends ContentMetadata {
  partnerId: string;
  /** Copied from the partner by the server. */
  partnerName: string;
  title: string;
  discountText: string;
  category: OfferCategory;
  kind: OfferKind;
  imageUrl: string;
  validFrom: string;
  validTo: string;
  conditions: string;
  onlineUrl?: string;
  onlineCode?: string;
  maxRedemptionsPerUser: number;
  branches: Branch[];
  /** Empty for a nationwide offer. */
  cityIds: string[];
}

/** `conditions` is cut to 200 characters and an ellipsis; `getOffer` returns it whole. */
export interface OfferSummary extends Omit<Offer, 'branches'> {
  /** Inside `bounds`, and nearest to `userCoordinates` or else to the city. Null for an online offer. */
  nearestBranch: Branch | null;
  branchCount: number;
  /** The exclusive end of `validTo` in Vienna. */
  expiresAt: string;
  isEarlyAccess: boolean;
}

export interface OfferDetail extends Offer {
  expiresAt: string;
  isEarlyAccess: boolean;
  /** Used codes of all users. */
  redemptionCount: number;
  /** Used plus active codes of the caller; 0 for a guest. */
  userRedemptionCount: number;
}

interface MarkerPosition extends Coordinates {
  id: string;
  branchCount: number;
}

export interface PinMarker
  extends
    MarkerPosition,
    Pick<
      Offer,
      'partnerName' | 'title' | 'discountText' | 'category' | 'imageUrl'
    > {
  offerId: string;
}

export interface ClusterMarker extends MarkerPosition {
  /** Encloses the cluster's branches. `listOffers` with these bounds lists their offers. */
  bounds: Bounds;
}

export type OfferMarker = PinMarker | ClusterMarker;

export const MAX_MARKER_COUNT = 60;

export interface OfferPage extends CountedPage<OfferSummary> {
  /** Present when the request has `bounds`. */
  markers?: OfferMarker[];
}

export const branchSchema = object({
  id: idField,
  name: titleField.required(),
  street: titleField.required(),
  postcode: textField.required().matches(/^\d{4}$/, {
    name: 'postcode',
    message: '${path} must have 4 digits',
  }),
  city: titleField.required(),
  ...austrianCoordinateFields,
});

export const offerSchema = contentMetadataSchema.shape({
  partnerId: idField.required(),
  title: titleField.required(),
  discountText: titleField.required(),
  category: createEnumField(OFFER_CATEGORIES).required(),
  kind: createEnumField(OFFER_KINDS).required(),
  imageUrl: webUrlField.required(),
  validFrom: calendarDateField.required(),
  validTo: calendarDateField.required().test(createOrderTest('validFrom')),
  conditions: longTextField.default(''),
  onlineUrl: webUrlField.when('kind', {
    is: 'online',
    then: field => field.required(),
  }),
  onlineCode: titleField,
  maxRedemptionsPerUser: integerField.min(1).max(1_000).default(1),
  // A draft may lack branches, so that an editor can import them into it.
  branches: createListField(branchSchema, LIMITS.branchCount)
    .default([])
    .when(['kind', 'publishedAt'], ([kind, publishedAt], field) =>
      kind === 'in_store' && publishedAt ? field.min(1) : field,
    ),
  cityIds: createListField(idField.required(), LIMITS.cityIdCount).default([]),
});

export function isOfferInCity(
  {cityIds}: Pick<Offer, 'cityIds'>,
  cityId: string,
): boolean {
  return cityIds.length === 0 || cityIds.includes(cityId);
}

const SUMMARY_CONDITIONS_LENGTH = 200;
/** White space, or the first half of an emoji's surrogate pair. */
const INCOMPLETE_END_PATTERN = /[\s\ud800-\udbff]+$/;

/** Shortens `conditions` for an `OfferSummary`. */
export function truncateConditions(conditions: string): string {
  if (conditions.length <= SUMMARY_CONDITIONS_LENGTH) {
    return conditions;
  }
  return `${conditions.slice(0, SUMMARY_CONDITIONS_LENGTH).replace(INCOMPLETE_END_PATTERN, '')}…`;
}

export interface OfferResponses {
  listOffers: OfferPage;
  getOffer: OfferDetail;
}

export const offerCallables = {
  listOffers: {
    access: 'public',
    schema: pageRequestSchema.shape({
      cityId: idField.required(),
      bounds: boundsSchema.nullable().default(undefined).optional(),
      query: searchQueryField,
      category: createEnumField(OFFER_CATEGORIES),
      kind: createEnumField(OFFER_KINDS),
      userCoordinates: coordinatesSchema
        .nullable()
        .default(undefined)
        .optional(),
      /** Restricts the list to these offers, whatever their city. */
      offerIds: createListField(idField.required(), LIMITS.savedOfferCount),
      /** Without it the order is relevance for a query, distance for `userCoordinates`, else newest. */
      sortOrder: createEnumField(['newest'] as const),
      /** With `bounds`, lists only the offers that have a pin among the `markers`. */
      itemScope: createEnumField(['pins'] as const),
    }),
  },
  getOffer: {access: 'public', schema: object({offerId: idField.required()})},
} satisfies CallableContracts<OfferResponses>;
