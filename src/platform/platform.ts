import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { DeepLinks } from './deep-links';
import type { DeviceLocale } from './device-locale';
import type { Haptics } from './haptics';
import type { SqliteStorage } from './sqlite';

/** Every device capability that the app uses. An entry point creates one and passes it in. */
export interface Platform {
  appVersion: string;
  createUuid(): string;
  clock: Clock;
  deepLinks: DeepLinks;
  haptics: Haptics;
  lifecycle: AppLifecycle;
  locale: DeviceLocale;
  sqlite: SqliteStorage;
}
