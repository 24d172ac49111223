import {
  getContestStatus,
  isPublished,
  type PushTarget,
} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  readContent,
  readContentForUpdate,
  writeContent,
} from '../content/contentStore';
import {createNotFoundRefusal} from '../content/visibility';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';
import {isOfferValidOn} from '../offers/offerValidity';
import type {Audience} from './audience';
import type {PushableRecord} from './earlyAccess';

interface ResolvedPushTarget {
  audience: Audience;
  isEarlyAccess: boolean;
}

function isCurrentlyValid(record: PushableRecord, currentTime: Date): boolean {
  return 'validFrom' in record
    ? isOfferValidOn(record, getViennaDate(currentTime))
    : getContestStatus(record, currentTime) === 'open';
}

/** Throws `closed` for a record that the recipients could not use. */
export async function resolvePushTarget(
  {firestore, getCurrentTime}: ServerContext,
  {collectionName, recordId}: PushTarget,
): Promise<ResolvedPushTarget> {
  const record = await readContent(firestore, collectionName, recordId);
  if (!record) {
    throw createNotFoundRefusal(collectionName, recordId);
  }
  const currentTime = getCurrentTime();
  if (
    record.publishedAt === null ||
    record.isArchived ||
    !isCurrentlyValid(record, currentTime)
  ) {
    throw createRefusal(
      'closed',
      `recordId ${recordId} is a draft, archived, or not yet or no longer valid`,
    );
  }
  return {
    audience: {
      collectionName,
      cityIds: 'cityIds' in record ? record.cityIds : [],
    },
    isEarlyAccess: !isPublished(record, currentTime),
  };
}

/** Keeps `revision`, so that an editor who has the record open gets no conflict. */
export async function grantEarlyAccess(
  firestore: Firestore,
  transaction: Transaction,
  {collectionName, recordId}: PushTarget,
): Promise<void> {
  const record = await readContentForUpdate(
    firestore,
    transaction,
    collectionName,
    recordId,
  );
  if (record && !record.hasEarlyAccess) {
    await writeContent(firestore, transaction, collectionName, [
      {...record, hasEarlyAccess: true},
    ]);
  }
}
