import {fieldOverrides, indexes} from '../../../backend/firestore.indexes.json';
import {createServerContext} from '../../../backend/src/core/serverContext';
import {getBatchCollection} from '../../../backend/src/push/campaignStore';
import {deliverBatch} from '../../../backend/src/push/deliverBatch';
import type {TestBackend} from '../../support/testBackend';
import {createCallableFixture} from '../support/callableFixture';
import {recordQueries} from './queryRecorder';
import {getRequiredIndexes, type Index} from './requiredIndexes';

function formatIndex({collectionGroup, fields}: Index): string {
  const columns = fields.map(({fieldPath, order}) => `${fieldPath} ${order}`);
  return `${collectionGroup}: ${columns.join(', ')}`;
}

function isExempted({collectionGroup, fields}: Index): boolean {
  return fieldOverrides.some(
    override =>
      override.collectionGroup === collectionGroup &&
      fields.every(
        ({fieldPath}) => fieldPath.split('.')[0] === override.fieldPath,
      ),
  );
}

async function runPushTrigger(backend: TestBackend): Promise<void> {
  const context = createServerContext(backend, ['PUSH_RELAY_SECRET']);
  for (const {id} of await getBatchCollection(
    backend.firestore,
  ).listDocuments()) {
    await deliverBatch(context, id);
  }
}

describe('firestore.indexes.json', () => {
  let backend: TestBackend;
  let requiredIndexes: Index[];

  beforeAll(async () => {
    const fixture = await createCallableFixture();
    const {validCalls, sendCall} = fixture;
    backend = fixture.backend;
    // A catalog queries for changes only when it is listed again after a save.
    const repeatedCalls = validCalls.filter(
      ({name}) => name === 'saveContent' || name === 'listContentRecords',
    );
    const queries = await recordQueries(async () => {
      for (const call of [...validCalls, ...repeatedCalls]) {
        await sendCall(call);
      }
      await runPushTrigger(backend);
    });
    requiredIndexes = queries.flatMap(getRequiredIndexes);
  });

  it('has exactly the composite indexes that the queries need', () => {
    const compositeIndexes = requiredIndexes.filter(
      ({fields}) => fields.length > 1,
    );

    expect(indexes.map(formatIndex).sort()).toEqual(
      [...new Set(compositeIndexes.map(formatIndex))].sort(),
    );
  });

  it('exempts no field whose single-field index a query needs', () => {
    expect(requiredIndexes.filter(isExempted).map(formatIndex)).toEqual([]);
  });

  it('has a TTL policy for exactly the collections with a deleteAt field', async () => {
    const expiryFields: string[] = [];
    for (const collection of await backend.firestore.listCollections()) {
      if (!(await collection.orderBy('deleteAt').get()).empty) {
        expiryFields.push(`${collection.id}.deleteAt`);
      }
    }

    const policyFields = fieldOverrides
      .filter(({ttl}) => ttl)
      .map(({collectionGroup, fieldPath}) => `${collectionGroup}.${fieldPath}`);
    expect(policyFields.sort()).toEqual(expiryFields.sort());
  });
});
