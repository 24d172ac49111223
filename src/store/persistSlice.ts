import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  getStoredState,
  persistReducer,
  type PersistedState,
  type Storage,
} from 'redux-persist';
import type {StorageFault} from '@/shared/storage/storageFaultSlice';
import type {StorageFormat} from '@/shared/storage/storageFormat';

export const STORAGE_KEY_PREFIX = 'zuckerl:';

export type FaultListener = (
  storageKey: string,
  fault: StorageFault | undefined,
) => void;

async function parseStoredText(
  storedText: string,
  {key, version, schema, migrations = {}}: StorageFormat,
): Promise<PersistedState> {
  const storedState = await getStoredState({
    key,
    storage: {...AsyncStorage, getItem: () => Promise.resolve(storedText)},
  });
  const state = await createMigrate(migrations)(
    storedState as PersistedState,
    version,
  );
  schema.validateSync(state, {strict: true});
  return state;
}

/**
 * Persists `reducer` under its own key. By default redux-persist answers a slow or failed read by
 * saving the initial state over the stored data; here a key is written only after it was read.
 */
export function persistSlice<State extends object>(
  reducer: Reducer<State>,
  format: StorageFormat,
  reportFault: FaultListener,
): Reducer<State> {
  const storageKey = STORAGE_KEY_PREFIX + format.key;
  let isWritable = false;
  let hasFailedWrite = false;

  async function parseOrBackUp(storedText: string): Promise<PersistedState> {
    try {
      return await parseStoredText(storedText, format);
    } catch {
      await AsyncStorage.setItem(
        `${storageKey}:corrupt:${Date.now()}`,
        storedText,
      );
      reportFault(format.key, 'corrupt');
      return undefined;
    }
  }

  async function readState(): Promise<PersistedState> {
    try {
      const storedText = await AsyncStorage.getItem(storageKey);
      const state = storedText ? await parseOrBackUp(storedText) : undefined;
      isWritable = true;
      return state;
    } catch {
      reportFault(format.key, 'unreadable');
      return undefined;
    }
  }

  async function writeText(key: string, text: string): Promise<void> {
    if (!isWritable) {
      return;
    }
    try {
      await AsyncStorage.setItem(key, text);
      if (hasFailedWrite) {
        hasFailedWrite = false;
        reportFault(format.key, undefined);
      }
    } catch {
      hasFailedWrite = true;
      reportFault(format.key, 'unsaved');
    }
  }

  const storage: Storage = {...AsyncStorage, setItem: writeText};
  // The persisted reducer only adds the field `_persist`, which no selector reads.
  return persistReducer(
    {
      key: format.key,
      keyPrefix: STORAGE_KEY_PREFIX,
      version: format.version,
      storage,
      getStoredState: readState,
      timeout: 0,
    },
    reducer,
  ) as Reducer as Reducer<State>;
}
