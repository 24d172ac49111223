import {
  isOfferInCity,
  type OfferCategory,
  type OfferKind,
} from '@zuckerl/contracts';
import {LRUCache} from 'lru-cache';
import {getCachedValue} from '../core/getCachedValue';
import {BranchTable} from './branchTable';
import {createColumn, type NumberColumn} from './numberColumn';
import type {StoredOffer} from './offerCatalog';

const MAX_CACHED_FILTER_COUNT = 500;

interface OfferFilter {
  cityId?: string;
  category?: OfferCategory;
  kind?: OfferKind;
}

/** What every `listOffers` call scans. An offer's index is its position in the catalog. */
export class OfferTable {
  readonly branchTable: BranchTable;
  readonly indexesById: ReadonlyMap<string, number>;
  /** Infinite for a draft and for an archived offer. */
  readonly publicationTimes: NumberColumn;
  /** `validFrom` and `validTo` as `Date.parse` returns them. */
  readonly firstDays: NumberColumn;
  readonly lastDays: NumberColumn;
  private readonly offers: readonly StoredOffer[];
  private readonly indexesByFilter = new LRUCache<string, number[]>({
    max: MAX_CACHED_FILTER_COUNT,
  });

  constructor(offers: readonly StoredOffer[]) {
    this.offers = offers;
    this.branchTable = new BranchTable(offers);
    this.indexesById = new Map(offers.map(({id}, index) => [id, index]));
    this.publicationTimes = createColumn(offers, ({isArchived, publishedAt}) =>
      isArchived || publishedAt === null ? Infinity : Date.parse(publishedAt),
    );
    this.firstDays = createColumn(offers, offer => Date.parse(offer.validFrom));
    this.lastDays = createColumn(offers, offer => Date.parse(offer.validTo));
  }

  getOffer(offerIndex: number): StoredOffer {
    return this.offers[offerIndex] as StoredOffer;
  }

  findOfferIndexes({cityId, category, kind}: OfferFilter): number[] {
    const isMatch = (offer: StoredOffer): boolean =>
      (!category || offer.category === category) &&
      (!kind || offer.kind === kind) &&
      (!cityId || isOfferInCity(offer, cityId));
    return getCachedValue(
      this.indexesByFilter,
      [cityId, category, kind].join(),
      () =>
        [...this.offers.keys()].filter(index => isMatch(this.getOffer(index))),
    );
  }
}
