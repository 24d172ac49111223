import type {profile as english} from '../en/profile';

export const profile: typeof english = {
  title: 'Profil',
  guest: 'Du bist als Gast unterwegs',
  guestInvitation:
    'Melde dich an, um Gutscheine einzulösen, zu gewinnen und abzustimmen.',
  myEntries: 'Meine Teilnahmen',
  myRedemptions: 'Meine Gutscheine',
  city: 'Stadt',
  cityTitle: 'Deine Stadt',
  notSet: 'Keine Angabe',
  topics: 'Meine Themen',
  topicsDescription:
    'Trends zu diesen Themen siehst du auf der Startseite zuerst.',
  noTopics: 'Keine',
  savedOffers: 'Gemerkte Angebote',
  notifications: {
    title: 'Mitteilungen',
    pushCityOffers: 'Angebote in deiner Stadt',
    pushContests: 'Gewinnspiele',
    denied:
      'Mitteilungen für Zuckerl sind in den Einstellungen deines Handys ausgeschaltet.',
    guestHint: 'Die Mitteilungen starten, sobald du angemeldet bist.',
  },
  appSection: 'App',
  language: 'Sprache',
  languages: {system: 'Wie am Handy', de: 'Deutsch', en: 'English'},
  appearance: 'Design',
  appearances: {system: 'Wie am Handy', light: 'Hell', dark: 'Dunkel'},
  shareApp: 'App teilen',
  shareText:
    'Hol dir Zuckerl: Rabatte, Gewinnspiele und Jobs für alle von 15 bis 25 in Österreich, gratis. {{storeUrl}}',
  accountSection: 'Konto',
  passkeys: 'Passkeys',
  downloadData: 'Meine Daten herunterladen',
  signOut: 'Abmelden',
  signedOut: 'Du bist abgemeldet.',
  deletion: {
    title: 'Konto löschen',
    removedTitle: 'Das wird endgültig gelöscht',
    removedAccount: 'Deine Anmeldung, deine Passkeys und dein Profil',
    removedEntries:
      'Deine Teilnahmen und Gewinne, die du noch nicht abgeholt hast',
    removedVotes: 'Deine Stimmen und dein Gutschein-Verlauf',
    keptTitle: 'Das bleibt',
    keptTotals: 'Anonyme Summen von Umfragen und Angeboten',
    keptTasks:
      'Aufgaben und gemerkte Angebote auf diesem Handy, außer du löschst sie mit',
    clearLocalData: 'Lokale Daten löschen',
    clearLocalDataCaption: 'Aufgaben, Erinnerungen und gemerkte Angebote',
    confirmTitle: 'Konto wirklich löschen?',
    confirmMessage: 'Das lässt sich nicht rückgängig machen.',
    confirm: 'Löschen',
    done: 'Dein Konto wurde gelöscht.',
    guest: 'Melde dich mit dem Konto an, das du löschen willst.',
    lastEditor:
      'Du bist die letzte Person in der Redaktion. Ernenne im Backoffice zuerst jemand anderen.',
  },
  about: {
    title: 'Über Zuckerl',
    tagline: 'Kleine Zuckerl für alle von 15 bis 25 in Österreich',
    version: 'Version {{version}}',
    imprintUrl: 'Impressum',
    privacyUrl: 'Datenschutz',
    termsUrl: 'Nutzungsbedingungen',
    credits: 'Quellen',
    illustrations: 'Illustrationen',
    typeface: 'Schrift',
    icons: 'Symbole',
    coordinates: 'Koordinaten der Städte',
  },
};
