import type {Contest, ContestEntry} from '@zuckerl/contracts';

export type EntryOutcome = 'pending' | 'won' | 'notWon' | 'excluded';

export function getEntryOutcome(
  {isWinner, isExcluded}: ContestEntry,
  {drawnAt}: Pick<Contest, 'drawnAt'>,
): EntryOutcome {
  if (!drawnAt) {
    return 'pending';
  }
  if (isWinner) {
    return 'won';
  }
  return isExcluded ? 'excluded' : 'notWon';
}
