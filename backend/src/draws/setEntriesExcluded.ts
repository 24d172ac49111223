import type {CallableInput, EmptyResponse} from '@zuckerl/contracts';
import {getEntryDocument} from '../contests/entryStore';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';

export async function setEntriesExcluded(
  {firestore}: ServerContext,
  {contestId, userIds, isExcluded}: CallableInput<'setEntriesExcluded'>,
): Promise<EmptyResponse> {
  await firestore.runTransaction(async transaction => {
    const snapshots = await transaction.getAll(
      ...userIds.map(userId => getEntryDocument(firestore, contestId, userId)),
    );
    if (isExcluded && snapshots.some(snapshot => snapshot.data()?.isWinner)) {
      throw createRefusal(
        'already-drawn',
        'userIds names a winner, whom only redrawWinner can exclude',
      );
    }
    // An entry is missing when its account was deleted after the editor loaded the list.
    for (const {ref} of snapshots.filter(snapshot => snapshot.exists)) {
      transaction.update(ref, {isExcluded});
    }
  });
  return {};
}
