import type { LocalDate } from '@/domain/dates/local-date';
import {
  type LocalDateTime,
  splitDateTime,
  type Timestamp,
  toLocalDateTime,
} from '@/domain/dates/local-time';
import type { Clock } from '@/platform/clock';

export function getLocalNow(clock: Clock): LocalDateTime {
  return toLocalDateTime(clock.getEpochMilliseconds(), clock.getTimeZone());
}

export function getToday(clock: Clock): LocalDate {
  return splitDateTime(getLocalNow(clock)).date;
}

export function getTimestamp(clock: Clock): Timestamp {
  return new Date(clock.getEpochMilliseconds()).toISOString();
}
