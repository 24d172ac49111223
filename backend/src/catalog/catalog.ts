import type {SearchTexts} from './searchDocument';
import {SearchIndex} from './searchIndex';
import {compareCodeUnits} from './textOrder';

export interface CatalogOptions<Item> {
  /** The order without a query. Ties are ordered by id, so that all instances agree. */
  compareRecords: (first: Item, second: Item) => number;
  getSearchTexts: (record: Item) => SearchTexts;
}

/** An immutable list of records in memory, sorted and searchable. */
export class Catalog<Item extends {id: string}> {
  private readonly options: CatalogOptions<Item>;
  private readonly records: readonly Item[];
  private readonly searchIndex: SearchIndex<Item>;

  constructor(
    options: CatalogOptions<Item>,
    sortedRecords: Item[] = [],
    searchIndex = new SearchIndex(options.getSearchTexts),
  ) {
    this.options = options;
    this.records = sortedRecords;
    this.searchIndex = searchIndex;
  }

  getRecords(): readonly Item[] {
    return this.records;
  }

  /** Those of `recordIndexes` that match `query`, by relevance; all of them without a query. */
  filterByQuery(recordIndexes: number[], query: string | undefined): number[] {
    return query
      ? this.searchIndex.searchRecords(this.records, recordIndexes, query)
      : recordIndexes;
  }

  /** The records that pass `isIncluded` and `filterByQuery`. */
  findRecords(
    isIncluded: (record: Item) => boolean,
    query: string | undefined,
  ): Item[] {
    const getRecord = (index: number): Item => this.records[index] as Item;
    const includedIndexes = [...this.records.keys()].filter(index =>
      isIncluded(getRecord(index)),
    );
    return this.filterByQuery(includedIndexes, query).map(getRecord);
  }

  /** A catalog with `changedRecords` added or replaced, and without the records that fail `isRetained`. */
  applyChanges(
    changedRecords: Item[],
    isRetained: (record: Item) => boolean,
  ): Catalog<Item> {
    const changedIds = new Set(changedRecords.map(record => record.id));
    const records = this.records
      .filter(record => !changedIds.has(record.id))
      .concat(changedRecords)
      .filter(isRetained)
      .sort(
        (first, second) =>
          this.options.compareRecords(first, second) ||
          compareCodeUnits(first.id, second.id),
      );
    return new Catalog(this.options, records, this.searchIndex);
  }
}
