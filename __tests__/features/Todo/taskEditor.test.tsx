import {act, fireEvent, screen} from '@testing-library/react-native';
import {DISTANT_FUTURE} from '../../support/builders';
import {pressControl, typeText} from '../../support/renderApp';
import {
  buildTask,
  buildTaskWithReminder,
  createTask,
  pickDueTime,
  renderTodoScreen,
  waitForReminderCount,
} from '../../support/tasks';
import {createTestPhone} from '../../support/testPhone';

describe('the task editor', () => {
  it.each([
    ['an empty title', '', 'Please fill this in.'],
    ['a title of spaces', '   ', 'Please fill this in.'],
    [
      'a title of 121 characters',
      'a'.repeat(121),
      'Use at most 120 characters.',
    ],
  ])('rejects %s', async (_description, title, expectedMessage) => {
    await renderTodoScreen();

    await createTask(title);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('counts the characters of the title', async () => {
    await renderTodoScreen();
    await pressControl('Add task');

    await typeText('Title', 'Buy ticket');

    expect(screen.getByText('10/120')).toBeVisible();
  });

  it('saves one task on a double tap', async () => {
    await renderTodoScreen();
    await pressControl('Add task');
    await typeText('Title', 'Buy ticket');
    const saveButton = screen.getByRole('button', {name: 'Save task'});

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await screen.findAllByText('Buy ticket')).toHaveLength(1);
  });

  it('keeps an edited note', async () => {
    await renderTodoScreen([
      buildTask({title: 'Buy ticket', note: 'Aisle seat'}),
    ]);
    await pressControl('Buy ticket');
    await typeText('Note', 'Window seat');
    await pressControl('Save task');

    await pressControl('Buy ticket');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
      'Window seat',
    );
  });

  it('removes the reminder with the due date', async () => {
    const app = await renderTodoScreen([
      buildTaskWithReminder({title: 'Buy ticket'}),
    ]);
    await waitForReminderCount(app, 1);
    await pressControl('Buy ticket');

    await pressControl('Remove due date');
    await pressControl('Save task');

    expect(await screen.findByText('No due date')).toBeOnTheScreen();
    await waitForReminderCount(app, 0);
  });

  it('sets no due date when the picker is cancelled', async () => {
    await renderTodoScreen();
    await pressControl('Add task');

    await pickDueTime('');

    expect(screen.getByRole('button', {name: 'Add date'})).toBeVisible();
  });

  it('deletes the task', async () => {
    await renderTodoScreen([buildTask({title: 'Buy ticket'})]);
    await pressControl('Buy ticket');

    await pressControl('Delete task');

    expect(await screen.findByText('Add your first task')).toBeVisible();
  });
});

describe('a refused notification permission', () => {
  async function switchOnReminder() {
    const phone = createTestPhone();
    phone.notificationPermission.promptAnswer = 'denied';
    await renderTodoScreen(
      [buildTask({title: 'Buy ticket', dueAt: DISTANT_FUTURE})],
      phone,
    );
    await pressControl('Buy ticket');
    await pressControl('Reminder', 'switch');
    return phone;
  }

  it('is explained in the sheet', async () => {
    const phone = await switchOnReminder();

    expect(await screen.findByText(/so no reminder will come/)).toBeVisible();
    expect(phone.notificationPermission.promptCount).toBe(1);
  });

  it('lets the task be saved without a notification', async () => {
    const phone = await switchOnReminder();

    await pressControl('Save task');

    expect(
      await screen.findByLabelText('No reminder, notifications are off'),
    ).toBeOnTheScreen();
    expect(phone.reminderScheduler.listReminders()).toEqual([]);
  });
});
