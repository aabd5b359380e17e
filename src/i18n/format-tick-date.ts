import type { TickUnit } from '@/domain/charts/date-axis';
import type { LocalDate } from '@/domain/dates/local-date';
import { getYearMonth } from '@/domain/dates/year-month';

import type { Formatters } from './formatters';

/** A label on a chart's date axis: "Jan 21", "Jan 2027" or "2027". */
export function formatTickDate(format: Formatters, date: LocalDate, tickUnit: TickUnit): string {
  if (tickUnit === 'year') return date.slice(0, 4);
  return tickUnit === 'month'
    ? format.month(getYearMonth(date), 'shortWithYear')
    : format.date(date, 'monthDay');
}
