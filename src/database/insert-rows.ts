import { CompiledQuery } from 'kysely';

import type { SqlValue } from '@/platform/sqlite';

import type { Database, Schema } from './schema';

const ROWS_PER_STATEMENT = 500;

/**
 * Inserts many rows per statement, because each statement is a native call. It bypasses Kysely's builder,
 * which allocates a syntax node per value. Every row must have the keys of the first row.
 */
export async function insertRows<Table extends keyof Schema>(
  database: Database,
  table: Table,
  rows: readonly Schema[Table][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(firstRow) as (keyof Schema[Table] & string)[];
  const prefix = `INSERT INTO ${table} (${columns.map((column) => `"${column}"`).join(',')}) VALUES `;
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;

  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    const parameters: SqlValue[] = [];
    for (const row of batch) {
      for (const column of columns) parameters.push(row[column] as SqlValue);
    }
    await database.executeQuery(
      CompiledQuery.raw(prefix + batch.map(() => rowPlaceholders).join(','), parameters),
    );
  }
}
