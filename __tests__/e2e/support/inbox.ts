import {expect} from '@playwright/test';
import {LOOPBACK_HOST} from '../../../dev/environments';
import {TEST_PORTS} from '../../support/testPorts';

interface InboxMail {
  subject: string;
  text: string;
  html?: string;
  envelope: {to: {address: string}[]};
}

/** Oldest first. */
async function listMails(recipientAddress: string): Promise<InboxMail[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${TEST_PORTS.inbox}/email`,
  );
  return ((await response.json()) as InboxMail[]).filter(({envelope}) =>
    envelope.to.some(({address}) => address === recipientAddress),
  );
}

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
