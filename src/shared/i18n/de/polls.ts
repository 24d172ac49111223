import type {polls as english} from '../en/polls';

export const polls: typeof english = {
  title: 'Umfragen',
  empty: {
    title: 'Gerade läuft keine Umfrage',
    description: 'Die nächste Frage kommt bald.',
  },
  closesIn: {
    days_one: 'Endet morgen',
    days_other: 'Endet in {{count}} Tagen',
    hours_one: 'Endet in {{count}} Stunde',
    hours_other: 'Endet in {{count}} Stunden',
    minutes: 'Endet in {{count}} Min.',
  },
  closedOn: 'Beendet am {{date}}',
  hints: {
    vote: 'Tipp eine Antwort an. Deine Wahl ist fix.',
    guest: 'Melde dich an, stimm ab und schau, wie andere denken.',
    offline: 'Abstimmen geht, sobald du wieder online bist.',
  },
  voted: 'Abgestimmt',
  voteCounted: 'Deine Stimme wurde gezählt.',
  voteCount_one: '{{formattedCount}} Stimme',
  voteCount_other: '{{formattedCount}} Stimmen',
  percentage: '{{percentage}}\u00A0%',
  result: '{{label}}: {{percentage}} %',
  ownResult: '{{label}}: {{percentage}} %, deine Stimme',
  signInForResults: 'Anmelden und Ergebnis sehen',
  resultsFailed: 'Wir konnten das Ergebnis nicht laden.',
  resultsOffline: 'Das Ergebnis lädt, sobald du wieder online bist.',
  refusals: {
    alreadyVoted: 'Du hast schon abgestimmt',
    closed: 'Diese Umfrage ist beendet',
  },
};
