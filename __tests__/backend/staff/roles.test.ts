import {buildPartner} from '../../support/builders';
import {
  buildRefusal,
  createTestBackend,
  type TestBackend,
  type TestUser,
} from '../../support/testBackend';
import {collectOutcomes} from '../support/outcomes';

let backend: TestBackend;
let editor: TestUser;

async function appointEditor(email?: string): Promise<TestUser> {
  const user = await backend.createUser({email});
  await backend.call('setUserRole', {userId: user.uid, role: 'editor'}, editor);
  return user;
}

function revokeRole({uid}: TestUser, caller = editor): Promise<unknown> {
  return backend.call('setUserRole', {userId: uid, role: null}, caller);
}

async function listStaffEmails(): Promise<string[]> {
  const {items} = await backend.call('listStaff', {}, editor);
  return items.map(({email}) => email);
}

beforeEach(async () => {
  backend = createTestBackend();
  editor = await backend.createUser({role: 'editor'});
});

describe('getStaffIdentity', () => {
  it('reads the role from the custom claims', async () => {
    const partner = await backend.saveContent(
      'partners',
      buildPartner({name: 'Forno'}),
    );
    const user = await backend.createUser({
      role: 'partner',
      partnerId: partner.id,
    });

    await expect(
      backend.call('getStaffIdentity', {}, user),
    ).resolves.toMatchObject({
      userId: user.uid,
      role: 'partner',
      partnerName: 'Forno',
    });
  });

  it('returns null for an account without a role', async () => {
    await expect(
      backend.call('getStaffIdentity', {}, await backend.createUser()),
    ).resolves.toBeNull();
  });
});

describe('listStaff', () => {
  it('sorts by email address', async () => {
    await appointEditor('berta@example.com');
    await appointEditor('anna@example.com');

    await expect(listStaffEmails()).resolves.toEqual([
      'anna@example.com',
      'berta@example.com',
    ]);
  });

  it('omits a revoked account', async () => {
    await revokeRole(await appointEditor());

    await expect(listStaffEmails()).resolves.toEqual([]);
  });
});

describe('setUserRole', () => {
  it('registers an editor whose claim was set outside the back office', async () => {
    await backend.call(
      'setUserRole',
      {userId: editor.uid, role: 'editor'},
      editor,
    );

    await expect(listStaffEmails()).resolves.toEqual([editor.email]);
  });

  it('revokes a role at the next call with the same token', async () => {
    const otherEditor = await appointEditor();

    await revokeRole(otherEditor);

    await expect(
      backend.call('listStaff', {}, otherEditor),
    ).rejects.toMatchObject(buildRefusal('forbidden'));
  });

  it('rejects an unverified account with not-verified', async () => {
    const user = await backend.createUser({emailVerified: false});

    await expect(
      backend.call('setUserRole', {userId: user.uid, role: 'editor'}, editor),
    ).rejects.toMatchObject(buildRefusal('not-verified'));
  });

  it('rejects an unknown account with not-found', async () => {
    await expect(
      backend.call('setUserRole', {userId: 'unknown', role: 'editor'}, editor),
    ).rejects.toMatchObject(buildRefusal('not-found'));
  });

  it('lets an editor revoke their own role while another remains', async () => {
    await appointEditor();

    await revokeRole(editor);

    await expect(
      backend.call('getStaffIdentity', {}, editor),
    ).resolves.toBeNull();
  });
});

describe('the last editor', () => {
  it('cannot be revoked', async () => {
    await expect(revokeRole(editor)).rejects.toMatchObject(
      buildRefusal('last-editor'),
    );
  });

  it('cannot become a partner', async () => {
    const partner = await backend.saveContent('partners', buildPartner());

    await expect(
      backend.call(
        'setUserRole',
        {userId: editor.uid, role: 'partner', partnerId: partner.id},
        editor,
      ),
    ).rejects.toMatchObject(buildRefusal('last-editor'));
  });

  it('cannot delete their account', async () => {
    await expect(
      backend.call('deleteAccount', {}, editor),
    ).rejects.toMatchObject(buildRefusal('last-editor'));
  });

  it('is not replaced by a disabled editor', async () => {
    await backend.auth.updateUser((await appointEditor()).uid, {
      disabled: true,
    });

    await expect(revokeRole(editor)).rejects.toMatchObject(
      buildRefusal('last-editor'),
    );
  });

  it('remains when two editors revoke each other in parallel', async () => {
    const otherEditor = await appointEditor();

    const outcomes = await collectOutcomes([
      revokeRole(otherEditor, editor),
      revokeRole(editor, otherEditor),
    ]);

    expect(outcomes.sort()).toEqual([
      'accepted',
      expect.stringMatching(/last-editor|forbidden/),
    ]);
  });
});
