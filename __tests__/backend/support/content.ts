import type {
  ContentCollectionName,
  ContentInput,
  ContentRecords,
  Page,
} from '@zuckerl/contracts';
import {writeContent} from '../../../backend/src/content/contentStore';
import type {TestBackend} from '../../support/testBackend';

/** Stores the record as a push before its `publishedAt` does. */
export async function grantEarlyAccess<Name extends 'offers' | 'contests'>(
  {firestore}: TestBackend,
  collectionName: Name,
  record: ContentRecords[Name],
): Promise<void> {
  await firestore.runTransaction(transaction =>
    writeContent(firestore, transaction, collectionName, [
      {...record, hasEarlyAccess: true},
    ]),
  );
}

/** Stores `recordCount` records that differ only in their ids, and returns the ids. */
export async function saveCopies<Name extends ContentCollectionName>(
  backend: TestBackend,
  collectionName: Name,
  input: ContentInput<Name>,
  recordCount: number,
): Promise<string[]> {
  const {firestore} = backend;
  const record = await backend.saveContent(collectionName, input);
  const copies = Array.from({length: recordCount - 1}, (_, index) => ({
    ...record,
    id: `${record.id}-${index}`,
    hasEarlyAccess: false,
  }));
  await firestore.runTransaction(transaction =>
    writeContent(firestore, transaction, collectionName, copies),
  );
  return [record, ...copies].map(({id}) => id);
}

/** Follows `nextCursor` to the end and returns the ids of each page. */
export async function readIdsByPage(
  readPage: (cursor?: string) => Promise<Page<{id: string}>>,
): Promise<string[][]> {
  const idsByPage: string[][] = [];
  let cursor: string | undefined;
  do {
    const page = await readPage(cursor);
    idsByPage.push(page.items.map(({id}) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return idsByPage;
}

/** The metadata of each kind of record that no public response may contain. */
export const HIDDEN_STATES = [
  {state: 'draft', metadata: {publishedAt: null}},
  {state: 'scheduled', metadata: {publishedAt: '2098-01-01T00:00:00.000Z'}},
  {state: 'archived', metadata: {isArchived: true}},
];
