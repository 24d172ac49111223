import AsyncStorage from '@react-native-async-storage/async-storage';
import {screen, waitFor} from '@testing-library/react-native';
import type {Persistor} from 'redux-persist';
import {selectTasks} from '@/features/Todo/reducers/tasksSlice';
import {endSession} from '@/shared/session/sessionSlice';
import {clearLocalData} from '@/shared/storage/clearLocalData';
import {createAppStore} from '@/store/createAppStore';
import {MINUTE_MS} from '../../support/builders';
import {
  pressControl,
  renderApp,
  restartApp,
  setAppState,
} from '../../support/renderApp';
import {
  buildTask,
  buildTaskWithReminder,
  createTask,
  renderTodoScreen,
  storeTasks,
  TASKS_STORAGE_KEY,
  waitForReminderCount,
} from '../../support/tasks';

async function readText(key = TASKS_STORAGE_KEY): Promise<string | null> {
  const [entry] = await AsyncStorage.multiGet([key]);
  return entry?.[1] ?? null;
}

function writeText(key: string, text: string): Promise<void> {
  return AsyncStorage.multiSet([[key, text]]);
}

function replaceTaskRead(readTasks: () => Promise<string | null>): void {
  jest
    .mocked(AsyncStorage.getItem)
    .mockImplementation(key =>
      key === TASKS_STORAGE_KEY ? readTasks() : readText(key),
    );
}

function restoreStorage(): void {
  jest.mocked(AsyncStorage.getItem).mockImplementation(key => readText(key));
  jest.mocked(AsyncStorage.setItem).mockImplementation(writeText);
}

let activePersistor: Persistor | undefined;

async function loadStore() {
  const {store, persistor} = createAppStore();
  activePersistor = persistor;
  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  await persistor.flush();
  return store;
}

afterEach(async () => {
  jest.useRealTimers();
  restoreStorage();
  // redux-persist writes on a timer, which would otherwise overwrite the next test's tasks.
  await activePersistor?.flush();
});

describe('stored tasks', () => {
  it('survive a restart', async () => {
    const app = await renderApp({path: 'todo'});
    await createTask('Buy ticket');
    await waitFor(async () => expect(await readText()).toContain('Buy ticket'));

    await restartApp(app, 'todo');

    expect(await screen.findByText('Buy ticket')).toBeOnTheScreen();
  });

  it.each([
    ['survive a sign-out', endSession(), 1],
    ['are removed with the local data', clearLocalData(), 0],
  ])('%s', async (_behavior, action, expectedCount) => {
    await storeTasks([buildTask()]);
    const store = await loadStore();

    store.dispatch(action);

    expect(selectTasks(store.getState())).toHaveLength(expectedCount);
  });

  it('survive a read that takes a minute', async () => {
    const task = buildTask();
    await storeTasks([task]);
    jest.useFakeTimers();
    replaceTaskRead(
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve(readText()), MINUTE_MS),
        ),
    );

    const [store] = await Promise.all([
      loadStore(),
      jest.advanceTimersByTimeAsync(2 * MINUTE_MS),
    ]);

    expect(selectTasks(store.getState())).toEqual([task]);
  });
});

describe('a storage fault', () => {
  it('leaves tasks and reminders untouched after a failed read', async () => {
    const app = await renderTodoScreen([
      buildTaskWithReminder({title: 'Buy ticket'}),
    ]);
    await waitForReminderCount(app, 1);
    replaceTaskRead(() => Promise.reject(new Error('database is locked')));

    await restartApp(app, 'profile');
    await setAppState('active');

    expect(await readText()).toContain('Buy ticket');
    expect(app.reminderScheduler.listReminders()).toHaveLength(1);
  });

  it('allows no new task after a failed read', async () => {
    const app = await renderTodoScreen([buildTask()]);
    replaceTaskRead(() => Promise.reject(new Error('database is locked')));
    await restartApp(app, 'profile');

    await pressControl('To-do', 'tab');

    expect(await screen.findByText(/Nothing can be saved until/)).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Add task'})).toBeNull();
  });

  it('keeps a copy of corrupt tasks and says so', async () => {
    await renderTodoScreen([
      buildTask({title: 'Buy ticket', dueAt: 'not an instant'}),
    ]);

    expect(
      await screen.findByText('Your earlier tasks are damaged'),
    ).toBeVisible();
    const backupKey = (await AsyncStorage.getAllKeys()).find(key =>
      key.startsWith(`${TASKS_STORAGE_KEY}:corrupt:`),
    );
    expect(await readText(String(backupKey))).toContain('Buy ticket');
  });

  it('shows a failed write until a retry succeeds', async () => {
    await renderTodoScreen();
    jest
      .mocked(AsyncStorage.setItem)
      .mockImplementation((key, text) =>
        key === TASKS_STORAGE_KEY
          ? Promise.reject(new Error('disk is full'))
          : writeText(key, text),
      );
    await createTask('Buy ticket');
    await screen.findByText('Your last change isn’t saved');

    restoreStorage();
    await pressControl('Retry');

    await waitFor(() =>
      expect(
        screen.queryByText('Your last change isn’t saved'),
      ).not.toBeOnTheScreen(),
    );
    expect(await readText()).toContain('Buy ticket');
  });
});
