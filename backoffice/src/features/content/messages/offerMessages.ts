import {defineMessages} from '../../../shared/i18n/defineMessages';

export const offerMessages = defineMessages({
  de: {
    offerForm: {
      addNearbyCities:
        '1 Stadt im Umkreis hinzufügen |||| %{smart_count} Städte im Umkreis hinzufügen',
      branchesRemoved:
        'Beim Speichern als Online-Angebot wird die Filiale entfernt. |||| Beim Speichern als Online-Angebot werden die %{smart_count} Filialen entfernt.',
      citiesHint:
        'Städte im Umkreis von 30 km um eine neue Filiale tragen wir für dich ein.',
      createPartner: 'Partner „%{item}“ anlegen',
      nationwide: 'Österreichweit',
      nationwideHint: 'Das Angebot erscheint in jeder Stadt.',
      partnerPlaceholder: 'Suchen oder neu anlegen',
      selectedCities: 'Ausgewählte Städte',
    },
    branches: {
      add: 'Filiale hinzufügen',
      apply: 'Übernehmen',
      count: '1 Filiale |||| %{count} Filialen',
      edit: '%{name} bearbeiten',
      editTitle: 'Filiale bearbeiten',
      empty:
        'Noch keine Filiale. Füge eine hinzu oder importiere eine ganze Liste.',
      emptyUnsaved:
        'Noch keine Filiale. Füge eine hinzu, oder speichere den Entwurf und importiere dann eine ganze Liste.',
      limitReached: 'Mehr Filialen kann ein Angebot nicht haben.',
      remove: '%{name} entfernen',
      search: 'Filialen durchsuchen',
    },
  },
  en: {
    offerForm: {
      addNearbyCities:
        'Add 1 nearby city |||| Add %{smart_count} nearby cities',
      branchesRemoved:
        'Saving this as an online offer removes its branch. |||| Saving this as an online offer removes its %{smart_count} branches.',
      citiesHint: 'Cities within 30 km of a new branch are filled in for you.',
      createPartner: 'Create partner “%{item}”',
      nationwide: 'Nationwide',
      nationwideHint: 'The offer appears in every city.',
      partnerPlaceholder: 'Search or create',
      selectedCities: 'Selected cities',
    },
    branches: {
      add: 'Add branch',
      apply: 'Apply',
      count: '1 branch |||| %{count} branches',
      edit: 'Edit %{name}',
      editTitle: 'Edit branch',
      empty: 'No branches yet. Add one, or import a whole list.',
      emptyUnsaved:
        'No branches yet. Add one, or save the draft and then import a whole list.',
      limitReached: 'An offer cannot have more branches than this.',
      remove: 'Remove %{name}',
      search: 'Search branches',
    },
  },
});
