import {
  addNotificationReceivedListener,
  addPushTokenListener,
  getDevicePushTokenAsync,
} from 'expo-notifications';
import {Platform} from 'react-native';
import type {PushGateway} from '@/shared/services/pushGateway';
import {saveChannel} from './notificationChannels';
import {readNotificationData} from './notificationData';
import {subscribeToTaps} from './notificationTaps';

export const pushGateway: PushGateway = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  async setChannelNames({offers, contests}) {
    await Promise.all([
      saveChannel('offers', offers),
      saveChannel('contests', contests),
    ]);
  },
  register: async () => String((await getDevicePushTokenAsync()).data),
  onTokenRefresh(listener) {
    const subscription = addPushTokenListener(token =>
      listener(String(token.data)),
    );
    return () => subscription.remove();
  },
  onReceive(listener) {
    const subscription = addNotificationReceivedListener(notification => {
      const {title, body} = notification.request.content;
      const deepLink = readNotificationData(notification, 'deepLink');
      if (deepLink) {
        listener({title: title ?? '', message: body ?? '', deepLink});
      }
    });
    return () => subscription.remove();
  },
  onTap: listener => subscribeToTaps('deepLink', listener),
};
