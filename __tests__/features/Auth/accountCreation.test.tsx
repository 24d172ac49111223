import {screen, waitFor} from '@testing-library/react-native';
import {createUniqueEmail} from '../../support/builders';
import {createAccount} from '../../support/emulatorBackend';
import {listAuthMails} from '../../support/inbox';
import {pressControl, renderApp, setAppState} from '../../support/renderApp';
import {openSignIn, submitCredentials} from '../../support/signInSteps';

const NOTICE_TITLE = 'Confirm your email address';

async function submitNewAccount(
  email: string,
  password = 'long-password',
): Promise<void> {
  await pressControl('Create account');
  await submitCredentials({email, password}, 'Create account');
}

describe('account creation', () => {
  it('signs the user in with an unverified address', async () => {
    await openSignIn();

    await submitNewAccount(createUniqueEmail());

    expect(await screen.findByText(NOTICE_TITLE)).toBeVisible();
  });

  it('sends the verification mail', async () => {
    const email = createUniqueEmail();
    await openSignIn();

    await submitNewAccount(email);

    await waitFor(async () =>
      expect(await listAuthMails(email)).toMatchObject([
        {requestType: 'VERIFY_EMAIL'},
      ]),
    );
  });

  it('refuses a password of 7 characters', async () => {
    await openSignIn();

    await submitNewAccount(createUniqueEmail(), '1234567');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Use at least 8 characters.',
    );
  });

  it('points to the sign-in when it is retried after a lost response', async () => {
    const app = await openSignIn();
    app.network.setFault('auth', 'lost-response');
    await submitNewAccount(createUniqueEmail());
    await screen.findByText(/No connection/);
    app.network.setFault('auth', null);

    await pressControl('Create account');

    expect(
      await screen.findByText(
        'This address already has an account. Sign in instead.',
      ),
    ).toBeVisible();
  });
});

describe('the verification notice', () => {
  it('disappears when the user returns from the link in the resent mail', async () => {
    const account = await createAccount({emailVerified: false});
    const app = await renderApp({path: 'profile', account});
    await pressControl('Send email again');
    await waitFor(() => expect(app.showSnackbar).toHaveBeenCalled());
    const [mail] = await listAuthMails(account.email);
    await fetch(String(mail?.oobLink));

    await setAppState('active');

    await waitFor(() =>
      expect(screen.queryByText(NOTICE_TITLE)).not.toBeOnTheScreen(),
    );
  });

  it('reports a mail that was not sent', async () => {
    const app = await renderApp({
      path: 'profile',
      account: await createAccount({emailVerified: false}),
    });
    app.network.setFault('auth', 'no-network');

    await pressControl('Send email again');

    await waitFor(() =>
      expect(app.showSnackbar).toHaveBeenCalledWith(
        expect.stringContaining('No connection'),
      ),
    );
  });
});
