import type {SearchDocument} from './searchDocument';

/** One field of all documents. One long string is scanned several times faster than many short ones. */
interface CorpusField {
  text: string;
  /** For each document, the offset in `text` at which it ends. */
  endOffsets: number[];
  scoreBonus: number;
}

export interface SearchCorpus {
  documentCount: number;
  fields: CorpusField[];
}

const MIN_INFIX_LENGTH = 3;
const SCORES = {infix: 1, prefix: 2, word: 3, primaryBonus: 3};
export const MAX_TERM_SCORE = SCORES.word + SCORES.primaryBonus;

function createField(texts: string[], scoreBonus: number): CorpusField {
  let endOffset = 0;
  return {
    text: texts.join(''),
    endOffsets: texts.map(text => (endOffset += text.length)),
    scoreBonus,
  };
}

export function createSearchCorpus(documents: SearchDocument[]): SearchCorpus {
  const primaryTexts = documents.map(document => document.primaryWords);
  const secondaryTexts = documents.map(document => document.secondaryWords);
  return {
    documentCount: documents.length,
    fields: [
      createField(primaryTexts, SCORES.primaryBonus),
      createField(secondaryTexts, 0),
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
  for (const {text, endOffsets, scoreBonus} of fields) {
    let documentIndex = 0;
    for (const match of text.matchAll(pattern)) {
      while (match.index >= (endOffsets[documentIndex] ?? Infinity)) {
        documentIndex++;
      }
      scores[documentIndex] = Math.max(
        scores[documentIndex] ?? 0,
        scoreMatch(text, match) + scoreBonus,
      );
    }
  }
  return scores;
}
