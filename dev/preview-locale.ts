import type { LocalePreferences } from '@/platform/device-locale';

const SUNDAY_REGIONS = ['US', 'CA', 'BR', 'MX', 'JP', 'KR', 'TW', 'IN', 'ID', 'TH', 'SA'];
const SATURDAY_REGIONS = ['EG', 'IR', 'IQ', 'KW', 'QA'];

/** The preferences of a phone that is set to `languageTag`. */
export function getPreviewPreferences(languageTag: string): LocalePreferences {
  const { language, region = '' } = new Intl.Locale(languageTag).maximize();
  return {
    languageTags: [languageTag],
    regionCode: region,
    decimalSeparator: (1.5).toLocaleString(languageTag).includes(',') ? ',' : '.',
    uses24HourClock: !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
    weekStart: SUNDAY_REGIONS.includes(region) ? 0 : SATURDAY_REGIONS.includes(region) ? 6 : 1,
    isRightToLeft: language === 'ar',
  };
}
