import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Redemption, RedemptionStatus} from '@zuckerl/contracts';
import {millisecondsInDay} from 'date-fns/constants';
import {array, number, object, string} from 'yup';
import {endSession} from '@/shared/session/sessionSlice';
import type {StorageFormat} from '@/shared/storage/storageFormat';

/** A smaller change of the offset is network latency, and would make the countdown jump. */
const CLOCK_TOLERANCE_MS = 2000;

/** A status only advances in this order, so a cached response cannot reactivate a code. */
const STATUS_ORDER: RedemptionStatus[] = ['active', 'expired', 'used'];

interface IssuedCodesState {
  /** Newest first. */
  codes: Redemption[];
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** The server time of the response that set `clockOffsetMs`, in epoch milliseconds. */
  clockMeasuredAt: number;
}

interface ReceivedRedemptions {
  redemptions: Redemption[];
  /** The phone's time when the response arrived, in epoch milliseconds. */
  receivedAt: number;
}

const initialState: IssuedCodesState = {
  codes: [],
  clockOffsetMs: 0,
  clockMeasuredAt: 0,
};

function updateClockOffset(
  state: IssuedCodesState,
  serverTime: number,
  receivedAt: number,
): void {
  const clockOffsetMs = serverTime - receivedAt;
  const isFirstMeasurement = state.clockMeasuredAt === 0;
  const hasClockChanged =
    serverTime > state.clockMeasuredAt &&
    Math.abs(clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS;
  if (isFirstMeasurement || hasClockChanged) {
    state.clockOffsetMs = clockOffsetMs;
    state.clockMeasuredAt = serverTime;
  }
}

function upsertCode({codes}: IssuedCodesState, redemption: Redemption): void {
  const storedCode = codes.find(code => code.id === redemption.id);
  if (!storedCode) {
    codes.push(redemption);
    codes.sort(
      (first, second) =>
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
  } else if (
    STATUS_ORDER.indexOf(redemption.status) >
    STATUS_ORDER.indexOf(storedCode.status)
  ) {
    Object.assign(storedCode, redemption);
  }
}

/** The user's codes of the last day, stored on the phone so that a ticket opens offline. */
export const issuedCodesSlice = createSlice({
  name: 'issuedCodes',
  initialState,
  reducers: {
    recordRedemptions(
      state,
      {payload: {redemptions, receivedAt}}: PayloadAction<ReceivedRedemptions>,
    ) {
      if (redemptions.length === 0) {
        return;
      }
      const serverTime = Math.max(
        ...redemptions.map(redemption => Date.parse(redemption.serverTime)),
      );
      const isRecent = ({expiresAt}: Redemption): boolean =>
        serverTime - Date.parse(expiresAt) < millisecondsInDay;

      updateClockOffset(state, serverTime, receivedAt);
      for (const redemption of redemptions.filter(isRecent)) {
        upsertCode(state, redemption);
      }
      // The condition keeps the state's identity, so that an unchanged poll writes nothing.
      if (!state.codes.every(isRecent)) {
        state.codes = state.codes.filter(isRecent);
      }
    },
  },
  extraReducers: builder => builder.addCase(endSession, () => initialState),
  selectors: {
    selectIssuedCodes: state => state.codes,
    selectClockOffsetMs: state => state.clockOffsetMs,
  },
});

export const issuedCodesStorageFormat: StorageFormat = {
  key: 'issuedCodes',
  version: 1,
  schema: object({
    codes: array(
      object({
        id: string().required(),
        code: string().required(),
        expiresAt: string().required(),
        status: string().oneOf(STATUS_ORDER).required(),
        offer: object({discountText: string().required()}).required(),
      }),
    ).required(),
    clockOffsetMs: number().required(),
    clockMeasuredAt: number().required(),
  }),
};

export const {recordRedemptions} = issuedCodesSlice.actions;
export const {selectIssuedCodes, selectClockOffsetMs} =
  issuedCodesSlice.selectors;
