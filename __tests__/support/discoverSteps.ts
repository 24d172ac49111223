import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import type {CallableName, Poll} from '@zuckerl/contracts';
import type {EmulatorAccount} from '../../dev/emulators/emulatorClient';
import {pressControl, setAppState, typeText} from './renderApp';
import {createTestPhone, type TestPhone} from './testPhone';

/** A phone on which each of `lists` holds exactly the given items. */
export function createPhoneWithLists(
  lists: Partial<Record<CallableName, object[]>>,
): TestPhone {
  const phone = createTestPhone();
  for (const [name, items] of Object.entries(lists)) {
    phone.network.setResponse(name as CallableName, {
      items,
      nextCursor: null,
      totalCount: items.length,
    });
  }
  return phone;
}

/** Fills in and submits the open sign-in screen, and waits until it has closed. */
export async function completeSignIn({
  email,
  password,
}: EmulatorAccount): Promise<void> {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressControl('Sign in');
  await waitFor(() =>
    expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen(),
  );
}

/** Signs out and in as `account` on the Profile tab. */
export async function switchAccount(account: EmulatorAccount): Promise<void> {
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await pressControl('Sign in');
  await completeSignIn(account);
}

export async function findPollCard({
  question,
}: Poll): Promise<ReturnType<typeof within>> {
  return within(await screen.findByLabelText(question));
}

export async function pressPollOption(poll: Poll, name: string): Promise<void> {
  const card = await findPollCard(poll);
  const option = await card.findByRole('button', {name, disabled: false});
  await act(async () => fireEvent.press(option));
}

/** Sets the phone's clock to one second before `instant`, then runs the timers of that second. */
export async function advanceClockTo(instant: string): Promise<void> {
  jest.useFakeTimers({
    now: Date.parse(instant) - 1000,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
  });
  try {
    await setAppState('active');
    await act(async () => jest.advanceTimersByTime(1000));
  } finally {
    jest.useRealTimers();
  }
}
