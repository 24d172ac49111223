import type {Redraw} from '@zuckerl/contracts';
import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
import {getCollection} from '../core/getCollection';

/** One draw or redraw. It names no entrant: winners are marked on their entries. */
export interface StoredDraw {
  contestId: string;
  /** The uid of the editor who drew. Removed by account deletion. */
  userId?: string;
  drawnAt: string;
  /** The number of entries from which the winners were selected. */
  entryCount: number;
  winnerCount: number;
  /** Present only on a redraw. */
  reason?: Redraw['reason'];
}

export function getDrawCollection(
  firestore: Firestore,
): CollectionReference<StoredDraw> {
  return getCollection(firestore, 'draws');
}
