import {act, screen} from '@testing-library/react-native';
import {createAccount, createOffer} from '../support/emulatorBackend';
import {renderApp} from '../support/renderApp';
import {createPhoneWithNotifications} from '../support/tasks';

describe('a city offer push', () => {
  it('opens the offer when it is tapped', async () => {
    const offer = await createOffer({conditions: 'Only with a student card.'});
    const app = await renderApp({
      account: await createAccount(),
      phone: createPhoneWithNotifications(),
      preferences: {pushCityOffers: true},
    });

    await act(async () =>
      app.pushGateway.emitTap(`zuckerl://offers/${offer.id}`),
    );

    expect(
      await screen.findByRole('heading', {name: offer.title}),
    ).toBeOnTheScreen();
    expect(
      await screen.findByText('Only with a student card.'),
    ).toBeOnTheScreen();
  });
});
