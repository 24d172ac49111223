import {accountDeletionMessages} from '../../../backoffice/src/features/accountDeletion/messages';
import {authMessages} from '../../../backoffice/src/features/auth/messages';
import {commonMessages} from '../../../backoffice/src/shared/i18n/commonMessages';
import {createAccount} from '../../support/emulatorBackend';
import {scenario} from '../support/backofficeScenario';
import {PHONE_DISPLAYS} from '../support/displays';

const PHONE_VISITOR = {login: null, displays: PHONE_DISPLAYS};

scenario('sign-in', async ({openBackoffice, language}) => {
  const {auth} = authMessages[language];
  const backoffice = await openBackoffice('/login', {login: null});
  await backoffice.waitForText(auth.title);
  await backoffice.captureState('sign-in');
  await backoffice.pressControl(auth.forgotPassword);
  await backoffice.captureState('password-reset');
});

scenario('invitation link', async ({openBackoffice, page}) => {
  await page.route('**/accounts:resetPassword*', route =>
    route.fulfill({
      headers: {'Access-Control-Allow-Origin': '*'},
      json: {email: 'kassa@forno.example', requestType: 'PASSWORD_RESET'},
    }),
  );
  const backoffice = await openBackoffice(
    '/set-password?oobCode=valid',
    PHONE_VISITOR,
  );
  await backoffice.waitForText('kassa@forno.example');
  await backoffice.captureState('set-password');
});

scenario('expired invitation link', async ({openBackoffice, page}) => {
  const backoffice = await openBackoffice(
    '/set-password?oobCode=expired',
    PHONE_VISITOR,
  );
  await page.getByRole('alert').waitFor();
  await backoffice.captureState('set-password-expired');
});

scenario('account deletion', async ({openBackoffice, language}) => {
  const {accountDeletion} = accountDeletionMessages[language];
  const {common} = commonMessages[language];
  const {email, password} = await createAccount();
  const backoffice = await openBackoffice('/delete-account', PHONE_VISITOR);
  await backoffice.typeText(common.email, email);
  await backoffice.typeText(common.password, password);
  await backoffice.captureState('deletion-sign-in');
  await backoffice.pressControl(accountDeletion.continue);
  await backoffice.waitForText(accountDeletion.confirmation.title);
  await backoffice.captureState('deletion-confirmation');
  await backoffice.pressControl(accountDeletion.confirmation.confirm);
  await backoffice.waitForText(accountDeletion.done.title);
  await backoffice.captureState('deletion-done');
});
