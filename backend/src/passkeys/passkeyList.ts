import type {
  CallableInput,
  EmptyResponse,
  Page,
  Passkey,
} from '@zuckerl/contracts';
import type {CallContext} from '../core/endpoint';
import {readOwnedDocuments} from '../core/ownedDocuments';
import {describePasskey, getPasskeyCollection} from './passkeyStore';

/** Every passkey of the caller, newest first. */
export async function listPasskeys({
  firestore,
  caller,
}: CallContext<'listPasskeys'>): Promise<Page<Passkey>> {
  const passkeys = await readOwnedDocuments(
    getPasskeyCollection(firestore),
    caller.userId,
  );
  return {
    items: passkeys
      .map(describePasskey)
      .sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
    nextCursor: null,
  };
}

/** Succeeds for a passkey that the caller does not have, so that a retry is no error. */
export async function removePasskey(
  {firestore, caller}: CallContext<'removePasskey'>,
  {passkeyId}: CallableInput<'removePasskey'>,
): Promise<EmptyResponse> {
  const document = getPasskeyCollection(firestore).doc(passkeyId);
  if ((await document.get()).data()?.userId === caller.userId) {
    await document.delete();
  }
  return {};
}
