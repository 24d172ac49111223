import {act, screen, waitFor} from '@testing-library/react-native';
import {buildContest, createUniqueText} from '../../support/builders';
import {createOffer, saveContent} from '../../support/emulatorBackend';
import {
  listRequests,
  pressControl,
  renderApp,
  waitUntilCached,
} from '../../support/renderApp';
import {createTestPhone, type TestPhone} from '../../support/testPhone';

const PUSH_TITLE = 'Fresh in Graz';

async function receivePush(phone: TestPhone, deepLink: string): Promise<void> {
  await act(async () =>
    phone.pushGateway.emitPush({
      title: PUSH_TITLE,
      message: 'You see it first.',
      deepLink,
    }),
  );
}

describe('a push in the foreground', () => {
  it('shows a banner that opens its contest', async () => {
    const contest = await saveContent(
      'contests',
      buildContest({title: createUniqueText('Contest')}),
    );
    const app = await renderApp({path: 'todo'});
    await receivePush(app, `zuckerl://contests/${contest.id}`);

    await pressControl(PUSH_TITLE);

    expect(
      await screen.findByRole('heading', {name: contest.title}),
    ).toBeOnTheScreen();
    expect(screen.queryByText(PUSH_TITLE)).not.toBeOnTheScreen();
  });

  it('can be dismissed', async () => {
    const app = await renderApp({path: 'todo'});
    await receivePush(app, 'zuckerl://offers/offer-1');

    await pressControl('Dismiss notification');

    expect(screen.queryByText(PUSH_TITLE)).not.toBeOnTheScreen();
  });

  it('reloads the offer list', async () => {
    const app = await renderApp({path: 'offers'});
    await waitUntilCached('listOffers');
    const requestCount = listRequests(app, 'listOffers').length;

    await receivePush(app, 'zuckerl://offers/offer-1');

    await waitFor(() =>
      expect(listRequests(app, 'listOffers').length).toBeGreaterThan(
        requestCount,
      ),
    );
  });
});

describe('a tapped push', () => {
  it('opens its offer once on a cold start, with Home behind it', async () => {
    const offer = await createOffer({conditions: 'Only with a student card.'});
    const phone = createTestPhone();
    phone.pushGateway.emitTap(`zuckerl://offers/${offer.id}`);
    await renderApp({phone});
    await screen.findByText('Only with a student card.');

    await pressControl('Back');

    expect(
      await screen.findByRole('tab', {name: 'Home', selected: true}),
    ).toBeVisible();
  });

  it('is not covered by an open sheet, which returns afterwards', async () => {
    const offer = await createOffer();
    const app = await renderApp({path: 'todo'});
    await pressControl('Add task');

    await act(async () =>
      app.pushGateway.emitTap(`zuckerl://offers/${offer.id}`),
    );

    await screen.findByRole('heading', {name: offer.title});
    expect(
      screen.queryByText('New task', {includeHiddenElements: true}),
    ).not.toBeOnTheScreen();
    await pressControl('Back');
    expect(await screen.findByText('New task')).toBeVisible();
  });
});

describe('an unknown link', () => {
  it.each([
    'zuckerl://delete-account',
    'zuckerl://offers/',
    'zuckerl://offers/offer-1/branches',
    'https://example.invalid/offers/offer-1',
  ])('%s is ignored', async deepLink => {
    const app = await renderApp({path: 'todo'});

    await receivePush(app, deepLink);
    await act(async () => app.pushGateway.emitTap(deepLink));

    expect(screen.getByText('Add your first task')).toBeVisible();
    expect(screen.queryByText(PUSH_TITLE)).not.toBeOnTheScreen();
  });
});

describe('the notification channels', () => {
  it("are named in the app's language before the onboarding asks for permission", async () => {
    const phone = createTestPhone();
    phone.getDeviceLanguage.mockReturnValue('de');
    const setChannelNames = jest.spyOn(phone.pushGateway, 'setChannelNames');
    const setChannelName = jest.spyOn(
      phone.reminderScheduler,
      'setChannelName',
    );

    await renderApp({phone, preferences: null});

    await waitFor(() =>
      expect(setChannelNames).toHaveBeenCalledWith({
        offers: 'Angebote in deiner Stadt',
        contests: 'Gewinnspiele',
      }),
    );
    expect(setChannelName).toHaveBeenCalledWith('Erinnerungen an Aufgaben');
  });
});
