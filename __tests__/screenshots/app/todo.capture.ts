import type {Page} from '@playwright/test';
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

/** Makes reading or writing the tasks throw. */
function failStorage(
  page: Page,
  methodName: 'getItem' | 'setItem',
): Promise<unknown> {
  return page.addInitScript(
    ([name, failingKey]) => {
      const originalMethod = Storage.prototype[name];
      Object.assign(Storage.prototype, {
        [name](this: Storage, key: string, value: string) {
          if (key === failingKey) {
            throw new Error(`injected ${name} fault`);
          }
          return originalMethod.call(this, key, value);
        },
      });
    },
    [methodName, STORAGE_KEY] as const,
  );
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

scenario('unreadable storage', async ({openApp}) => {
  const app = await openApp('todo', {
    beforeLaunch: page => failStorage(page, 'getItem'),
  });
  await app.captureState('storage-unreadable');
});

scenario('full storage', async ({openApp, messages: {todo}}) => {
  const app = await openApp('todo', {
    storage: STORAGE_BY_STATE.list,
    beforeLaunch: page => failStorage(page, 'setItem'),
  });
  await app.waitForText(todo.storage.unsaved.title);
  await app.captureState('storage-unsaved');
});

scenario('swipe', async ({openApp}) => {
  const app = await openApp('todo', {storage: STORAGE_BY_STATE.list});
  const title = app.page.getByText('Zugticket kaufen');
  await title.hover();
  const {x, y, width, height} = await title.evaluate(node =>
    node.getBoundingClientRect().toJSON(),
  );
  const dragBy = (distance: number): Promise<void> =>
    app.page.mouse.move(x + width / 2 + distance, y + height / 2, {steps: 12});
  await app.page.mouse.down();
  await dragBy(130);
  await app.captureGesture('swipe-complete');
  await dragBy(-130);
  await app.captureGesture('swipe-delete');
});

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
    // A real click would scroll the page while the sheet is still growing.
    await app.page
      .getByRole('switch', {name: todo.reminder.label})
      .dispatchEvent('click');
    await app.page
      .getByRole('button', {name: todo.editor.save})
      .dispatchEvent('click');
  });
});
