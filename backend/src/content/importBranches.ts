import {randomUUID} from 'node:crypto';
import {LIMITS, type Branch} from '@zuckerl/contracts';
import type {Firestore} from 'firebase-admin/firestore';
import {createRefusal} from '../core/refusal';
import {readContentForUpdate, writeContent} from './contentStore';
import {omitDuplicates} from './importDuplicates';
import {createNotFoundRefusal} from './visibility';
import {assertDocumentSize} from './writeLimits';

function assertBranchCount(branchCount: number): void {
  if (branchCount > LIMITS.branchCount) {
    throw createRefusal(
      'invalid-request',
      `branches would have ${branchCount} items, but the limit is ${LIMITS.branchCount}`,
      {field: 'branches', rule: 'max', limit: LIMITS.branchCount},
    );
  }
}

/** Appends the branches that the offer lacks, all or none, and returns their number. */
export function importBranches(
  firestore: Firestore,
  offerId: string,
  inputs: Omit<Branch, 'id'>[],
): Promise<number> {
  const branches = inputs.map(input => ({...input, id: randomUUID()}));
  return firestore.runTransaction(async transaction => {
    const offer = await readContentForUpdate(
      firestore,
      transaction,
      'offers',
      offerId,
    );
    if (!offer) {
      throw createNotFoundRefusal('offers', offerId);
    }
    if (offer.kind !== 'in_store') {
      throw createRefusal(
        'invalid-request',
        `offerId ${offerId} names an online offer, which has no branches`,
        {field: 'offerId', rule: 'oneOf'},
      );
    }
    const newBranches = omitDuplicates(branches, offer.branches, [
      'name',
      'street',
      'postcode',
    ]);
    if (newBranches.length > 0) {
      const updatedOffer = {
        ...offer,
        branches: [...offer.branches, ...newBranches],
        revision: offer.revision + 1,
      };
      assertBranchCount(updatedOffer.branches.length);
      assertDocumentSize(updatedOffer);
      await writeContent(firestore, transaction, 'offers', [updatedOffer]);
    }
    return newBranches.length;
  });
}
