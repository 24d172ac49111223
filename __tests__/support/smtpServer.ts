import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from '../../dev/environments';

export interface ReceivedMail extends ParsedMail {
  envelopeRecipients: string[];
}

export interface TestSmtpServer {
  /** The value for the secret `SMTP_URL`. */
  url: string;
  mails: ReceivedMail[];
  /** While true, the server rejects every mail. */
  isFailing: boolean;
}

const runningServers: SMTPServer[] = [];

afterEach(() =>
  Promise.all(
    runningServers
      .splice(0)
      .map(server => new Promise<void>(resolve => server.close(resolve))),
  ),
);

/** Starts a real SMTP server on a free loopback port until the end of the test. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const state: TestSmtpServer = {url: '', mails: [], isFailing: false};
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_address, _session, callback) =>
      callback(state.isFailing ? new Error('mailbox unavailable') : undefined),
    onData(stream, {envelope}, callback) {
      const envelopeRecipients = envelope.rcptTo.map(({address}) => address);
      simpleParser(stream).then(mail => {
        state.mails.push({...mail, envelopeRecipients});
        callback();
      }, callback);
    },
  });
  runningServers.push(server);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  state.url = `smtp://${LOOPBACK_HOST}:${(server.server.address() as AddressInfo).port}`;
  return state;
}
