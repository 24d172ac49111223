import {buildRefusal, createTestBackend} from '../../support/testBackend';
import {getTokenUserId} from '../support/inspection';
import {createSignInFixture} from './signInFixture';

describe('phone sign-in', () => {
  it("sends plain text to the gateway's address", async () => {
    const {smtpServer, requestCode} = await createSignInFixture({
      SMS_GATEWAY_TEMPLATE: '{number}@sms.invalid',
    });

    const code = await requestCode({phone: '0664 123 45 67', language: 'en'});

    expect(smtpServer.mails).toMatchObject([
      {
        envelopeRecipients: ['436641234567@sms.invalid'],
        text: expect.stringContaining(`${code} is your Zuckerl code.`),
        html: false,
      },
    ]);
  });

  it('creates an account for a new number', async () => {
    const {backend, requestCode, verifyCode} = await createSignInFixture();
    const recipient = {phone: '0664 123 45 67'};

    const {customToken} = await verifyCode(
      await requestCode(recipient),
      recipient,
    );

    await expect(
      backend.auth.getUser(getTokenUserId(customToken)),
    ).resolves.toMatchObject({phoneNumber: '+436641234567'});
  });

  it.each([
    '0664 123 45 67',
    '0664/1234567',
    '0043 664 1234567',
    '+43 (0) 664 123-4567',
    '\u202a+43 664 1234567\u202c',
  ])('signs %j in to the account of +436641234567', async phone => {
    const {backend, requestCode, verifyCode} = await createSignInFixture();
    const {uid} = await backend.auth.createUser({phoneNumber: '+436641234567'});

    const {customToken} = await verifyCode(await requestCode({phone}), {
      phone: '+436641234567',
    });

    expect(getTokenUserId(customToken)).toBe(uid);
  });

  it.each([
    {kind: 'a landline', phone: '0316 872 0000'},
    {kind: 'a premium number', phone: '0900 123456'},
    {kind: 'a German mobile', phone: '+49 151 23456789'},
    {kind: 'text', phone: 'call me'},
  ])('rejects $kind', async ({phone}) => {
    const {requestCode} = await createSignInFixture();

    await expect(requestCode({phone})).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'phone', rule: 'phone'}),
    );
  });

  it('is refused with not-configured without a gateway', async () => {
    const {requestCode} = await createSignInFixture({SMS_GATEWAY_TEMPLATE: ''});

    await expect(requestCode({phone: '0664 1234567'})).rejects.toMatchObject(
      buildRefusal('not-configured'),
    );
  });
});

describe('getSignInMethods', () => {
  it.each([
    {
      settingName: 'SMS_GATEWAY_TEMPLATE',
      isPhoneAvailable: false,
      isPasskeyAvailable: true,
    },
    {
      settingName: 'PASSKEY_RP_ID',
      isPhoneAvailable: true,
      isPasskeyAvailable: false,
    },
  ])(
    'hides one method when $settingName is empty',
    async ({settingName, ...expectedMethods}) => {
      const backend = createTestBackend({[settingName]: ''});

      await expect(backend.call('getSignInMethods', {})).resolves.toEqual(
        expectedMethods,
      );
    },
  );
});
