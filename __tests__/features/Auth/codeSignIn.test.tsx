import {randomInt} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {createUniqueEmail, MINUTE_MS} from '../../support/builders';
import {createAccount} from '../../support/emulatorBackend';
import {freezeClock} from '../../support/frozenClock';
import {
  listRequests,
  pressControl,
  typeText,
  type RunningApp,
} from '../../support/renderApp';
import {
  openSignIn,
  readSignInCode,
  requestEmailCode,
} from '../../support/signInSteps';
import {createTestPhone} from '../../support/testPhone';

const CODE_LABEL = '6-digit code';

async function openCodeEntry(
  email = createUniqueEmail(),
): Promise<{app: RunningApp; code: string}> {
  const app = await openSignIn();
  await requestEmailCode(email);
  return {app, code: await readSignInCode(email)};
}

async function requestPhoneCode(phoneNumber: string): Promise<void> {
  await pressControl('Text me a code');
  await typeText('Mobile number', phoneNumber);
  await pressControl('Send code');
}

function getWrongCode(code: string): string {
  return code === '000000' ? '111111' : '000000';
}

afterEach(() => jest.useRealTimers());

describe('sign-in with an emailed code', () => {
  it('submits a pasted code that contains other characters', async () => {
    const {code} = await openCodeEntry();

    await typeText(
      CODE_LABEL,
      ` ${code.slice(0, 3)} ${code.slice(3)} is your Zuckerl code`,
    );

    expect(await screen.findByRole('button', {name: 'Sign out'})).toBeVisible();
  });

  it('clears a wrong code and gives the reason', async () => {
    const {code} = await openCodeEntry();

    await typeText(CODE_LABEL, getWrongCode(code));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /That code isn’t right/,
    );
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  it.each([
    ['verifySignInCode', 'no-network'],
    ['verifySignInCode', 'timeout'],
    ['verifySignInCode', 'server-error'],
    ['verifySignInCode', 'lost-response'],
    ['auth', 'lost-response'],
  ] as const)(
    'succeeds on a retry after %s had the fault %s',
    async (target, fault) => {
      const {app, code} = await openCodeEntry();
      app.network.setFault(target, fault);
      await typeText(CODE_LABEL, code);
      await screen.findByRole('alert');
      app.network.setFault(target, null);

      await pressControl('Sign in');

      expect(
        await screen.findByRole('button', {name: 'Sign out'}),
      ).toBeVisible();
    },
  );

  it('reaches the code field on a retry after the response to the request was lost', async () => {
    const app = await openSignIn();
    app.network.setFault('requestSignInCode', 'lost-response');
    await requestEmailCode(createUniqueEmail());
    await screen.findByRole('alert');
    app.network.setFault('requestSignInCode', null);

    await pressControl('Send code');

    expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
  });

  it('requests a new code once the countdown has ended', async () => {
    freezeClock(Date.now());
    const {app} = await openCodeEntry();
    expect(screen.getByText('New code available in 01:00')).toBeVisible();
    jest.setSystemTime(Date.now() + MINUTE_MS);

    await pressControl('Send a new code');

    await screen.findByText(/New code available in/);
    expect(listRequests(app, 'requestSignInCode')).toHaveLength(2);
  });

  it('says that the password of an unverified account was removed', async () => {
    const {email} = await createAccount({emailVerified: false});
    const {app, code} = await openCodeEntry(email);

    await typeText(CODE_LABEL, code);

    await waitFor(() =>
      expect(app.requestConfirmation).toHaveBeenCalledWith(
        expect.objectContaining({title: 'Your password was removed'}),
      ),
    );
  });
});

describe('sign-in with a phone code', () => {
  it('accepts a number in the national format', async () => {
    const subscriberNumber = randomInt(1_000_000, 10_000_000);
    await openSignIn();
    await requestPhoneCode(`0664 ${subscriberNumber}`);

    await typeText(
      CODE_LABEL,
      await readSignInCode(`43664${subscriberNumber}@sms.zuckerl.test`),
    );

    expect(await screen.findByText(`+43664${subscriberNumber}`)).toBeVisible();
  });

  it('refuses a foreign number', async () => {
    await openSignIn();

    await requestPhoneCode('+49 171 3920012');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter an Austrian mobile number.',
    );
  });

  it('is hidden when the server has no gateway', async () => {
    const phone = createTestPhone();
    phone.network.setResponse('getSignInMethods', {
      isPhoneAvailable: false,
      isPasskeyAvailable: true,
    });

    await openSignIn({phone});

    await screen.findByRole('button', {name: 'Use a passkey'});
    expect(screen.queryByText('Text me a code')).not.toBeOnTheScreen();
  });
});
