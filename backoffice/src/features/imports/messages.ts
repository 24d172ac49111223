import {defineMessages} from '../../shared/i18n/defineMessages';
import {problemMessages} from './problemMessages';

export const importMessages = defineMessages({
  de: {
    imports: {
      ...problemMessages.de,
      title: 'Import',
      description: 'Übernimm viele Einträge auf einmal aus einer Tabelle.',
      kind: 'Was möchtest du importieren?',
      kinds: {branches: 'Filialen', jobs: 'Jobs', programmes: 'Ausbildungen'},
      offer: 'Angebot, zu dem die Filialen gehören',
      file: {
        dropTitle: 'Zieh deine Datei hierher',
        limits: 'CSV oder Excel (.xlsx), bis 5 MB und 10.000 Zeilen',
        choose: 'Datei auswählen',
        change: 'Andere Datei',
      },
      columns: {
        title: 'Spalten',
        description: 'Deutsch oder Englisch, in beliebiger Reihenfolge',
        optional: 'optional',
        template: 'Vorlage',
        templateName: '%{kind}-Vorlage.csv',
        ignored: 'Diese Spalten werden nicht importiert: %{names}',
      },
      duplicateRules: {
        branches:
          'Stimmen Name, Straße und Postleitzahl mit einer Filiale des Angebots überein, wird die Zeile übersprungen.',
        jobs: 'Stimmen Unternehmen, Titel und Bundesland mit einem Job überein, wird die Zeile übersprungen.',
        programmes:
          'Stimmen Einrichtung, Name, Bereich und Ort mit einer Ausbildung überein, wird die Zeile übersprungen.',
      },
      rows: {
        preview: 'Vorschau',
        total: 'Zeilen in der Datei',
        ready: 'Bereit',
        invalid: 'Mit Problemen',
        all: 'Alle Zeilen',
        number: 'Zeile',
        record: 'Eintrag',
        check: 'Prüfung',
        wholeRow: 'Ganze Zeile',
        coordinates: 'Koordinaten für Zeile %{rowNumber}',
      },
      send: {
        drafts: 'Als Entwürfe',
        publish: 'Sofort veröffentlichen',
        start: 'Eine Zeile importieren |||| %{count} Zeilen importieren',
        running: 'Import läuft',
        interrupted: 'Import unterbrochen',
        progress: '%{processedCount} von %{rowCount} Zeilen',
        resume: 'Import fortsetzen',
        resumeHint:
          'Zeilen, die schon angekommen sind, werden nicht doppelt angelegt.',
        tooManyBranches:
          'So viele Filialen passen nicht in ein Angebot (höchstens %{limit}). Es wurde nichts importiert.',
        onlineOffer:
          'Ein Online-Angebot hat keine Filialen. Wähl ein Angebot, das vor Ort gilt.',
      },
      result: {
        title: 'Import abgeschlossen',
        created: 'Importiert',
        duplicates: 'Schon vorhanden',
        rejected: 'Abgelehnt',
        rejectedTitle: 'Abgelehnte Zeilen',
        rejectedDescription:
          'Korrigier diese Zeilen und importier die Datei noch einmal. Nichts wird doppelt angelegt.',
        checkCities:
          'Der Import ändert die Städte des Angebots nicht. Prüf, ob sie zu den neuen Filialen passen.',
        restart: 'Weitere Datei importieren',
        open: {
          branches: 'Zum Angebot',
          jobs: 'Zu den Jobs',
          programmes: 'Zu den Ausbildungen',
        },
      },
    },
  },
  en: {
    imports: {
      ...problemMessages.en,
      title: 'Import',
      description: 'Bring in many records at once from a spreadsheet.',
      kind: 'What do you want to import?',
      kinds: {branches: 'Branches', jobs: 'Jobs', programmes: 'Programmes'},
      offer: 'Offer that the branches belong to',
      file: {
        dropTitle: 'Drop your file here',
        limits: 'CSV or Excel (.xlsx), up to 5 MB and 10,000 rows',
        choose: 'Choose file',
        change: 'Change file',
      },
      columns: {
        title: 'Columns',
        description: 'German or English, in any order',
        optional: 'optional',
        template: 'Template',
        templateName: '%{kind}-template.csv',
        ignored: 'These columns are not imported: %{names}',
      },
      duplicateRules: {
        branches:
          'A row is skipped if its name, street and postcode match a branch of the offer.',
        jobs: 'A row is skipped if its employer, title and federal state match an existing job.',
        programmes:
          'A row is skipped if its institution, name, level and city match an existing programme.',
      },
      rows: {
        preview: 'Preview',
        total: 'Rows in the file',
        ready: 'Ready',
        invalid: 'With problems',
        all: 'All rows',
        number: 'Row',
        record: 'Record',
        check: 'Check',
        wholeRow: 'Whole row',
        coordinates: 'Coordinates for row %{rowNumber}',
      },
      send: {
        drafts: 'As drafts',
        publish: 'Publish now',
        start: 'Import one row |||| Import %{count} rows',
        running: 'Importing',
        interrupted: 'Import interrupted',
        progress: '%{processedCount} of %{rowCount} rows',
        resume: 'Resume import',
        resumeHint: 'Rows that have already arrived will not be added twice.',
        tooManyBranches:
          'That many branches do not fit one offer (at most %{limit}). Nothing was imported.',
        onlineOffer:
          'An online offer has no branches. Choose an in-store offer.',
      },
      result: {
        title: 'Import finished',
        created: 'Imported',
        duplicates: 'Already there',
        rejected: 'Rejected',
        rejectedTitle: 'Rejected rows',
        rejectedDescription:
          'Correct these rows and import the file again. Nothing is added twice.',
        checkCities:
          'The import does not change the offer’s cities. Check that they match the new branches.',
        restart: 'Import another file',
        open: {
          branches: 'Go to the offer',
          jobs: 'Go to jobs',
          programmes: 'Go to programmes',
        },
      },
    },
  },
});
