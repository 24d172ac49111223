import {DEMO_PROJECT_ID, LOOPBACK_HOST} from '../../dev/environments';
import {TEST_PORTS} from './testPorts';

export interface InboxMail {
  subject: string;
  text: string;
  html?: string;
  envelope: {to: {address: string}[]};
}

interface AuthMail {
  email: string;
  requestType: 'VERIFY_EMAIL' | 'PASSWORD_RESET';
  oobLink: string;
}

/** The mails that the backend sent to `recipientAddress`, oldest first. */
export async function listMails(
  recipientAddress: string,
): Promise<InboxMail[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${TEST_PORTS.inbox}/email`,
  );
  return ((await response.json()) as InboxMail[]).filter(({envelope}) =>
    envelope.to.some(({address}) => address === recipientAddress),
  );
}

/** The mails that the Auth emulator recorded for `recipientAddress` instead of sending them. */
export async function listAuthMails(
  recipientAddress: string,
): Promise<AuthMail[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${TEST_PORTS.auth}/emulator/v1/projects/${DEMO_PROJECT_ID}/oobCodes`,
  );
  const {oobCodes} = (await response.json()) as {oobCodes: AuthMail[]};
  return oobCodes.filter(({email}) => email === recipientAddress);
}
