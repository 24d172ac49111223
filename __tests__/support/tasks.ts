import {randomUUID} from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import type {Task} from '@/features/Todo/types/task';
import {DISTANT_FUTURE, DISTANT_PAST} from './builders';
import {pressControl, renderApp, typeText, type RunningApp} from './renderApp';
import {DATE_TIME_PICKER_LABEL} from './standIns/TestDateTimePicker';
import {serializeSlice} from './storedState';
import {createTestPhone, type TestPhone} from './testPhone';

export const TASKS_STORAGE_KEY = 'zuckerl:tasks';

type TestElement = ReturnType<typeof screen.getByText>;

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    id: randomUUID(),
    title: 'Buy ticket',
    remind: false,
    done: false,
    createdAt: DISTANT_PAST,
    updatedAt: DISTANT_PAST,
    ...overrides,
  };
}

export function buildTaskWithReminder(overrides: Partial<Task> = {}): Task {
  return buildTask({
    dueAt: DISTANT_FUTURE,
    remind: true,
    reminderId: randomUUID(),
    ...overrides,
  });
}

export function storeTasks(tasks: Task[]): Promise<void> {
  return AsyncStorage.setItem(
    TASKS_STORAGE_KEY,
    serializeSlice({items: tasks}),
  );
}

export function createPhoneWithNotifications(): TestPhone {
  const phone = createTestPhone();
  phone.notificationPermission.status = 'granted';
  return phone;
}

export async function renderTodoScreen(
  tasks: Task[] = [],
  phone = createPhoneWithNotifications(),
): Promise<RunningApp> {
  await storeTasks(tasks);
  return renderApp({path: 'todo', phone});
}

export async function pickDueTime(instant: string): Promise<void> {
  await pressControl(/^(Add date|Due date)/);
  await typeText(DATE_TIME_PICKER_LABEL, instant);
}

export async function createTask(title: string): Promise<void> {
  await pressControl('Add task');
  await typeText('Title', title);
  await pressControl('Save task');
}

export async function waitForReminderCount(
  phone: TestPhone,
  expectedCount: number,
): Promise<void> {
  await waitFor(() =>
    expect(phone.reminderScheduler.listReminders()).toHaveLength(expectedCount),
  );
}

function findPanResponder(element: TestElement | null): TestElement {
  if (!element) {
    throw new Error('the task row has no ancestor with a pan responder');
  }
  return element.props.onMoveShouldSetResponder
    ? element
    : findPanResponder(element.parent);
}

function buildTouchEvent(pageX: number, timeStamp: number): object {
  const touch = {
    touchActive: true,
    currentTimeStamp: timeStamp,
    currentPageX: pageX,
    currentPageY: 0,
    previousPageX: 0,
    previousPageY: 0,
  };
  return {
    touchHistory: {
      touchBank: [touch],
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timeStamp,
    },
  };
}

/** Drags a task's row by `distance` points, to the right if that is positive, and releases it. */
export async function swipeTask(
  title: string,
  distance: number,
): Promise<void> {
  const {props} = findPanResponder(await screen.findByText(title));
  await act(async () => {
    props.onResponderGrant(buildTouchEvent(0, 1));
    props.onResponderMove(buildTouchEvent(distance, 2));
    props.onResponderRelease(buildTouchEvent(distance, 3));
  });
}
