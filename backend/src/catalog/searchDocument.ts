import {foldSearchText} from '@zuckerl/contracts';
import {getCachedValue} from '../core/getCachedValue';

export interface SearchTexts {
  /** Names and titles; a match here ranks first. */
  primaryTexts: string[];
  secondaryTexts: string[];
}

/** The words are folded with `foldSearchText`. */
export interface SearchDocument {
  primaryWords: string[];
  secondaryWords: string[];
}

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const DIGRAPH_SUFFIX_PATTERN = /[aou]e\p{L}+/gu;

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

/** The folded words of a text without spaces. */
function foldToken(token: string): string[] {
  // Folding turns "Schokoeis" into "schokois"; the added "oeis" lets "eis" find it.
  const digraphSuffixes =
    token.toLowerCase().match(DIGRAPH_SUFFIX_PATTERN) ?? [];
  return [...splitWords(foldSearchText(token)), ...digraphSuffixes];
}

/** Creates a function for one batch of records. It folds each distinct token once, as most repeat. */
export function createDocumentBuilder(): (
  texts: SearchTexts,
) => SearchDocument {
  const foldedTokens = new Map<string, string[]>();

  function foldWords(texts: string[]): string[] {
    const words: string[] = [];
    for (const token of texts.join(' ').split(' ')) {
      words.push(...getCachedValue(foldedTokens, token, foldToken));
    }
    return words;
  }

  return ({primaryTexts, secondaryTexts}) => ({
    primaryWords: foldWords(primaryTexts),
    secondaryWords: foldWords(secondaryTexts),
  });
}
