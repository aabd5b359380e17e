import {
  formatTwoDigits,
  fromEpochDay,
  type LocalDate,
  MILLISECONDS_PER_DAY,
  toEpochDay,
} from './local-date';

/** Wall-clock time as ASCII `HH:mm`. */
export type LocalTime = string;

/** Wall-clock date and time as ASCII `YYYY-MM-DDTHH:mm`. */
export type LocalDateTime = string;

/** An instant as ISO 8601 in UTC, as from `Date.toISOString`. */
export type Timestamp = string;

export const MILLISECONDS_PER_MINUTE = 60_000;

export function isLocalTime(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function createLocalTime(hours: number, minutes: number): LocalTime {
  return `${formatTwoDigits(hours)}:${formatTwoDigits(minutes)}`;
}

export function getTimeParts(time: LocalTime): { hours: number; minutes: number } {
  return { hours: Number(time.slice(0, 2)), minutes: Number(time.slice(3, 5)) };
}

export function joinDateTime(date: LocalDate, time: LocalTime): LocalDateTime {
  return `${date}T${time}`;
}

export function splitDateTime(dateTime: LocalDateTime): { date: LocalDate; time: LocalTime } {
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11, 16) };
}

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formattersByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      calendar: 'gregory',
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

/** Goes through Intl because Hermes's Date keeps the previous time zone until the runtime restarts. */
export function toLocalDateTime(epochMilliseconds: number, timeZone: string): LocalDateTime {
  const [month, day, year, hours, minutes] =
    getZoneFormatter(timeZone).format(epochMilliseconds).match(/\d+/g) ?? [];
  // Some ICU versions print midnight as hour 24.
  return joinDateTime(`${year}-${month}-${day}`, createLocalTime(Number(hours) % 24, Number(minutes)));
}

/** The instant at which a UTC clock shows `dateTime`. */
export function toUtcMilliseconds(dateTime: LocalDateTime): number {
  const { date, time } = splitDateTime(dateTime);
  const { hours, minutes } = getTimeParts(time);
  return toEpochDay(date) * MILLISECONDS_PER_DAY + (hours * 60 + minutes) * MILLISECONDS_PER_MINUTE;
}

export function toUtcDate(epochMilliseconds: number): LocalDate {
  return fromEpochDay(Math.floor(epochMilliseconds / MILLISECONDS_PER_DAY));
}

/**
 * The instant at which clocks in `timeZone` show `dateTime`. A repeated time gives its first occurrence,
 * and a skipped time moves forward by the length of the gap.
 */
export function toEpochMilliseconds(dateTime: LocalDateTime, timeZone: string): number {
  const utcMilliseconds = toUtcMilliseconds(dateTime);
  const applyOffsetAt = (instant: number): number =>
    utcMilliseconds - (toUtcMilliseconds(toLocalDateTime(instant, timeZone)) - instant);
  const withEarlierOffset = applyOffsetAt(utcMilliseconds - MILLISECONDS_PER_DAY);
  if (toLocalDateTime(withEarlierOffset, timeZone) === dateTime) return withEarlierOffset;
  const withLaterOffset = applyOffsetAt(utcMilliseconds + MILLISECONDS_PER_DAY);
  return toLocalDateTime(withLaterOffset, timeZone) === dateTime ? withLaterOffset : withEarlierOffset;
}
