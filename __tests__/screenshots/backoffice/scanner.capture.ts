import {scannerMessages} from '../../../backoffice/src/features/scanner/messages';
import {commonMessages} from '../../../backoffice/src/shared/i18n/commonMessages';
import {TEST_LOGINS} from '../../../dev/testLogins';
import {failNextCall} from '../../e2e/support/callableFaults';
import {createLaunchOptions} from '../../e2e/support/chromium';
import {expireCode} from '../../support/redemptionCodes';
import {scenario} from '../support/backofficeScenario';
import {redeemAsNewUser, signInAs} from '../support/demoContent';
import {PHONE_DISPLAYS} from '../support/displays';

const PARTNER_OPTIONS = {login: TEST_LOGINS.partner, displays: PHONE_DISPLAYS};

scenario.use({
  launchOptions: createLaunchOptions(['--use-fake-device-for-media-stream']),
});

scenario('camera', async ({context, openBackoffice, language}) => {
  await context.grantPermissions(['camera']);
  const backoffice = await openBackoffice('/scanner', PARTNER_OPTIONS);
  await backoffice.waitForText(scannerMessages[language].scanner.camera.active);
  await backoffice.captureState('camera');
});

scenario('scanner', async ({openBackoffice, language}) => {
  const {scanner} = scannerMessages[language];
  const {redemption: activeRedemption} = await redeemAsNewUser();
  const {redemption: expiredRedemption} = await redeemAsNewUser();
  await expireCode(expiredRedemption);
  const {redemption: usedRedemption} = await redeemAsNewUser();
  const partner = await signInAs('partner');
  await partner.call('scanRedemption', {code: usedRedemption.code});
  const codesByAnswer = {
    accepted: activeRedemption.code,
    repeated: activeRedemption.code,
    used: usedRedemption.code,
    expired: expiredRedemption.code,
    unknown: 'AAAA2222',
  };

  const backoffice = await openBackoffice('/scanner', PARTNER_OPTIONS);
  for (const [answerName, code] of Object.entries(codesByAnswer)) {
    await backoffice.typeText(scanner.codeLabel, code);
    await backoffice.pressControl(scanner.check);
    await backoffice.waitForText(scanner.next);
    await backoffice.captureState(answerName);
    await backoffice.pressControl(scanner.next);
  }
  await backoffice.captureState('scanner');

  await failNextCall(backoffice.page, 'scanRedemption', 'a server error');
  await backoffice.typeText(scanner.codeLabel, codesByAnswer.unknown);
  await backoffice.pressControl(scanner.check);
  await backoffice.captureState('failed');

  await backoffice.page.context().setOffline(true);
  await backoffice.pressControl(commonMessages[language].common.retry);
  await backoffice.captureState('offline');
});
