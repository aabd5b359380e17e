import { randomUUID } from 'node:crypto';

import { loadNativeChartView } from '@/platform/expo/chart-view';
import type { Platform } from '@/platform/platform';

import { FakeAppLifecycle } from './fakes/fake-app-lifecycle';
import { FakeAppSwitcher } from './fakes/fake-app-switcher';
import { FakeCalendarReader } from './fakes/fake-calendar-reader';
import { FakeClock } from './fakes/fake-clock';
import { FakeDeepLinks } from './fakes/fake-deep-links';
import { FakeDeviceAuthenticator } from './fakes/fake-device-authenticator';
import { FakeDeviceLocale } from './fakes/fake-device-locale';
import { FakeDocumentPicker } from './fakes/fake-document-picker';
import { FakeHaptics } from './fakes/fake-haptics';
import { FakeHolidaySource } from './fakes/fake-holiday-source';
import { FakeNotificationScheduler } from './fakes/fake-notification-scheduler';
import { FakePhotoPicker } from './fakes/fake-photo-picker';
import { FakePrinter } from './fakes/fake-printer';
import { FakeShareSheet } from './fakes/fake-share-sheet';
import { FakeWidgetHost } from './fakes/fake-widget-host';
import { ZipJsArchive } from './fakes/zip-js-archive';
import { NodeFileSystem } from './node/node-file-system';
import { NodeSqliteStorage } from './node/node-sqlite-storage';

function createDefaultPlatform(clock = new FakeClock(), files = new NodeFileSystem()) {
  return {
    appVersion: '1.0.0',
    createUuid: (): string => randomUUID(),
    appSwitcher: new FakeAppSwitcher(),
    archive: new ZipJsArchive(files),
    authenticator: new FakeDeviceAuthenticator(),
    calendars: new FakeCalendarReader(),
    clock,
    deepLinks: new FakeDeepLinks(),
    documentPicker: new FakeDocumentPicker(files),
    files,
    haptics: new FakeHaptics(),
    holidaySource: new FakeHolidaySource(),
    lifecycle: new FakeAppLifecycle(),
    loadChartView: loadNativeChartView,
    locale: new FakeDeviceLocale(),
    notifications: new FakeNotificationScheduler(clock),
    photoPicker: new FakePhotoPicker(files),
    printer: new FakePrinter(files),
    shareSheet: new FakeShareSheet(files),
    sqlite: new NodeSqliteStorage(),
    widgets: new FakeWidgetHost(),
  } satisfies Platform;
}

export type TestPlatform = ReturnType<typeof createDefaultPlatform>;

/** The default clock shows Thursday 2027-01-21 18:30 in New York, and the default locale is en-US. */
export function createTestPlatform(overrides: Partial<TestPlatform> = {}): TestPlatform {
  return { ...createDefaultPlatform(overrides.clock, overrides.files), ...overrides };
}
