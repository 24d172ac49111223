import {buildRefusal} from '../../support/testBackend';
import {dumpDocuments, dumpLogs} from '../support/inspection';
import {createSignInFixture, EMAIL} from './signInFixture';

jest.mock('firebase-functions/logger');

describe('requestSignInCode', () => {
  it.each([
    {language: 'de', headline: 'ist dein Zuckerl-Code'},
    {language: 'en', headline: 'is your Zuckerl code'},
  ] as const)('mails the code in $language', async ({language, headline}) => {
    const {smtpServer, requestCode} = await createSignInFixture();

    const code = await requestCode({email: EMAIL, language});

    expect(smtpServer.mails).toMatchObject([
      {
        envelopeRecipients: [EMAIL],
        subject: `${code} ${headline}`,
        html: expect.stringContaining(code),
      },
    ]);
  });

  it('responds the same whether or not the account exists', async () => {
    const {backend} = await createSignInFixture();
    await backend.createUser({email: EMAIL});

    const knownResponse = await backend.call('requestSignInCode', {
      email: EMAIL,
    });
    const unknownResponse = await backend.call('requestSignInCode', {
      email: 'unknown@example.com',
    });

    expect([knownResponse, unknownResponse]).toEqual([
      {resendAfterSeconds: 60},
      {resendAfterSeconds: 60},
    ]);
  });

  it.each([
    `${EMAIL}\r\nBcc: other@example.com`,
    `${EMAIL}\nSubject: x`,
    `${EMAIL},other@example.com`,
  ])('sends no mail for the address %j', async email => {
    const {smtpServer, requestCode} = await createSignInFixture();

    await expect(requestCode({email})).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'email'}),
    );
    expect(smtpServer.mails).toEqual([]);
  });

  it.each([
    {recipient: {email: EMAIL}, address: EMAIL},
    {recipient: {phone: '0664 1234567'}, address: '6641234567'},
  ])(
    'keeps $address and its code out of Firestore and the logs',
    async ({recipient, address}) => {
      const {backend, smtpServer, requestCode, advanceClock} =
        await createSignInFixture();
      const code = await requestCode(recipient);
      advanceClock(60);
      smtpServer.isFailing = true;
      await Promise.allSettled([requestCode(recipient)]);

      const storedText = (await dumpDocuments(backend.firestore)) + dumpLogs();

      expect(storedText).toMatch(/signInCodes\/.*SMTP delivery failed/s);
      expect(storedText).not.toMatch(new RegExp(`${address}|\\b${code}\\b`));
    },
  );

  it('uses no allowance when SMTP fails', async () => {
    const {smtpServer, requestCode} = await createSignInFixture({
      EMAIL_CODE_DAILY_LIMIT: '1',
    });
    smtpServer.isFailing = true;
    await expect(requestCode()).rejects.toMatchObject(
      buildRefusal('delivery-failed'),
    );
    smtpServer.isFailing = false;

    await requestCode();

    expect(smtpServer.mails).toHaveLength(1);
  });

  it('leaves the earlier code valid when SMTP fails', async () => {
    const {smtpServer, requestCode, verifyCode, advanceClock} =
      await createSignInFixture();
    const code = await requestCode();
    advanceClock(60);
    smtpServer.isFailing = true;

    await expect(requestCode()).rejects.toMatchObject(
      buildRefusal('delivery-failed'),
    );

    await expect(verifyCode(code)).resolves.toHaveProperty('customToken');
  });
});
