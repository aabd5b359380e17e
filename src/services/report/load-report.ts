import { listRecordTypes } from '@/database/record-type-repository';
import { countReportEntries, listReportEntries } from '@/database/report-queries';
import { calculateIntervalSummary } from '@/domain/analysis/intervals';
import { calculateStreaks } from '@/domain/analysis/streaks';
import { layoutMonth, type MonthLayout } from '@/domain/calendar/month-layout';
import { groupBy } from '@/domain/collections/group-by';
import type { DateRange, LocalDate, WeekStart } from '@/domain/dates/local-date';
import { addMonths, getYearMonth, type YearMonth } from '@/domain/dates/year-month';
import type { Entry } from '@/domain/entries/entry';
import type { RecordType } from '@/domain/record-types/record-type';
import {
  countCoveredDays,
  countEntriesByBucket,
  type DateBuckets,
  splitIntoBuckets,
} from '@/domain/report/entry-frequency';
import {
  findExceededLimit,
  ReportLimitError,
  type ReportRequest,
  type ReportSize,
} from '@/domain/report/report-limits';
import { loadRangeStatistics, type RangeStatistics } from '@/services/analysis/load-range-statistics';
import { getToday } from '@/services/current-time';
import type { ServiceContext } from '@/services/service-context';

export interface TypeSummary extends RangeStatistics {
  recordType: RecordType;
  coveredDayCount: number;
  longestStreakDays: number;
  averageIntervalDays: number | null;
  /** One count for each of the report's buckets. */
  bucketCounts: number[];
}

export interface Report {
  range: DateRange;
  today: LocalDate;
  weekStart: WeekStart;
  buckets: DateBuckets;
  /** One for each chosen type that has entries, in display order. */
  summaries: TypeSummary[];
  typesWithoutEntries: RecordType[];
  months: MonthLayout[];
  /** Oldest first, including periods that start before `range`. */
  entries: Entry[];
}

export function loadReportSize(context: ServiceContext, request: ReportRequest): Promise<ReportSize> {
  return countReportEntries(context.database, request);
}

/** The entries that cover each month of `range`. */
function groupByMonth(entries: readonly Entry[], range: DateRange): Map<YearMonth, Entry[]> {
  const entriesByMonth = new Map<YearMonth, Entry[]>();
  const endMonth = getYearMonth(range.endDate);
  for (let month = getYearMonth(range.startDate); month <= endMonth; month = addMonths(month, 1)) {
    entriesByMonth.set(month, []);
  }
  for (const entry of entries) {
    const entryEndMonth = getYearMonth(entry.endDate);
    for (let month = getYearMonth(entry.startDate); month <= entryEndMonth; month = addMonths(month, 1)) {
      entriesByMonth.get(month)?.push(entry);
    }
  }
  return entriesByMonth;
}

/** Throws ReportLimitError before it loads the entries of a report that is too large. */
export async function loadReport(
  context: ServiceContext,
  request: ReportRequest,
  weekStart: WeekStart,
): Promise<Report> {
  const exceededLimit = findExceededLimit(request, await loadReportSize(context, request));
  if (exceededLimit) throw new ReportLimitError(exceededLimit);

  const { range, typeIds } = request;
  const today = getToday(context.platform.clock);
  const recordTypes = (await listRecordTypes(context.database)).filter(({ id }) => typeIds.includes(id));
  const entries = await listReportEntries(context.database, request);
  const entriesByTypeId = groupBy(entries, (entry) => entry.typeId);
  const buckets = splitIntoBuckets(range);

  const summarizeType = async (recordType: RecordType): Promise<TypeSummary> => {
    const typeEntries = entriesByTypeId.get(recordType.id) ?? [];
    const dates = [...new Set(typeEntries.map((entry) => entry.startDate))].filter(
      (date) => date >= range.startDate,
    );
    return {
      ...(await loadRangeStatistics(context, { typeId: recordType.id, range, today, weekStart })),
      recordType,
      coveredDayCount: countCoveredDays(typeEntries, range),
      longestStreakDays: calculateStreaks(dates, today).longestStreakDays,
      averageIntervalDays: calculateIntervalSummary(dates, today)?.averageIntervalDays ?? null,
      bucketCounts: countEntriesByBucket(typeEntries, buckets),
    };
  };

  const summaries = await Promise.all(
    recordTypes.filter(({ id }) => entriesByTypeId.has(id)).map(summarizeType),
  );
  const typesWithoutEntries = recordTypes.filter(({ id }) => !entriesByTypeId.has(id));
  const months = Array.from(groupByMonth(entries, range), ([yearMonth, monthEntries]) =>
    layoutMonth(yearMonth, weekStart, { recordTypes, entries: monthEntries, events: [], holidays: [] }),
  );
  return { range, today, weekStart, buckets, summaries, typesWithoutEntries, months, entries };
}
