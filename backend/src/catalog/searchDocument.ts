import {foldSearchText} from '@zuckerl/contracts';

export interface SearchTexts {
  /** Names and titles; a match here ranks first. */
  primaryTexts: string[];
  secondaryTexts: string[];
}

/** Each field holds folded words with a space before and after each. */
export interface SearchDocument {
  primaryWords: string;
  secondaryWords: string;
}

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const DIGRAPH_SUFFIX_PATTERN = /[aou]e\p{L}+/gu;
const MIN_INFIX_LENGTH = 3;
const SCORES = {infix: 1, prefix: 2, word: 3, primaryBonus: 3};

export function splitWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

function foldWords(texts: string[]): string {
  const text = texts.join(' ');
  // Folding turns "Schokoeis" into "schokois"; the added "oeis" lets "eis" find it.
  const digraphSuffixes =
    text.toLowerCase().match(DIGRAPH_SUFFIX_PATTERN) ?? [];
  return ['', ...splitWords(foldSearchText(text)), ...digraphSuffixes, ''].join(
    ' ',
  );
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

/** An infix match finds a part of a German compound, such as "ticket" in "Kinoticket". */
function scoreWords(words: string, term: string): number {
  let score = 0;
  for (
    let index = words.indexOf(term);
    index !== -1;
    index = words.indexOf(term, index + 1)
  ) {
    if (words[index - 1] === ' ') {
      score = Math.max(
        score,
        words[index + term.length] === ' ' ? SCORES.word : SCORES.prefix,
      );
    } else if (term.length >= MIN_INFIX_LENGTH) {
      score = Math.max(score, SCORES.infix);
    }
  }
  return score;
}

function scoreTerm(
  {primaryWords, secondaryWords}: SearchDocument,
  term: string,
): number {
  const primaryScore = scoreWords(primaryWords, term);
  return primaryScore > 0
    ? primaryScore + SCORES.primaryBonus
    : scoreWords(secondaryWords, term);
}

/** 0 unless the document contains one of the spellings of every term. */
export function scoreDocument(
  document: SearchDocument,
  termSpellings: string[][],
): number {
  let totalScore = 0;
  for (const spellings of termSpellings) {
    const termScore = spellings.reduce(
      (bestScore, spelling) =>
        Math.max(bestScore, scoreTerm(document, spelling)),
      0,
    );
    if (termScore === 0) {
      return 0;
    }
    totalScore += termScore;
  }
  return totalScore;
}
