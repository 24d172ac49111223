import type {Redemption} from '@zuckerl/contracts';
import {
  issuedCodesSlice,
  recordRedemptions,
} from '@/features/Redemptions/reducers/issuedCodesSlice';
import {DAY_MS, MINUTE_MS} from '../../support/builders';

type State = ReturnType<typeof issuedCodesSlice.reducer>;

const ISSUE_TIME = Date.parse('2027-03-01T12:00:00Z');

function buildRedemption(id: string, issueTime = ISSUE_TIME): Redemption {
  return {
    id,
    code: id,
    offerId: 'offer',
    userId: 'user',
    status: 'active',
    createdAt: new Date(issueTime).toISOString(),
    expiresAt: new Date(issueTime + 10 * MINUTE_MS).toISOString(),
    serverTime: new Date(issueTime).toISOString(),
    offer: {
      partnerName: 'Forno',
      title: 'Pizza',
      discountText: '2 for 1',
      category: 'food',
      imageUrl: 'https://images.invalid/cover.webp',
    },
  };
}

function applyResponse(
  state: State | undefined,
  redemption: Redemption,
  {serverTime = Date.parse(redemption.serverTime), clockOffsetMs = 0} = {},
): State {
  return issuedCodesSlice.reducer(
    state,
    recordRedemptions({
      redemptions: [
        {...redemption, serverTime: new Date(serverTime).toISOString()},
      ],
      receivedAt: serverTime - clockOffsetMs,
    }),
  );
}

const ACTIVE_CODE = buildRedemption('FIRST');

describe('recordRedemptions', () => {
  it('keeps the state for a poll that differs only by latency', () => {
    const state = applyResponse(undefined, ACTIVE_CODE);

    expect(
      applyResponse(state, ACTIVE_CODE, {
        serverTime: ISSUE_TIME + 2000,
        clockOffsetMs: -800,
      }),
    ).toBe(state);
  });

  it("follows a change of the phone's clock", () => {
    const state = applyResponse(undefined, ACTIVE_CODE);

    expect(
      applyResponse(state, ACTIVE_CODE, {
        serverTime: ISSUE_TIME + 2000,
        clockOffsetMs: MINUTE_MS,
      }).clockOffsetMs,
    ).toBe(MINUTE_MS);
  });

  it('ignores the clock offset of an older response', () => {
    const state = applyResponse(undefined, ACTIVE_CODE, {
      serverTime: ISSUE_TIME + 2000,
    });

    expect(
      applyResponse(state, ACTIVE_CODE, {clockOffsetMs: MINUTE_MS})
        .clockOffsetMs,
    ).toBe(0);
  });

  it('does not reactivate a used code', () => {
    const state = applyResponse(undefined, {...ACTIVE_CODE, status: 'used'});

    expect(applyResponse(state, ACTIVE_CODE).codes).toMatchObject([
      {status: 'used'},
    ]);
  });

  it('puts the newest code first', () => {
    const state = applyResponse(undefined, ACTIVE_CODE);

    expect(
      applyResponse(state, buildRedemption('SECOND', ISSUE_TIME + MINUTE_MS))
        .codes,
    ).toMatchObject([{id: 'SECOND'}, {id: 'FIRST'}]);
  });

  it('removes a code that expired more than a day ago', () => {
    const state = applyResponse(undefined, ACTIVE_CODE);

    expect(
      applyResponse(state, buildRedemption('SECOND', ISSUE_TIME + 2 * DAY_MS))
        .codes,
    ).toMatchObject([{id: 'SECOND'}]);
  });
});
