import {getCachedValue} from '../core/getCachedValue';
import type {SearchDocument} from './searchDocument';

/** An inverted index of one field of all documents. */
interface CorpusField {
  words: string[];
  /** `words` with a space before and after each. One long string is scanned faster than many short ones. */
  text: string;
  /** For each word, the offset in `text` at which it ends. */
  endOffsets: number[];
  /** For each word, the indexes of the documents that contain it. */
  postings: number[][];
  scoreBonus: number;
}

export interface SearchCorpus {
  documentCount: number;
  fields: CorpusField[];
}

const MIN_INFIX_LENGTH = 3;
const SCORES = {infix: 1, prefix: 2, word: 3, primaryBonus: 3};
export const MAX_TERM_SCORE = SCORES.word + SCORES.primaryBonus;

function createField(
  wordsByDocument: string[][],
  scoreBonus: number,
): CorpusField {
  const postingsByWord = new Map<string, number[]>();
  wordsByDocument.forEach((documentWords, documentIndex) => {
    for (const word of documentWords) {
      getCachedValue(postingsByWord, word, () => []).push(documentIndex);
    }
  });
  const words = [...postingsByWord.keys()];
  let endOffset = 0;
  return {
    words,
    text: ` ${words.join(' ')} `,
    endOffsets: words.map(word => (endOffset += word.length + 1)),
    postings: [...postingsByWord.values()],
    scoreBonus,
  };
}

export function createSearchCorpus(documents: SearchDocument[]): SearchCorpus {
  const primaryWords = documents.map(document => document.primaryWords);
  const secondaryWords = documents.map(document => document.secondaryWords);
  return {
    documentCount: documents.length,
    fields: [
      createField(primaryWords, SCORES.primaryBonus),
      createField(secondaryWords, 0),
    ],
  };
}

/** Matches the longest spelling, and a short one only at the start of a word. */
function createTermPattern(spellings: string[]): RegExp {
  const alternatives = spellings
    .toSorted((first, second) => second.length - first.length)
    .map(spelling =>
      spelling.length < MIN_INFIX_LENGTH ? ` ${spelling}` : spelling,
    );
  return new RegExp(alternatives.join('|'), 'g');
}

/** An infix match finds a part of a German compound, such as "ticket" in "Kinoticket". */
function scoreMatch(text: string, match: RegExpExecArray): number {
  if (text[match.index] !== ' ' && text[match.index - 1] !== ' ') {
    return SCORES.infix;
  }
  return text[match.index + match[0].length] === ' '
    ? SCORES.word
    : SCORES.prefix;
}

/**
 * For each document, the score of its best match with one of `spellings`, or 0. The spellings must
 * come from `splitWords`, which leaves no character that has a meaning in a regular expression.
 */
export function scoreDocuments(
  {documentCount, fields}: SearchCorpus,
  spellings: string[],
): Uint8Array {
  const pattern = createTermPattern(spellings);
  const scores = new Uint8Array(documentCount);
  for (const {text, endOffsets, postings, scoreBonus} of fields) {
    let wordIndex = 0;
    for (const match of text.matchAll(pattern)) {
      while (match.index >= (endOffsets[wordIndex] ?? Infinity)) {
        wordIndex++;
      }
      const score = scoreMatch(text, match) + scoreBonus;
      for (const documentIndex of postings[wordIndex] ?? []) {
        scores[documentIndex] = Math.max(scores[documentIndex] ?? 0, score);
      }
    }
  }
  return scores;
}
