import {inspect} from 'node:util';
import type {DocumentReference, Firestore} from 'firebase-admin/firestore';

/** The path and content of every document, subcollections included, one a line. */
export async function dumpDocuments(
  parent: Firestore | DocumentReference,
): Promise<string> {
  const collections = await parent.listCollections();
  const documents = await Promise.all(
    collections.map(collection => collection.listDocuments()),
  );
  const lines = await Promise.all(
    documents.flat().map(async document => {
      const content = JSON.stringify((await document.get()).data());
      return `${document.path} ${content}\n${await dumpDocuments(document)}`;
    }),
  );
  return lines.join('');
}

/** Everything logged so far. The test file must call `jest.mock('firebase-functions/logger')`. */
export function dumpLogs(): string {
  const logger = jest.requireMock<Record<string, unknown>>(
    'firebase-functions/logger',
  );
  const calls = Object.values(logger).flatMap(method =>
    jest.isMockFunction(method) ? method.mock.calls : [],
  );
  return inspect(calls, {depth: null, maxArrayLength: null});
}

export function getTokenUserId(customToken: string): string {
  const [, payload = ''] = customToken.split('.');
  return (
    JSON.parse(Buffer.from(payload, 'base64url').toString()) as {uid: string}
  ).uid;
}
