export const todo = {
  addTask: 'Add task',
  addToList: 'Add to to-do',
  alreadyOnList: 'On your to-do list',
  undo: 'Undo',
  completed: 'Task completed',
  deleted: 'Task deleted',
  added: 'Added to your to-do list',
  empty: {
    title: 'Add your first task',
    description:
      'Deadlines, tickets, birthdays. Tasks stay on this phone and work offline.',
  },
  sections: {open: 'Open', completed: 'Completed'},
  allDone: {
    title: 'All done',
    description: 'Nothing left to do. Treat yourself!',
  },
  row: {
    noDueDate: 'No due date',
    overdue: 'Overdue · {{dueText}}',
    reminder: 'Reminder at {{time}}',
    reminderBlocked: 'No reminder, notifications are off',
    complete: 'Complete',
    reopen: 'Reopen',
    delete: 'Delete',
  },
  editor: {
    newTask: 'New task',
    editTask: 'Edit task',
    title: 'Title',
    titlePlaceholder: 'What needs doing?',
    note: 'Note',
    save: 'Save task',
    delete: 'Delete task',
  },
  due: {
    label: 'Due',
    add: 'Add date',
    date: 'Due date',
    time: 'Due time',
    remove: 'Remove due date',
  },
  reminder: {
    label: 'Reminder',
    needsDueDate: 'Add a due date first',
    inAdvance: 'At {{time}}, {{minutes}} minutes before',
    whenDue: 'At {{time}}, when it’s due',
    past: 'The due time has passed',
    taskCompleted: 'Paused while the task is completed',
    denied:
      'Notifications are off for Zuckerl, so no reminder will come. You can still save the task.',
    mayBeLate:
      'Android may delay it unless Zuckerl is allowed under “Alarms & reminders”.',
    failed: 'A reminder couldn’t be set. Your task is saved.',
    body: 'Due at {{time}}',
    channel: 'Task reminders',
  },
  sources: {offer: 'Open offer', contest: 'Open contest', job: 'Open job'},
  discard: {
    title: 'Discard changes?',
    message: 'What you entered hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  storage: {
    retry: 'Retry',
    unreadable: {
      title: 'Your tasks didn’t load',
      message:
        'They’re still on this phone. Nothing can be saved until you close Zuckerl and open it again.',
    },
    corrupt: {
      title: 'Your earlier tasks are damaged',
      message: 'A copy stays on this phone. New tasks are saved as usual.',
    },
    unsaved: {
      title: 'Your last change isn’t saved',
      message:
        'Free up space on this phone and retry before you close Zuckerl.',
    },
  },
};
