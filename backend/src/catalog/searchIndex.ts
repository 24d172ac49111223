import {foldSearchText} from '@zuckerl/contracts';
import SearchableMap from 'minisearch/SearchableMap';
import {getCachedValue} from './getCachedValue';
import {
  createSearchDocument,
  scoreDocument,
  splitWords,
  type SearchDocument,
  type SearchTexts,
} from './searchDocument';

/** Short words and numbers, such as a postcode, are one edit away from unrelated ones. */
const FUZZY_TERM_PATTERN = /^\D{4,}$/;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Searches immutable records. It folds a record's texts when a search first covers the record. */
export class SearchIndex<Item extends object> {
  private readonly getSearchTexts: (record: Item) => SearchTexts;
  private readonly documents = new WeakMap<Item, SearchDocument>();
  /** The words of `vocabularyRecords`. Those of a replaced record remain, but match nothing. */
  private readonly vocabulary = new SearchableMap<true>();
  private readonly vocabularyRecords = new WeakSet<Item>();

  constructor(getSearchTexts: (record: Item) => SearchTexts) {
    this.getSearchTexts = getSearchTexts;
  }

  /**
   * The `records` that contain every word of `query`, best match first and otherwise in their given
   * order. Similar spellings count only when nothing else matches.
   */
  searchRecords(records: Item[], query: string): Item[] {
    const terms = [...new Set(splitWords(foldSearchText(query)))];
    const matches = this.rankRecords(
      records,
      terms.map(term => [term]),
    );
    if (matches.length > 0) {
      return matches;
    }
    this.extendVocabulary(records);
    return this.rankRecords(
      records,
      terms.map(term => [term, ...this.findSimilarWords(term)]),
    );
  }

  private getDocument(record: Item): SearchDocument {
    return getCachedValue(this.documents, record, () =>
      createSearchDocument(this.getSearchTexts(record)),
    );
  }

  private rankRecords(records: Item[], termSpellings: string[][]): Item[] {
    return records
      .map(record => ({
        record,
        score: scoreDocument(this.getDocument(record), termSpellings),
      }))
      .filter(({score}) => score > 0)
      .sort((first, second) => second.score - first.score)
      .map(({record}) => record);
  }

  private extendVocabulary(records: Item[]): void {
    const newRecords = records.filter(
      record => !this.vocabularyRecords.has(record),
    );
    const words = newRecords.flatMap(record => {
      const {primaryWords, secondaryWords} = this.getDocument(record);
      return (primaryWords + secondaryWords).split(' ');
    });
    new Set(words).forEach(word => this.vocabulary.set(word, true));
    newRecords.forEach(record => this.vocabularyRecords.add(record));
  }

  private findSimilarWords(term: string): string[] {
    if (!FUZZY_TERM_PATTERN.test(term)) {
      return [];
    }
    const maxEditCount = term.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
    return [...this.vocabulary.fuzzyGet(term, maxEditCount).keys()];
  }
}
