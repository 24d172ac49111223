import {randomUUID} from 'node:crypto';
import type {
  ContentCollectionName,
  ContentInput,
  ContentRecords,
} from '@zuckerl/contracts';
import {getViennaDate} from '@zuckerl/contracts/viennaTime';
import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {createRefusal} from '../core/refusal';
import {getVoteCounterCollection} from '../polls/voteCounters';
import {getContentCollection} from './contentStore';

interface SaveOperation<Name extends ContentCollectionName> {
  firestore: Firestore;
  transaction: Transaction;
  input: ContentInput<Name>;
  storedRecord: ContentRecords[Name] | undefined;
  currentTime: Date;
}

type FieldDeriver<Name extends ContentCollectionName> = (
  operation: SaveOperation<Name>,
) => Promise<Partial<ContentRecords[Name]>> | Partial<ContentRecords[Name]>;

/** Gives a new id to each item that has none or repeats an earlier one. */
function assignItemIds<Item extends {id?: string}>(
  items: Item[],
): (Item & {id: string})[] {
  const usedIds = new Set<string>();
  return items.map(item => {
    const id = item.id && !usedIds.has(item.id) ? item.id : randomUUID();
    usedIds.add(id);
    return {...item, id};
  });
}

const deriveOfferFields: FieldDeriver<'offers'> = async ({
  firestore,
  transaction,
  input,
}) => {
  const partner = (
    await transaction.get(
      getContentCollection(firestore, 'partners').doc(input.partnerId),
    )
  ).data();
  if (!partner) {
    throw createRefusal(
      'invalid-request',
      `partnerId ${input.partnerId} names no partner`,
      {field: 'partnerId', rule: 'oneOf'},
    );
  }
  return {
    partnerName: partner.name,
    branches: input.kind === 'in_store' ? assignItemIds(input.branches) : [],
  };
};

const derivePollFields: FieldDeriver<'polls'> = async ({
  firestore,
  transaction,
  input,
  storedRecord,
  currentTime,
}) => {
  const hasVotes =
    storedRecord &&
    !(
      await transaction.get(
        getVoteCounterCollection(firestore, storedRecord.id).limit(1),
      )
    ).empty;
  if (!hasVotes) {
    return {options: assignItemIds(input.options)};
  }
  const {options} = storedRecord;
  if (
    input.options.length !== options.length ||
    input.options.some(({label}, index) => label !== options[index]?.label)
  ) {
    throw createRefusal(
      'invalid-request',
      'options cannot change once the poll has votes',
      {field: 'options', rule: 'locked'},
    );
  }
  if (input.opensAt > currentTime.toISOString()) {
    throw createRefusal(
      'invalid-request',
      'opensAt must not be in the future once the poll has votes',
      {field: 'opensAt', rule: 'voted'},
    );
  }
  return {options};
};

const deriveContestFields: FieldDeriver<'contests'> = ({
  input: {endsAt, drawAt},
  storedRecord,
}) => {
  // The schema compares with the UTC date, because the app cannot load the time zone library.
  const endDate = getViennaDate(new Date(endsAt));
  if (drawAt < endDate) {
    throw createRefusal(
      'invalid-request',
      `drawAt must not precede ${endDate}, the date of endsAt in Vienna`,
      {field: 'drawAt', rule: 'order'},
    );
  }
  const drawnAt = storedRecord?.drawnAt;
  if (drawnAt && endsAt > drawnAt) {
    throw createRefusal(
      'invalid-request',
      `endsAt must not follow the draw at ${drawnAt}`,
      {field: 'endsAt', rule: 'drawn'},
    );
  }
  return {drawnAt};
};

const fieldDerivers: {[Name in ContentCollectionName]?: FieldDeriver<Name>} = {
  offers: deriveOfferFields,
  polls: derivePollFields,
  contests: deriveContestFields,
};

/**
 * Returns the fields of a record that the server decides instead of the editor. Throws
 * `invalid-request` for a violation that the collection's schema cannot detect.
 */
export async function deriveFields<Name extends ContentCollectionName>(
  collectionName: Name,
  operation: SaveOperation<Name>,
): Promise<Partial<ContentRecords[Name]>> {
  const deriveCollectionFields: FieldDeriver<Name> | undefined =
    fieldDerivers[collectionName];
  return (await deriveCollectionFields?.(operation)) ?? {};
}
