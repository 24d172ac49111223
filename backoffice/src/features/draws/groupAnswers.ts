import {foldSearchText, type Entrant} from '@zuckerl/contracts';

export interface AnswerGroup<Entry> {
  /** The spelling of the group's first entry. */
  answer: string;
  entries: Entry[];
}

/** Punctuation inside an answer stays significant: "1,5" is not "15". */
function normalizeAnswer(answer: string): string {
  return foldSearchText(answer)
    .replace(/\s+/g, ' ')
    .replace(/[ .!?]+$/, '');
}

/** Groups answers that differ only in case, umlaut spelling, spacing or final punctuation. Largest group first. */
export function groupAnswers<Entry extends Pick<Entrant, 'answer'>>(
  entries: Entry[],
): AnswerGroup<Entry>[] {
  const groups = new Map<string, AnswerGroup<Entry>>();
  for (const entry of entries) {
    const answer = entry.answer ?? '';
    const key = normalizeAnswer(answer);
    const group = groups.get(key) ?? {answer, entries: []};
    group.entries.push(entry);
    groups.set(key, group);
  }
  return [...groups.values()].sort(
    (first, second) => second.entries.length - first.entries.length,
  );
}
