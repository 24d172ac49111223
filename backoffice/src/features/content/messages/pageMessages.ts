import {defineMessages} from '../../../shared/i18n/defineMessages';

export const pageMessages = defineMessages({
  de: {
    content: {
      actions: {
        archive: 'Archivieren',
        clear: 'Auswahl löschen',
        create: 'Anlegen',
        duplicate: 'Duplizieren',
        import: 'Importieren',
        open: 'Öffnen',
        publish: 'Veröffentlichen',
        reschedule: 'Termin ändern',
        restore: 'Wiederherstellen',
        save: 'Speichern',
        saveDraft: 'Entwurf speichern',
        schedule: 'Planen',
        sendPush: 'Push senden',
        showEntries: 'Teilnahmen',
        showOffers: 'Angebote anzeigen',
        unpublish: 'Zurückziehen',
      },
      list: {
        actions: 'Mehr',
        all: 'Alle',
        clearFilters: 'Filter zurücksetzen',
        emptyTitle: 'Hier ist noch nichts',
        emptyDescription:
          'Leg mit dem blauen Button oben den ersten Eintrag an.',
        noMatchTitle: 'Keine Treffer',
        noMatchDescription:
          'Versuch es mit einem anderen Suchwort oder weniger Filtern.',
        rowActions: 'Aktionen für %{title}',
        search: 'Suche',
      },
      form: {
        invalid: 'Nicht gespeichert. Bitte prüf die markierten Felder.',
        saving: 'Wird gespeichert',
        unsaved: 'Ungespeicherte Änderungen',
        upToDate: 'Alles gespeichert',
      },
      statuses: {
        archived: 'In der App nicht sichtbar',
        draft: 'In der App noch nicht sichtbar',
        published: 'Veröffentlicht am %{time}',
        scheduled: 'Erscheint am %{time}',
      },
      outcomes: {
        archived: 'Ins Archiv verschoben.',
        draft: 'Zurückgezogen und als Entwurf gespeichert.',
        published: 'Gespeichert und veröffentlicht.',
        restored: 'Aus dem Archiv wiederhergestellt.',
        saved: 'Änderungen gespeichert.',
        scheduled: 'Gespeichert und geplant.',
      },
      schedule: {
        title: 'Veröffentlichung planen',
        description:
          'Der Eintrag erscheint zu diesem Zeitpunkt von selbst in der App.',
      },
      leave: {
        title: 'Änderungen verwerfen?',
        description:
          'Deine Änderungen sind noch nicht gespeichert und gehen verloren, wenn du die Seite verlässt.',
        discard: 'Verwerfen',
        stay: 'Weiter bearbeiten',
      },
    },
    conflict: {
      title: 'Jemand anderes hat zuerst gespeichert',
      chooseDescription:
        'Deine Eingaben sind noch da. Diese Felder habt ihr beide geändert: Wähl aus, was gelten soll.',
      mergeDescription:
        'Deine Eingaben sind noch da. Eure Änderungen widersprechen einander nicht und lassen sich zusammenführen.',
      local: 'Deine Version',
      remote: 'Gespeicherte Version',
      adopted: 'Aus der gespeicherten Version übernommen: %{fields}',
      statuses: {
        archived: 'Der Eintrag wurde inzwischen archiviert.',
        draft: 'Der Eintrag ist inzwischen wieder ein Entwurf.',
        published: 'Der Eintrag wurde inzwischen veröffentlicht.',
        scheduled: 'Die Veröffentlichung wurde inzwischen neu geplant.',
      },
      merge: 'Zusammenführen',
      merged: 'Zusammengeführt. Prüf das Ergebnis und speichere noch einmal.',
    },
  },
  en: {
    content: {
      actions: {
        archive: 'Archive',
        clear: 'Clear selection',
        create: 'Create',
        duplicate: 'Duplicate',
        import: 'Import',
        open: 'Open',
        publish: 'Publish',
        reschedule: 'Reschedule',
        restore: 'Restore',
        save: 'Save',
        saveDraft: 'Save draft',
        schedule: 'Schedule',
        sendPush: 'Send push',
        showEntries: 'Entries',
        showOffers: 'Show offers',
        unpublish: 'Unpublish',
      },
      list: {
        actions: 'More',
        all: 'All',
        clearFilters: 'Clear filters',
        emptyTitle: 'Nothing here yet',
        emptyDescription: 'Create the first record with the blue button above.',
        noMatchTitle: 'No matches',
        noMatchDescription: 'Try another search term or fewer filters.',
        rowActions: 'Actions for %{title}',
        search: 'Search',
      },
      form: {
        invalid: 'Not saved. Please check the highlighted fields.',
        saving: 'Saving',
        unsaved: 'Unsaved changes',
        upToDate: 'Everything is saved',
      },
      statuses: {
        archived: 'Not visible in the app',
        draft: 'Not visible in the app yet',
        published: 'Published on %{time}',
        scheduled: 'Goes live on %{time}',
      },
      outcomes: {
        archived: 'Moved to the archive.',
        draft: 'Unpublished and saved as a draft.',
        published: 'Saved and published.',
        restored: 'Restored from the archive.',
        saved: 'Changes saved.',
        scheduled: 'Saved and scheduled.',
      },
      schedule: {
        title: 'Schedule publication',
        description: 'The record appears in the app by itself at this time.',
      },
      leave: {
        title: 'Discard your changes?',
        description:
          'Your changes are not saved yet and will be lost if you leave this page.',
        discard: 'Discard',
        stay: 'Keep editing',
      },
    },
    conflict: {
      title: 'Someone else saved first',
      chooseDescription:
        'Your input is still here. You both changed these fields: choose which version to keep.',
      mergeDescription:
        'Your input is still here. Your changes do not overlap and can be merged.',
      local: 'Your version',
      remote: 'Saved version',
      adopted: 'Taken from the saved version: %{fields}',
      statuses: {
        archived: 'The record has since been archived.',
        draft: 'The record has since become a draft again.',
        published: 'The record has since been published.',
        scheduled: 'The record has since been given a new publication time.',
      },
      merge: 'Merge changes',
      merged: 'Merged. Check the result and save again.',
    },
  },
});
