import {
  isPublished,
  type ContentCollectionName,
  type ContentMetadata,
} from '@zuckerl/contracts';
import type {Query} from 'firebase-admin/firestore';
import type {HttpsError} from 'firebase-functions/https';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';
import {
  getContentCollection,
  readContent,
  type StoredContent,
} from './contentStore';

/** The same refusal for a missing and a hidden record, so that a draft's existence stays secret. */
export function createNotFoundRefusal(
  collectionName: string,
  recordId: string,
): HttpsError {
  return createRefusal(
    'not-found',
    `${collectionName} has no available record with id ${recordId}`,
  );
}

/** The query form of `isPublished`. A draft's null `publishedAt` matches no string range. */
export function queryPublished<Name extends ContentCollectionName>(
  {firestore, getCurrentTime}: ServerContext,
  collectionName: Name,
): Query<StoredContent<Name>> {
  return getContentCollection(firestore, collectionName)
    .where('isArchived', '==', false)
    .where('publishedAt', '<=', getCurrentTime().toISOString());
}

/** The form of `isPublished` for long lists: it compares stored instants without parsing them. */
export function createPublishedFilter(
  currentTime: Date,
): (record: ContentMetadata) => boolean {
  const currentInstant = currentTime.toISOString();
  return ({isArchived, publishedAt}) =>
    !isArchived && publishedAt !== null && publishedAt <= currentInstant;
}

export async function readPublished<Name extends ContentCollectionName>(
  context: ServerContext,
  collectionName: Name,
  recordId: string,
): Promise<StoredContent<Name>> {
  const record = await readContent(context.firestore, collectionName, recordId);
  if (!record || !isPublished(record, context.getCurrentTime())) {
    throw createNotFoundRefusal(collectionName, recordId);
  }
  return record;
}
