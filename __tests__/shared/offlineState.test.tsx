import {screen, waitFor} from '@testing-library/react-native';
import {applyRequestTimeout} from '@/shared/utils/applyRequestTimeout';
import {createOffer} from '../support/emulatorBackend';
import {
  pressControl,
  renderApp,
  setAppState,
  setConnected,
} from '../support/renderApp';
import {createTestPhone} from '../support/testPhone';

describe('the offline state', () => {
  it('ends by itself when the network returns', async () => {
    const phone = createTestPhone();
    phone.network.setConnected(false);
    await renderApp({phone, path: 'profile'});
    await screen.findByText('Offline');

    await setConnected(phone, true);

    await waitFor(() =>
      expect(screen.queryByText('Offline')).not.toBeOnTheScreen(),
    );
  });

  it('starts when calls time out although the phone has a network', async () => {
    const phone = createTestPhone();
    phone.network.setFault('all', 'timeout');

    await renderApp({phone, path: 'profile'});

    expect(await screen.findByText('Offline')).toBeVisible();
  });

  it('ends with a successful "Retry"', async () => {
    const phone = createTestPhone();
    phone.network.setFault('all', 'timeout');
    await renderApp({phone, path: 'profile'});
    await screen.findByText('Offline');
    phone.network.setFault('all', null);

    await pressControl('Retry');

    await waitFor(() =>
      expect(screen.queryByText('Offline')).not.toBeOnTheScreen(),
    );
  });

  it('reloads a failed list as soon as any other call is answered', async () => {
    const offer = await createOffer();
    const phone = createTestPhone();
    phone.network.setFault('getOffer', 'no-network');
    await renderApp({phone, path: `offers/${offer.id}/branches`});
    await screen.findByText('No connection');
    phone.network.setFault('getOffer', null);

    await setAppState('active');

    expect(await screen.findByText(/Lendplatz 14/)).toBeOnTheScreen();
  });
});

describe('applyRequestTimeout', () => {
  afterEach(() => jest.useRealTimers());

  it('rejects a request that is unanswered after 15 seconds', async () => {
    jest.useFakeTimers();
    const request = applyRequestTimeout(
      new Promise(() => undefined),
      new Error('timed out'),
    );

    jest.advanceTimersByTime(15_000);

    await expect(request).rejects.toThrow('timed out');
  });
});
