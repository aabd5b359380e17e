import { msg, plural } from '@lingui/core/macro';

import type { Localization } from '@/i18n/localization';

import type { ReportLabels, ReportLocale } from './document/document-context';

function createReportLabels({ i18n, format }: Localization): ReportLabels {
  return {
    title: i18n._(msg`Pattern Calendar report`),
    calendar: i18n._(msg`Calendar`),
    entries: i18n._(msg`Entries`),
    photos: i18n._(msg`Photos`),
    daysLogged: i18n._(msg`Days with entries`),
    longestStreak: i18n._(msg`Longest streak`),
    averageInterval: i18n._(msg`Avg. interval`),
    latest: i18n._(msg`Latest`),
    average: i18n._(msg`Average`),
    minimum: i18n._(msg`Minimum`),
    maximum: i18n._(msg`Maximum`),
    sum: i18n._(msg`Sum`),
    dayOfWeek: i18n._(msg`Day of week`),
    timeOfDay: i18n._(msg`Time of day`),
    noEntries: i18n._(msg`No entries on these dates`),
    missingPhoto: i18n._(msg`Photo not found`),
    timesOfDay: {
      morning: i18n._(msg`Morning`),
      afternoon: i18n._(msg`Afternoon`),
      evening: i18n._(msg`Evening`),
      night: i18n._(msg`Night`),
    },
    frequencyTitles: {
      day: i18n._(msg`Entries per day`),
      week: i18n._(msg`Entries per week`),
      month: i18n._(msg`Entries per month`),
      year: i18n._(msg`Entries per year`),
    },
    trendTitles: {
      day: i18n._(msg`Daily average`),
      week: i18n._(msg`Weekly average`),
      month: i18n._(msg`Monthly average`),
      year: i18n._(msg`Yearly average`),
    },
    formatCreationDate: (creationDate) => {
      const date = format.date(creationDate, 'medium');
      return i18n._(msg`Created ${date}`);
    },
    formatDayCount: (dayCount) => i18n._(msg`${plural(dayCount, { one: '# day', other: '# days' })}`),
    formatDayShare: (dayCount, totalDayCount) => {
      const count = format.number(dayCount);
      const total = format.number(totalDayCount);
      return i18n._(msg`${count} of ${total}`);
    },
  };
}

export function createReportLocale(localization: Localization): ReportLocale {
  const { language, format, preferences } = localization;
  return {
    language,
    format,
    isRightToLeft: preferences.isRightToLeft,
    labels: createReportLabels(localization),
  };
}
