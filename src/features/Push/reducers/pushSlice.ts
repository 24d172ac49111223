import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {array, object, string} from 'yup';
import {endSession} from '@/shared/session/sessionSlice';
import type {StorageFormat} from '@/shared/storage/storageFormat';

interface PushState {
  /** The token that the server has confirmed for the signed-in user. */
  registeredToken: string | null;
  /** Tokens that a profile may hold although this phone must not receive its pushes. */
  staleTokens: string[];
}

const initialState: PushState = {registeredToken: null, staleTokens: []};

function addStaleToken(state: PushState, token: string): void {
  if (!state.staleTokens.includes(token)) {
    state.staleTokens.push(token);
  }
}

function markRegisteredTokenStale(state: PushState): void {
  if (state.registeredToken) {
    addStaleToken(state, state.registeredToken);
    state.registeredToken = null;
  }
}

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    /** The token counts as stale until it is confirmed, because the response may be lost. */
    startRegistration(state, {payload: token}: PayloadAction<string>) {
      markRegisteredTokenStale(state);
      addStaleToken(state, token);
    },
    confirmRegistration(state, {payload: token}: PayloadAction<string>) {
      state.registeredToken = token;
      state.staleTokens = state.staleTokens.filter(
        staleToken => staleToken !== token,
      );
    },
    startUnregistration: markRegisteredTokenStale,
    confirmUnregistration(state, {payload: token}: PayloadAction<string>) {
      state.staleTokens = state.staleTokens.filter(
        staleToken => staleToken !== token,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(endSession, markRegisteredTokenStale),
  selectors: {selectPushState: state => state},
});

export const pushStorageFormat: StorageFormat = {
  key: 'push',
  version: 1,
  schema: object({
    registeredToken: string().nullable().defined(),
    staleTokens: array(string().required()).required(),
  }),
};

export const {
  startRegistration,
  confirmRegistration,
  startUnregistration,
  confirmUnregistration,
} = pushSlice.actions;
export const {selectPushState} = pushSlice.selectors;
