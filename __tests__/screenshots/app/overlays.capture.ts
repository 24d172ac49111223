import {expect, type WebSocketRoute} from '@playwright/test';
import {buildDeepLink} from '@zuckerl/contracts';
import {stubCallable} from '../../e2e/support/callableFaults';
import {scenario} from '../support/appScenario';
import {OFFER_ID} from '../support/demoContent';

const PUSH_MESSAGE = {
  title: '2 für 1 bei Forno Lend',
  message:
    'Neu in Graz: zwei Pizzen bestellen, eine zahlen. Du siehst es zuerst.',
  deepLink: buildDeepLink({collectionName: 'offers', recordId: OFFER_ID}),
};

scenario('push banner', async ({openApp}) => {
  let relaySocket: WebSocketRoute | undefined;
  const app = await openApp('discover', {
    beforeLaunch: page =>
      page.routeWebSocket(/\/push/, socket => (relaySocket = socket)),
  });
  // A push that arrives before the app has subscribed is dropped.
  await expect
    .poll(() => {
      relaySocket?.send(JSON.stringify(PUSH_MESSAGE));
      return app.page.getByText(PUSH_MESSAGE.title).isVisible();
    })
    .toBe(true);
  await app.captureState('push-banner');
});

scenario('crash', async ({openApp, messages: {common}}) => {
  // React throws when it renders an object as text.
  const items = [{id: 'malformed', name: {}, level: 'university'}];
  const app = await openApp('education', {
    beforeLaunch: page =>
      stubCallable(page, 'listProgrammes', {result: {items}}),
  });
  await app.waitForText(common.crash.title);
  await app.captureState('crash');
});
