import {addVirtualAuthenticator} from '../../e2e/support/virtualAuthenticator';
import {createAccount} from '../../support/emulatorBackend';
import {scenario} from '../support/appScenario';
import {signInAs} from '../support/demoContent';

scenario('signed in', async ({openApp, messages: {profile}}) => {
  const app = await openApp('profile', {account: await signInAs('user')});
  await app.captureState('profile');
  await app.scrollDown();
  await app.captureState('profile-scrolled');
  await app.pressControl(profile.deletion.title);
  await app.captureState('account-deletion');
});

scenario('notices', async ({openApp}) => {
  const app = await openApp('profile', {
    account: await createAccount({emailVerified: false}),
    notificationPermission: 'denied',
  });
  await app.captureState('unverified');
  await app.scrollDown(500);
  await app.captureState('notifications-denied');
});

scenario('sheets', async ({openApp, messages: {common, profile}}) => {
  const app = await openApp('profile');
  const rowLabels = {
    'birth-year': common.birthYear.label,
    topics: profile.topics,
    language: profile.language,
    appearance: profile.appearance,
  };
  for (const [sheetName, rowLabel] of Object.entries(rowLabels)) {
    await app.captureSheet(`${sheetName}-sheet`, () =>
      app.pressControl(rowLabel),
    );
  }
});

scenario('city', async ({openApp, messages: {common}}) => {
  const app = await openApp('city');
  await app.captureState('city');
  await app.typeText(common.cities.search, 'qqqqzz');
  await app.waitForText(common.cities.emptyTitle);
  await app.captureState('city-no-match');
});

scenario('passkeys', async ({openApp, messages: {auth}}) => {
  const app = await openApp('passkeys', {account: await createAccount()});
  await app.captureState('passkeys-empty');
  await addVirtualAuthenticator(app.page);
  await app.pressControl(auth.passkeys.add);
  await app.waitForText(auth.passkeys.neverUsed);
  await app.captureState('passkeys');
});
