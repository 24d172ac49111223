import type {common as english} from '../en/common';

export const common: typeof english = {
  all: 'Alle',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  done: 'Fertig',
  save: 'Speichern',
  share: 'Teilen',
  retry: 'Neu laden',
  seeAll: 'Alle',
  seeAllOf: 'Alle anzeigen: {{title}}',
  signIn: 'Anmelden',
  signInFirst: 'Melde dich zuerst an',
  loading: 'Wird geladen',
  optional: '(optional)',
  search: 'Suchen',
  clearSearch: 'Suche löschen',
  openSettings: 'Einstellungen öffnen',
  earlyAccess: 'Vorab für dich',
  nationwide: 'Ganz Österreich',
  linkUnavailable: 'Link nicht verfügbar',
  today: 'Heute',
  tomorrow: 'Morgen',
  yesterday: 'Gestern',
  tabs: {
    Home: 'Start',
    Offers: 'Angebote',
    DiscoverTab: 'Entdecken',
    Todo: 'To-do',
    Profile: 'Profil',
  },
  topics: {
    music: 'Musik',
    sport: 'Sport',
    lifestyle: 'Lifestyle',
    beauty: 'Beauty',
    fashion: 'Mode',
    styling: 'Styling',
    science: 'Wissenschaft',
    blog: 'Blogs',
  },
  offline: {
    label: 'Offline',
    lastUpdated: 'Stand: {{time}}',
    title: 'Keine Verbindung',
    description:
      'Das ist noch nicht am Handy gespeichert. Es lädt, sobald du online bist.',
  },
  loadError: {
    title: 'Das hat nicht geklappt',
    description:
      'Bei uns ist etwas schiefgegangen. Bitte versuch es noch einmal.',
    nextPage: 'Wir konnten keine weiteren Einträge laden.',
  },
  notFound: {
    title: 'Nicht mehr verfügbar',
    description:
      'Das ist abgelaufen oder wurde entfernt. Es gibt aber noch viel zu entdecken.',
    action: 'Zur Startseite',
  },
  crash: {
    title: 'Hoppla, da ist was kaputt',
    description:
      'Deine Aufgaben und Codes sind sicher. Starte neu, dann geht’s weiter.',
    restart: 'Neu starten',
  },
  errors: {
    offline: 'Keine Verbindung. Prüf dein Netz und versuch es noch einmal.',
    unauthenticated: 'Bitte melde dich noch einmal an.',
    rateLimited: 'Zu viele Versuche. Bitte warte kurz.',
    notFound: 'Das ist nicht mehr verfügbar.',
    unknown: 'Etwas ist schiefgegangen. Bitte versuch es noch einmal.',
    preferenceNotSaved:
      'Speichern hat nicht geklappt. Deine vorige Einstellung gilt wieder.',
  },
  storage: {
    unreadable:
      'Gespeicherte Daten waren nicht lesbar. Sie bleiben erhalten. Bitte starte die App neu.',
    corrupt:
      'Gespeicherte Daten sind beschädigt. Eine Kopie bleibt auf diesem Handy.',
    unsaved:
      'Deine Änderung wurde am Handy nicht gespeichert. Ist der Speicher voll?',
  },
  validation: {
    required: 'Bitte füll das aus.',
    email: 'Gib eine gültige E-Mail-Adresse ein.',
    max: 'Verwende höchstens {{limit}} Zeichen.',
    min: 'Verwende mindestens {{limit}} Zeichen.',
    invalid: 'Bitte prüf diese Eingabe.',
  },
  birthYear: {
    title: 'Wann bist du geboren?',
    label: 'Geburtsjahr',
    placeholder: 'z. B. 2007',
    invalid: 'Gib dein Geburtsjahr vierstellig ein.',
    explanation:
      'Manche Gewinnspiele haben eine Altersgrenze. Nur dafür verwenden wir dein Geburtsjahr.',
  },
  cities: {
    search: 'Stadt in Österreich suchen',
    emptyTitle: 'Keine Stadt gefunden',
    emptyDescription:
      'Prüf die Schreibweise oder wähl die nächste größere Stadt.',
  },
};
