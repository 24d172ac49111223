import {screen, waitFor} from '@testing-library/react-native';
import {PasskeyFailure} from '@/shared/services/passkeyGateway';
import {DISTANT_PAST} from '../../support/builders';
import {createAccount} from '../../support/emulatorBackend';
import {
  listRequests,
  pressControl,
  renderApp,
  type RunningApp,
} from '../../support/renderApp';
import {openSignIn} from '../../support/signInSteps';
import {createTestPhone} from '../../support/testPhone';

async function openListWithPasskey(name: string): Promise<RunningApp> {
  const phone = createTestPhone();
  phone.network.setResponse('listPasskeys', {
    items: [{id: 'passkey', name, createdAt: DISTANT_PAST}],
    nextCursor: null,
  });
  return renderApp({path: 'passkeys', account: await createAccount(), phone});
}

describe('sign-in with a passkey', () => {
  it('shows no error for a cancelled prompt', async () => {
    const app = await openSignIn();
    app.passkeyGateway.getCredential.mockResolvedValue(null);

    await pressControl('Use a passkey');

    await waitFor(() =>
      expect(app.passkeyGateway.getCredential).toHaveBeenCalled(),
    );
    await screen.findByRole('button', {name: 'Use a passkey', busy: false});
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('says when the phone has no passkey', async () => {
    const app = await openSignIn();
    app.passkeyGateway.getCredential.mockRejectedValue(
      new PasskeyFailure('no-credential'),
    );

    await pressControl('Use a passkey');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /no Zuckerl passkey on this phone/,
    );
  });

  it('is hidden on a phone without passkey support', async () => {
    const phone = createTestPhone();
    phone.passkeyGateway.isSupported.mockReturnValue(false);

    await openSignIn({phone});

    await screen.findByRole('button', {name: 'Text me a code'});
    expect(screen.queryByText('Use a passkey')).not.toBeOnTheScreen();
  });
});

describe('the passkey list', () => {
  it('requires a verified address for a new passkey', async () => {
    await renderApp({
      path: 'passkeys',
      account: await createAccount({emailVerified: false}),
    });

    expect(
      await screen.findByText('Confirm your email address first.'),
    ).toBeVisible();
    expect(screen.getByRole('button', {name: 'Add a passkey'})).toBeDisabled();
  });

  it('registers nothing after a cancelled prompt', async () => {
    const app = await renderApp({
      path: 'passkeys',
      account: await createAccount(),
    });
    app.passkeyGateway.createCredential.mockResolvedValue(null);

    await pressControl('Add a passkey');

    await waitFor(() =>
      expect(app.passkeyGateway.createCredential).toHaveBeenCalled(),
    );
    await screen.findByRole('button', {name: 'Add a passkey', busy: false});
    expect(listRequests(app, 'finishPasskeyRegistration')).toEqual([]);
    expect(app.showSnackbar).not.toHaveBeenCalled();
  });

  it('keeps a passkey when its removal is not confirmed', async () => {
    const app = await openListWithPasskey('Pixel 8');
    app.requestConfirmation.mockResolvedValue(false);

    await pressControl('Remove passkey Pixel 8');

    expect(app.requestConfirmation).toHaveBeenCalled();
    expect(listRequests(app, 'removePasskey')).toEqual([]);
  });

  it.each(['no-network', 'timeout', 'server-error'] as const)(
    'reports a removal that had the fault %s',
    async fault => {
      const app = await openListWithPasskey('Pixel 8');
      app.network.setFault('removePasskey', fault);

      await pressControl('Remove passkey Pixel 8');

      await waitFor(() =>
        expect(app.showSnackbar).toHaveBeenCalledWith(
          expect.stringContaining('try again'),
        ),
      );
    },
  );

  it('asks a guest to sign in', async () => {
    await renderApp({path: 'passkeys'});

    expect(await screen.findByText('Sign in first')).toBeVisible();
  });
});
