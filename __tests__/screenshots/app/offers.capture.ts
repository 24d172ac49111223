import {scenario} from '../support/appScenario';
import {signInAs} from '../support/demoContent';

scenario('search without a match', async ({openApp, messages: {offers}}) => {
  const app = await openApp('offers');
  await app.typeText(offers.search, 'qqqqzz');
  await app.waitForText(offers.noMatches.title);
  await app.captureState('list-no-match');
  await app.pressControl(offers.views.map, 'radio');
  await app.waitForText(offers.map.empty);
  await app.captureState('map-empty');
});

scenario('map', async ({openApp, messages: {offers}}) => {
  const app = await openApp('offers');
  const map = app.page.getByRole('group', {name: offers.map.label});
  await app.pressControl(offers.views.map, 'radio');
  await app.captureState('map');
  await map.getByRole('button', {name: ': '}).nth(1).dispatchEvent('click');
  await app.captureState('map-pin-selected');
  await app.scrollDown(400);
  await app.waitForText(offers.map.searchArea);
  await app.captureState('map-moved');
  await app.pressControl(offers.map.searchArea);
  await app.captureState('map-zoomed-out');
});

scenario('map without location', async ({openApp, messages: {offers}}) => {
  const app = await openApp('offers', {locationPermission: 'denied'});
  await app.pressControl(offers.views.map, 'radio');
  await app.pressControl(offers.map.locate);
  await app.waitForText(offers.map.locationDenied);
  await app.captureState('map-location-denied');
});

scenario(
  'cached offers offline',
  async ({openApp, messages: {common, offers}}) => {
    const app = await openApp('offers', {account: await signInAs('user')});
    await app.pressControl('Zwei Pizzen');
    await app.waitForText(offers.detail.conditions);
    await app.page.context().setOffline(true);
    await app.captureState('detail-cached');
    await app.pressControl(common.back);
    await app.captureState('list-cached');
    await app.pressControl(offers.views.map, 'radio');
    await app.captureState('map-offline');
  },
);

scenario('saved offers', async ({openApp, messages: {common, profile}}) => {
  const app = await openApp('offers');
  await app.pressControl('Zwei Pizzen', 'switch');
  await app.pressControl(common.tabs.Profile, 'tab');
  await app.pressControl(profile.savedOffers);
  await app.captureState('saved');
  await app.pressControl('Zwei Pizzen', 'switch');
  await app.captureState('saved-empty');
});
