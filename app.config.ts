import type {ExpoConfig} from 'expo/config';
import {version} from './package.json';

const APPLICATION_ID = 'at.zuckerl.app';

// Expo evaluates this file without the bundler, so it cannot import the palette from contracts.
const PRIMARY_COLOR = '#2379C2';
const BRAND_BACKGROUND_COLORS = {light: '#15599A', dark: '#12365A'};

const LOCATION_USAGE_TEXTS = {
  de: 'Zuckerl zeigt dir mit deinem Standort Angebote in deiner Nähe. Er wird nicht gespeichert.',
  en: 'Zuckerl uses your location to show offers near you. It is not stored.',
};

const {ANDROID_GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_FILE, PASSKEY_DOMAIN} =
  process.env;

const config: ExpoConfig = {
  name: 'Zuckerl',
  slug: 'zuckerl',
  scheme: 'zuckerl',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  locales: {
    de: {ios: {NSLocationWhenInUseUsageDescription: LOCATION_USAGE_TEXTS.de}},
    en: {ios: {NSLocationWhenInUseUsageDescription: LOCATION_USAGE_TEXTS.en}},
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: PASSKEY_DOMAIN
      ? [`webcredentials:${PASSKEY_DOMAIN}`]
      : undefined,
    config: {usesNonExemptEncryption: false},
    infoPlist: {
      CFBundleDevelopmentRegion: 'de',
      CFBundleAllowMixedLocalizations: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE || undefined,
    // Keeps the tasks and the session's refresh token out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_BACKGROUND_COLORS.light,
    },
    // Without it, Android may deliver a task reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Declared by Expo's template and libraries for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    ['expo-dev-client', {addGeneratedScheme: false}],
    ['expo-localization', {supportedLocales: ['de', 'en']}],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE_TEXTS.de,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {icon: './assets/notification-icon.png', color: PRIMARY_COLOR},
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BRAND_BACKGROUND_COLORS.light,
        dark: {
          image: './assets/splash-icon.png',
          backgroundColor: BRAND_BACKGROUND_COLORS.dark,
        },
      },
    ],
    [
      'react-native-maps',
      {androidGoogleMapsApiKey: ANDROID_GOOGLE_MAPS_API_KEY},
    ],
  ],
};

export default config;
