import type { DateRange } from '@/domain/dates/local-date';
import type { Holiday } from '@/domain/holidays/holiday';

import { insertRows } from './insert-rows';
import type { Database } from './schema';

export function listHolidaysInRange(
  database: Database,
  { startDate, endDate }: DateRange,
): Promise<Holiday[]> {
  return database
    .selectFrom('holidays')
    .selectAll()
    .where('date', '>=', startDate)
    .where('date', '<=', endDate)
    .orderBy('date')
    .orderBy('name')
    .execute();
}

export async function replaceHolidays(database: Database, holidays: readonly Holiday[]): Promise<void> {
  await database.deleteFrom('holidays').execute();
  await insertRows(database, 'holidays', holidays);
}
