import type { LocalDate } from '@/domain/dates/local-date';
import { getYearMonth, type YearMonth } from '@/domain/dates/year-month';

/**
 * The entry count of each of `months`. A month without entries is zero only from the type's first entry up to
 * `today`. Outside that span nothing was being recorded, so the count is null.
 */
export function listMonthlyCounts(
  months: readonly YearMonth[],
  entryCountsByMonth: ReadonlyMap<YearMonth, number>,
  { firstEntryDate, today }: { firstEntryDate: LocalDate | null; today: LocalDate },
): (number | null)[] {
  return months.map((month) => {
    const isRecorded =
      firstEntryDate !== null && month >= getYearMonth(firstEntryDate) && month <= getYearMonth(today);
    return entryCountsByMonth.get(month) ?? (isRecorded ? 0 : null);
  });
}
