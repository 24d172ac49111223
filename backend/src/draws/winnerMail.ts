import type {Contest, Language} from '@zuckerl/contracts';
import {renderBrandedMail} from '../mail/brandedMail';
import type {MailContent} from '../mail/mailSender';

export function renderWinnerMail(
  {title, prize}: Pick<Contest, 'title' | 'prize'>,
  language: Language,
  contactEmail: string,
): MailContent {
  const {linkLabel, ...texts} = {
    de: {
      subject: `Du hast gewonnen: ${title}`,
      heading: 'Gratuliere, du hast gewonnen!',
      paragraphs: [
        `Du wurdest beim Gewinnspiel „${title}“ gezogen. Dein Gewinn: ${prize}`,
        `So kommst du zu deinem Gewinn: Schreib uns von dieser E-Mail-Adresse an ${contactEmail} und nenn uns deinen vollständigen Namen. Wir melden uns dann mit allen Details.`,
        'Bitte melde dich bald. Wenn wir nichts von dir hören, wird der Gewinn neu verlost.',
      ],
      linkLabel: 'Gewinn anfordern',
      footnote:
        'Du bekommst diese E-Mail, weil du in der Zuckerl-App mitgespielt hast. Dein Gewinn ist kostenlos: Wir fragen dich nie nach einer Zahlung oder deinem Passwort.',
    },
    en: {
      subject: `You won: ${title}`,
      heading: 'Congratulations, you won!',
      paragraphs: [
        `Your entry was drawn in the contest “${title}”. Your prize: ${prize}`,
        `To claim it, write to ${contactEmail} from this email address and tell us your full name. We will get back to you with the details.`,
        'Please get in touch soon. If we do not hear from you, the prize will be drawn again.',
      ],
      linkLabel: 'Claim your prize',
      footnote:
        'You are getting this email because you entered in the Zuckerl app. Your prize is free: we never ask for a payment or your password.',
    },
  }[language];
  return renderBrandedMail({
    ...texts,
    language,
    link: {
      label: linkLabel,
      url: `mailto:${contactEmail}?subject=${encodeURIComponent(title)}`,
    },
  });
}
