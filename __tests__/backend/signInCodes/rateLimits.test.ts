import {buildRefusal} from '../../support/testBackend';
import {collectOutcomes} from '../support/outcomes';
import {buildWrongCode, createSignInFixture} from './signInFixture';

describe('sign-in code limits', () => {
  it.each([
    {attemptCount: 4, expectedOutcome: 'accepted'},
    {attemptCount: 5, expectedOutcome: 'rate-limited'},
  ])(
    'answers the right code with $expectedOutcome after $attemptCount wrong ones',
    async ({attemptCount, expectedOutcome}) => {
      const {requestCode, verifyCode, submitWrongCodes} =
        await createSignInFixture();
      const code = await requestCode();

      await submitWrongCodes(code, attemptCount);

      await expect(collectOutcomes([verifyCode(code)])).resolves.toEqual([
        expectedOutcome,
      ]);
    },
  );

  it('checks 5 of 50 parallel guesses', async () => {
    const {requestCode, verifyCode} = await createSignInFixture();
    const code = await requestCode();

    const outcomes = await collectOutcomes(
      Array.from({length: 50}, (_, index) =>
        verifyCode(buildWrongCode(code, index + 1)),
      ),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(5).fill('invalid-code'),
      ...Array(45).fill('rate-limited'),
    ]);
  });

  it('allows one request a minute', async () => {
    const {requestCode, advanceClock} = await createSignInFixture();
    await requestCode();

    advanceClock(45);

    await expect(requestCode()).rejects.toMatchObject(
      buildRefusal('rate-limited', {retryAfterSeconds: 15}),
    );
  });

  it('sends one mail for parallel requests', async () => {
    const {smtpServer, requestCode} = await createSignInFixture();

    const outcomes = await collectOutcomes([
      requestCode(),
      requestCode(),
      requestCode(),
    ]);

    expect(outcomes.sort()).toEqual([
      'accepted',
      'rate-limited',
      'rate-limited',
    ]);
    expect(smtpServer.mails).toHaveLength(1);
  });

  it('allows 5 requests an hour', async () => {
    const {requestCode, advanceClock} = await createSignInFixture();
    for (let index = 0; index < 5; index++) {
      await requestCode();
      advanceClock(60);
    }

    await expect(requestCode()).rejects.toMatchObject(
      buildRefusal('rate-limited', {retryAfterSeconds: 55 * 60}),
    );
  });

  it('rejects the right code after 20 failed attempts in a day', async () => {
    const {requestCode, verifyCode, submitWrongCodes, advanceClock} =
      await createSignInFixture();
    let code = '';
    for (let index = 0; index < 5; index++) {
      advanceClock(3_600);
      code = await requestCode();
      await submitWrongCodes(code, 4);
    }

    await expect(verifyCode(code)).rejects.toMatchObject(
      buildRefusal('rate-limited', {retryAfterSeconds: 20 * 3_600}),
    );
  });

  it('rejects requests above the daily total until midnight in Vienna', async () => {
    const {backend, requestCode} = await createSignInFixture({
      PHONE_CODE_DAILY_LIMIT: '1',
    });
    backend.setCurrentTime('2027-06-15T21:00:00Z');
    await requestCode({phone: '0664 1234567'});

    await expect(requestCode({phone: '0664 7654321'})).rejects.toMatchObject(
      buildRefusal('rate-limited', {retryAfterSeconds: 3_600}),
    );
  });

  it('starts a new daily total at midnight in Vienna', async () => {
    const {backend, smtpServer, requestCode} = await createSignInFixture({
      EMAIL_CODE_DAILY_LIMIT: '1',
    });
    backend.setCurrentTime('2027-06-15T21:00:00Z');
    await requestCode();
    backend.setCurrentTime('2027-06-15T22:00:00Z');

    await requestCode();

    expect(smtpServer.mails).toHaveLength(2);
  });
});
