import {defineMessages} from './defineMessages';

export const commonMessages = defineMessages({
  de: {
    common: {
      back: 'Zurück',
      cancel: 'Abbrechen',
      close: 'Schließen',
      darkTheme: 'Dunkles Design',
      email: 'E-Mail-Adresse',
      lightTheme: 'Helles Design',
      loadFailed: 'Laden fehlgeschlagen',
      loading: 'Wird geladen',
      notFound: 'Nicht gefunden',
      offline: 'Keine Verbindung',
      password: 'Passwort',
      retry: 'Noch einmal versuchen',
      switchLanguage: 'EN – Switch to English',
    },
  },
  en: {
    common: {
      back: 'Back',
      cancel: 'Cancel',
      close: 'Close',
      darkTheme: 'Dark theme',
      email: 'Email address',
      lightTheme: 'Light theme',
      loadFailed: 'Loading failed',
      loading: 'Loading',
      notFound: 'Not found',
      offline: 'No connection',
      password: 'Password',
      retry: 'Try again',
      switchLanguage: 'DE – Auf Deutsch umstellen',
    },
  },
});
