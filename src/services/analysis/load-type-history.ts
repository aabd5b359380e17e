import { hasPhotos, listEntryDates } from '@/database/analysis-queries';
import type { IntervalSummary } from '@/domain/analysis/expected-date';
import { calculateIntervalSummary, predictNextDateRange } from '@/domain/analysis/intervals';
import { calculateStreaks, type Streaks } from '@/domain/analysis/streaks';
import type { DateRange, LocalDate } from '@/domain/dates/local-date';
import type { ServiceContext } from '@/services/service-context';

/** The figures that depend on no selected month. */
export interface TypeHistory {
  firstEntryDate: LocalDate;
  streaks: Streaks;
  intervals: IntervalSummary | null;
  predictionRange: DateRange | null;
  hasPhotos: boolean;
}

/** Null for a type without entries. */
export async function loadTypeHistory(
  { database }: ServiceContext,
  { typeId, today }: { typeId: string; today: LocalDate },
): Promise<TypeHistory | null> {
  const dates = await listEntryDates(database, typeId);
  const [firstEntryDate] = dates;
  if (!firstEntryDate) return null;
  return {
    firstEntryDate,
    streaks: calculateStreaks(dates, today),
    intervals: calculateIntervalSummary(dates, today),
    predictionRange: predictNextDateRange(dates, today),
    hasPhotos: await hasPhotos(database, typeId),
  };
}
