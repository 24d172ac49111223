import type {Statistics} from '@zuckerl/contracts';
import {buildContest} from '../../support/builders';
import {createTestBackend, type TestBackend} from '../../support/testBackend';
import {createDrawFixture} from '../draws/drawFixture';
import {createRedemptionFixture} from '../redemptions/redemptionFixture';

async function getStatistics(backend: TestBackend): Promise<Statistics> {
  return backend.call(
    'getStatistics',
    {},
    await backend.createUser({role: 'editor'}),
  );
}

describe('getStatistics', () => {
  it('lists 30 days up to today, also without any code', async () => {
    const {days} = await getStatistics(createTestBackend());

    expect(days).toHaveLength(30);
    expect(days.at(0)).toEqual({
      date: '2027-05-17',
      issuedCount: 0,
      scannedCount: 0,
    });
    expect(days.at(-1)?.date).toBe('2027-06-15');
  });

  it('counts retried requests once', async () => {
    const {backend, redeemOffer, scanCode} = await createRedemptionFixture();
    await scanCode((await redeemOffer('redeem')).code, 'scan');
    await scanCode((await redeemOffer('redeem')).code, 'scan');

    const {days} = await getStatistics(backend);

    expect(days.at(-1)).toMatchObject({issuedCount: 1, scannedCount: 1});
  });

  it('counts a scan on the Vienna day on which its code was issued', async () => {
    const {backend, redeemOffer, scanCode} = await createRedemptionFixture({
      maxRedemptionsPerUser: 2,
    });
    backend.setCurrentTime('2027-06-14T23:59+02:00');
    const {code} = await redeemOffer();
    backend.setCurrentTime('2027-06-15T00:01+02:00');
    await scanCode(code);
    await redeemOffer();

    const {days} = await getStatistics(backend);

    expect(days.slice(-2)).toEqual([
      {date: '2027-06-14', issuedCount: 1, scannedCount: 1},
      {date: '2027-06-15', issuedCount: 1, scannedCount: 0},
    ]);
  });

  it('ranks the offers by issued codes', async () => {
    const {backend, user, redeemOffer} = await createRedemptionFixture({
      title: 'Pizza',
      maxRedemptionsPerUser: 2,
    });
    const cinemaOffer = await backend.createOffer({
      title: 'Ticket',
      partnerName: 'Kino',
    });
    await backend.call('redeem', {offerId: cinemaOffer.id}, user);
    await redeemOffer();
    await redeemOffer();

    const {topOffers} = await getStatistics(backend);

    expect(topOffers).toMatchObject([
      {title: 'Pizza', issuedCount: 2},
      {title: 'Ticket', partnerName: 'Kino', issuedCount: 1},
    ]);
  });

  it("sums a partner's codes over its offers", async () => {
    const {backend, offer, user, redeemOffer, scanCode} =
      await createRedemptionFixture();
    const secondOffer = await backend.createOffer({partnerId: offer.partnerId});
    await backend.call('redeem', {offerId: secondOffer.id}, user);
    await scanCode((await redeemOffer()).code);

    const {partners} = await getStatistics(backend);

    expect(partners).toEqual([
      {
        partnerId: offer.partnerId,
        name: offer.partnerName,
        issuedCount: 2,
        scannedCount: 1,
      },
    ]);
  });

  it('leaves out codes that are older than 30 days', async () => {
    const {backend, redeemOffer} = await createRedemptionFixture();
    backend.setCurrentTime('2027-05-16T12:00+02:00');
    await redeemOffer();
    backend.setCurrentTime('2027-06-15T12:00+02:00');

    await expect(getStatistics(backend)).resolves.toMatchObject({
      topOffers: [],
      partners: [],
    });
  });

  it('lists the published offers that end within 7 days', async () => {
    const backend = createTestBackend();
    for (const validTo of [
      '2027-06-23',
      '2027-06-22',
      '2027-06-15',
      '2027-06-14',
    ]) {
      await backend.createOffer({validTo});
    }
    await backend.createOffer({validTo: '2027-06-16', publishedAt: null});

    const {offersEndingSoon} = await getStatistics(backend);

    expect(offersEndingSoon).toMatchObject([
      {validTo: '2027-06-15'},
      {validTo: '2027-06-22'},
    ]);
  });

  it('lists a closed contest as awaiting its draw, but not an open one', async () => {
    const {backend, contestId} = await createDrawFixture({entrantCount: 1});
    await backend.saveContent('contests', buildContest());

    const {contestsAwaitingDraw} = await getStatistics(backend);

    expect(contestsAwaitingDraw).toMatchObject([{id: contestId}]);
  });

  it('leaves out a contest once it is drawn', async () => {
    const {backend, drawWinners} = await createDrawFixture({entrantCount: 1});
    await drawWinners(1);

    const {contestsAwaitingDraw} = await getStatistics(backend);

    expect(contestsAwaitingDraw).toEqual([]);
  });
});
