import {defineMessages} from '../../shared/i18n/defineMessages';

export const dashboardMessages = defineMessages({
  de: {
    dashboard: {
      title: 'Übersicht',
      description: 'Die letzten %{dayCount} Tage',
      issued: 'Ausgestellte Codes',
      scanned: 'Gescannte Codes',
      scanRate: 'Scanquote',
      scanRateCaption: 'der Codes wurden an der Kassa gescannt',
      today: '%{count} heute',
      scannedOfIssued: '%{scannedCount} von %{issuedCount} gescannt',
      noCodes: 'In diesem Zeitraum wurde noch kein Code ausgestellt.',
      chart: {
        title: 'Codes pro Tag',
        description:
          'Ein Scan zählt zu dem Tag, an dem sein Code ausgestellt wurde.',
        emptyTitle: 'Noch keine Codes',
        emptyDescription:
          'Sobald jemand in der App ein Angebot einlöst, siehst du es hier.',
      },
      topOffers: {
        title: 'Top-Angebote',
        description: 'Nach ausgestellten Codes',
      },
      partners: {
        title: 'Scanquote pro Partner',
        description:
          'Nur gescannte Codes zählen dauerhaft zum Limit pro Person.',
        showAll: 'Alle %{count} Partner anzeigen',
      },
      endingOffers: {
        title: 'Bald endende Angebote',
        empty: 'In den nächsten 7 Tagen endet kein Angebot.',
        until: 'bis %{date}',
      },
      draws: {
        title: 'Offene Ziehungen',
        empty: 'Kein Gewinnspiel wartet auf die Ziehung.',
        announced: 'Ziehung angekündigt für %{date}',
        open: 'Zur Ziehung',
      },
    },
  },
  en: {
    dashboard: {
      title: 'Dashboard',
      description: 'The last %{dayCount} days',
      issued: 'Codes issued',
      scanned: 'Codes scanned',
      scanRate: 'Scan rate',
      scanRateCaption: 'of codes were scanned at the counter',
      today: '%{count} today',
      scannedOfIssued: '%{scannedCount} of %{issuedCount} scanned',
      noCodes: 'No code has been issued in this period.',
      chart: {
        title: 'Codes per day',
        description: 'A scan counts on the day its code was issued.',
        emptyTitle: 'No codes yet',
        emptyDescription:
          'As soon as someone redeems an offer in the app, you will see it here.',
      },
      topOffers: {title: 'Top offers', description: 'By codes issued'},
      partners: {
        title: 'Scan rate per partner',
        description: 'Only scanned codes use up the limit per person for good.',
        showAll: 'Show all %{count} partners',
      },
      endingOffers: {
        title: 'Offers ending soon',
        empty: 'No offer ends in the next 7 days.',
        until: 'until %{date}',
      },
      draws: {
        title: 'Awaiting a draw',
        empty: 'No contest is waiting for its draw.',
        announced: 'Draw announced for %{date}',
        open: 'Go to draw',
      },
    },
  },
});
