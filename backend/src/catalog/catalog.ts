import {
  createSearchIndex,
  type SearchIndex,
  type SearchTexts,
} from './searchIndex';
import {compareCodeUnits} from './textOrder';

export interface CatalogOptions<Item> {
  /** The order without a query. Ties are ordered by id, so that all instances agree. */
  compareRecords: (first: Item, second: Item) => number;
  getSearchTexts: (record: Item) => SearchTexts;
}

/** Records in memory, sorted and searchable. */
export class Catalog<Item extends {id: string}> {
  private readonly options: CatalogOptions<Item>;
  private readonly recordsById = new Map<string, Item>();
  private sortedRecords: Item[] = [];
  /** Built by the first search, so that other calls on a cold instance do not wait for it. */
  private searchIndex: SearchIndex | undefined;

  constructor(options: CatalogOptions<Item>) {
    this.options = options;
  }

  getRecords(): readonly Item[] {
    return this.sortedRecords;
  }

  /** The records that pass `isIncluded`: by relevance for a `query`, else in the catalog's order. */
  findRecords(
    query: string | undefined,
    isIncluded: (record: Item) => boolean,
  ): Item[] {
    if (!query) {
      return this.sortedRecords.filter(isIncluded);
    }
    // The index and `recordsById` always hold the same ids.
    const getRecord = (id: string): Item => this.recordsById.get(id) as Item;
    this.searchIndex ??= this.buildSearchIndex();
    return this.searchIndex
      .searchIds(query, id => isIncluded(getRecord(id)))
      .map(getRecord);
  }

  /** Adds or replaces `changedRecords`, then removes every record that fails `isRetained`. */
  updateRecords(
    changedRecords: Item[],
    isRetained: (record: Item) => boolean,
  ): void {
    const {compareRecords, getSearchTexts} = this.options;
    for (const record of changedRecords) {
      this.recordsById.set(record.id, record);
      this.searchIndex?.setTexts(record.id, getSearchTexts(record));
    }
    for (const record of this.recordsById.values()) {
      if (!isRetained(record)) {
        this.recordsById.delete(record.id);
        this.searchIndex?.removeTexts(record.id);
      }
    }
    this.sortedRecords = [...this.recordsById.values()].sort(
      (first, second) =>
        compareRecords(first, second) || compareCodeUnits(first.id, second.id),
    );
  }

  private buildSearchIndex(): SearchIndex {
    const searchIndex = createSearchIndex();
    for (const record of this.sortedRecords) {
      searchIndex.setTexts(record.id, this.options.getSearchTexts(record));
    }
    return searchIndex;
  }
}
