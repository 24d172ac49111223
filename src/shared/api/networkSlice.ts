import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const networkSlice = createSlice({
  name: 'network',
  initialState: {isOffline: false},
  reducers: {
    setOffline(state, {payload}: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
  },
  selectors: {selectIsOffline: state => state.isOffline},
});

export const {setOffline} = networkSlice.actions;
export const {selectIsOffline} = networkSlice.selectors;
