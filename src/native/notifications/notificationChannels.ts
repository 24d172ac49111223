import {
  AndroidImportance,
  setNotificationChannelAsync,
} from 'expo-notifications';
import {Platform} from 'react-native';

/** The backend addresses a push to the channel that is named after its collection. */
const CHANNEL_IMPORTANCES = {
  offers: AndroidImportance.DEFAULT,
  contests: AndroidImportance.DEFAULT,
  reminders: AndroidImportance.HIGH,
};

/** Creates the channel, or renames it and keeps the user's settings. iOS has no channels. */
export async function saveChannel(
  channelId: keyof typeof CHANNEL_IMPORTANCES,
  name: string,
): Promise<void> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(channelId, {
      name,
      importance: CHANNEL_IMPORTANCES[channelId],
    });
  }
}
