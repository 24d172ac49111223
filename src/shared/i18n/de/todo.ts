import type {todo as english} from '../en/todo';

export const todo: typeof english = {
  addTask: 'Neue Aufgabe',
  addToList: 'Auf die To-do-Liste',
  alreadyOnList: 'Steht auf deiner To-do-Liste',
  undo: 'Rückgängig',
  completed: 'Aufgabe erledigt',
  deleted: 'Aufgabe gelöscht',
  added: 'Steht jetzt auf deiner To-do-Liste',
  empty: {
    title: 'Leg deine erste Aufgabe an',
    description:
      'Fristen, Tickets, Geburtstage. Aufgaben bleiben auf diesem Handy und funktionieren offline.',
  },
  sections: {open: 'Offen', completed: 'Erledigt'},
  allDone: {
    title: 'Alles erledigt',
    description: 'Jetzt hast du dir ein Zuckerl verdient!',
  },
  row: {
    noDueDate: 'Kein Termin',
    overdue: 'Überfällig · {{dueText}}',
    reminder: 'Erinnerung um {{time}}',
    reminderBlocked: 'Keine Erinnerung, Mitteilungen sind aus',
    complete: 'Erledigen',
    reopen: 'Wieder öffnen',
    delete: 'Löschen',
  },
  editor: {
    newTask: 'Neue Aufgabe',
    editTask: 'Bearbeiten',
    title: 'Titel',
    titlePlaceholder: 'Was steht an?',
    note: 'Notiz',
    save: 'Aufgabe speichern',
    delete: 'Aufgabe löschen',
  },
  due: {
    label: 'Fällig',
    add: 'Termin wählen',
    date: 'Datum',
    time: 'Uhrzeit',
    remove: 'Termin entfernen',
  },
  reminder: {
    label: 'Erinnerung',
    needsDueDate: 'Wähl zuerst einen Termin',
    inAdvance: 'Um {{time}}, {{minutes}} Minuten vorher',
    whenDue: 'Um {{time}}, genau zum Termin',
    past: 'Der Termin ist schon vorbei',
    taskCompleted: 'Pausiert, weil die Aufgabe erledigt ist',
    denied:
      'Mitteilungen sind für Zuckerl aus, deshalb kommt keine Erinnerung. Speichern kannst du die Aufgabe trotzdem.',
    mayBeLate:
      'Android kann sie verzögern, wenn Zuckerl unter „Wecker und Erinnerungen“ nicht erlaubt ist.',
    failed:
      'Eine Erinnerung konnte nicht gestellt werden. Deine Aufgabe ist gespeichert.',
    body: 'Fällig um {{time}}',
    channel: 'Erinnerungen an Aufgaben',
  },
  sources: {offer: 'Zum Angebot', contest: 'Zum Gewinnspiel', job: 'Zum Job'},
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  storage: {
    retry: 'Jetzt speichern',
    unreadable: {
      title: 'Deine Aufgaben laden nicht',
      message:
        'Sie sind noch auf diesem Handy. Speichern geht erst wieder, wenn du Zuckerl schließt und neu öffnest.',
    },
    corrupt: {
      title: 'Deine bisherigen Aufgaben sind beschädigt',
      message:
        'Eine Kopie bleibt auf diesem Handy. Neue Aufgaben werden wie gewohnt gespeichert.',
    },
    unsaved: {
      title: 'Deine letzte Änderung ist nicht gespeichert',
      message:
        'Schaff Platz auf dem Handy und versuch es noch einmal, bevor du Zuckerl schließt.',
    },
  },
};
