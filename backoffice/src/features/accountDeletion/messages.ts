import {defineMessages} from '../../shared/i18n/defineMessages';

export const accountDeletionMessages = defineMessages({
  de: {
    accountDeletion: {
      title: 'Konto löschen',
      description:
        'Melde dich mit dem Zuckerl-Konto an, das du löschen möchtest. Wir fragen danach noch einmal nach.',
      method: 'Anmelden mit',
      methods: {password: 'Passwort', email: 'E-Mail', phone: 'SMS'},
      continue: 'Weiter',
      scope: {
        deletedTitle: 'Das wird endgültig gelöscht',
        account: 'Deine Anmeldung, Passkeys und dein Profil',
        entries: 'Deine Teilnahmen und nicht abgeholte Gewinne',
        history: 'Deine Stimmen und dein Einlöse-Verlauf',
        keptTitle: 'Das bleibt',
        totals: 'Umfrage-Summen und Codes, ohne Bezug zu dir',
        tasks: 'Aufgaben und gemerkte Angebote auf deinem Handy',
      },
      code: {
        phone: 'Handynummer',
        invalidPhone: 'Gib eine österreichische Handynummer ein.',
        send: 'Code senden',
        sent: 'Wir haben einen Code an %{address} geschickt. Er gilt 10 Minuten.',
        label: 'Code',
        format: 'Der Code hat 6 Ziffern.',
        wrong: 'Dieser Code stimmt nicht. Prüf ihn oder hol dir einen neuen.',
        rateLimited: 'Zu viele Versuche. Hol dir später einen neuen Code.',
        resend: 'Neuer Code',
        resendIn: 'Neuer Code in %{seconds} s',
        passwordRemoved:
          'Deine Adresse war noch nicht bestätigt. Zur Sicherheit haben wir das bisherige Passwort entfernt.',
      },
      confirmation: {
        title: 'Wirklich löschen?',
        description: 'Das lässt sich nicht rückgängig machen.',
        confirm: 'Konto endgültig löschen',
        lastEditor:
          'Du bist die letzte Person in der Redaktion. Ernenn zuerst jemand anderen.',
      },
      done: {
        title: 'Dein Konto ist gelöscht',
        description:
          'Baba und danke, dass du dabei warst! Ohne Konto kannst du in der App weiter stöbern.',
      },
    },
  },
  en: {
    accountDeletion: {
      title: 'Delete account',
      description:
        'Sign in to the Zuckerl account that you want to delete. We will ask you to confirm afterwards.',
      method: 'Sign in with',
      methods: {password: 'Password', email: 'Email', phone: 'SMS'},
      continue: 'Continue',
      scope: {
        deletedTitle: 'This is deleted for good',
        account: 'Your sign-in, passkeys and profile',
        entries: 'Your contest entries and unclaimed prizes',
        history: 'Your votes and your redemption history',
        keptTitle: 'This stays',
        totals: 'Poll totals and codes, with no link to you',
        tasks: 'Tasks and saved offers on your phone',
      },
      code: {
        phone: 'Mobile number',
        invalidPhone: 'Enter an Austrian mobile number.',
        send: 'Send code',
        sent: 'We sent a code to %{address}. It is valid for 10 minutes.',
        label: 'Code',
        format: 'The code has 6 digits.',
        wrong: 'This code is wrong. Check it, or get a new one.',
        rateLimited: 'Too many attempts. Get a new code later.',
        resend: 'New code',
        resendIn: 'New code in %{seconds} s',
        passwordRemoved:
          'Your address had not been verified, so we removed the previous password to be safe.',
      },
      confirmation: {
        title: 'Delete your account?',
        description: 'This cannot be undone.',
        confirm: 'Delete account for good',
        lastEditor: 'You are the last editor. Appoint another one first.',
      },
      done: {
        title: 'Your account is deleted',
        description:
          'Thanks for being with us! You can keep browsing in the app without an account.',
      },
    },
  },
});
