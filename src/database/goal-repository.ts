import { sql } from 'kysely';

import type { DateRange } from '@/domain/dates/local-date';
import { fromThousandths, toThousandths } from '@/domain/entries/entry';
import type { Goal } from '@/domain/goals/goal';
import type { DailyTotal } from '@/domain/goals/goal-progress';

import { insertRows } from './insert-rows';
import type { Database } from './schema';

export async function listGoals(database: Database): Promise<Goal[]> {
  const rows = await database.selectFrom('goals').selectAll().orderBy('typeId').execute();
  return rows.map(({ targetThousandths, ...goal }) => ({
    ...goal,
    target: fromThousandths(targetThousandths),
  }));
}

export function insertGoals(database: Database, goals: readonly Goal[]): Promise<void> {
  const rows = goals.map(({ typeId, comparison, metric, target, interval }) => ({
    typeId,
    comparison,
    metric,
    targetThousandths: toThousandths(target),
    interval,
  }));
  return insertRows(database, 'goals', rows);
}

/** A null `goal` removes the type's goal. */
export async function replaceGoal(
  database: Database,
  typeId: string,
  goal: Omit<Goal, 'typeId'> | null,
): Promise<void> {
  await database.deleteFrom('goals').where('typeId', '=', typeId).execute();
  if (goal) await insertGoals(database, [{ ...goal, typeId }]);
}

/** One row per type and start date in `range` that has entries. */
export function listDailyTotals(
  database: Database,
  typeIds: readonly string[],
  range: DateRange,
): Promise<DailyTotal[]> {
  return database
    .selectFrom('entries')
    .select([
      'typeId',
      'startDate as date',
      sql<number>`count(*)`.as('entryCount'),
      sql<number>`total(valueThousandths)`.as('sumThousandths'),
    ])
    .where('typeId', 'in', typeIds)
    .where('startDate', '>=', range.startDate)
    .where('startDate', '<=', range.endDate)
    .groupBy(['typeId', 'startDate'])
    .execute();
}
