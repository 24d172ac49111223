import type {Task} from '@/features/Todo/types/task';
import {DAY_MS, DISTANT_PAST} from '../../support/builders';
import {serializeSlice} from '../../support/storedState';
import {scenario} from '../support/appScenario';
import {LONG_TITLE} from '../support/backendBehaviors';

const STORAGE_KEY = 'zuckerl:tasks';

function getTimestamp(dayOffset: number): string {
  const date = new Date(Date.now() + dayOffset * DAY_MS);
  date.setUTCHours(9, 0, 0, 0);
  return date.toISOString();
}

function buildStorage(tasks: Partial<Task>[]): Record<string, string> {
  const items = tasks.map((task, index) => ({
    id: `task-${index}`,
    remind: false,
    done: false,
    createdAt: DISTANT_PAST,
    updatedAt: DISTANT_PAST,
    ...task,
  }));
  return {[STORAGE_KEY]: serializeSlice({items})};
}

const OPEN_TASKS: Partial<Task>[] = [
  {title: LONG_TITLE.slice(0, 120), dueAt: getTimestamp(-2)},
  {
    title: 'Zugticket kaufen',
    note: 'Nach Wien, Fensterplatz',
    dueAt: getTimestamp(1),
    remind: true,
    reminderId: 'reminder',
  },
  {title: 'Bücher zurückbringen', dueAt: getTimestamp(3)},
  {title: 'Geschenk für Jörg'},
];

const COMPLETED_TASKS: Partial<Task>[] = [
  {title: 'Öffi-Ticket verlängern', done: true, doneAt: getTimestamp(-1)},
  {title: 'Fahrstunde ausmachen', done: true, doneAt: getTimestamp(-3)},
];

const STORAGE_BY_STATE = {
  empty: {},
  list: buildStorage([...OPEN_TASKS, ...COMPLETED_TASKS]),
  'all-done': buildStorage(COMPLETED_TASKS),
  'storage-corrupt': {[STORAGE_KEY]: '{'},
};

for (const [stateName, storage] of Object.entries(STORAGE_BY_STATE)) {
  scenario(stateName, async ({openApp}) => {
    const app = await openApp('todo', {storage});
    await app.captureState(stateName);
  });
}

scenario('existing task', async ({openApp}) => {
  const app = await openApp('todo', {storage: STORAGE_BY_STATE.list});
  await app.captureSheet('editor', () => app.pressControl('Zugticket kaufen'));
});

scenario('new task', async ({openApp, messages: {todo}}) => {
  const app = await openApp('todo', {notificationPermission: 'denied'});
  await app.captureSheet('editor-new', () => app.pressControl(todo.addTask));
  await app.captureSheet('editor-invalid', async () => {
    await app.pressControl(todo.addTask);
    await app.pressControl(todo.due.add);
    await app.pressControl(todo.reminder.label, 'switch');
    await app.pressControl(todo.editor.save);
  });
});
