import {defineMessages} from '../../shared/i18n/defineMessages';

export const authMessages = defineMessages({
  de: {
    auth: {
      title: 'Servus!',
      description: 'Hier melden sich Redaktion und Partnerbetriebe an.',
      signIn: 'Anmelden',
      signOut: 'Abmelden',
      forgotPassword: 'Passwort vergessen?',
      reasons: {
        'no-role':
          'Dieses Konto hat keinen Zugang für Redaktion oder Partner. Bitte die Redaktion um eine Einladung.',
        'session-ended':
          'Du wurdest abgemeldet, weil dein Konto geändert, gesperrt oder gelöscht wurde.',
      },
      reset: {
        title: 'Neues Passwort',
        description:
          'Wir schicken dir einen Link, mit dem du ein neues Passwort festlegst.',
        send: 'Link senden',
        sent: 'Wenn es ein Konto mit dieser Adresse gibt, ist der Link unterwegs. Schau auch im Spam-Ordner nach.',
        back: 'Zurück zur Anmeldung',
      },
    },
  },
  en: {
    auth: {
      title: 'Welcome back',
      description: 'Editors and partner businesses sign in here.',
      signIn: 'Sign in',
      signOut: 'Sign out',
      forgotPassword: 'Forgot your password?',
      reasons: {
        'no-role':
          'This account has no editor or partner access. Ask an editor for an invitation.',
        'session-ended':
          'You were signed out because your account was changed, disabled or deleted.',
      },
      reset: {
        title: 'New password',
        description: 'We will send you a link to set a new password.',
        send: 'Send link',
        sent: 'If an account with this address exists, the link is on its way. Check your spam folder too.',
        back: 'Back to sign-in',
      },
    },
  },
});
