import {act, screen, waitFor} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {buildTrendItem} from '../../support/builders';
import {
  closeContest,
  closePoll,
  createContest,
  createPoll,
  createTrendItem,
} from '../../support/discoverContent';
import {
  createPhoneWithLists,
  pressPollOption,
} from '../../support/discoverSteps';
import {createAccount, createOffer} from '../../support/emulatorBackend';
import {
  listRequests,
  pressControl,
  renderApp,
  restartApp,
  waitUntilCached,
} from '../../support/renderApp';
import {createTestPhone, type TestPhone} from '../../support/testPhone';

const SECTION_CALLABLES = [
  'listOffers',
  'listContests',
  'listPolls',
  'listTrendItems',
] as const;

function countSectionRequests(phone: TestPhone): number[] {
  return SECTION_CALLABLES.map(name => listRequests(phone, name).length);
}

/** Creates one record for each section, and a phone on which the poll and the trend item are the only ones. */
async function createHomeContent() {
  const [offer, contest, poll, trendItem] = await Promise.all([
    createOffer(),
    createContest(),
    createPoll(),
    createTrendItem(),
  ]);
  const phone = createPhoneWithLists({
    listPolls: [{...poll, votedOptionId: null}],
    listTrendItems: [trendItem],
  });
  return {
    phone,
    poll,
    titles: {
      listOffers: offer.title,
      listContests: contest.title,
      listPolls: poll.question,
      listTrendItems: trendItem.title,
    },
  };
}

async function waitForTexts(texts: string[]): Promise<void> {
  for (const text of texts) {
    await screen.findByText(text);
  }
}

describe('loading Home', () => {
  it('requests every section before any response arrives', async () => {
    const phone = createTestPhone();
    for (const name of [
      ...SECTION_CALLABLES,
      'getProfile',
      'listCities',
    ] as const) {
      phone.network.setFault(name, 'no-response');
    }

    await renderApp({phone, account: await createAccount()});

    await waitFor(() =>
      expect(countSectionRequests(phone)).toEqual([1, 1, 1, 1]),
    );
  });

  it('shows every section from a warm cache before any response arrives', async () => {
    const {phone, titles} = await createHomeContent();
    await renderApp({phone, account: await createAccount()});
    for (const title of Object.values(titles)) {
      await waitUntilCached(title);
    }
    phone.network.setFault('all', 'no-response');

    await restartApp(phone);

    for (const title of Object.values(titles)) {
      expect(screen.getByText(title)).toBeVisible();
    }
  });

  it.each(SECTION_CALLABLES)(
    'shows the other sections when %s fails',
    async name => {
      const {phone, titles} = await createHomeContent();
      phone.network.setFault(name, 'server-error');

      await renderApp({phone});

      await waitForTexts(
        Object.values(titles).filter(title => title !== titles[name]),
      );
      expect(screen.getByText('That didn’t load')).toBeVisible();
    },
  );

  it('reloads every section on pull-to-refresh', async () => {
    const {phone, titles} = await createHomeContent();
    await renderApp({phone});
    await waitForTexts(Object.values(titles));

    await act(async () =>
      screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
    );

    await waitFor(() =>
      expect(countSectionRequests(phone)).toEqual([2, 2, 2, 2]),
    );
  });
});

describe('Home', () => {
  it('says which sections are empty, and leaves out closed contests and polls', async () => {
    const phone = createPhoneWithLists({
      listContests: [await closeContest(await createContest())],
      listPolls: [await closePoll(await createPoll())],
      listTrendItems: [],
    });

    await renderApp({phone});

    expect(await screen.findByText('No contests open right now')).toBeVisible();
    expect(await screen.findByText('No poll open right now')).toBeVisible();
    expect(await screen.findByText('No trends yet')).toBeVisible();
  });

  it('takes a vote in the current poll', async () => {
    const {phone, poll} = await createHomeContent();
    await renderApp({phone, account: await createAccount()});

    await pressPollOption(poll, 'Bike');

    expect(await screen.findByLabelText('Bike: 100%, your vote')).toBeVisible();
  });

  it('lists the trends of followed topics first', async () => {
    const listTrendItems = (['music', 'sport', 'science'] as const).map(topic =>
      buildTrendItem({id: topic, topic, title: `About ${topic}`}),
    );

    await renderApp({
      phone: createPhoneWithLists({listTrendItems}),
      preferences: {topics: ['science']},
    });

    const titles = await screen.findAllByText(/^About /);
    expect(titles.map(title => title.props.children)).toEqual([
      'About science',
      'About music',
      'About sport',
    ]);
  });

  it('shows the contests of a newly selected city', async () => {
    const app = await renderApp();

    await pressControl('Change city: Graz');
    await pressControl(/^Linz/, 'radio');

    expect(
      await screen.findByRole('button', {name: 'Change city: Linz'}),
    ).toBeVisible();
    await waitFor(() =>
      expect(listRequests(app, 'listContests')).toContainEqual({
        cityId: 'linz',
      }),
    );
  });
});

describe('"See all"', () => {
  it.each([
    ['Open contests', 'Contests'],
    ['Current poll', 'Polls'],
    ['Latest trends', 'Trends'],
  ])('of "%s" opens %s with Discover behind it', async (section, title) => {
    await renderApp();

    await pressControl(`See all: ${section}`);
    await screen.findByRole('heading', {name: title});
    await pressControl('Back');

    expect(
      await screen.findByRole('heading', {name: 'Discover'}),
    ).toBeVisible();
  });

  it('replaces the screen that the Discover tab showed', async () => {
    await renderApp({path: 'career'});
    await pressControl('Home', 'tab');

    await pressControl('See all: Current poll');
    await screen.findByRole('heading', {name: 'Polls'});
    await pressControl('Back');

    expect(
      await screen.findByRole('heading', {name: 'Discover'}),
    ).toBeVisible();
  });

  it('of the new offers selects the Offers tab', async () => {
    await renderApp();

    await pressControl('See all: New in your city');

    expect(screen.getByRole('tab', {name: 'Offers'})).toBeSelected();
  });
});
