import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';
import {createUniqueEmail} from '../../support/builders';
import {createAccount} from '../../support/emulatorBackend';
import {listAuthMails} from '../../support/inbox';
import {
  pressControl,
  restartApp,
  setConnected,
  typeText,
} from '../../support/renderApp';
import {
  openSignIn,
  requestEmailCode,
  submitCredentials,
} from '../../support/signInSteps';

const UNKNOWN_CREDENTIALS = {
  email: 'nobody@example.com',
  password: 'any-password',
};

/** Android's back button, or the arrow on iOS. */
async function pressBack(): Promise<void> {
  if (Platform.OS === 'android') {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    await pressControl('Back');
  }
}

afterEach(() => jest.useRealTimers());

describe('sign-in with a password', () => {
  it('ignores case and spaces in the address', async () => {
    const {email, password} = await createAccount();
    await openSignIn();

    await submitCredentials({email: ` ${email.toUpperCase()} `, password});

    expect(await screen.findByText(email)).toBeVisible();
  });

  it('lasts through an offline restart', async () => {
    const account = await createAccount();
    const app = await openSignIn();
    await submitCredentials(account);
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('zuckerl:session')).toContain(
        account.userId,
      ),
    );
    await setConnected(app, false);

    const {authGateway} = await restartApp(app, 'profile');

    expect(
      await new Promise(resolve => authGateway.onUserChange(resolve)),
    ).toMatchObject({userId: account.userId});
    expect(screen.getByText(account.email)).toBeVisible();
  });

  it('refuses a wrong password', async () => {
    const {email} = await createAccount();
    await openSignIn();

    await submitCredentials({email, password: 'wrong-password'});

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Email or password is wrong.',
    );
  });

  it('refuses a malformed address', async () => {
    await openSignIn();

    await submitCredentials({email: 'lena@', password: 'any-password'});

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter a valid email address.',
    );
  });

  it('reports a missing network', async () => {
    const app = await openSignIn();
    await setConnected(app, false);

    await submitCredentials(UNKNOWN_CREDENTIALS);

    expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  });

  it('shows a spinner until the timeout after 15 seconds', async () => {
    const app = await openSignIn();
    app.network.setFault('auth', 'no-response');
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
    });
    await submitCredentials(UNKNOWN_CREDENTIALS);
    await screen.findByRole('button', {name: 'Sign in', busy: true});

    await act(() => jest.advanceTimersByTimeAsync(15_001));

    expect(screen.getByRole('alert')).toHaveTextContent(/taking too long/);
  });

  it('reveals the password on request', async () => {
    await openSignIn();

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});

describe('the steps of the sign-in screen', () => {
  it('keep the typed address', async () => {
    await openSignIn();
    await pressControl('Create account');
    await typeText('Email', 'lena@example.com');

    await pressBack();
    await pressControl('Email me a code');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(
      'lena@example.com',
    );
  });

  it('go back one at a time', async () => {
    await openSignIn();
    await requestEmailCode(createUniqueEmail());
    await screen.findByLabelText('6-digit code');

    await pressBack();
    expect(screen.getByRole('heading', {name: 'Code by email'})).toBeVisible();
    await pressBack();
    expect(screen.getByRole('heading', {name: 'Sign in'})).toBeVisible();
  });
});

describe('the password reset', () => {
  async function requestPasswordReset(email: string): Promise<void> {
    await pressControl('Forgot password?');
    await typeText('Email', email);
    await pressControl('Send link');
  }

  it('sends the reset mail', async () => {
    const {email} = await createAccount();
    await openSignIn();

    await requestPasswordReset(email);

    await screen.findByText('Check your inbox');
    expect(await listAuthMails(email)).toMatchObject([
      {requestType: 'PASSWORD_RESET'},
    ]);
  });

  it('gives the same confirmation for an unknown address', async () => {
    await openSignIn();

    await requestPasswordReset(createUniqueEmail());

    expect(await screen.findByText('Check your inbox')).toBeVisible();
  });

  it('reports a missing network', async () => {
    const app = await openSignIn();
    await setConnected(app, false);

    await requestPasswordReset(createUniqueEmail());

    expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  });
});
