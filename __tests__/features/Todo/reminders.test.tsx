import {act, screen, waitFor} from '@testing-library/react-native';
import {addMinutes} from 'date-fns/addMinutes';
import {DISTANT_FUTURE} from '../../support/builders';
import {
  pressControl,
  renderApp,
  setAppState,
  typeText,
} from '../../support/renderApp';
import {
  buildTask,
  buildTaskWithReminder,
  createPhoneWithNotifications,
  pickDueTime,
  renderTodoScreen,
  storeTasks,
  waitForReminderCount,
} from '../../support/tasks';
import {createTestPhone} from '../../support/testPhone';

const PENDING_REMINDER = {
  id: 'pending',
  taskId: 'task',
  title: 'Buy ticket',
  body: '',
  fireAt: DISTANT_FUTURE,
};

function getInstantInMinutes(minutes: number): string {
  return addMinutes(new Date(), minutes).toISOString();
}

describe('the reminder time', () => {
  it('is the due time for a task that was saved less than 15 minutes before it', async () => {
    const dueAt = getInstantInMinutes(10);

    const app = await renderTodoScreen([
      buildTaskWithReminder({dueAt, updatedAt: getInstantInMinutes(0)}),
    ]);

    await waitFor(() =>
      expect(app.reminderScheduler.listReminders()).toMatchObject([
        {fireAt: dueAt},
      ]),
    );
  });

  it('does not move to the due time at a launch after the reminder has fired', async () => {
    const app = await renderTodoScreen([
      buildTaskWithReminder({
        title: 'Fired',
        dueAt: getInstantInMinutes(10),
        updatedAt: getInstantInMinutes(-60),
      }),
      buildTaskWithReminder({title: 'Upcoming'}),
    ]);

    await waitFor(() =>
      expect(app.reminderScheduler.listReminders()).toMatchObject([
        {title: 'Upcoming'},
      ]),
    );
  });

  it('follows an edited due time', async () => {
    const app = await renderTodoScreen([
      buildTaskWithReminder({title: 'Buy ticket'}),
    ]);
    await pressControl('Buy ticket');

    await pickDueTime('2098-06-01T10:00:00.000Z');
    await pressControl('Save task');

    await waitFor(() =>
      expect(app.reminderScheduler.listReminders()).toMatchObject([
        {fireAt: '2098-06-01T09:45:00.000Z'},
      ]),
    );
  });
});

describe('the reconciliation of reminders', () => {
  it('cancels a notification without a task at launch', async () => {
    const phone = createPhoneWithNotifications();
    await phone.reminderScheduler.scheduleReminder(PENDING_REMINDER);

    await renderTodoScreen([], phone);

    await waitFor(() =>
      expect(phone.reminderScheduler.listReminders()).toEqual([]),
    );
  });

  it('keeps a notification that the system delivers late', async () => {
    const phone = createPhoneWithNotifications();
    await phone.reminderScheduler.scheduleReminder(PENDING_REMINDER);

    await renderTodoScreen(
      [
        buildTaskWithReminder({
          reminderId: PENDING_REMINDER.id,
          dueAt: getInstantInMinutes(10),
        }),
        buildTaskWithReminder(),
      ],
      phone,
    );

    await waitForReminderCount(phone, 2);
    expect(phone.reminderScheduler.listReminders()).toContain(PENDING_REMINDER);
  });

  it('schedules only the 64 earliest reminders', async () => {
    const earlierTasks = Array.from({length: 64}, (_, index) =>
      buildTaskWithReminder({dueAt: getInstantInMinutes(60 + index)}),
    );

    const app = await renderTodoScreen([
      buildTaskWithReminder({title: 'Latest'}),
      ...earlierTasks,
    ]);

    await waitForReminderCount(app, 64);
    expect(
      app.reminderScheduler.listReminders().map(({title}) => title),
    ).not.toContain('Latest');
  });

  it('schedules reminders after the permission was granted in the system settings', async () => {
    const phone = createTestPhone();
    phone.notificationPermission.status = 'denied';
    await renderTodoScreen([buildTaskWithReminder()], phone);

    phone.notificationPermission.status = 'granted';
    await setAppState('active');

    await waitFor(() =>
      expect(phone.reminderScheduler.listReminders()).toHaveLength(1),
    );
  });

  it('reports a failure and tries again on foreground', async () => {
    const phone = createPhoneWithNotifications();
    jest
      .spyOn(phone.reminderScheduler, 'scheduleReminder')
      .mockRejectedValueOnce(new Error('scheduling failed'));
    await renderTodoScreen([buildTaskWithReminder()], phone);
    await waitFor(() =>
      expect(phone.showSnackbar).toHaveBeenCalledWith(
        'A reminder couldn’t be set. Your task is saved.',
      ),
    );

    await setAppState('active');

    await waitForReminderCount(phone, 1);
  });
});

describe('a tapped reminder', () => {
  it('opens its task from another screen', async () => {
    const task = buildTask({title: 'Buy ticket'});
    await storeTasks([task]);
    const app = await renderApp({path: 'about'});

    await act(async () => app.reminderScheduler.emitTap(task.id));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'Buy ticket',
    );
  });

  it('opens its task over the list on a cold start', async () => {
    const task = buildTask({title: 'Buy ticket'});
    await storeTasks([task]);
    const phone = createTestPhone();
    phone.reminderScheduler.emitTap(task.id);

    await renderApp({phone});

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'Buy ticket',
    );
    await pressControl('Close');
    expect(
      await screen.findByRole('checkbox', {name: 'Buy ticket'}),
    ).toBeOnTheScreen();
  });

  it('does not replace a task that is being typed', async () => {
    const task = buildTask({title: 'Buy ticket'});
    const app = await renderTodoScreen([task]);
    await pressControl('Add task');
    await typeText('Title', 'Call Jörg');

    await act(async () => app.reminderScheduler.emitTap(task.id));

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call Jörg');
  });

  it('opens the list when its task is gone', async () => {
    const app = await renderApp({path: 'about'});

    await act(async () => app.reminderScheduler.emitTap('deleted-task'));

    expect(await screen.findByText('Add your first task')).toBeVisible();
  });
});
