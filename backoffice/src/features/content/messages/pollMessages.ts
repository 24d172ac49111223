import {defineMessages} from '../../../shared/i18n/defineMessages';

export const pollMessages = defineMessages({
  de: {
    pollForm: {
      addOption: 'Antwort hinzufügen',
      noVotes:
        'Noch keine Stimmen. Bis zur ersten kannst du die Antworten ändern.',
      option: 'Antwort %{number}',
      percentage: '%{percentage} %',
      removeOption: 'Antwort %{number} entfernen',
      restoreOptions: 'Zurücksetzen',
      results: 'Ergebnis',
      total: 'Insgesamt %{votes}',
      votes: '1 Stimme |||| %{count} Stimmen',
    },
  },
  en: {
    pollForm: {
      addOption: 'Add option',
      noVotes:
        'No votes yet. You can change the options until the first one arrives.',
      option: 'Option %{number}',
      percentage: '%{percentage}%',
      removeOption: 'Remove option %{number}',
      restoreOptions: 'Reset options',
      results: 'Results',
      total: '%{votes} in total',
      votes: '1 vote |||| %{count} votes',
    },
  },
});
