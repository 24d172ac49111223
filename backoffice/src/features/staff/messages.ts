import {defineMessages} from '../../shared/i18n/defineMessages';

export const staffMessages = defineMessages({
  de: {
    staff: {
      title: 'Team',
      description: 'Wer Inhalte veröffentlichen und wer Codes scannen darf.',
      emptyTitle: 'Noch niemand eingeladen',
      emptyDescription:
        'Lade deine Redaktion und eure Partnerbetriebe per E-Mail ein.',
      loadMore: 'Weitere anzeigen',
      role: 'Rolle',
      roles: {editor: 'Redaktion', partner: 'Partner'},
      roleHints: {
        editor:
          'Veröffentlicht Inhalte, sendet Push-Nachrichten und verwaltet das Team.',
        partner: 'Scannt an der Kassa die Codes eines Partnerbetriebs.',
      },
      self: 'Du',
      pending: 'Einladung noch nicht angenommen',
      lastSignIn: 'Zuletzt angemeldet am %{date}',
      actions: 'Aktionen für %{email}',
      invitation: {
        open: 'Einladen',
        title: 'Ins Team einladen',
        description:
          'Wir schicken einen Link, mit dem sich ein Passwort festlegen lässt.',
        send: 'Einladung senden',
        resend: 'Einladung noch einmal senden',
        sent: 'Einladung an %{email} gesendet.',
        notVerified:
          'Zu dieser Adresse gibt es ein Konto, das noch nicht bestätigt ist. Die Person muss ihre Adresse zuerst in der App bestätigen.',
      },
      roleChange: {
        title: 'Rolle ändern',
        save: 'Speichern',
        saved: 'Rolle geändert.',
      },
      revocation: {
        action: 'Zugang entziehen',
        title: 'Zugang entziehen?',
        description:
          '%{email} verliert den Zugang sofort. Das Konto für die App bleibt bestehen.',
        done: 'Zugang entzogen.',
      },
      password: {
        title: 'Passwort festlegen',
        description: 'Für %{email}',
        label: 'Neues Passwort',
        repeat: 'Passwort wiederholen',
        mismatch: 'Die Passwörter stimmen nicht überein.',
        weak: 'Dieses Passwort ist zu einfach. Wähl ein anderes.',
        save: 'Passwort speichern',
        saved: 'Dein Passwort ist gespeichert. Du kannst dich jetzt anmelden.',
        invalidLink:
          'Dieser Link ist abgelaufen oder wurde schon verwendet. Über „Passwort vergessen?“ bei der Anmeldung bekommst du einen neuen.',
        signIn: 'Zur Anmeldung',
      },
    },
  },
  en: {
    staff: {
      title: 'Staff',
      description: 'Who may publish content, and who may scan codes.',
      emptyTitle: 'Nobody invited yet',
      emptyDescription: 'Invite your editors and partner businesses by email.',
      loadMore: 'Show more',
      role: 'Role',
      roles: {editor: 'Editor', partner: 'Partner'},
      roleHints: {
        editor: 'Publishes content, sends pushes and manages staff.',
        partner: 'Scans the codes of one partner business at the counter.',
      },
      self: 'You',
      pending: 'Invitation not accepted yet',
      lastSignIn: 'Last signed in on %{date}',
      actions: 'Actions for %{email}',
      invitation: {
        open: 'Invite',
        title: 'Invite to the team',
        description: 'We will send a link to set a password.',
        send: 'Send invitation',
        resend: 'Send invitation again',
        sent: 'Invitation sent to %{email}.',
        notVerified:
          'An account with this address exists but is not verified. Its owner has to verify the address in the app first.',
      },
      roleChange: {title: 'Change role', save: 'Save', saved: 'Role changed.'},
      revocation: {
        action: 'Revoke access',
        title: 'Revoke access?',
        description:
          '%{email} loses access at once. Their account for the app remains.',
        done: 'Access revoked.',
      },
      password: {
        title: 'Set your password',
        description: 'For %{email}',
        label: 'New password',
        repeat: 'Repeat password',
        mismatch: 'The passwords do not match.',
        weak: 'This password is too simple. Choose another one.',
        save: 'Save password',
        saved: 'Your password is saved. You can sign in now.',
        invalidLink:
          'This link has expired or was already used. “Forgot your password?” at sign-in sends you a new one.',
        signIn: 'Go to sign-in',
      },
    },
  },
});
