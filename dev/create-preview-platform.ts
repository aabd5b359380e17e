import { createBundledHolidaySource } from '@/platform/bundled-holiday-source';
import type { Clock } from '@/platform/clock';
import type { Platform } from '@/platform/platform';
import { getToday } from '@/services/current-time';
import { FakeAppLifecycle } from '@test/fakes/fake-app-lifecycle';
import { FakeAppSwitcher } from '@test/fakes/fake-app-switcher';
import { FakeCalendarReader } from '@test/fakes/fake-calendar-reader';
import { FakeClock } from '@test/fakes/fake-clock';
import { FakeDeepLinks } from '@test/fakes/fake-deep-links';
import { FakeDeviceAuthenticator } from '@test/fakes/fake-device-authenticator';
import { FakeDeviceLocale } from '@test/fakes/fake-device-locale';
import { FakeHaptics } from '@test/fakes/fake-haptics';
import { FakeHolidaySource } from '@test/fakes/fake-holiday-source';
import { FakeNotificationScheduler } from '@test/fakes/fake-notification-scheduler';
import { FakePrinter } from '@test/fakes/fake-printer';
import { FakeWidgetHost } from '@test/fakes/fake-widget-host';
import { ZipJsArchive } from '@test/fakes/zip-js-archive';

import { BrowserFileSystem } from './browser-file-system';
import { createBrowserDocumentPicker, createBrowserShareSheet } from './browser-file-transfer';
import { createBrowserPhotoPicker } from './browser-photo-picker';
import { addPrintDialog } from './browser-print-dialog';
import { createDemoCalendars } from './demo-calendars';
import { loadPreviewChartView } from './preview-chart-view';
import { getPreviewPreferences } from './preview-locale';
import type { PreviewOptions } from './preview-options';
import { PreviewSqliteStorage } from './preview-sqlite';

export interface PreviewPlatform extends Platform {
  deepLinks: FakeDeepLinks;
  files: BrowserFileSystem;
  lifecycle: FakeAppLifecycle;
  locale: FakeDeviceLocale;
  sqlite: PreviewSqliteStorage;
  widgets: FakeWidgetHost;
}

function createClock({ now }: PreviewOptions): Clock {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return now ? new FakeClock(now, timeZone) : { getEpochMilliseconds: Date.now, getTimeZone: () => timeZone };
}

export async function createPreviewPlatform(options: PreviewOptions): Promise<PreviewPlatform> {
  const isPersistent = options.scenario === null;
  const isDenied = (permission: string): boolean => options.deniedPermissions.includes(permission);
  const clock = createClock(options);
  const files = await BrowserFileSystem.open({ isPersistent });

  const calendars = new FakeCalendarReader(createDemoCalendars(getToday(clock), clock.getTimeZone()));
  calendars.promptAnswer = isDenied('calendar') ? 'denied' : 'granted';
  const notifications = new FakeNotificationScheduler(clock);
  notifications.permission = isDenied('notifications') ? 'denied' : 'granted';
  const lifecycle = new FakeAppLifecycle();
  document.addEventListener('visibilitychange', () =>
    lifecycle.setState(document.hidden ? 'background' : 'active'),
  );

  return {
    appVersion: '1.0.0',
    createUuid: () => crypto.randomUUID(),
    appSwitcher: new FakeAppSwitcher(),
    archive: new ZipJsArchive(files),
    authenticator: new FakeDeviceAuthenticator(),
    calendars,
    clock,
    deepLinks: new FakeDeepLinks(),
    documentPicker: createBrowserDocumentPicker(files),
    files,
    haptics: new FakeHaptics(),
    holidaySource: options.failures.includes('holidays')
      ? Object.assign(new FakeHolidaySource(), { shouldFail: true })
      : createBundledHolidaySource(async () => (await import('../assets/holidays.json')).default),
    lifecycle,
    loadChartView: loadPreviewChartView,
    locale: new FakeDeviceLocale(getPreviewPreferences(options.languageTag)),
    notifications,
    photoPicker: createBrowserPhotoPicker(files, { isCameraDenied: isDenied('camera') }),
    printer: new FakePrinter(files),
    shareSheet: addPrintDialog(createBrowserShareSheet(files), files),
    sqlite: new PreviewSqliteStorage(isPersistent),
    widgets: new FakeWidgetHost(),
  };
}
