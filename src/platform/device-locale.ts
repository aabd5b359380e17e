import type { WeekStart } from '@/domain/dates/local-date';
import type { DecimalSeparator } from '@/domain/entries/parse-entry-value';

export interface LocalePreferences {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  regionCode: string | null;
  decimalSeparator: DecimalSeparator;
  uses24HourClock: boolean;
  weekStart: WeekStart;
  /** The direction in which the system lays out this app. */
  isRightToLeft: boolean;
}

export interface DeviceLocale {
  /** The result can change while the app runs. */
  getPreferences(): LocalePreferences;
}
