import type {
  ContentInput,
  ContentRecord,
  ContentRecords,
  ImportKind,
} from '@zuckerl/contracts';
import type {ServerContext} from '../core/serverContext';
import {
  getContentCollection,
  getVersionDocument,
  writeContent,
} from './contentStore';
import {loadEditorCatalog} from './editorCatalog';
import {omitDuplicates} from './importDuplicates';
import {splitIntoBatches} from './writeLimits';

type ImportCollectionName = Exclude<ImportKind, 'branches'>;

const DUPLICATE_KEY_FIELDS: {
  [Name in ImportCollectionName]: (keyof ContentRecords[Name])[];
} = {
  jobs: ['employer', 'title', 'region'],
  programmes: ['institution', 'name', 'level', 'city'],
};

function importBatch<Name extends ImportCollectionName>(
  context: ServerContext,
  collectionName: Name,
  records: ContentRecords[Name][],
): Promise<number> {
  const {firestore} = context;
  return firestore.runTransaction(async transaction => {
    // Locking the version document keeps the catalog current until this transaction commits.
    await transaction.get(getVersionDocument(firestore, collectionName));
    const catalog = await loadEditorCatalog(context, collectionName);
    const newRecords = omitDuplicates<ContentRecords[Name]>(
      records,
      catalog.getRecords(),
      DUPLICATE_KEY_FIELDS[collectionName],
    );
    if (newRecords.length > 0) {
      await writeContent(firestore, transaction, collectionName, newRecords);
    }
    return newRecords.length;
  });
}

/** Creates the records that the collection lacks and returns their number. A retry completes an interrupted import. */
export async function importRecords<Name extends ImportCollectionName>(
  context: ServerContext,
  collectionName: Name,
  inputs: ContentInput<Name>[],
): Promise<number> {
  const collection = getContentCollection(context.firestore, collectionName);
  const records = inputs.map(
    input =>
      ({
        ...input,
        id: collection.doc().id,
        revision: 1,
      }) as ContentRecord as ContentRecords[Name],
  );
  let createdCount = 0;
  for (const batch of splitIntoBatches(records)) {
    createdCount += await importBatch(context, collectionName, batch);
  }
  return createdCount;
}
