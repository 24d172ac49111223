import type {SearchTexts} from './searchDocument';
import {SearchIndex} from './searchIndex';
import {compareCodeUnits} from './textOrder';

export interface CatalogOptions<Item> {
  /** The order without a query. Ties are ordered by id, so that all instances agree. */
  compareRecords: (first: Item, second: Item) => number;
  getSearchTexts: (record: Item) => SearchTexts;
}

/** Records in memory, sorted and searchable. */
export class Catalog<Item extends {id: string}> {
  private readonly compareRecords: (first: Item, second: Item) => number;
  private readonly searchIndex: SearchIndex<Item>;
  private records: Item[] = [];

  constructor({compareRecords, getSearchTexts}: CatalogOptions<Item>) {
    this.compareRecords = (first, second) =>
      compareRecords(first, second) || compareCodeUnits(first.id, second.id);
    this.searchIndex = new SearchIndex(getSearchTexts);
  }

  getRecords(): readonly Item[] {
    return this.records;
  }

  /** Those of `records` that match `query`, by relevance; all of them without a query. */
  searchRecords(records: Item[], query: string | undefined): Item[] {
    return query ? this.searchIndex.searchRecords(records, query) : records;
  }

  /** Adds or replaces `changedRecords`, then removes every record that fails `isRetained`. */
  updateRecords(
    changedRecords: Item[],
    isRetained: (record: Item) => boolean,
  ): void {
    const changedIds = new Set(changedRecords.map(record => record.id));
    this.records = this.records
      .filter(record => !changedIds.has(record.id))
      .concat(changedRecords)
      .filter(isRetained)
      .sort(this.compareRecords);
  }
}
