import {buildRefusal} from '../../support/testBackend';
import {getTokenUserId} from '../support/inspection';
import {buildWrongCode, createSignInFixture, EMAIL} from './signInFixture';

const FIRST_REQUEST = {email: EMAIL, requestId: 'first'};

describe('a code that was verified with a requestId', () => {
  it('signs in to the same account on a retry', async () => {
    const {requestCode, verifyCode} = await createSignInFixture();
    const code = await requestCode();
    const response = await verifyCode(code, FIRST_REQUEST);

    const {customToken} = await verifyCode(code, FIRST_REQUEST);

    expect(getTokenUserId(customToken)).toBe(
      getTokenUserId(response.customToken),
    );
  });

  it('reports the removed password on a retry too', async () => {
    const {backend, requestCode, verifyCode} = await createSignInFixture();
    await backend.createUser({
      email: EMAIL,
      emailVerified: false,
      password: 'foreign-password',
    });
    const code = await requestCode();
    await verifyCode(code, FIRST_REQUEST);

    const {wasPasswordRemoved} = await verifyCode(code, FIRST_REQUEST);

    expect(wasPasswordRemoved).toBe(true);
  });

  it.each([{email: EMAIL}, {email: EMAIL, requestId: 'second'}])(
    'is rejected for the request %j',
    async otherRequest => {
      const {requestCode, verifyCode} = await createSignInFixture();
      const code = await requestCode();
      await verifyCode(code, FIRST_REQUEST);

      await expect(verifyCode(code, otherRequest)).rejects.toMatchObject(
        buildRefusal('invalid-code'),
      );
    },
  );

  it('does not let that requestId pass with a wrong code', async () => {
    const {requestCode, verifyCode} = await createSignInFixture();
    const code = await requestCode();
    await verifyCode(code, FIRST_REQUEST);

    await expect(
      verifyCode(buildWrongCode(code), FIRST_REQUEST),
    ).rejects.toMatchObject(buildRefusal('invalid-code'));
  });

  it('still expires after 10 minutes', async () => {
    const {requestCode, verifyCode, advanceClock} = await createSignInFixture();
    const code = await requestCode();
    await verifyCode(code, FIRST_REQUEST);

    advanceClock(600);

    await expect(verifyCode(code, FIRST_REQUEST)).rejects.toMatchObject(
      buildRefusal('code-expired'),
    );
  });
});
