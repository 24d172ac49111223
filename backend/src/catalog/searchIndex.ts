import {foldSearchText} from '@zuckerl/contracts';
import MiniSearch, {type SearchOptions} from 'minisearch';

export interface SearchTexts {
  /** Names and titles; a match here ranks first. */
  primaryTexts: string[];
  secondaryTexts: string[];
}

export interface SearchIndex {
  setTexts: (id: string, texts: SearchTexts) => void;
  removeTexts: (id: string) => void;
  /** The ids that match every word of `query` and pass `isIncluded`, best match first. */
  searchIds: (query: string, isIncluded: (id: string) => boolean) => string[];
}

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const WORD_FIELDS = ['primaryWords', 'secondaryWords'];
const ALL_FIELDS = [...WORD_FIELDS, 'suffixes'];
const FIELD_BOOSTS = {primaryWords: 3, secondaryWords: 1, suffixes: 0.1};
const MIN_SUFFIX_LENGTH = 3;
/** Short words and numbers, such as a postcode, are one edit away from unrelated ones. */
const FUZZY_TERM_PATTERN = /^\D{4,}$/;
const EDITS_PER_CHARACTER = 0.2;

function splitWords(texts: string[]): string[] {
  return [...new Set(texts.join(' ').match(WORD_PATTERN))];
}

/** Lets a prefix search find any part of a German compound, such as "ticket" in "Kinoticket". */
function listSuffixes(word: string): string[] {
  const suffixes = [];
  for (let index = 1; index <= word.length - MIN_SUFFIX_LENGTH; index++) {
    suffixes.push(word.slice(index));
  }
  return suffixes;
}

function getPrefixOptions(term: string): SearchOptions {
  return {fields: term.length < MIN_SUFFIX_LENGTH ? WORD_FIELDS : ALL_FIELDS};
}

function getFuzzyOptions(term: string): SearchOptions {
  return {
    ...getPrefixOptions(term),
    fuzzy: FUZZY_TERM_PATTERN.test(term) && EDITS_PER_CHARACTER,
  };
}

export function createSearchIndex(): SearchIndex {
  const miniSearch = new MiniSearch<Record<string, string>>({
    fields: ALL_FIELDS,
    tokenize: foldedText => foldedText.split(' '),
    processTerm: term => term,
    searchOptions: {prefix: true, boost: FIELD_BOOSTS, maxFuzzy: 2},
  });

  function removeTexts(id: string): void {
    if (miniSearch.has(id)) {
      miniSearch.discard(id);
    }
  }

  function setTexts(id: string, texts: SearchTexts): void {
    const primaryWords = splitWords(texts.primaryTexts);
    const secondaryWords = splitWords(texts.secondaryTexts);
    // Suffixes are cut before folding, which would turn "Schokoeis" into "schokois".
    const suffixes = [...primaryWords, ...secondaryWords].flatMap(listSuffixes);
    removeTexts(id);
    miniSearch.add({
      id,
      primaryWords: foldSearchText(primaryWords.join(' ')),
      secondaryWords: foldSearchText(secondaryWords.join(' ')),
      suffixes: foldSearchText(suffixes.join(' ')),
    });
  }

  function searchTerms(
    terms: string[],
    getOptions: (term: string) => SearchOptions,
  ): string[] {
    return miniSearch
      .search({
        combineWith: 'AND',
        queries: terms.map(term => ({...getOptions(term), queries: [term]})),
      })
      .map(result => result.id as string);
  }

  function searchIds(
    query: string,
    isIncluded: (id: string) => boolean,
  ): string[] {
    const terms = splitWords([foldSearchText(query)]);
    const ids = searchTerms(terms, getPrefixOptions).filter(isIncluded);
    return ids.length > 0
      ? ids
      : searchTerms(terms, getFuzzyOptions).filter(isIncluded);
  }

  return {setTexts, removeTexts, searchIds};
}
