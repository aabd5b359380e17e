import type { AppLifecycle } from './app-lifecycle';
import type { AppSwitcher } from './app-switcher';
import type { Archive } from './archive';
import type { CalendarReader } from './calendar-reader';
import type { ChartViewLoader } from './chart-view';
import type { Clock } from './clock';
import type { DeepLinks } from './deep-links';
import type { DeviceAuthenticator } from './device-authenticator';
import type { DeviceLocale } from './device-locale';
import type { DocumentPicker } from './document-picker';
import type { FileSystem } from './file-system';
import type { Haptics } from './haptics';
import type { HolidaySource } from './holiday-source';
import type { NotificationScheduler } from './notification-scheduler';
import type { PhotoPicker } from './photo-picker';
import type { Printer } from './printer';
import type { ShareSheet } from './share-sheet';
import type { SqliteStorage } from './sqlite';
import type { WidgetHost } from './widget-host';

/** Every device capability that the app uses. An entry point creates one and passes it in. */
export interface Platform {
  appVersion: string;
  createUuid(): string;
  appSwitcher: AppSwitcher;
  archive: Archive;
  authenticator: DeviceAuthenticator;
  calendars: CalendarReader;
  clock: Clock;
  deepLinks: DeepLinks;
  documentPicker: DocumentPicker;
  files: FileSystem;
  haptics: Haptics;
  holidaySource: HolidaySource;
  lifecycle: AppLifecycle;
  loadChartView: ChartViewLoader;
  locale: DeviceLocale;
  notifications: NotificationScheduler;
  photoPicker: PhotoPicker;
  printer: Printer;
  shareSheet: ShareSheet;
  sqlite: SqliteStorage;
  widgets: WidgetHost;
}
