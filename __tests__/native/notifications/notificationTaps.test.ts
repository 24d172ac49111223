import {setImmediate as flushPromises} from 'node:timers/promises';
import * as Notifications from 'expo-notifications';
import {createNotificationServices} from '@/native/notifications/notificationServices';
import {buildResponse} from './notificationFixture';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {DEFAULT: 5, HIGH: 6},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const DEEP_LINK = 'zuckerl://offers/offer-1';

/** Subscribes as the app does after a launch with `lastResponse`. */
async function subscribeAtLaunch(
  lastResponse: Notifications.NotificationResponse | null,
) {
  library.getLastNotificationResponse.mockReturnValue(lastResponse);
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const {pushGateway, reminderScheduler} = createNotificationServices();
  const listeners = {onReminderTap: jest.fn(), onPushTap: jest.fn()};
  reminderScheduler.onTap(listeners.onReminderTap);
  pushGateway.onTap(listeners.onPushTap);
  await flushPromises();
  return listeners;
}

function emitResponse(response: Notifications.NotificationResponse): void {
  library.addNotificationResponseReceivedListener.mock.calls.forEach(
    ([listener]) => listener(response),
  );
}

beforeEach(() => jest.clearAllMocks());

describe('a tap on a notification', () => {
  it('reaches only the listener of its kind', async () => {
    const {onPushTap, onReminderTap} = await subscribeAtLaunch(null);

    emitResponse(buildResponse({deepLink: DEEP_LINK}, 'push-1'));
    emitResponse(buildResponse({taskId: 'task-1'}, 'reminder-1'));

    expect(onPushTap.mock.calls).toEqual([[DEEP_LINK]]);
    expect(onReminderTap.mock.calls).toEqual([['task-1']]);
  });

  it('that started the app is reported and cleared', async () => {
    const {onPushTap} = await subscribeAtLaunch(
      buildResponse({deepLink: DEEP_LINK}),
    );

    expect(onPushTap.mock.calls).toEqual([[DEEP_LINK]]);
    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('is reported once when it arrives as the last response and as an event', async () => {
    const {onPushTap} = await subscribeAtLaunch(
      buildResponse({deepLink: DEEP_LINK}),
    );

    emitResponse(buildResponse({deepLink: DEEP_LINK}));

    expect(onPushTap).toHaveBeenCalledTimes(1);
  });

  it('is not reported when a later launch repeats its intent', async () => {
    await subscribeAtLaunch(buildResponse({deepLink: DEEP_LINK}));

    const {onPushTap} = await subscribeAtLaunch(
      buildResponse({deepLink: DEEP_LINK}),
    );

    expect(onPushTap).not.toHaveBeenCalled();
  });
});
