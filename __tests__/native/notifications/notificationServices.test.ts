import * as Notifications from 'expo-notifications';
import {Linking, Platform} from 'react-native';
import {createNotificationServices} from '@/native/notifications/notificationServices';
import {buildNotification} from './notificationFixture';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {DEFAULT: 5, HIGH: 6},
  PermissionStatus: {GRANTED: 'granted', DENIED: 'denied'},
  SchedulableTriggerInputTypes: {DATE: 'date'},
  addNotificationReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const DEEP_LINK = 'zuckerl://offers/offer-1';

beforeEach(() => jest.clearAllMocks());

describe('the push gateway', () => {
  it('registers with the native token and platform', async () => {
    library.getDevicePushTokenAsync.mockResolvedValue({
      type: 'ios',
      data: 'native-token',
    });
    const {pushGateway} = createNotificationServices();

    expect(await pushGateway.register()).toBe('native-token');
    expect(pushGateway.platform).toBe(Platform.OS);
  });

  it('reports a refreshed token without requesting it again', () => {
    const listener = jest.fn();
    createNotificationServices().pushGateway.onTokenRefresh(listener);

    library.addPushTokenListener.mock.lastCall?.[0]({
      type: 'ios',
      data: 'new-token',
    });

    expect(listener).toHaveBeenCalledWith('new-token');
    expect(library.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  it('reports only received notifications that have a link', () => {
    const listener = jest.fn();
    createNotificationServices().pushGateway.onReceive(listener);

    for (const data of [
      {deepLink: DEEP_LINK},
      {taskId: 'task-1'},
      {deepLink: 7},
      undefined,
    ]) {
      library.addNotificationReceivedListener.mock.lastCall?.[0](
        buildNotification(data),
      );
    }

    expect(listener.mock.calls).toEqual([
      [
        {
          title: 'Fresh in Graz',
          message: 'You see it first.',
          deepLink: DEEP_LINK,
        },
      ],
    ]);
  });
});

describe('the reminder scheduler', () => {
  it('schedules a date trigger on the reminders channel', async () => {
    const fireAt = '2098-06-01T09:45:00.000Z';

    await createNotificationServices().reminderScheduler.scheduleReminder({
      id: 'reminder-1',
      taskId: 'task-1',
      title: 'Buy ticket',
      body: 'Due at 12:00',
      fireAt,
    });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: {
        title: 'Buy ticket',
        body: 'Due at 12:00',
        sound: true,
        data: {taskId: 'task-1'},
      },
      trigger: {type: 'date', date: new Date(fireAt), channelId: 'reminders'},
    });
  });

  it('cancels by identifier', async () => {
    await createNotificationServices().reminderScheduler.cancelReminder(
      'reminder-1',
    );

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
      'reminder-1',
    );
  });

  it('lists the pending identifiers', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      buildNotification({taskId: 'task-1'}, 'reminder-1').request,
    ]);

    expect(
      await createNotificationServices().reminderScheduler.listPendingReminderIds(),
    ).toEqual(['reminder-1']);
  });

  it.each([
    [33, []],
    [
      34,
      Platform.OS === 'android'
        ? [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']]
        : [],
    ],
  ])(
    'links to the exact alarm setting only from Android 14 on (version %i)',
    (version, expectedCalls) => {
      const versionGetter = jest
        .spyOn(Platform, 'Version', 'get')
        .mockReturnValue(version);

      createNotificationServices().reminderScheduler.openExactAlarmSettings?.();
      versionGetter.mockRestore();

      expect(jest.mocked(Linking.sendIntent).mock.calls).toEqual(expectedCalls);
    },
  );
});

describe('the notification channels', () => {
  it('are created on Android only', async () => {
    const {DEFAULT, HIGH} = Notifications.AndroidImportance;
    const {pushGateway, reminderScheduler} = createNotificationServices();

    await pushGateway.setChannelNames({
      offers: 'Angebote',
      contests: 'Gewinnspiele',
    });
    await reminderScheduler.setChannelName('Erinnerungen');

    expect(library.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        android: [
          ['offers', {name: 'Angebote', importance: DEFAULT}],
          ['contests', {name: 'Gewinnspiele', importance: DEFAULT}],
          ['reminders', {name: 'Erinnerungen', importance: HIGH}],
        ],
        ios: [],
      }),
    );
  });
});

describe('the foreground handler', () => {
  it.each([
    ['presents a reminder', {taskId: 'task-1'}, true],
    ['suppresses a push', {deepLink: DEEP_LINK}, false],
  ])('%s', async (_behavior, data, isPresented) => {
    createNotificationServices();
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification(buildNotification(data))).toEqual({
      shouldShowBanner: isPresented,
      shouldShowList: isPresented,
      shouldPlaySound: isPresented,
      shouldSetBadge: false,
    });
  });
});

describe('the notification permission', () => {
  const {GRANTED, DENIED} = Notifications.PermissionStatus;

  it.each([
    [{status: GRANTED, granted: true, canAskAgain: true}, 'granted'],
    [{status: DENIED, granted: false, canAskAgain: true}, 'undetermined'],
    [{status: DENIED, granted: false, canAskAgain: false}, 'denied'],
    [{status: DENIED, granted: true, canAskAgain: true}, 'denied'],
  ])('reads %j as %s', async (response, expectedStatus) => {
    library.getPermissionsAsync.mockResolvedValue({
      ...response,
      expires: 'never',
    });

    expect(
      await createNotificationServices().notificationPermission.getStatus(),
    ).toBe(expectedStatus);
  });

  it('asks for alerts and sounds', async () => {
    library.requestPermissionsAsync.mockResolvedValue({
      status: GRANTED,
      granted: true,
      canAskAgain: true,
      expires: 'never',
    });

    await createNotificationServices().notificationPermission.requestPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: {allowAlert: true, allowSound: true},
    });
  });
});
