import type {Language} from '@zuckerl/contracts';
import type {Configuration} from '../core/configuration';
import {renderBrandedMail} from '../mail/brandedMail';
import type {MailContent} from '../mail/mailSender';
import type {Recipient} from './recipient';

export const CODE_LIFETIME_MINUTES = 10;

const TEXTS = {
  de: {
    headline: 'ist dein Zuckerl-Code',
    heading: 'Dein Anmeldecode',
    instruction: 'Gib diesen Code in Zuckerl ein.',
    validity: `Er gilt ${CODE_LIFETIME_MINUTES} Minuten. Gib ihn nicht weiter.`,
    footnote:
      'Du hast keinen Code angefordert? Dann kannst du diese E-Mail ignorieren.',
  },
  en: {
    headline: 'is your Zuckerl code',
    heading: 'Your sign-in code',
    instruction: 'Enter this code in Zuckerl.',
    validity: `It is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.`,
    footnote: 'Did not ask for a code? Then you can ignore this email.',
  },
};

/** A code for a phone is plain text for the mail-to-SMS gateway, and fits one SMS. */
export function buildCodeMessage(
  configuration: Configuration,
  {channel, address}: Recipient,
  code: string,
  language: Language,
): {mailAddress: string; content: MailContent} {
  const {headline, heading, instruction, validity, footnote} = TEXTS[language];
  if (channel === 'phone') {
    return {
      mailAddress: configuration
        .requireSetting('SMS_GATEWAY_TEMPLATE')
        .replace('{number}', address.replace('+', '')),
      content: {subject: 'Zuckerl', text: `${code} ${headline}. ${validity}`},
    };
  }
  return {
    mailAddress: address,
    content: renderBrandedMail({
      language,
      subject: `${code} ${headline}`,
      heading,
      paragraphs: [`${instruction} ${validity}`],
      highlight: code,
      footnote,
    }),
  };
}
