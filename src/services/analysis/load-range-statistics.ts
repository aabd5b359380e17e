import {
  countEntriesByWeekdayAndHour,
  type EntryFilter,
  findValueTotals,
  listTrendPoints,
} from '@/database/analysis-queries';
import { findLatestEntry } from '@/database/entry-repository';
import type { Database } from '@/database/schema';
import { calculateSum } from '@/domain/analysis/descriptive-statistics';
import { calculateDistribution, type Distribution } from '@/domain/analysis/distribution';
import { selectTrendResolution, type Trend } from '@/domain/analysis/trend';
import type { LocalDate, WeekStart } from '@/domain/dates/local-date';
import type { ServiceContext } from '@/services/service-context';

export interface RangeStatisticsRequest extends EntryFilter {
  today: LocalDate;
  weekStart: WeekStart;
}

export interface ValueStatistics {
  /** Null when every entry in the range is after `today`. */
  latest: { date: LocalDate; value: number } | null;
  average: number;
  minimum: number;
  maximum: number;
  sum: number;
  trend: Trend;
}

export interface RangeStatistics {
  entryCount: number;
  distribution: Distribution;
  /** Null for a count type, and for a range without entries. */
  values: ValueStatistics | null;
}

async function findLatestValue(
  database: Database,
  { typeId, range, today }: RangeStatisticsRequest,
): Promise<ValueStatistics['latest']> {
  const entry = await findLatestEntry(database, typeId, range.endDate < today ? range.endDate : today);
  if (!entry || entry.value === null || entry.startDate < range.startDate) return null;
  return { date: entry.startDate, value: entry.value };
}

async function loadValueStatistics(
  database: Database,
  request: RangeStatisticsRequest,
): Promise<ValueStatistics | null> {
  const totals = await findValueTotals(database, request);
  if (!totals) return null;

  const { startDate, endDate, dateCount, ...figures } = totals;
  const entryRange = { startDate, endDate };
  const resolution = selectTrendResolution(entryRange, dateCount);
  const points = await listTrendPoints(database, request, { resolution, weekStart: request.weekStart });
  return {
    ...figures,
    latest: await findLatestValue(database, request),
    trend: { resolution, entryRange, points },
  };
}

export async function loadRangeStatistics(
  { database }: ServiceContext,
  request: RangeStatisticsRequest,
): Promise<RangeStatistics> {
  const rows = await countEntriesByWeekdayAndHour(database, request);
  const distribution = calculateDistribution(rows, request.weekStart);
  return {
    entryCount: calculateSum(distribution.weekdayCounts),
    distribution,
    values: await loadValueStatistics(database, request),
  };
}
