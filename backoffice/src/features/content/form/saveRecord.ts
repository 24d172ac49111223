import {
  getErrorReason,
  type ContentCollectionName,
  type ContentRecord,
} from '@zuckerl/contracts';
import type {DataProvider} from 'react-admin';

interface SaveResult {
  /** The stored record: the saved one, or on a conflict the one that prevented the save. */
  record: ContentRecord;
  isConflict: boolean;
}

/** The form chooses the id, so that a retry after a lost response cannot create a second record. */
export function createRecordId(): string {
  return Array.from(crypto.getRandomValues(new Uint32Array(3)), part =>
    part.toString(36),
  ).join('');
}

export async function saveRecord(
  dataProvider: DataProvider,
  collectionName: ContentCollectionName,
  data: {id: string},
): Promise<SaveResult> {
  const {id} = data;
  try {
    const response = await dataProvider.update<ContentRecord>(collectionName, {
      id,
      data,
      previousData: data,
    });
    return {record: response.data, isConflict: false};
  } catch (error) {
    if (getErrorReason(error) !== 'conflict') {
      throw error;
    }
    const response = await dataProvider.getOne<ContentRecord>(collectionName, {
      id,
    });
    return {record: response.data, isConflict: true};
  }
}
