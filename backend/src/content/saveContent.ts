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
import {
  getContentCollection,
  readContentForUpdate,
  writeContent,
} from './contentStore';
import {deriveFields} from './derivedFields';
import {assertDocumentSize, splitIntoBatches} from './writeLimits';

async function saveRecord<Name extends ContentCollectionName>(
  firestore: Firestore,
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
    const derivedFields = await deriveFields(collectionName, {
      firestore,
      transaction,
      input,
      storedRecord,
    });
    const record = {
      ...input,
      ...derivedFields,
      id: recordId,
      revision: (storedRecord?.revision ?? 0) + 1,
    } as ContentRecord as ContentRecords[Name];
    assertDocumentSize(record);
    await writeContent(firestore, transaction, collectionName, [
      {...record, hasEarlyAccess: storedRecord?.hasEarlyAccess},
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
  {firestore}: Pick<ServerContext, 'firestore'>,
  {collectionName, record}: CallableInput<'saveContent'>,
): Promise<ContentRecord> {
  if (collectionName !== 'partners') {
    return saveRecord(firestore, collectionName, record);
  }
  const partner = await saveRecord(firestore, collectionName, record);
  await copyPartnerNameToOffers(firestore, partner);
  return partner;
}
