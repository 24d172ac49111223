import {scenario} from '../support/appScenario';

scenario('first launch', async ({openApp, messages: {common, onboarding}}) => {
  const app = await openApp('', {
    preferences: null,
    notificationPermission: 'undetermined',
  });
  await app.captureState('slide-1');
  await app.pressControl(onboarding.next);
  await app.captureState('slide-2');
  await app.pressControl(onboarding.next);
  await app.captureState('slide-3');

  await app.pressControl(onboarding.start);
  await app.captureState('city');
  await app.pressControl('Graz', 'radio');
  await app.captureState('city-selected');

  await app.pressControl('Graz');
  await app.captureState('birth-year');
  await app.typeText(common.birthYear.label, '20');
  await app.pressControl(onboarding.continue);
  await app.captureState('birth-year-invalid');

  await app.pressControl(onboarding.skip);
  await app.captureState('notifications');
});
