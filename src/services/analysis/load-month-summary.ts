import { countEntriesByTypeId } from '@/database/analysis-queries';
import { listRecordTypes } from '@/database/record-type-repository';
import { calculateMonthSummary, type MonthSummary } from '@/domain/analysis/month-summary';
import { getMonthRange, type YearMonth } from '@/domain/dates/year-month';
import type { ServiceContext } from '@/services/service-context';

export async function loadMonthSummary(
  { database }: ServiceContext,
  month: YearMonth,
): Promise<MonthSummary> {
  return calculateMonthSummary(
    await listRecordTypes(database),
    await countEntriesByTypeId(database, getMonthRange(month)),
  );
}
