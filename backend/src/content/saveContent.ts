import {
  contentSchemas,
  type CallableInput,
  type ContentCollectionName,
  type ContentInput,
  type ContentRecord,
  type ContentRecords,
  type Partner,
} from '@zuckerl/contracts';
import type {Firestore} from 'firebase-admin/firestore';
import {parseInput} from '../core/parseInput';
import {createRefusal} from '../core/refusal';
import type {ServerContext} from '../core/serverContext';
import {isInEarlyAccess} from '../push/earlyAccess';
import {
  getContentCollection,
  readContentForUpdate,
  writeContent,
} from './contentStore';
import {deriveFields} from './derivedFields';
import {assertDocumentSize, splitIntoBatches} from './writeLimits';

type SaveContext = Pick<ServerContext, 'firestore' | 'getCurrentTime'>;

async function saveRecord<Name extends ContentCollectionName>(
  {firestore, getCurrentTime}: SaveContext,
  collectionName: Name,
  unvalidatedRecord: object,
): Promise<ContentRecords[Name]> {
  const input: ContentInput<Name> = parseInput(
    contentSchemas[collectionName],
    unvalidatedRecord,
  );
  const recordId =
    input.id ?? getContentCollection(firestore, collectionName).doc().id;

  return firestore.runTransaction(async transaction => {
    const storedRecord = await readContentForUpdate(
      firestore,
      transaction,
      collectionName,
      recordId,
    );
    if (storedRecord && storedRecord.revision !== input.revision) {
      throw createRefusal(
        'conflict',
        `revision is ${String(input.revision)}, but the stored revision is ${storedRecord.revision}`,
      );
    }
    const currentTime = getCurrentTime();
    const derivedFields = await deriveFields(collectionName, {
      firestore,
      transaction,
      input,
      storedRecord,
      currentTime,
    });
    const record = {
      ...input,
      ...derivedFields,
      id: recordId,
      revision: (storedRecord?.revision ?? 0) + 1,
    } as ContentRecord as ContentRecords[Name];
    assertDocumentSize(record);
    // Early access ends at publication; a record that is scheduled again needs a new push.
    const hasEarlyAccess =
      storedRecord && isInEarlyAccess(storedRecord, currentTime);
    await writeContent(firestore, transaction, collectionName, [
      {...record, hasEarlyAccess},
    ]);
    return record;
  });
}

/** Updates as many offers as fit one transaction, and repeats until none is left. */
async function copyPartnerNameToOffers(
  firestore: Firestore,
  partner: Partner,
): Promise<void> {
  const hasRemainingOffers = await firestore.runTransaction(
    async transaction => {
      const {docs} = await transaction.get(
        getContentCollection(firestore, 'offers').where(
          'partnerId',
          '==',
          partner.id,
        ),
      );
      const renamedOffers = docs
        .map(document => document.data())
        .filter(offer => offer.partnerName !== partner.name)
        .map(offer => ({...offer, partnerName: partner.name}));
      const [firstBatch, ...remainingBatches] = splitIntoBatches(renamedOffers);
      if (firstBatch) {
        await writeContent(firestore, transaction, 'offers', firstBatch);
      }
      return remainingBatches.length > 0;
    },
  );
  if (hasRemainingOffers) {
    await copyPartnerNameToOffers(firestore, partner);
  }
}

export async function saveContent(
  context: SaveContext,
  {collectionName, record}: CallableInput<'saveContent'>,
): Promise<ContentRecord> {
  if (collectionName !== 'partners') {
    return saveRecord(context, collectionName, record);
  }
  const partner = await saveRecord(context, collectionName, record);
  await copyPartnerNameToOffers(context.firestore, partner);
  return partner;
}
