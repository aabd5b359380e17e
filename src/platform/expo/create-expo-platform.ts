import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Platform } from '@/platform/platform';

import { expoAppSwitcher } from './app-switcher';
import { expoArchive } from './archive';
import { createExpoCalendarReader } from './calendar-reader';
import { loadNativeChartView } from './chart-view';
import { expoDeepLinks, expoHaptics, expoLifecycle } from './device';
import { expoDeviceAuthenticator } from './device-authenticator';
import { createExpoDocumentPicker } from './document-picker';
import { expoFileSystem } from './file-system';
import { expoHolidaySource } from './holiday-source';
import { expoClock, expoDeviceLocale } from './localization';
import { createExpoNotificationScheduler } from './notification-scheduler';
import { createExpoPhotoPicker } from './photo-picker';
import { expoPrinter } from './printer';
import { expoShareSheet } from './share-sheet';
import { expoSqliteStorage } from './sqlite';
import { expoWidgetHost } from './widget-host';

export function createExpoPlatform(): Platform {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    appSwitcher: expoAppSwitcher,
    archive: expoArchive,
    authenticator: expoDeviceAuthenticator,
    calendars: createExpoCalendarReader(expoClock),
    clock: expoClock,
    deepLinks: expoDeepLinks,
    documentPicker: createExpoDocumentPicker(expoFileSystem),
    files: expoFileSystem,
    haptics: expoHaptics,
    holidaySource: expoHolidaySource,
    lifecycle: expoLifecycle,
    loadChartView: loadNativeChartView,
    locale: expoDeviceLocale,
    notifications: createExpoNotificationScheduler(),
    photoPicker: createExpoPhotoPicker(expoFileSystem),
    printer: expoPrinter,
    shareSheet: expoShareSheet,
    sqlite: expoSqliteStorage,
    widgets: expoWidgetHost,
  };
}
