import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  type LocalDate,
  MILLISECONDS_PER_DAY,
} from '@/domain/dates/local-date';
import {
  joinDateTime,
  type LocalDateTime,
  type LocalTime,
  splitDateTime,
  toEpochMilliseconds,
  toLocalDateTime,
  toUtcMilliseconds,
} from '@/domain/dates/local-time';

import type { ReminderSchedule } from './reminder';

export const REPEAT_INTERVAL_DAYS = { daily: 1, weekly: DAYS_PER_WEEK } as const;

/** An instant with its wall-clock reading in one time zone. */
export interface ZonedTime {
  epochMilliseconds: number;
  timeZone: string;
  localDateTime: LocalDateTime;
}

export function createZonedTime(epochMilliseconds: number, timeZone: string): ZonedTime {
  return { epochMilliseconds, timeZone, localDateTime: toLocalDateTime(epochMilliseconds, timeZone) };
}

export function addDaysToDateTime(dateTime: LocalDateTime, dayCount: number): LocalDateTime {
  const { date, time } = splitDateTime(dateTime);
  return joinDateTime(addDays(date, dayCount), time);
}

export function compareOccurrences(
  a: { occurrence: LocalDateTime },
  b: { occurrence: LocalDateTime },
): number {
  return Number(a.occurrence > b.occurrence) - Number(a.occurrence < b.occurrence);
}

export function hasPassed(dateTime: LocalDateTime, now: ZonedTime): boolean {
  // Wall-clock order differs from real order only next to a DST change, and a zone conversion is slow on Hermes.
  const isSameDate = splitDateTime(dateTime).date === splitDateTime(now.localDateTime).date;
  return isSameDate
    ? toEpochMilliseconds(dateTime, now.timeZone) <= now.epochMilliseconds
    : dateTime < now.localDateTime;
}

/** The first occurrence after `now`. Null when a one-time reminder has passed. */
export function findNextOccurrence(
  { fireAt, repeat }: ReminderSchedule,
  now: ZonedTime,
): LocalDateTime | null {
  if (!hasPassed(fireAt, now)) return fireAt;
  if (repeat === 'none') return null;
  const intervalDays = REPEAT_INTERVAL_DAYS[repeat];
  const elapsedDays = countDaysBetween(splitDateTime(fireAt).date, splitDateTime(now.localDateTime).date);
  const candidate = addDaysToDateTime(fireAt, Math.ceil(elapsedDays / intervalDays) * intervalDays);
  return hasPassed(candidate, now) ? addDaysToDateTime(candidate, intervalDays) : candidate;
}

/**
 * The date of the occurrence at `time` that is nearest to `deliveredAt`. A delivery can be late, or after a
 * time zone change early, and so fall on the other side of midnight.
 */
export function findOccurrenceDate(time: LocalTime, deliveredAt: LocalDateTime): LocalDate {
  const { date } = splitDateTime(deliveredAt);
  const delay = toUtcMilliseconds(deliveredAt) - toUtcMilliseconds(joinDateTime(date, time));
  return addDays(date, Math.round(delay / MILLISECONDS_PER_DAY));
}
