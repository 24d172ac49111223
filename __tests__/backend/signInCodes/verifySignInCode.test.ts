import {buildRefusal} from '../../support/testBackend';
import {getTokenUserId} from '../support/inspection';
import {collectOutcomes} from '../support/outcomes';
import {buildWrongCode, createSignInFixture, EMAIL} from './signInFixture';

describe('verifySignInCode', () => {
  it('creates a verified account for a new address', async () => {
    const {backend, requestCode, verifyCode} = await createSignInFixture();

    const {customToken} = await verifyCode(await requestCode());

    await expect(
      backend.auth.getUser(getTokenUserId(customToken)),
    ).resolves.toMatchObject({
      email: EMAIL,
      emailVerified: true,
    });
  });

  it('signs in to the existing account whatever the case and surrounding spaces', async () => {
    const {backend, requestCode, verifyCode} = await createSignInFixture();
    const user = await backend.createUser({email: 'lena@example.com'});
    const code = await requestCode({email: ' Lena@Example.com '});

    const {customToken} = await verifyCode(code, {email: 'LENA@example.com'});

    expect(getTokenUserId(customToken)).toBe(user.uid);
  });

  it('rejects a wrong code', async () => {
    const {requestCode, verifyCode} = await createSignInFixture();

    await expect(
      verifyCode(buildWrongCode(await requestCode())),
    ).rejects.toMatchObject(buildRefusal('invalid-code'));
  });

  it("rejects another recipient's code", async () => {
    const {requestCode, verifyCode} = await createSignInFixture();

    await expect(
      verifyCode(await requestCode(), {email: 'other@example.com'}),
    ).rejects.toMatchObject(buildRefusal('invalid-code'));
  });

  it.each([
    {seconds: 599, expectedOutcome: 'accepted'},
    {seconds: 600, expectedOutcome: 'code-expired'},
  ])(
    'answers $expectedOutcome after $seconds seconds',
    async ({seconds, expectedOutcome}) => {
      const {requestCode, verifyCode, advanceClock} =
        await createSignInFixture();
      const code = await requestCode();

      advanceClock(seconds);

      await expect(collectOutcomes([verifyCode(code)])).resolves.toEqual([
        expectedOutcome,
      ]);
    },
  );

  it('accepts a code once, even for parallel requests', async () => {
    const {requestCode, verifyCode} = await createSignInFixture();
    const code = await requestCode();

    const outcomes = await collectOutcomes([
      verifyCode(code),
      verifyCode(code),
    ]);

    expect(outcomes.sort()).toEqual(['accepted', 'invalid-code']);
  });

  it('rejects a code that a newer one replaced', async () => {
    const {requestCode, verifyCode, advanceClock} = await createSignInFixture();
    const replacedCode = await requestCode();
    advanceClock(60);
    await requestCode();

    await expect(verifyCode(replacedCode)).rejects.toMatchObject(
      buildRefusal('invalid-code'),
    );
  });

  it('rejects a disabled account with forbidden', async () => {
    const {backend, requestCode, verifyCode} = await createSignInFixture();
    await backend.auth.createUser({email: EMAIL, disabled: true});

    await expect(verifyCode(await requestCode())).rejects.toMatchObject(
      buildRefusal('forbidden'),
    );
  });
});
