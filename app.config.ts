import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import englishStrings from './src/i18n/native/en.json';

const APPLICATION_ID = 'app.patterncalendar';
const LIGHT_BACKGROUND = '#F6F5F2';
const DARK_BACKGROUND = '#111215';
const ICON_BACKGROUND = '#1A1B1F';

// Text that the system shows: permission prompts and the widget picker. There is one file per language.
const NATIVE_STRINGS_DIRECTORY = './src/i18n/native';
const LOCALES = readdirSync(join(__dirname, NATIVE_STRINGS_DIRECTORY))
  .filter((fileName) => fileName.endsWith('.json'))
  .map((fileName) => basename(fileName, '.json'));

// The shortest period that Android allows. It is the fallback for a missed midnight alarm.
const WIDGET_UPDATE_PERIOD_MILLISECONDS = 30 * 60 * 1000;

const WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: 'MonthWidget',
      label: '@string/month_widget_label',
      description: '@string/month_widget_description',
      previewImage: './assets/month-widget-preview.png',
      minWidth: '250dp',
      minHeight: '250dp',
      targetCellWidth: 4,
      targetCellHeight: 4,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MILLISECONDS,
    },
    {
      name: 'TodayWidget',
      label: '@string/today_widget_label',
      description: '@string/today_widget_description',
      previewImage: './assets/today-widget-preview.png',
      minWidth: '140dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: WIDGET_UPDATE_PERIOD_MILLISECONDS,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Pattern Calendar',
  slug: 'pattern-calendar',
  version: '1.0.0',
  scheme: 'patterncalendar',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LOCALES.map((locale) => [locale, `${NATIVE_STRINGS_DIRECTORY}/${locale}.json`]),
  ),
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
    permissions: ['android.permission.CAMERA', 'android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { ...englishStrings.ios, CFBundleAllowMixedLocalizations: true },
  },
  plugins: [
    ['expo-asset', { assets: ['./assets/holidays.json'] }],
    ['expo-calendar', { remindersPermission: false }],
    ['expo-localization', { supportedLocales: LOCALES, supportsRTL: true }],
    ['expo-notifications', { icon: './assets/notification-icon.png', enableRemoteNotifications: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    '@react-native-vector-icons/material-design-icons',
    ['react-native-android-widget', WIDGET_OPTIONS],
    ['./plugins/with-default-android-strings', englishStrings.android],
    './plugins/with-android-privacy',
    './plugins/with-optional-camera',
  ],
};

export default config;
