import {
  type DatabaseConnection,
  type Driver,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import type { SqliteConnection, SqlValue } from '@/platform/sqlite';

import type { Database, Schema } from './schema';

function createDriver(sqlite: SqliteConnection): Driver {
  const connection: DatabaseConnection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: await sqlite.getAllAsync(sql, parameters as SqlValue[]),
    }),
    streamQuery: () => {
      throw new Error('SqliteConnection does not support streamQuery');
    },
  };
  const executeStatement = async (statement: string): Promise<void> => {
    await sqlite.getAllAsync(statement, []);
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: () => executeStatement('BEGIN IMMEDIATE'),
    commitTransaction: () => executeStatement('COMMIT'),
    // After a full disk or an I/O error SQLite has already rolled back. ROLLBACK then fails, and would hide the cause.
    rollbackTransaction: () => executeStatement('ROLLBACK').catch(() => undefined),
    destroy: () => sqlite.closeAsync(),
  };
}

/** Kysely serializes access to the one connection, so no unrelated query can join a transaction. */
export function createDatabase(sqlite: SqliteConnection): Database {
  return new Kysely<Schema>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(sqlite),
      createIntrospector: (database) => new SqliteIntrospector(database),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
