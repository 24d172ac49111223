import {expect} from '@playwright/test';
import {listMails, type InboxMail} from '../../support/inbox';

/** Waits until `recipientAddress` has at least `minMailCount` mails, and returns the newest. */
export async function waitForMail(
  recipientAddress: string,
  minMailCount = 1,
): Promise<InboxMail> {
  await expect
    .poll(async () => (await listMails(recipientAddress)).length, {
      message: `the number of mails to ${recipientAddress}`,
    })
    .toBeGreaterThanOrEqual(minMailCount);
  return (await listMails(recipientAddress)).at(-1) as InboxMail;
}
