import type { LocalDate } from '@/domain/dates/local-date';
import {
  createLocalTime,
  getTimeParts,
  joinDateTime,
  type LocalDateTime,
  type LocalTime,
  splitDateTime,
} from '@/domain/dates/local-time';

import { addDaysToDateTime, hasPassed, type ZonedTime } from './occurrences';

const DEFAULT_TIME: LocalTime = '09:00';

/** A future `fireAt` for a new reminder: the entry's own time where possible. */
export function suggestFireAt(
  entry: { startDate: LocalDate; time: LocalTime | null },
  now: ZonedTime,
): LocalDateTime {
  const { date: today, time: currentTime } = splitDateTime(now.localDateTime);
  const nextHour = getTimeParts(currentTime).hours + 1;
  const time = entry.time ?? DEFAULT_TIME;
  const candidate = joinDateTime(entry.startDate > today ? entry.startDate : today, time);
  if (!hasPassed(candidate, now)) return candidate;
  const isUntimedEntryOfToday = entry.time === null && entry.startDate === today;
  return isUntimedEntryOfToday && nextHour < 24
    ? joinDateTime(today, createLocalTime(nextHour, 0))
    : addDaysToDateTime(candidate, 1);
}
