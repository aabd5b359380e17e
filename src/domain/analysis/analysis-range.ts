import { type DateRange, MAX_DATE, MIN_DATE } from '@/domain/dates/local-date';
import { addMonths, getMonthRange, type YearMonth } from '@/domain/dates/year-month';

export type RangeKind = 'month' | 'twelve-months' | 'all-time';

/** The twelve months that end with `lastMonth`, oldest first. */
export function listTwelveMonths(lastMonth: YearMonth): YearMonth[] {
  return Array.from({ length: 12 }, (_, index) => addMonths(lastMonth, index - 11));
}

export function getAnalysisRange(rangeKind: RangeKind, month: YearMonth): DateRange {
  switch (rangeKind) {
    case 'month':
      return getMonthRange(month);
    case 'twelve-months':
      return {
        startDate: getMonthRange(addMonths(month, -11)).startDate,
        endDate: getMonthRange(month).endDate,
      };
    case 'all-time':
      return { startDate: MIN_DATE, endDate: MAX_DATE };
  }
}
