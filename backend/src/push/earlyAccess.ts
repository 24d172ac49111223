import {
  isOfferInCity,
  isPublished,
  type ContentCollectionName,
  type PushTarget,
  type UserProfile,
} from '@zuckerl/contracts';
import {readContent, type StoredContent} from '../content/contentStore';
import {createNotFoundRefusal} from '../content/visibility';
import type {ServerContext} from '../core/serverContext';
import {readProfile} from '../profiles/profileStore';

export type PushableRecord =
  StoredContent<'offers'> | StoredContent<'contests'>;

/** Whether the record was pushed and its `publishedAt` is still ahead. */
export function isInEarlyAccess(
  record: StoredContent<ContentCollectionName>,
  currentTime: Date,
): boolean {
  return (
    record.hasEarlyAccess === true &&
    !record.isArchived &&
    record.publishedAt !== null &&
    !isPublished(record, currentTime)
  );
}

export function isInPushAudience(
  profile: UserProfile | null,
  record: PushableRecord,
): boolean {
  if (!profile?.pushToken) {
    return false;
  }
  return 'cityIds' in record
    ? profile.pushCityOffers && isOfferInCity(record, profile.cityId)
    : profile.pushContests;
}

/** Reads a record that is published or in early access for `userId`, or throws `not-found`. */
export async function readAccessible<Name extends PushTarget['collectionName']>(
  {firestore, getCurrentTime}: ServerContext,
  collectionName: Name,
  recordId: string,
  userId: string | null,
): Promise<StoredContent<Name>> {
  const record = await readContent(firestore, collectionName, recordId);
  const currentTime = getCurrentTime();
  if (record && isPublished(record, currentTime)) {
    return record;
  }
  if (
    record &&
    isInEarlyAccess(record, currentTime) &&
    isInPushAudience(await readProfile(firestore, userId), record)
  ) {
    return record;
  }
  throw createNotFoundRefusal(collectionName, recordId);
}
