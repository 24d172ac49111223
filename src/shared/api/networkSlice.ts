import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: {isOffline: false, disconnectionCount: 0},
  reducers: {
    setOffline(state, {payload}: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
    /** The phone has reported that it lost its network. */
    recordDisconnection(state) {
      state.isOffline = true;
      state.disconnectionCount += 1;
    },
  },
  selectors: {
    selectIsOffline: state => state.isOffline,
    selectDisconnectionCount: state => state.disconnectionCount,
  },
});

export const {setOffline, recordDisconnection} = networkSlice.actions;
export const {selectIsOffline, selectDisconnectionCount} =
  networkSlice.selectors;
export type StateWithNetwork = Parameters<typeof selectIsOffline>[0];
