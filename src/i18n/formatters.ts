import {
  addDays,
  type DateRange,
  type LocalDate,
  MILLISECONDS_PER_DAY,
  toEpochDay,
  type Weekday,
} from '@/domain/dates/local-date';
import { joinDateTime, type LocalTime, toUtcMilliseconds } from '@/domain/dates/local-time';
import type { YearMonth } from '@/domain/dates/year-month';
import { MAX_VALUE_DECIMALS } from '@/domain/entries/entry';
import type { LocalePreferences } from '@/platform/device-locale';

const DATE_STYLES = {
  /** Jan 21 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Jan 21, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Thu, Jan 21 */
  shortWeekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Thu, Jan 21, 2027 */
  shortWeekdayMedium: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  /** Thursday, Jan 21 */
  weekdayMonthDay: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Thursday, January 21, 2027 */
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  /** January */
  long: { month: 'long' },
  /** Jan */
  short: { month: 'short' },
  /** January 2027 */
  longWithYear: { year: 'numeric', month: 'long' },
  /** Jan 2027 */
  shortWithYear: { year: 'numeric', month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
export type MonthStyle = keyof typeof MONTH_STYLES;

/** Called as `format.date(...)`. */
export interface Formatters {
  date(date: LocalDate, style: DateStyle): string;
  /** "Thu, Jan 21", with the year when it differs from the year of `today`. */
  nearbyDate(date: LocalDate, today: LocalDate): string;
  dateRange(range: DateRange, style: DateStyle): string;
  month(yearMonth: YearMonth, style: MonthStyle): string;
  weekday(weekday: Weekday, width: 'long' | 'short' | 'narrow'): string;
  time(time: LocalTime): string;
  number(value: number, maxDecimals?: number): string;
  /** "65 kg" */
  quantity(value: number, unit: string | null): string;
  /** `ratio` is from 0 to 1. */
  percent(ratio: number): string;
}

const REFERENCE_SUNDAY = '2023-01-01';

/** Constructing an Intl formatter is slow on Android, so each is built once, on first use. */
function createCache<Value>(): (key: string, create: () => Value) => Value {
  const values = new Map<string, Value>();
  return (key, create) => {
    const value = values.get(key) ?? create();
    values.set(key, value);
    return value;
  };
}

export function createFormatters(intlLocale: string, preferences: LocalePreferences): Formatters {
  const getDateFormat = createCache<Intl.DateTimeFormat>();
  const getNumberFormat = createCache<Intl.NumberFormat>();

  const formatInstant = (
    key: string,
    options: Intl.DateTimeFormatOptions,
    epochMilliseconds: number,
  ): string =>
    getDateFormat(
      key,
      () => new Intl.DateTimeFormat(intlLocale, { ...options, calendar: 'gregory', timeZone: 'UTC' }),
    ).format(epochMilliseconds);
  const formatDay = (key: string, options: Intl.DateTimeFormatOptions, date: LocalDate): string =>
    formatInstant(key, options, toEpochDay(date) * MILLISECONDS_PER_DAY);
  const formatDate = (date: LocalDate, style: DateStyle): string =>
    formatDay(style, DATE_STYLES[style], date);

  // The device's decimal separator can differ from its language's. Displayed numbers must match typed ones.
  const usesDeviceSeparator = new Intl.NumberFormat(intlLocale)
    .format(1.5)
    .includes(preferences.decimalSeparator);
  const numberLocale = usesDeviceSeparator
    ? intlLocale
    : { '.': 'en', ',': 'de' }[preferences.decimalSeparator];
  const formatNumber = (value: number, maxDecimals = MAX_VALUE_DECIMALS): string => {
    const numberFormat = getNumberFormat(
      `${maxDecimals}`,
      () => new Intl.NumberFormat(numberLocale, { maximumFractionDigits: maxDecimals }),
    );
    // Intl prints a negative value that rounds to zero as "-0".
    return numberFormat.format(Math.abs(value) * 10 ** maxDecimals < 0.5 ? 0 : value);
  };

  const timeOptions: Intl.DateTimeFormatOptions = preferences.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  return {
    date: formatDate,
    nearbyDate: (date, today) =>
      formatDate(
        date,
        date.slice(0, 4) === today.slice(0, 4) ? 'shortWeekdayMonthDay' : 'shortWeekdayMedium',
      ),
    dateRange: ({ startDate, endDate }, style) =>
      startDate === endDate
        ? formatDate(startDate, style)
        : `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`,
    month: (yearMonth, style) => formatDay(`month ${style}`, MONTH_STYLES[style], `${yearMonth}-01`),
    weekday: (weekday, width) =>
      formatDay(`weekday ${width}`, { weekday: width }, addDays(REFERENCE_SUNDAY, weekday)),
    time: (time) =>
      formatInstant('time', timeOptions, toUtcMilliseconds(joinDateTime(REFERENCE_SUNDAY, time))),
    number: formatNumber,
    quantity: (value, unit) => (unit ? `${formatNumber(value)} ${unit}` : formatNumber(value)),
    percent: (ratio) =>
      getNumberFormat('percent', () => new Intl.NumberFormat(numberLocale, { style: 'percent' })).format(
        ratio,
      ),
  };
}
