import type {ContentRecord} from '@zuckerl/contracts';
import {createRefusal} from '../core/refusal';

/** Firestore allows 1 MiB. The margin covers its own size formula and the server's later fields. */
const MAX_RECORD_BYTE_COUNT = 900_000;
/** Firestore allows 10 MiB in a transaction, index entries included. */
const MAX_BATCH_BYTE_COUNT = 2_000_000;
/** Bounds the index entries of small records; Firestore does not limit the number of writes. */
const MAX_BATCH_RECORD_COUNT = 500;

function getByteCount(record: object): number {
  return Buffer.byteLength(JSON.stringify(record));
}

/** Only `branches` can make a record that passed its schema this large. */
export function assertDocumentSize(record: ContentRecord): void {
  const byteCount = getByteCount(record);
  if (byteCount > MAX_RECORD_BYTE_COUNT) {
    throw createRefusal(
      'invalid-request',
      `branches make the record ${byteCount} bytes, but the limit is ${MAX_RECORD_BYTE_COUNT}`,
      {field: 'branches', rule: 'size', limit: MAX_RECORD_BYTE_COUNT},
    );
  }
}

/** Splits `records` into batches that each fit one transaction. */
export function splitIntoBatches<Item extends object>(
  records: Item[],
): Item[][] {
  const batches: {records: Item[]; byteCount: number}[] = [];
  for (const record of records) {
    const byteCount = getByteCount(record);
    const batch = batches.at(-1);
    if (
      batch &&
      batch.records.length < MAX_BATCH_RECORD_COUNT &&
      batch.byteCount + byteCount <= MAX_BATCH_BYTE_COUNT
    ) {
      batch.records.push(record);
      batch.byteCount += byteCount;
    } else {
      batches.push({records: [record], byteCount});
    }
  }
  return batches.map(batch => batch.records);
}
