import {scannerMessages} from '../../../backoffice/src/features/scanner/messages';
import {TEST_LOGINS} from '../../../dev/testLogins';
import {expireCode} from '../../support/redemptionCodes';
import {scenario} from '../support/backofficeScenario';
import {redeemAsNewUser} from '../support/demoContent';
import {PHONE_DISPLAYS} from '../support/displays';

scenario('scanner', async ({openBackoffice, language}) => {
  const {scanner} = scannerMessages[language];
  const {redemption: activeRedemption} = await redeemAsNewUser();
  const {redemption: expiredRedemption} = await redeemAsNewUser();
  await expireCode(expiredRedemption);
  const codesByAnswer = {
    accepted: activeRedemption.code,
    repeated: activeRedemption.code,
    expired: expiredRedemption.code,
    unknown: 'AAAA2222',
  };

  const backoffice = await openBackoffice('/scanner', {
    login: TEST_LOGINS.partner,
    displays: PHONE_DISPLAYS,
  });
  for (const [answerName, code] of Object.entries(codesByAnswer)) {
    await backoffice.typeText(scanner.codeLabel, code);
    await backoffice.pressControl(scanner.check);
    await backoffice.waitForText(scanner.next);
    await backoffice.captureState(answerName);
    await backoffice.pressControl(scanner.next);
  }
  await backoffice.captureState('scanner');

  await backoffice.page.context().setOffline(true);
  await backoffice.typeText(scanner.codeLabel, codesByAnswer.unknown);
  await backoffice.pressControl(scanner.check);
  await backoffice.captureState('offline');
});
