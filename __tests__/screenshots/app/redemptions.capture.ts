import {failNextCall} from '../../e2e/support/callableFaults';
import {createAccount} from '../../support/emulatorBackend';
import {expireCode} from '../../support/redemptionCodes';
import {scenario} from '../support/appScenario';
import {OFFER_ID, redeemAsNewUser, signInAs} from '../support/demoContent';

scenario('new code', async ({openApp, messages: {common, redemptions}}) => {
  const app = await openApp(`offers/${OFFER_ID}`, {
    account: await createAccount(),
  });
  await failNextCall(app.page, 'redeem', 'a server error');
  await app.pressControl(redemptions.redeem);
  await app.captureState('redeem-failed');
  await app.pressControl(redemptions.redeem);
  await app.waitForText(redemptions.ticket.instruction);
  await app.captureState('ticket-active');
  await app.pressControl(common.close);
  await app.captureState('offer-with-code');
  await app.pressControl(common.back);
  await app.captureState('home-with-code');
});

scenario('scanned code', async ({openApp}) => {
  const {account, redemption} = await redeemAsNewUser();
  const partner = await signInAs('partner');
  await partner.call('scanRedemption', {code: redemption.code});
  const app = await openApp(`redemptions/${redemption.id}`, {account});
  await app.captureState('ticket-scanned');
});

scenario('expired code', async ({openApp}) => {
  const {account, redemption} = await redeemAsNewUser();
  await expireCode(redemption);
  const app = await openApp(`redemptions/${redemption.id}`, {account});
  await app.captureState('ticket-expired');
});

scenario('ticket worst-case', async ({openApp}) => {
  const {account, redemption} = await redeemAsNewUser();
  const app = await openApp(`redemptions/${redemption.id}`, {
    account,
    backend: 'worst-case',
  });
  await app.captureState('ticket-worst-case');
});

scenario('unknown code', async ({openApp}) => {
  const app = await openApp('redemptions/missing', {
    account: await createAccount(),
  });
  await app.captureState('ticket-not-found');
});
