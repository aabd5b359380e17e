import type { LocalDate } from '@/domain/dates/local-date';

/** The prefix of the ascending `dates` that is on or before `today`. */
export function selectPastDates(dates: readonly LocalDate[], today: LocalDate): LocalDate[] {
  return dates.slice(0, dates.findLastIndex((date) => date <= today) + 1);
}
