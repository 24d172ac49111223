import {getEntryDocument} from '../../../backend/src/contests/entryStore';
import {buildRefusal} from '../../support/testBackend';
import {CLOSING_TIME, createDrawFixture} from './drawFixture';

jest.mock('firebase-functions/logger');

describe('winner mails', () => {
  it.each([
    {language: 'de', subject: 'Du hast gewonnen: Ski weekend'},
    {language: 'en', subject: 'You won: Ski weekend'},
  ] as const)(
    'tell a winner with language $language how to claim the prize',
    async ({language, subject}) => {
      const {backend, smtpServer, entrants, drawWinners} =
        await createDrawFixture({entrantCount: 1});
      await backend.call(
        'saveProfile',
        {cityId: 'graz', language},
        entrants[0],
      );

      await drawWinners(1);

      expect(smtpServer.mails).toMatchObject([
        {
          envelopeRecipients: [entrants[0].email],
          subject,
          text: expect.stringContaining('gewinn@example.com'),
        },
      ]);
    },
  );

  it('reach every winner and no other entrant', async () => {
    const {smtpServer, drawWinners} = await createDrawFixture({
      entrantCount: 10,
    });

    const {winners} = await drawWinners(7);

    expect(smtpServer.mails).toHaveLength(7);
    expect(
      smtpServer.mails.flatMap(mail => mail.envelopeRecipients).sort(),
    ).toEqual(winners.map(({email}) => email).sort());
  });

  it('do not undo the draw when the SMTP server fails', async () => {
    const {smtpServer, drawWinners} = await createDrawFixture({
      entrantCount: 1,
    });
    smtpServer.isFailing = true;

    const {winners} = await drawWinners(1);

    expect(winners).toHaveLength(1);
    expect(winners[0]).not.toHaveProperty('notifiedAt');
  });

  it('are not sent to a winner who has only a phone number', async () => {
    const {backend, smtpServer, entrants, drawWinners} =
      await createDrawFixture({entrantCount: 1});
    const phoneNumber = '+436641234567';
    await backend.auth.deleteUser(entrants[0].uid);
    await backend.auth.createUser({uid: entrants[0].uid, phoneNumber});

    const {winners} = await drawWinners(1);

    expect(winners).toMatchObject([{phoneNumber, isVerified: true}]);
    expect(smtpServer.mails).toEqual([]);
  });
});

describe('notifyWinners', () => {
  it('sends the mails that failed at the draw', async () => {
    const {backend, smtpServer, contestId, editor, drawWinners} =
      await createDrawFixture({entrantCount: 1});
    smtpServer.isFailing = true;
    await drawWinners(1);
    smtpServer.isFailing = false;

    const {winners} = await backend.call('notifyWinners', {contestId}, editor);

    expect(winners).toMatchObject([{notifiedAt: CLOSING_TIME}]);
    expect(smtpServer.mails).toHaveLength(1);
  });

  it('does not mail a notified winner again', async () => {
    const {backend, smtpServer, contestId, editor, drawWinners} =
      await createDrawFixture({entrantCount: 1});
    await drawWinners(1);

    await backend.call('notifyWinners', {contestId}, editor);

    expect(smtpServer.mails).toHaveLength(1);
  });

  it('mails a winner once for five parallel calls', async () => {
    const {backend, smtpServer, contestId, editor, drawWinners} =
      await createDrawFixture({entrantCount: 1});
    smtpServer.isFailing = true;
    await drawWinners(1);
    smtpServer.isFailing = false;

    await Promise.all(
      Array.from({length: 5}, () =>
        backend.call('notifyWinners', {contestId}, editor),
      ),
    );

    expect(smtpServer.mails).toHaveLength(1);
  });

  it('mails a winner once the lease of an interrupted call has expired', async () => {
    const {backend, smtpServer, contestId, editor, entrants, drawWinners} =
      await createDrawFixture({entrantCount: 1});
    smtpServer.isFailing = true;
    await drawWinners(1);
    smtpServer.isFailing = false;
    await getEntryDocument(
      backend.firestore,
      contestId,
      entrants[0].uid,
    ).update({mailLeaseExpiresAt: CLOSING_TIME});

    await backend.call('notifyWinners', {contestId}, editor);

    expect(smtpServer.mails).toHaveLength(1);
  });

  it('rejects with delivery-failed while the SMTP server fails', async () => {
    const {backend, smtpServer, contestId, editor, drawWinners} =
      await createDrawFixture({entrantCount: 1});
    smtpServer.isFailing = true;
    await drawWinners(1);

    await expect(
      backend.call('notifyWinners', {contestId}, editor),
    ).rejects.toMatchObject(buildRefusal('delivery-failed'));
  });
});
