import {loadCodeTotals} from '../../../backend/src/statistics/codeTotals';
import type {TestBackend} from '../../support/testBackend';
import {createRedemptionFixture} from '../redemptions/redemptionFixture';
import {countReads} from '../support/countReads';

async function loadCountsByDate(
  {firestore}: TestBackend,
  firstDate = '2027-06-14',
  currentDate = '2027-06-15',
): Promise<object> {
  const {byDate} = await loadCodeTotals(firestore, firstDate, currentDate);
  return Object.fromEntries(byDate);
}

describe('a repeated loadCodeTotals', () => {
  it('reads two sums and no shard while nothing changed', async () => {
    const {backend, redeemOffer} = await createRedemptionFixture();
    await redeemOffer();
    await loadCountsByDate(backend);

    expect(await countReads(() => loadCountsByDate(backend))).toBe(2);
  });

  it('adds a new code and counts the cached ones once', async () => {
    const {backend, redeemOffer} = await createRedemptionFixture();
    backend.setCurrentTime('2027-06-14T12:00+02:00');
    await redeemOffer();
    backend.setCurrentTime('2027-06-15T12:00+02:00');
    await loadCountsByDate(backend);

    await redeemOffer();

    expect(await loadCountsByDate(backend)).toEqual({
      '2027-06-14': {issuedCount: 1, scannedCount: 0},
      '2027-06-15': {issuedCount: 1, scannedCount: 0},
    });
  });

  it('adds a scan after midnight to the previous day', async () => {
    const {backend, redeemOffer, scanCode} = await createRedemptionFixture();
    backend.setCurrentTime('2027-06-14T23:59+02:00');
    const {code} = await redeemOffer();
    backend.setCurrentTime('2027-06-15T00:05+02:00');
    await loadCountsByDate(backend);

    await scanCode(code);

    expect(await loadCountsByDate(backend)).toEqual({
      '2027-06-14': {issuedCount: 1, scannedCount: 1},
    });
  });

  it('drops the day that has left the period', async () => {
    const {backend, redeemOffer} = await createRedemptionFixture();
    for (const instant of ['2027-06-14T10:00Z', '2027-06-15T10:00Z']) {
      backend.setCurrentTime(instant);
      await redeemOffer();
    }
    await loadCountsByDate(backend, '2027-06-14', '2027-06-15');

    expect(await loadCountsByDate(backend, '2027-06-15', '2027-06-16')).toEqual(
      {'2027-06-15': {issuedCount: 1, scannedCount: 0}},
    );
  });
});
