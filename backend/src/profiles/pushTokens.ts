import type {CallableInput, EmptyResponse} from '@zuckerl/contracts';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import type {ServerContext} from '../core/serverContext';
import {getProfileCollection} from './profileStore';

export const NO_PUSH_TOKEN = {pushToken: null, pushPlatform: null};

/** Removes `pushToken` from the profile that holds it. Call it after the transaction's other reads. */
export async function releasePushToken(
  firestore: Firestore,
  transaction: Transaction,
  pushToken: string,
): Promise<void> {
  const {docs} = await transaction.get(
    getProfileCollection(firestore).where('pushToken', '==', pushToken),
  );
  for (const {ref} of docs) {
    transaction.update(ref, NO_PUSH_TOKEN);
  }
}

export async function unregisterPushToken(
  {firestore}: ServerContext,
  {pushToken}: CallableInput<'unregisterPushToken'>,
): Promise<EmptyResponse> {
  await firestore.runTransaction(transaction =>
    releasePushToken(firestore, transaction, pushToken),
  );
  return {};
}
