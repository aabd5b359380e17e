import type { WeekStart } from '@/domain/dates/local-date';
import type { Timestamp } from '@/domain/dates/local-time';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface Settings {
  holidayCountry: string | null;
  holidayRegion: string | null;
  holidaysSyncedAt: Timestamp | null;
  /** True when the latest holiday sync failed and the cached holidays were kept. */
  holidaySyncFailed: boolean;
  /** Null follows the device. */
  weekStart: WeekStart | null;
  onboarded: boolean;
  theme: ThemePreference;
  showExpectedDates: boolean;
  lastBackupAt: Timestamp | null;
  appLockEnabled: boolean;
}
