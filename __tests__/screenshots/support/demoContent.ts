import type {Redemption} from '@zuckerl/contracts';
import type {EmulatorAccount} from '../../../dev/emulators/emulatorClient';
import {TEST_LOGINS} from '../../../dev/testLogins';
import {createAccount, emulatorClient} from '../../support/emulatorBackend';

/** An in-store offer of the partner that the test login scans for. */
export const OFFER_ID = 'forno-two-pizzas';

/** A scenario that changes a user's data creates its own account instead. */
export function signInAs(
  loginName: keyof typeof TEST_LOGINS,
): Promise<EmulatorAccount> {
  const {email, password} = TEST_LOGINS[loginName];
  return emulatorClient.signIn(email, password);
}

export async function redeemAsNewUser(): Promise<{
  account: EmulatorAccount;
  redemption: Redemption;
}> {
  const account = await createAccount();
  return {
    account,
    redemption: await account.call('redeem', {offerId: OFFER_ID}),
  };
}
