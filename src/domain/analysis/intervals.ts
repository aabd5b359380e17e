import type { LocalDate } from '@/domain/dates/local-date';

import { type IntervalSummary, summarizeDateSpan } from './expected-date';
import { selectPastDates } from './past-dates';

export { predictNextDateRange } from './prediction-range';

/** `dates` are distinct and ascending. Returns null when fewer than two are on or before `today`. */
export function calculateIntervalSummary(
  dates: readonly LocalDate[],
  today: LocalDate,
): IntervalSummary | null {
  const pastDates = selectPastDates(dates, today);
  const startDate = pastDates[0];
  const endDate = pastDates.at(-1);
  if (!startDate || !endDate || startDate === endDate) return null;
  return summarizeDateSpan({ startDate, endDate, dateCount: pastDates.length });
}
