import { countEntriesByDate, countEntriesByMonth } from '@/database/analysis-queries';
import { calculateHeatmapDays, getHeatmapRange, type HeatmapDay } from '@/domain/analysis/heatmap';
import type { DateRange, LocalDate, WeekStart } from '@/domain/dates/local-date';
import { addMonths, getMonthRange, type YearMonth } from '@/domain/dates/year-month';
import type { ServiceContext } from '@/services/service-context';

export interface TypeMonthRequest {
  typeId: string;
  month: YearMonth;
  today: LocalDate;
  weekStart: WeekStart;
}

export interface TypeMonth {
  month: YearMonth;
  entryCount: number;
  previousEntryCount: number;
  heatmapRange: DateRange;
  heatmapDays: HeatmapDay[];
}

export async function loadTypeMonth(
  { database }: ServiceContext,
  { typeId, month, today, weekStart }: TypeMonthRequest,
): Promise<TypeMonth> {
  const previousMonth = addMonths(month, -1);
  const countsByMonth = await countEntriesByMonth(database, {
    typeId,
    range: { startDate: getMonthRange(previousMonth).startDate, endDate: getMonthRange(month).endDate },
  });
  const heatmapRange = getHeatmapRange(month, today, weekStart);
  const countsByDate = await countEntriesByDate(database, { typeId, range: heatmapRange });
  return {
    month,
    entryCount: countsByMonth.get(month) ?? 0,
    previousEntryCount: countsByMonth.get(previousMonth) ?? 0,
    heatmapRange,
    heatmapDays: calculateHeatmapDays(heatmapRange, countsByDate),
  };
}
