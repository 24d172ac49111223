import {foldSearchText} from '@zuckerl/contracts';

export interface SearchTexts {
  /** Names and titles; a match here ranks first. */
  primaryTexts: string[];
  secondaryTexts: string[];
}

/** Each field holds distinct folded words with a space before and after each. */
export interface SearchDocument {
  primaryWords: string;
  secondaryWords: string;
}

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const DIGRAPH_SUFFIX_PATTERN = /[aou]e\p{L}+/gu;

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

function foldWords(texts: string[]): string {
  const text = texts.join(' ');
  // Folding turns "Schokoeis" into "schokois"; the added "oeis" lets "eis" find it.
  const digraphSuffixes =
    text.toLowerCase().match(DIGRAPH_SUFFIX_PATTERN) ?? [];
  const words = [...splitWords(foldSearchText(text)), ...digraphSuffixes];
  return ['', ...new Set(words), ''].join(' ');
}

export function createSearchDocument({
  primaryTexts,
  secondaryTexts,
}: SearchTexts): SearchDocument {
  return {
    primaryWords: foldWords(primaryTexts),
    secondaryWords: foldWords(secondaryTexts),
  };
}
