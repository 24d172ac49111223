import {act, fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from '../../support/renderApp';
import {
  buildTask,
  buildTaskWithReminder,
  renderTodoScreen,
  swipeTask,
  waitForReminderCount,
} from '../../support/tasks';
import type {TestPhone} from '../../support/testPhone';

async function pressUndo(phone: TestPhone): Promise<void> {
  const [, action] = phone.showSnackbar.mock.lastCall ?? [];
  await act(async () => action?.onPress());
}

function buildNumberedTasks(taskCount: number) {
  return Array.from({length: taskCount}, (_, index) =>
    buildTask({title: `Task ${index}`}),
  );
}

describe('the task list', () => {
  it('sorts open tasks by due date, then undated ones, then completed ones', async () => {
    await renderTodoScreen([
      buildTask({
        title: 'Done first',
        done: true,
        doneAt: '2020-01-01T10:00:00.000Z',
      }),
      buildTask({title: 'Undated'}),
      buildTask({title: 'Later', dueAt: '2098-06-02T10:00:00.000Z'}),
      buildTask({
        title: 'Done last',
        done: true,
        doneAt: '2020-01-02T10:00:00.000Z',
      }),
      buildTask({title: 'Sooner', dueAt: '2098-06-01T10:00:00.000Z'}),
    ]);

    const titles = await screen.findAllByText(
      /^(Sooner|Later|Undated|Done .*)$/,
    );

    expect(titles.map(title => title.props.children)).toEqual([
      'Sooner',
      'Later',
      'Undated',
      'Done last',
      'Done first',
    ]);
  });

  it('marks a task whose due time has passed', async () => {
    await renderTodoScreen([buildTask({dueAt: '2020-01-15T09:00:00.000Z'})]);

    expect(
      await screen.findByText('Overdue · 15 Jan 2020, 10:00'),
    ).toBeOnTheScreen();
  });

  it('deletes a task and its reminder on a swipe to the left', async () => {
    const app = await renderTodoScreen([
      buildTaskWithReminder({title: 'Buy ticket'}),
    ]);
    await waitForReminderCount(app, 1);

    await swipeTask('Buy ticket', -200);

    expect(await screen.findByText('Add your first task')).toBeVisible();
    await waitForReminderCount(app, 0);
  });

  it('restores a deleted task and its reminder on undo', async () => {
    const app = await renderTodoScreen([
      buildTaskWithReminder({title: 'Buy ticket'}),
    ]);
    await swipeTask('Buy ticket', -200);
    await screen.findByText('Add your first task');
    await waitForReminderCount(app, 0);

    await pressUndo(app);

    expect(await screen.findByText('Buy ticket')).toBeOnTheScreen();
    await waitForReminderCount(app, 1);
  });

  it('reopens a completed task on undo', async () => {
    const app = await renderTodoScreen([buildTask({title: 'Buy ticket'})]);
    await pressControl('Buy ticket', 'checkbox');
    await screen.findByText('All done');

    await pressUndo(app);

    expect(
      await screen.findByRole('checkbox', {checked: false}),
    ).toBeOnTheScreen();
  });

  it('restores the reminder of a reopened task', async () => {
    const app = await renderTodoScreen([
      buildTaskWithReminder({title: 'Buy ticket', done: true}),
    ]);

    await pressControl('Buy ticket', 'checkbox');

    expect(
      await screen.findByRole('checkbox', {checked: false}),
    ).toBeOnTheScreen();
    await waitForReminderCount(app, 1);
  });

  it.each([
    ['Complete', 'All done'],
    ['Delete', 'Add your first task'],
  ])('offers the accessibility action %s', async (actionName, expectedText) => {
    await renderTodoScreen([buildTask({title: 'Buy ticket'})]);
    const row = await screen.findByRole('button', {name: 'Buy ticket'});

    fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName}});

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 1,000 tasks', async () => {
    await renderTodoScreen(buildNumberedTasks(1_000));

    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(30);
  });

  it('renders no other row when a task is completed', async () => {
    await renderTodoScreen([
      ...buildNumberedTasks(3),
      buildTask({title: 'Task 3', done: true}),
    ]);
    // Each render gives an element a new props object.
    const getOtherRowProps = () =>
      ['Task 1', 'Task 2', 'Task 3'].map(
        title => screen.getByText(title).props,
      );
    await screen.findByText('Task 3');
    const previousProps = getOtherRowProps();

    await pressControl('Task 0', 'checkbox');

    await screen.findByRole('heading', {name: 'Completed, 2'});
    expect(
      getOtherRowProps().filter(props => !previousProps.includes(props)),
    ).toEqual([]);
  });
});
