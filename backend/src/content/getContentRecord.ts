import type {CallableInput, ContentRecord} from '@zuckerl/contracts';
import type {ServerContext} from '../core/serverContext';
import {omitStorageFields, readContent} from './contentStore';
import {createNotFoundRefusal} from './visibility';

export async function getContentRecord(
  {firestore}: ServerContext,
  {collectionName, recordId}: CallableInput<'getContentRecord'>,
): Promise<ContentRecord> {
  const record = await readContent(firestore, collectionName, recordId);
  if (!record) {
    throw createNotFoundRefusal(collectionName, recordId);
  }
  return omitStorageFields(record) as ContentRecord;
}
