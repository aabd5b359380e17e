import { addDays } from '@/domain/dates/local-date';
import { type Entry, MAX_PERIOD_DAYS } from '@/domain/entries/entry';
import type { ReportRequest, ReportSize } from '@/domain/report/report-limits';

import { type EntryQuery, orderOldestFirst, selectEntries } from './entry-repository';
import type { Database } from './schema';

/** Entries of `typeIds` that cover at least one day of `range`. */
function selectReportEntries(database: Database, { typeIds, range }: ReportRequest): EntryQuery {
  return selectEntries(database)
    .where('typeId', 'in', typeIds)
    .where('startDate', '>', addDays(range.startDate, -MAX_PERIOD_DAYS))
    .where('startDate', '<=', range.endDate)
    .where('endDate', '>=', range.startDate);
}

export function countReportEntries(database: Database, request: ReportRequest): Promise<ReportSize> {
  return selectReportEntries(database, request)
    .clearSelect()
    .select(({ fn }) => [
      fn.countAll<number>().as('entryCount'),
      fn.count<number>('photoPath').as('photoCount'),
    ])
    .executeTakeFirstOrThrow();
}

/** Oldest first. */
export function listReportEntries(database: Database, request: ReportRequest): Promise<Entry[]> {
  return orderOldestFirst(selectReportEntries(database, request)).execute();
}
