import { createZonedTime, type ZonedTime } from '@/domain/reminders/occurrences';
import type { Clock } from '@/platform/clock';

export function getZonedNow(clock: Clock): ZonedTime {
  return createZonedTime(clock.getEpochMilliseconds(), clock.getTimeZone());
}
