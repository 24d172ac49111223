import {screen} from '@testing-library/react-native';
import {set} from 'date-fns/set';
import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {pressControl, renderApp, typeText} from '../support/renderApp';
import {
  buildTaskWithReminder,
  pickDueTime,
  renderTodoScreen,
  swipeTask,
  waitForReminderCount,
} from '../support/tasks';

describe('the to-do list', () => {
  it('lists a task due tomorrow at 10:00 and schedules its reminder for 09:45', async () => {
    const tomorrow = startOfTomorrow();
    const app = await renderApp({path: 'todo'});

    await pressControl('Add task');
    await typeText('Title', 'Buy ticket');
    await pickDueTime(set(tomorrow, {hours: 10}).toISOString());
    await pressControl('Reminder', 'switch');
    await pressControl('Save task');

    const [firstRow] = await screen.findAllByRole('checkbox');
    expect(firstRow).toHaveAccessibleName('Buy ticket');
    expect(screen.getByText('Tomorrow, 10:00')).toBeOnTheScreen();
    await waitForReminderCount(app, 1);
    expect(app.reminderScheduler.listReminders()).toMatchObject([
      {
        title: 'Buy ticket',
        body: 'Due at 10:00',
        fireAt: set(tomorrow, {hours: 9, minutes: 45}).toISOString(),
      },
    ]);
  });

  it('moves a swiped task to the completed section and cancels its reminder', async () => {
    const app = await renderTodoScreen([
      buildTaskWithReminder({title: 'Buy ticket'}),
    ]);
    await waitForReminderCount(app, 1);

    await swipeTask('Buy ticket', 200);

    expect(
      await screen.findByRole('checkbox', {name: 'Buy ticket', checked: true}),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', {name: 'Completed, 1'}),
    ).toBeOnTheScreen();
    await waitForReminderCount(app, 0);
  });
});
