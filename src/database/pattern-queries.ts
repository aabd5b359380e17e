import { sql } from 'kysely';

import { addDays, type DateRange } from '@/domain/dates/local-date';
import { MAX_PERIOD_DAYS } from '@/domain/entries/entry';
import type { EntryGroup } from '@/domain/patterns/daily-series';

import type { Database } from './schema';

/** The entries that cover at least one day of `range`, grouped by type and dates. */
export function listEntryGroups(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<EntryGroup[]> {
  const groups = database
    .selectFrom('entries')
    .select([
      'typeId',
      'startDate',
      'endDate',
      sql<number>`count(*)`.as('entryCount'),
      sql<number>`total(valueThousandths)`.as('sumThousandths'),
    ])
    .groupBy(['startDate', 'endDate', 'typeId']);
  const earlierPeriods = groups
    .whereRef('endDate', '>', 'startDate')
    .where('startDate', '>', addDays(startDate, -MAX_PERIOD_DAYS))
    .where('startDate', '<', startDate)
    .where('endDate', '>=', startDate);
  return groups
    .where('startDate', '>=', startDate)
    .where('startDate', '<=', endDate)
    .unionAll(earlierPeriods)
    .execute();
}
