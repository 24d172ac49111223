import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  email: 'E-Mail',
  emailPlaceholder: 'du@example.com',
  password: 'Passwort',
  newPasswordPlaceholder: 'Mindestens {{limit}} Zeichen',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  phone: 'Handynummer',
  phonePlaceholder: '0664 123 45 67',
  forgotPassword: 'Passwort vergessen?',
  or: 'oder',
  useEmailCode: 'Code per E-Mail',
  usePhoneCode: 'Code per SMS',
  usePasskey: 'Passkey verwenden',
  newUser: 'Neu bei Zuckerl?',
  createAccount: 'Konto erstellen',
  backToSignIn: 'Zurück zur Anmeldung',
  steps: {
    password: {
      title: 'Melde dich an',
      subtitle: 'für Gutscheine, Gewinnspiele und Umfragen.',
    },
    accountCreation: {
      title: 'Sei dabei',
      subtitle: 'Dein Konto ist gratis, alle Gutscheine auch.',
    },
    passwordReset: {
      title: 'Neues Passwort',
      subtitle: 'Wir schicken dir dafür einen Link.',
    },
    email: {
      title: 'Code per E-Mail',
      subtitle: 'Ohne Passwort, auch wenn du neu bist.',
    },
    phone: {
      title: 'Code per SMS',
      subtitle: 'Für jede österreichische Handynummer.',
    },
    codeEntry: {title: 'Code eingeben', subtitle: 'Er gilt 10 Minuten.'},
  },
  legal: {
    notice: 'Mit einem Konto akzeptierst du unsere Bedingungen.',
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutz',
  },
  passwordReset: {
    send: 'Link senden',
    sentTitle: 'Schau in dein Postfach',
    sent: 'Wenn es für {{email}} ein Konto gibt, ist der Link unterwegs.',
  },
  code: {
    send: 'Code senden',
    label: '6-stelliger Code',
    sentTo: 'Dein 6-stelliger Code ging an',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code möglich in {{countdown}}',
    resent: 'Ein neuer Code ist unterwegs.',
    passwordRemovedTitle: 'Dein Passwort wurde entfernt',
    passwordRemoved:
      'Deine Adresse war nie bestätigt. Zur Sicherheit haben wir deshalb das Passwort des Kontos entfernt. Du kannst dich weiter per Code anmelden oder ein neues Passwort festlegen.',
    setPassword: 'Passwort festlegen',
    notNow: 'Jetzt nicht',
    passwordLinkSent:
      'Wir haben dir einen Link für dein neues Passwort geschickt.',
  },
  verification: {
    title: 'Bestätige deine E-Mail-Adresse',
    message: 'Öffne den Link in unserer E-Mail an {{email}}.',
    resend: 'E-Mail noch einmal senden',
    sending: 'Wird gesendet …',
    sent: 'Wir haben dir eine E-Mail zum Bestätigen deiner Adresse geschickt.',
    notSent:
      'Dein Konto ist fertig, aber unsere E-Mail ging nicht raus. Sende sie im Profil noch einmal.',
  },
  passkeys: {
    title: 'Passkeys',
    guest: 'Passkeys gehören zu deinem Konto.',
    emptyTitle: 'Spar dir das Passwort',
    emptyDescription:
      'Mit einem Passkey meldest du dich per Gesicht, Fingerabdruck oder Displaysperre an.',
    add: 'Passkey hinzufügen',
    added: 'Passkey hinzugefügt.',
    createdAt: 'Erstellt am {{date}}',
    lastUsedAt: 'Zuletzt am {{date}}',
    neverUsed: 'Noch nicht verwendet',
    remove: 'Entfernen',
    removeLabel: 'Passkey {{name}} entfernen',
    removeTitle: 'Diesen Passkey entfernen?',
    removeMessage: 'Mit „{{name}}“ kannst du dich dann nicht mehr anmelden.',
    removed: 'Passkey entfernt.',
    unsupported: 'Dieses Handy unterstützt keine Passkeys.',
    unavailable: 'Passkeys sind gerade nicht verfügbar.',
    offline: 'Für einen neuen Passkey brauchst du eine Verbindung.',
  },
  authFailures: {
    'wrong-credentials': 'E-Mail oder Passwort stimmt nicht.',
    'invalid-email': 'Gib eine gültige E-Mail-Adresse ein.',
    'email-in-use':
      'Für diese Adresse gibt es schon ein Konto. Melde dich damit an.',
    'weak-password':
      'Dieses Passwort ist zu leicht zu erraten. Wähl ein stärkeres.',
    'account-disabled': 'Dieses Konto wurde gesperrt.',
    'rate-limited': 'Zu viele Versuche. Bitte probier es später wieder.',
    offline: 'Keine Verbindung. Prüf dein Netz und versuch es noch einmal.',
    timeout: 'Das dauert zu lange. Prüf dein Netz und versuch es noch einmal.',
    unknown: 'Etwas ist schiefgegangen. Bitte versuch es noch einmal.',
  },
  passkeyFailures: {
    'no-credential':
      'Auf diesem Handy gibt es keinen Passkey für Zuckerl. Melde dich anders an und füg im Profil einen hinzu.',
    'already-registered':
      'Dieses Handy hat schon einen Passkey für dein Konto.',
    unknown:
      'Dein Handy konnte keinen Passkey verwenden. Prüf, ob es eine Displaysperre hat, und versuch es noch einmal.',
  },
  refusals: {
    invalidCode: 'Der Code stimmt nicht. Prüf ihn oder fordere einen neuen an.',
    codeExpired: 'Der Code ist abgelaufen. Fordere einen neuen an.',
    attemptsExhausted:
      'Zu viele falsche Versuche. Fordere einen neuen Code an.',
    retryInMinutes: 'Zu viele Versuche. Probier es in {{minutes}} Min. wieder.',
    retryInHours: 'Zu viele Versuche. Probier es in {{hours}} Stunden wieder.',
    deliveryFailed:
      'Wir konnten den Code nicht senden. Bitte versuch es noch einmal.',
    notConfigured: 'Diese Art der Anmeldung ist gerade nicht verfügbar.',
    invalidPhone: 'Gib eine österreichische Handynummer ein.',
    invalidPasskey:
      'Dieser Passkey wurde nicht akzeptiert. Vielleicht wurde er aus deinem Konto entfernt.',
    notVerified: 'Bestätige zuerst deine E-Mail-Adresse.',
  },
};
