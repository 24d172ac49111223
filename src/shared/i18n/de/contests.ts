import type {contests as english} from '../en/contests';

export const contests: typeof english = {
  title: 'Gewinnspiele',
  regional: 'Regional',
  empty: {
    title: 'Gerade läuft kein Gewinnspiel',
    description: 'Neue Preise sind unterwegs. Schau bald wieder vorbei.',
  },
  statuses: {
    upcoming: 'Demnächst',
    open: 'Läuft',
    closed: 'Beendet',
    drawn: 'Verlost',
  },
  timeLeft: {
    days_one: 'Noch {{count}} Tag',
    days_other: 'Noch {{count}} Tage',
    hours_one: 'Noch {{count}} Std.',
    hours_other: 'Noch {{count}} Std.',
    minutes: 'Noch {{count}} Min.',
  },
  prize: 'Gewinn',
  deadline: 'Teilnahmeschluss',
  deadlineAndDraw: '{{endDate}}, {{endTime}} · Ziehung am {{drawDate}}',
  draw: 'Ziehung',
  drawOn: 'Ziehung am {{date}}',
  drawnOn: 'Verlost am {{date}}',
  conditions: 'Bedingungen',
  fullConditions: 'Alle Bedingungen lesen',
  eligibility: {
    label: 'Wer mitmachen kann',
    between: 'Für die Jahrgänge {{earliest}}–{{latest}}',
    single: 'Für den Jahrgang {{earliest}}',
    from: 'Für Jahrgang {{earliest}} und jünger',
    until: 'Für Jahrgang {{latest}} und älter',
    unlimited: 'Keine Altersgrenze',
  },
  generalTerms: {
    title: 'Für alle Gewinnspiele gilt',
    free: 'Mitmachen ist gratis, du musst nichts kaufen. Jede Person darf einmal teilnehmen.',
    draw: 'Gezogen wird zufällig aus allen gültigen Teilnahmen. Wer die Bedingungen nicht erfüllt, kann ausgeschlossen werden.',
    contact:
      'Wer gewinnt, wird per E-Mail oder Telefon verständigt. Ohne Antwort kann der Gewinn neu verlost werden.',
    privacy:
      'Deine Antwort, dein Geburtsjahr und deine Kontaktdaten verwenden wir, um dieses Gewinnspiel abzuwickeln. Andere Teilnehmende sehen sie nie.',
    sponsors:
      'Apple und Google sind keine Sponsoren dieses Gewinnspiels und in keiner Weise daran beteiligt.',
  },
  ownAnswer: 'Deine Antwort',
  consent:
    'Ich akzeptiere die Bedingungen und darf kontaktiert werden, wenn ich gewinne.',
  enter: 'Mitmachen',
  addBirthYear: 'Geburtsjahr angeben',
  refusals: {
    alreadyEntered: 'Du hast schon mitgemacht',
    closed: 'Bei diesem Gewinnspiel kannst du gerade nicht mitmachen.',
    consentRequired: 'Bitte akzeptiere die Bedingungen, um mitzumachen.',
    ageBlocked: 'Dein Jahrgang liegt leider außerhalb der Altersgrenze.',
    birthYearMissing: 'Wegen der Altersgrenze brauchen wir dein Geburtsjahr.',
  },
  outcomes: {
    upcoming: {
      title: 'Bald geht’s los',
      description: 'Mitmachen kannst du ab {{startDate}}, {{startTime}} Uhr.',
    },
    closed: {
      title: 'Die Frist ist vorbei',
      description: 'Die Ziehung ist am {{drawDate}}.',
    },
    drawn: {
      title: 'Schon verlost',
      description:
        'Wer gewonnen hat, wird per E-Mail oder Telefon verständigt.',
    },
    pending: {
      tag: 'Dabei',
      title: 'Du bist dabei!',
      description:
        'Die Ziehung ist am {{drawDate}}. Wenn du gewinnst, melden wir uns per E-Mail oder Telefon.',
    },
    won: {
      tag: 'Gewonnen',
      title: 'Du hast gewonnen!',
      description:
        'Wir melden uns per E-Mail oder Telefon. Antworte bald, damit du deinen Gewinn bekommst.',
    },
    notWon: {
      tag: 'Kein Gewinn',
      title: 'Diesmal leider nicht',
      description: 'Du wurdest nicht gezogen. Viel Glück beim nächsten Mal!',
    },
    excluded: {
      tag: 'Kein Gewinn',
      title: 'Diesmal leider nicht',
      description:
        'Deine Teilnahme hat die Bedingungen nicht erfüllt, zum Beispiel wegen einer falschen Antwort.',
    },
  },
  entries: {
    emptyTitle: 'Noch keine Teilnahmen',
    emptyDescription:
      'Mach gratis bei einem Gewinnspiel mit. Hier siehst du, ob du gewonnen hast.',
    browse: 'Zu den Gewinnspielen',
    guest: 'Deine Teilnahmen und Gewinne liegen in deinem Konto.',
  },
};
