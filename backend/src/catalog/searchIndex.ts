import {foldSearchText} from '@zuckerl/contracts';
import SearchableMap from 'minisearch/SearchableMap';
import {getCachedValue} from '../core/getCachedValue';
import {
  createSearchCorpus,
  MAX_TERM_SCORE,
  scoreDocuments,
  type SearchCorpus,
} from './searchCorpus';
import {
  createDocumentBuilder,
  splitWords,
  type SearchDocument,
  type SearchTexts,
} from './searchDocument';
import {sortByRank} from './sortByRank';

/** Short words and numbers, such as a postcode, are one edit away from unrelated ones. */
const FUZZY_TERM_PATTERN = /^\D{4,}$/;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

/** Those of `documentIndexes` that contain one of the spellings of every term, best match first. */
function rankDocuments(
  corpus: SearchCorpus,
  documentIndexes: number[],
  termSpellings: string[][],
): number[] {
  const totalScores = new Uint16Array(corpus.documentCount);
  const getTotalScore = (index: number): number => totalScores[index] ?? 0;
  let matchingIndexes = documentIndexes;
  for (const spellings of termSpellings) {
    const termScores = scoreDocuments(corpus, spellings);
    matchingIndexes = matchingIndexes.filter(index => termScores[index] !== 0);
    if (matchingIndexes.length === 0) {
      break;
    }
    for (const index of matchingIndexes) {
      totalScores[index] = getTotalScore(index) + (termScores[index] ?? 0);
    }
  }
  const maxTotalScore = termSpellings.length * MAX_TERM_SCORE;
  return sortByRank(
    matchingIndexes,
    index => maxTotalScore - getTotalScore(index),
  );
}

/** Searches immutable lists of immutable records. It folds a record's texts at the first search. */
export class SearchIndex<Item extends object> {
  private readonly getSearchTexts: (record: Item) => SearchTexts;
  private readonly documentsByRecord = new WeakMap<Item, SearchDocument>();
  private readonly corporaByList = new WeakMap<readonly Item[], SearchCorpus>();
  /** The words of a replaced record remain, but match nothing. */
  private readonly vocabulary = new SearchableMap<true>();
  private readonly corporaInVocabulary = new WeakSet<SearchCorpus>();

  constructor(getSearchTexts: (record: Item) => SearchTexts) {
    this.getSearchTexts = getSearchTexts;
  }

  /**
   * Those of `recordIndexes` whose record contains every word of `query`, best match first and
   * otherwise in their given order. Similar spellings count only when nothing else matches.
   */
  searchRecords(
    records: readonly Item[],
    recordIndexes: number[],
    query: string,
  ): number[] {
    const terms = [...new Set(splitWords(foldSearchText(query)))];
    if (terms.length === 0) {
      return [];
    }
    const corpus = getCachedValue(this.corporaByList, records, () =>
      createSearchCorpus(this.getDocuments(records)),
    );
    const matchingIndexes = rankDocuments(
      corpus,
      recordIndexes,
      terms.map(term => [term]),
    );
    if (matchingIndexes.length > 0) {
      return matchingIndexes;
    }
    this.extendVocabulary(corpus);
    return rankDocuments(
      corpus,
      recordIndexes,
      terms.map(term => [term, ...this.findSimilarWords(term)]),
    );
  }

  private getDocuments(records: readonly Item[]): SearchDocument[] {
    const buildDocument = createDocumentBuilder();
    return records.map(record =>
      getCachedValue(this.documentsByRecord, record, () =>
        buildDocument(this.getSearchTexts(record)),
      ),
    );
  }

  private extendVocabulary(corpus: SearchCorpus): void {
    if (!this.corporaInVocabulary.has(corpus)) {
      for (const {words} of corpus.fields) {
        words.forEach(word => this.vocabulary.set(word, true));
      }
      this.corporaInVocabulary.add(corpus);
    }
  }

  private findSimilarWords(term: string): string[] {
    if (!FUZZY_TERM_PATTERN.test(term)) {
      return [];
    }
    const maxEditCount = term.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
    return [...this.vocabulary.fuzzyGet(term, maxEditCount).keys()];
  }
}
