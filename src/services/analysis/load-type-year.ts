import {
  countEntriesByMonth,
  countEntriesByWeekdayAndHour,
  findFirstEntryDate,
} from '@/database/analysis-queries';
import { getAnalysisRange, listTwelveMonths } from '@/domain/analysis/analysis-range';
import { calculateDistribution, type Distribution } from '@/domain/analysis/distribution';
import { listMonthlyCounts } from '@/domain/analysis/monthly-counts';
import type { ServiceContext } from '@/services/service-context';

import type { TypeMonthRequest } from './load-type-month';

/** One type's side of a comparison: the twelve months that end with the requested month. */
export interface TypeYear {
  /** Oldest first. Null for a month in which the type was not being recorded. */
  monthlyCounts: (number | null)[];
  distribution: Distribution;
}

export async function loadTypeYear(
  { database }: ServiceContext,
  { typeId, month, today, weekStart }: TypeMonthRequest,
): Promise<TypeYear> {
  const filter = { typeId, range: getAnalysisRange('twelve-months', month) };
  const countsByMonth = await countEntriesByMonth(database, filter);
  const firstEntryDate = await findFirstEntryDate(database, typeId);
  return {
    monthlyCounts: listMonthlyCounts(listTwelveMonths(month), countsByMonth, { firstEntryDate, today }),
    distribution: calculateDistribution(await countEntriesByWeekdayAndHour(database, filter), weekStart),
  };
}
