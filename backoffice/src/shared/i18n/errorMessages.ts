import {defineMessages} from './defineMessages';

export const errorMessages = defineMessages({
  de: {
    errors: {
      'account-disabled': 'Dieses Konto ist gesperrt.',
      'age-blocked': 'Das Alter passt nicht zu diesem Gewinnspiel.',
      'already-drawn': 'Dieses Gewinnspiel wurde schon ausgelost.',
      'already-entered': 'Dieses Konto nimmt schon teil.',
      'already-redeemed': 'Dieses Angebot wurde schon eingelöst.',
      'already-voted': 'Dieses Konto hat schon abgestimmt.',
      closed: 'Dieser Inhalt ist gerade nicht aktiv.',
      'code-expired': 'Dieser Code ist abgelaufen.',
      'code-used': 'Dieser Code wurde schon verwendet.',
      conflict: 'Jemand anderes hat inzwischen etwas geändert.',
      'consent-required': 'Die Zustimmung fehlt.',
      'delivery-failed':
        'Die Nachricht konnte nicht zugestellt werden. Versuch es später noch einmal.',
      forbidden: 'Dafür fehlt dir die Berechtigung.',
      'invalid-code': 'Dieser Code ist unbekannt.',
      'invalid-passkey': 'Dieser Passkey ist ungültig.',
      'invalid-request': 'Eine Angabe ist ungültig. Bitte prüf deine Eingaben.',
      'last-editor': 'Mindestens eine Person muss in der Redaktion bleiben.',
      'no-entries': 'Es gibt keine gültigen Teilnahmen.',
      'not-closed': 'Das Gewinnspiel läuft noch.',
      'not-configured': 'Diese Funktion ist am Server noch nicht eingerichtet.',
      'not-found': 'Diesen Eintrag gibt es nicht.',
      'not-verified':
        'Die E-Mail-Adresse dieses Kontos ist noch nicht bestätigt.',
      offline:
        'Der Server ist nicht erreichbar. Prüf deine Verbindung und versuch es noch einmal.',
      'rate-limited':
        'Zu viele Versuche. Warte kurz und versuch es dann noch einmal.',
      'server-error':
        'Bei uns ist etwas schiefgegangen. Versuch es noch einmal.',
      unauthenticated: 'Deine Anmeldung ist abgelaufen. Melde dich neu an.',
      'wrong-credentials': 'E-Mail-Adresse oder Passwort stimmt nicht.',
    },
  },
  en: {
    errors: {
      'account-disabled': 'This account is disabled.',
      'age-blocked': 'The age does not match this contest.',
      'already-drawn': 'The winners of this contest have already been drawn.',
      'already-entered': 'This account has already entered.',
      'already-redeemed': 'This offer has already been redeemed.',
      'already-voted': 'This account has already voted.',
      closed: 'This content is not active right now.',
      'code-expired': 'This code has expired.',
      'code-used': 'This code has already been used.',
      conflict: 'Someone else has made a change in the meantime.',
      'consent-required': 'Consent is missing.',
      'delivery-failed': 'The message could not be delivered. Try again later.',
      forbidden: 'You do not have permission to do that.',
      'invalid-code': 'This code is unknown.',
      'invalid-passkey': 'This passkey is not valid.',
      'invalid-request': 'A value is not valid. Please check what you entered.',
      'last-editor': 'At least one editor has to remain.',
      'no-entries': 'There are no eligible entries.',
      'not-closed': 'The contest is still running.',
      'not-configured': 'This feature has not been set up on the server yet.',
      'not-found': 'This record does not exist.',
      'not-verified': 'The email address of this account is not verified yet.',
      offline:
        'The server cannot be reached. Check your connection and try again.',
      'rate-limited': 'Too many attempts. Wait a moment and try again.',
      'server-error': 'Something went wrong on our side. Try again.',
      unauthenticated: 'Your session has ended. Sign in again.',
      'wrong-credentials': 'The email address or password is wrong.',
    },
  },
});
