import type {Language, StaffRole} from '@zuckerl/contracts';
import {renderBrandedMail} from '../mail/brandedMail';
import type {MailContent} from '../mail/mailSender';

export interface InvitationLink {
  action: 'setPassword' | 'signIn';
  url: string;
}

const TEXTS = {
  de: {
    subject: 'Deine Einladung zu Zuckerl',
    heading: 'Willkommen bei Zuckerl',
    editor:
      'Du wurdest in die Redaktion eingeladen. Im Backoffice veröffentlichst du Angebote, Gewinnspiele und Umfragen.',
    partner:
      'Du wurdest als Partner eingeladen. Mit dem Scanner löst du Zuckerl-Codes an der Kassa ein.',
    setPassword: {
      label: 'Passwort festlegen',
      footnote:
        'Der Link gilt eine Stunde. Ist er abgelaufen, schickt dir die Redaktion gern eine neue Einladung.',
    },
    signIn: {
      label: 'Anmelden',
      footnote: 'Melde dich mit dem Passwort deines Zuckerl-Kontos an.',
    },
  },
  en: {
    subject: 'Your invitation to Zuckerl',
    heading: 'Welcome to Zuckerl',
    editor:
      'You have been invited to the editorial team. In the back office you publish offers, contests and polls.',
    partner:
      'You have been invited as a partner. With the scanner you accept Zuckerl codes at the counter.',
    setPassword: {
      label: 'Set your password',
      footnote:
        'The link is valid for one hour. If it has expired, ask the editorial team for a new invitation.',
    },
    signIn: {
      label: 'Sign in',
      footnote: 'Sign in with the password of your Zuckerl account.',
    },
  },
};

export function renderInvitationMail(
  language: Language,
  role: StaffRole,
  {action, url}: InvitationLink,
): MailContent {
  const texts = TEXTS[language];
  const {label, footnote} = texts[action];
  return renderBrandedMail({
    language,
    subject: texts.subject,
    heading: texts.heading,
    paragraphs: [texts[role]],
    link: {label, url},
    footnote,
  });
}
