// Every screen that a deep link opens, with each response that the backend can give.
import {scenario} from '../support/appScenario';
import {OFFER_ID, signInAs} from '../support/demoContent';
import {PHONE_DISPLAYS} from '../support/displays';

const LIST_PATHS = {
  home: '',
  offers: 'offers',
  contests: 'contests',
  polls: 'polls',
  trends: 'trends',
  jobs: 'career',
  programmes: 'education',
  entries: 'entries',
  redemptions: 'redemptions',
};

const DETAIL_PATHS = {
  offer: `offers/${OFFER_ID}`,
  branches: 'offers/displaydoktorin-repair/branches',
  contest: 'contests/ski-weekend',
  job: 'jobs/lifeguard-steiermark',
  'career-tip': 'career-tips/first-cv',
  programme: 'programmes/murtal-informatik',
};

const GUEST_PATHS = {
  discover: 'discover',
  about: 'about',
  'online-offer': 'offers/mascherl-sneakers',
  'polls-guest': 'polls',
  'profile-guest': 'profile',
  'entries-guest': 'entries',
  'redemptions-guest': 'redemptions',
  'ticket-guest': 'redemptions/missing',
  'passkeys-guest': 'passkeys',
  'account-deletion-guest': 'delete-account',
  'offer-not-found': 'offers/missing',
  'contest-not-found': 'contests/missing',
};

const QUERY_PATHS = {...LIST_PATHS, ...DETAIL_PATHS};
const SCROLLED_SCREEN_NAMES = [
  'home',
  'contests',
  'polls',
  'offer',
  'contest',
] as const;
const EARLY_ACCESS_SCREEN_NAMES = [
  'home',
  'offers',
  'offer',
  'contests',
  'contest',
] as const;

scenario('content', async ({openApp}) => {
  const app = await openApp('', {account: await signInAs('user')});
  for (const [screenName, path] of Object.entries(QUERY_PATHS)) {
    await app.openPath(path);
    await app.captureState(screenName);
  }
});

// Scrolls on each display, because a resize shifts the scroll offset.
scenario('scrolled', async ({openApp}) => {
  const app = await openApp('', {account: await signInAs('user')});
  for (const display of PHONE_DISPLAYS) {
    await app.setDisplay(display);
    for (const screenName of SCROLLED_SCREEN_NAMES) {
      await app.openPath(QUERY_PATHS[screenName]);
      await app.scrollDown(700);
      await app.captureState(`${screenName}-scrolled`, [display]);
    }
  }
});

for (const backend of ['empty', 'error', 'offline', 'worst-case'] as const) {
  scenario(backend, async ({openApp}) => {
    const app = await openApp('', {account: await signInAs('user'), backend});
    const paths = backend === 'empty' ? LIST_PATHS : QUERY_PATHS;
    for (const [screenName, path] of Object.entries(paths)) {
      await app.openPath(path);
      await app.captureState(`${screenName}-${backend}`);
    }
  });
}

scenario('early access', async ({openApp}) => {
  const app = await openApp('', {backend: 'early-access'});
  for (const screenName of EARLY_ACCESS_SCREEN_NAMES) {
    await app.openPath(QUERY_PATHS[screenName]);
    await app.captureState(`${screenName}-early-access`);
  }
});

// One launch for each screen, because the first request timeout takes the whole app offline.
for (const [screenName, path] of Object.entries(QUERY_PATHS)) {
  scenario(`${screenName} loading`, async ({openApp}) => {
    const app = await openApp(path, {
      account: await signInAs('user'),
      backend: 'loading',
    });
    await app.captureState(`${screenName}-loading`);
  });
}

scenario('guest', async ({openApp}) => {
  const app = await openApp('');
  for (const [stateName, path] of Object.entries(GUEST_PATHS)) {
    await app.openPath(path);
    await app.captureState(stateName);
  }
});
