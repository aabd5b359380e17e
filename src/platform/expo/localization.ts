import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { I18nManager } from 'react-native';

import type { WeekStart } from '@/domain/dates/local-date';
import type { Clock } from '@/platform/clock';
import type { DeviceLocale } from '@/platform/device-locale';

/** expo-localization counts from Sunday = 1. A first weekday that the app does not offer becomes Monday. */
function toWeekStart(firstWeekday: Weekday | null): WeekStart {
  if (firstWeekday === Weekday.SUNDAY) return 0;
  return firstWeekday === Weekday.SATURDAY ? 6 : 1;
}

export const expoClock: Clock = {
  getEpochMilliseconds: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};

export const expoDeviceLocale: DeviceLocale = {
  getPreferences() {
    const locales = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode: locales[0].regionCode,
      // The Arabic separator U+066B maps to ".", which the app's Latin digits go with. Input accepts it too.
      decimalSeparator: locales[0].decimalSeparator === ',' ? ',' : '.',
      uses24HourClock: calendar.uses24hourClock ?? true,
      weekStart: toWeekStart(calendar.firstWeekday),
      isRightToLeft: I18nManager.isRTL,
    };
  },
};
