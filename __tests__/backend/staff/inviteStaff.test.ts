import type {CallableInput, StaffMember} from '@zuckerl/contracts';
import {buildPartner} from '../../support/builders';
import {startSmtpServer, type TestSmtpServer} from '../../support/smtpServer';
import {
  buildRefusal,
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';

const email = 'invitee@example.com';

describe('inviteStaff', () => {
  let smtpServer: TestSmtpServer;
  let backend: TestBackend;
  let editor: TestUser;

  beforeEach(async () => {
    smtpServer = await startSmtpServer();
    backend = createTestBackend({
      SMTP_URL: smtpServer.url,
      BACKOFFICE_URL: 'https://office.invalid',
    });
    editor = await backend.createUser({role: 'editor'});
  });

  function inviteStaff(
    overrides: Partial<CallableInput<'inviteStaff'>> = {},
  ): Promise<StaffMember> {
    return backend.call(
      'inviteStaff',
      {email, role: 'editor', language: 'en', ...overrides},
      editor,
    );
  }

  async function readPasswordResetCode(): Promise<string | undefined> {
    const response = await fetch(
      `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${backend.auth.app.options.projectId}/oobCodes`,
    );
    const {oobCodes} = (await response.json()) as {
      oobCodes: {requestType: string; oobCode: string}[];
    };
    return oobCodes.find(({requestType}) => requestType === 'PASSWORD_RESET')
      ?.oobCode;
  }

  it('mails a link to the back office with a password reset code', async () => {
    await inviteStaff();

    expect(smtpServer.mails).toMatchObject([
      {
        envelopeRecipients: [email],
        text: expect.stringContaining(
          `https://office.invalid/#/set-password?oobCode=${await readPasswordResetCode()}`,
        ),
      },
    ]);
  });

  it('lists the invitee without lastSignInAt', async () => {
    const partner = await backend.saveContent(
      'partners',
      buildPartner({name: 'Forno'}),
    );

    const {userId} = await inviteStaff({
      role: 'partner',
      partnerId: partner.id,
    });

    const {items} = await backend.call('listStaff', {}, editor);
    expect(items).toEqual([
      {
        userId,
        email,
        role: 'partner',
        partnerId: partner.id,
        partnerName: 'Forno',
      },
    ]);
  });

  it('resends the link to a pending invitee', async () => {
    await inviteStaff();

    await inviteStaff();

    expect(smtpServer.mails[1]?.text).toContain('/#/set-password?oobCode=');
  });

  it('mails a sign-in link to a verified account that has a password', async () => {
    await backend.createUser({email, password: 'own-password'});

    await inviteStaff();

    expect(smtpServer.mails[0]?.text).toContain(
      'Sign in: https://office.invalid\n',
    );
  });

  it('grants the role to a verified account at its next call', async () => {
    const user = await backend.createUser({email});

    await inviteStaff();

    await expect(
      backend.call('getStaffIdentity', {}, user),
    ).resolves.toMatchObject({role: 'editor'});
  });

  it('rejects an existing unverified account with not-verified', async () => {
    await backend.createUser({
      email,
      emailVerified: false,
      password: 'any-password',
    });

    await expect(inviteStaff()).rejects.toMatchObject(
      buildRefusal('not-verified'),
    );
  });

  it('rejects an unknown partner', async () => {
    await expect(
      inviteStaff({role: 'partner', partnerId: 'unknown'}),
    ).rejects.toMatchObject(
      buildRefusal('invalid-request', {field: 'partnerId'}),
    );
  });

  it('does not count a pending invitee as a remaining editor', async () => {
    await inviteStaff();

    await expect(
      backend.call('setUserRole', {userId: editor.uid, role: null}, editor),
    ).rejects.toMatchObject(buildRefusal('last-editor'));
  });
});
