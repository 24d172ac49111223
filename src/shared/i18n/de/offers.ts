import type {offers as english} from '../en/offers';

export const offers: typeof english = {
  title: 'Angebote',
  search: 'Angebote oder Partner suchen',
  count_one: '1 Angebot in {{city}}',
  count_other: '{{formattedCount}} Angebote in {{city}}',
  views: {label: 'Ansicht', list: 'Liste', map: 'Karte'},
  kinds: {label: 'Art', in_store: 'Vor Ort', online: 'Online'},
  categories: {
    label: 'Kategorie',
    food: 'Essen',
    fashion: 'Mode',
    nightlife: 'Fortgehen',
    cinema: 'Kino',
    sport: 'Sport',
    other: 'Sonstiges',
  },
  empty: {
    title: 'Noch keine Angebote in {{city}}',
    description:
      'Neue Zuckerl sind unterwegs. Schau derweil in eine Stadt in der Nähe.',
    action: 'Stadt wechseln',
  },
  noMatches: {
    title: 'Keine Angebote gefunden',
    description: 'Probier ein anderes Wort oder weniger Filter.',
    action: 'Alle Angebote zeigen',
  },
  saved: {
    title: 'Gemerkte Angebote',
    toggle: 'Angebot merken: {{title}}',
    limitReached:
      'Du kannst dir bis zu {{limit}} Angebote merken. Entferne zuerst eines.',
    emptyTitle: 'Noch nichts gemerkt',
    emptyDescription:
      'Tipp bei einem Angebot aufs Herz, dann findest du es hier, auch offline.',
    emptyAction: 'Angebote ansehen',
  },
  map: {
    label: 'Karte der Angebote',
    search: 'Suchen',
    searchArea: 'In diesem Bereich suchen',
    searching: 'Angebote werden gesucht …',
    empty: 'Keine Angebote hier – zoom raus',
    offline: 'Die Kartensuche braucht Internet',
    retry: 'Hat nicht geklappt – neu laden',
    cluster: '{{branchCount}} Orte mit Angeboten',
    locate: 'Meinen Standort zeigen',
    locationDenied: 'Erlaub den Standortzugriff für Angebote in deiner Nähe.',
    locationUnavailable:
      'Wir finden dich nicht. Ist der Standort eingeschaltet?',
  },
  detail: {
    validity: 'Gültig',
    conditions: 'Bedingungen',
    redemptions: 'Einlösungen',
    totalRedemptions: '{{total}} bisher',
    ownRedemptions: 'Du: {{used}} von {{limit}}',
    redemptionLimit: '{{limit}} pro Person',
    incomplete: 'Ein paar Details wurden nicht geladen.',
    onlineCode: 'Dein Code für die Kassa',
    copyCode: 'Code kopieren',
    codeCopied: 'Code kopiert',
    openShop: 'Zum Shop',
    shareText:
      '{{discountText}} bei {{partnerName}}: {{title}}\n{{link}}\n\nHol dir Zuckerl gratis: {{storeUrl}}',
  },
  branches: {
    title: 'Filialen',
    count_one: '1 Filiale',
    count_other: '{{formattedCount}} Filialen',
    showAll: 'Alle {{formattedCount}} Filialen',
    search: 'Ort oder Straße suchen',
    emptyTitle: 'Keine Filiale gefunden',
    emptyDescription: 'Probier einen Ort, eine Postleitzahl oder eine Straße.',
    directions: 'Route zu {{name}}',
    directionsUnavailable: 'Auf diesem Handy gibt es keine Karten-App.',
  },
};
