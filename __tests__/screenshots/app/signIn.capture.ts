import {createUniqueEmail} from '../../support/builders';
import {scenario} from '../support/appScenario';

scenario('password', async ({openApp, messages: {auth, common}}) => {
  const app = await openApp('sign-in');
  await app.captureState('password');
  await app.pressControl(common.signIn);
  await app.captureState('password-invalid');
  await app.typeText(auth.email, 'nobody@example.com');
  await app.typeText(auth.password, 'wrong-password');
  await app.pressControl(common.signIn);
  await app.waitForText(auth.authFailures['wrong-credentials']);
  await app.captureState('password-refused');
  await app.pressControl(auth.createAccount);
  await app.captureState('account-creation');
});

scenario('password reset', async ({openApp, messages: {auth}}) => {
  const app = await openApp('sign-in');
  await app.pressControl(auth.forgotPassword);
  await app.captureState('password-reset');
  await app.typeText(auth.email, 'nobody@example.com');
  await app.pressControl(auth.passwordReset.send);
  await app.waitForText(auth.passwordReset.sentTitle);
  await app.captureState('password-reset-sent');
});

scenario('email code', async ({openApp, messages: {auth}}) => {
  const app = await openApp('sign-in');
  await app.pressControl(auth.useEmailCode);
  await app.captureState('email');
  await app.typeText(auth.email, createUniqueEmail());
  await app.pressControl(auth.code.send);
  await app.typeText(auth.code.label, '482');
  await app.captureState('code');
  await app.typeText(auth.code.label, '000000');
  await app.waitForText(auth.refusals.invalidCode);
  await app.captureState('code-refused');
});

scenario('phone code', async ({openApp, messages: {auth}}) => {
  const app = await openApp('sign-in');
  await app.pressControl(auth.usePhoneCode);
  await app.captureState('phone');
  await app.typeText(auth.phone, '0316 1');
  await app.pressControl(auth.code.send);
  await app.waitForText(auth.refusals.invalidPhone);
  await app.captureState('phone-invalid');
});
