import { listDateSpans, listRecentDatesByType } from '@/database/cycle-queries';
import { createCycle, type Cycle, isActiveCycle } from '@/domain/analysis/cycle';
import { RECENT_DATE_COUNT, selectRecentIntervals } from '@/domain/analysis/recent-intervals';
import type { LocalDate } from '@/domain/dates/local-date';
import { getToday } from '@/services/current-time';
import type { ServiceContext } from '@/services/service-context';

export interface ExpectedDate {
  typeId: string;
  date: LocalDate;
}

/** The types with a regular cycle. Older entries are counted only for those, which by definition have few. */
export async function loadCycles({ database, platform }: ServiceContext): Promise<Cycle[]> {
  const today = getToday(platform.clock);
  const recentDates = await listRecentDatesByType(database, today, RECENT_DATE_COUNT);
  const regularTypes = recentDates.flatMap(({ typeId, dates }) => {
    const recent = selectRecentIntervals(dates);
    return recent && isActiveCycle(recent, today) ? [{ typeId, recent }] : [];
  });
  if (regularTypes.length === 0) return [];

  const typeIds = regularTypes.map(({ typeId }) => typeId);
  const spans = await listDateSpans(database, typeIds, today);
  return regularTypes.flatMap(({ typeId, recent }) => {
    const history = spans.find((span) => span.typeId === typeId);
    // A write between the two queries can have deleted the entries.
    return history && history.dateCount > 1 ? [createCycle(typeId, recent, history)] : [];
  });
}

/** One date per type with a regular cycle. It is in the past when the type is overdue. */
export async function loadExpectedDates(context: ServiceContext): Promise<ExpectedDate[]> {
  return (await loadCycles(context)).map(({ typeId, expectedDate }) => ({ typeId, date: expectedDate }));
}
