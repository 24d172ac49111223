import type {
  CallableInput,
  ContentCollectionName,
  ContentListItem,
  ImportKind,
  ImportResult,
} from '@zuckerl/contracts';
import {createTestBackend, type TestBackend} from '../../support/testBackend';

interface EditorBackend extends TestBackend {
  listRecords: (
    collectionName: ContentCollectionName,
    request?: Partial<CallableInput<'listContentRecords'>>,
  ) => Promise<ContentListItem[]>;
  /** Numbers the rows from 1. */
  importRows: (
    kind: ImportKind,
    records: object[],
    offerId?: string,
  ) => Promise<ImportResult>;
}

/** A test backend whose `call` is made by an editor. */
export async function createEditorBackend(): Promise<EditorBackend> {
  const backend = createTestBackend();
  const editor = await backend.createUser({role: 'editor'});
  const call: TestBackend['call'] = (name, request) =>
    backend.call(name, request, editor);
  return {
    ...backend,
    call,
    listRecords: async (collectionName, request) =>
      (await call('listContentRecords', {...request, collectionName})).items,
    importRows: (kind, records, offerId) =>
      call('importContent', {
        kind,
        offerId,
        rows: records.map((record, index) => ({rowNumber: index + 1, record})),
      }),
  };
}
