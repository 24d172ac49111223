import * as logger from 'firebase-functions/logger';
import {createTransport} from 'nodemailer';
import type {Configuration} from '../core/configuration';
import {createRefusal} from '../core/refusal';

/** Below the clients' request timeout, so that a caller learns of a failure. */
const SMTP_TIMEOUT_MS = 10_000;

export interface MailContent {
  subject: string;
  text: string;
  html?: string;
}

export interface MailSender {
  /** Needs the secret `SMTP_URL`. Throws `delivery-failed` when the server does not accept the mail. */
  sendMail: (recipientAddress: string, content: MailContent) => Promise<void>;
}

export function createMailSender(configuration: Configuration): MailSender {
  return {
    async sendMail(recipientAddress, content) {
      const transport = createTransport({
        url: configuration.requireSecret('SMTP_URL'),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      const from = configuration.requireSetting('MAIL_FROM');
      try {
        // An address object is never parsed as a list of recipients.
        await transport.sendMail({
          ...content,
          from,
          replyTo: configuration.getSetting('CONTACT_EMAIL'),
          to: {name: '', address: recipientAddress},
        });
      } catch (error) {
        // The error's message can quote the recipient, so only its codes are logged.
        const {code, responseCode} = error as {
          code?: string;
          responseCode?: number;
        };
        logger.warn('SMTP delivery failed', {code, responseCode});
        throw createRefusal(
          'delivery-failed',
          'the SMTP server did not accept the mail',
        );
      }
    },
  };
}
