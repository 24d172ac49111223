import {
  formatRedemptionCode,
  getRedemptionStatus,
  normalizeRedemptionCode,
} from '@zuckerl/contracts';

describe('formatRedemptionCode', () => {
  it('puts a hyphen after the fourth character', () => {
    expect(formatRedemptionCode('K7M49QXD')).toBe('K7M4-9QXD');
  });
});

describe('normalizeRedemptionCode', () => {
  it.each(['K7M4-9QXD', 'k7m49qxd', ' k7m4 - 9qxd\n'])(
    'reads %j as K7M49QXD',
    input => {
      expect(normalizeRedemptionCode(input)).toBe('K7M49QXD');
    },
  );
});

describe('getRedemptionStatus', () => {
  const expiresAt = '2027-06-15T10:10:00.000Z';

  it.each([
    ['active', '2027-06-15T10:09:59.999Z'],
    ['expired', expiresAt],
  ])('is %s at %s for an unscanned code', (expectedStatus, time) => {
    expect(getRedemptionStatus({expiresAt}, new Date(time))).toBe(
      expectedStatus,
    );
  });

  it('stays used after expiresAt', () => {
    expect(
      getRedemptionStatus(
        {expiresAt, usedAt: '2027-06-15T10:05:00.000Z'},
        new Date('2027-06-16'),
      ),
    ).toBe('used');
  });
});
