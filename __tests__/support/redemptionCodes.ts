import type {Offer, Redemption} from '@zuckerl/contracts';
import type {EmulatorAccount} from '../../dev/emulators/emulatorClient';
import {DEMO_PROJECT_ID, LOOPBACK_HOST} from '../../dev/environments';
import {createAccount, createOffer} from './emulatorBackend';
import {TEST_PORTS} from './testPorts';

export interface IssuedCode {
  account: EmulatorAccount;
  offer: Offer;
  redemption: Redemption;
}

/** A new user's active code for a new offer, issued outside of the app. */
export async function issueCode(
  offerOverrides?: Parameters<typeof createOffer>[0],
): Promise<IssuedCode> {
  const [account, offer] = await Promise.all([
    createAccount(),
    createOffer(offerOverrides),
  ]);
  return {
    account,
    offer,
    redemption: await account.call('redeem', {offerId: offer.id}),
  };
}

export async function scanCode(
  {partnerId}: Offer,
  {code}: Redemption,
): Promise<void> {
  const partner = await createAccount({role: 'partner', partnerId});
  await partner.call('scanRedemption', {code});
}

/** The emulator's clock cannot be advanced, so this sets the stored `expiresAt` to the current time. */
export async function expireCode({id}: Redemption): Promise<void> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${TEST_PORTS.firestore}/v1/projects/${DEMO_PROJECT_ID}/databases/(default)/documents/redemptions/${id}?updateMask.fieldPaths=expiresAt`,
    {
      method: 'PATCH',
      headers: {
        Authorization: 'Bearer owner',
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({
        fields: {expiresAt: {stringValue: new Date().toISOString()}},
      }),
    },
  );
  if (!response.ok) {
    throw new Error(
      `updating redemption ${id} failed: ${await response.text()}`,
    );
  }
}
