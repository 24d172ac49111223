import AsyncStorage from '@react-native-async-storage/async-storage';
import {configureStore, createSlice} from '@reduxjs/toolkit';
import {persistStore, type PersistedState} from 'redux-persist';
import {number, object} from 'yup';
import type {StorageFormat} from '@/shared/storage/storageFormat';
import {persistSlice} from '@/store/persistSlice';
import {serializeSlice} from '../support/storedState';

const STORAGE_KEY = 'zuckerl:counter';
const slice = createSlice({
  name: 'counter',
  initialState: {count: 0},
  reducers: {incrementCount: state => ({count: state.count + 1})},
});

/** Loads the slice, increments it and waits for the write. */
async function loadAndIncrement(format: Partial<StorageFormat> = {}) {
  const reportFault = jest.fn();
  const reducer = persistSlice(
    slice.reducer,
    {
      key: 'counter',
      version: 1,
      schema: object({count: number().required()}),
      ...format,
    },
    reportFault,
  );
  const store = configureStore({
    reducer,
    middleware: getDefaults => getDefaults({serializableCheck: false}),
  });
  const persistor = persistStore(store);
  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  store.dispatch(slice.actions.incrementCount());
  await persistor.flush();
  return {count: store.getState().count, reportFault};
}

describe('persistSlice', () => {
  it('migrates data of an earlier version', async () => {
    await AsyncStorage.setItem(STORAGE_KEY, serializeSlice({total: 4}, 1));
    const renameTotal = (state: PersistedState & {total?: number}) => ({
      ...state,
      count: state.total,
    });

    const {count} = await loadAndIncrement({
      version: 2,
      migrations: {2: state => state && renameTotal(state)},
    });

    expect(count).toBe(5);
  });

  it('does not write after a failed read', async () => {
    await AsyncStorage.setItem(STORAGE_KEY, serializeSlice({count: 4}));
    jest
      .mocked(AsyncStorage.getItem)
      .mockRejectedValueOnce(new Error('database is locked'));

    const {reportFault} = await loadAndIncrement();

    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBe(
      serializeSlice({count: 4}),
    );
    expect(reportFault).toHaveBeenCalledWith('counter', 'unreadable');
  });

  it('copies corrupt text to a backup key before it writes', async () => {
    await AsyncStorage.setItem(STORAGE_KEY, '{"count":');

    await loadAndIncrement();

    expect(
      await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    ).toContainEqual([
      expect.stringContaining(`${STORAGE_KEY}:corrupt:`),
      '{"count":',
    ]);
  });
});
