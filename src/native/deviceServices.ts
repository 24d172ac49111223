import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import Clipboard from '@react-native-clipboard/clipboard';
import type {Language} from '@zuckerl/contracts';
import {notificationAsync, NotificationFeedbackType} from 'expo-haptics';
import {getLocales} from 'expo-localization';
import {openBrowserAsync} from 'expo-web-browser';
import {Appearance, Linking, Share} from 'react-native';
import type {AppServices} from '@/shared/services/appServices';
import {lightTheme} from '@/shared/styles/themes';
import {onConnectivityChange} from './connectivity';
import {requestConfirmation, showSnackbar} from './dialogs';
import {openDirections} from './directions';
import type {FirebaseServices} from './firebaseServices';
import {getCoordinates, locationPermission} from './location';
import {NativeDateTimePicker} from './NativeDateTimePicker';
import {NativeMapCanvas} from './NativeMapCanvas';
import {createNotificationServices} from './notifications/notificationServices';
import {passkeyGateway} from './passkeyGateway';
import {keepScreenBright} from './screenBrightness';

export type DeviceServices = Omit<
  AppServices,
  keyof FirebaseServices | 'operatorLinks'
>;

/** The first of the user's languages that the app has, or else German. */
function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map(locale => locale.languageCode);
  return languageCodes.find(code => code === 'de' || code === 'en') ?? 'de';
}

export function createDeviceServices(): DeviceServices {
  return {
    ...createNotificationServices(),
    passkeyGateway,
    locationPermission,
    getCoordinates,
    onConnectivityChange,
    getDeviceLanguage,
    showSnackbar,
    requestConfirmation,
    openDirections,
    keepScreenBright,
    setSystemAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    copyText: text => Clipboard.setString(text),
    async shareText(message) {
      await Share.share({message});
    },
    async openBrowser(url) {
      await openBrowserAsync(url, {controlsColor: lightTheme.colors.primary});
    },
    openSystemSettings: () => void Linking.openSettings(),
    playSuccessHaptics: () =>
      void notificationAsync(NotificationFeedbackType.Success),
    MapCanvas: NativeMapCanvas,
    DateTimePicker: NativeDateTimePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
