import { type Expression, sql, type SqlBool } from 'kysely';

import type { Entry } from '@/domain/entries/entry';

import { orderNewestFirst, selectEntries } from './entry-repository';
import type { Database } from './schema';

export interface TermFilter {
  /** A search key. */
  term: string;
  /** The types whose name contains `term`. */
  typeIds: readonly string[];
}

// instr() matches substrings, so scripts without spaces need no tokenizer, and % and _ are ordinary characters.
function createMatchCondition(filters: readonly TermFilter[]): Expression<SqlBool> {
  const conditions = filters.map(
    ({ term, typeIds }) => sql`(typeId IN (${sql.join(typeIds)}) OR instr(memoSearchKey, ${term}) > 0)`,
  );
  return sql<SqlBool>`${sql.join(conditions, sql` AND `)}`;
}

export async function countMatchingEntries(
  database: Database,
  filters: readonly TermFilter[],
): Promise<number> {
  const { entryCount } = await database
    .selectFrom('entries')
    .select(({ fn }) => fn.countAll<number>().as('entryCount'))
    .where(createMatchCondition(filters))
    .executeTakeFirstOrThrow();
  return entryCount;
}

/** Newest first. */
export function listMatchingEntries(
  database: Database,
  filters: readonly TermFilter[],
  page: { offset: number; limit: number },
): Promise<Entry[]> {
  const query = selectEntries(database).where(createMatchCondition(filters));
  return orderNewestFirst(query).limit(page.limit).offset(page.offset).execute();
}
