import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/**
 * - `unreadable`: the read failed, so the key is not written until the next launch.
 * - `corrupt`: the stored text was copied to a backup key, and the slice started empty.
 * - `unsaved`: the last write failed.
 */
export type StorageFault = 'unreadable' | 'corrupt' | 'unsaved';

const initialState: Partial<Record<string, StorageFault>> = {};

export const storageFaultSlice = createSlice({
  name: 'storageFaults',
  initialState,
  reducers: {
    setStorageFault(
      state,
      {
        payload,
      }: PayloadAction<{storageKey: string; fault: StorageFault | undefined}>,
    ) {
      state[payload.storageKey] = payload.fault;
    },
  },
  selectors: {selectStorageFaults: state => state},
});

export const {setStorageFault} = storageFaultSlice.actions;
export const {selectStorageFaults} = storageFaultSlice.selectors;
