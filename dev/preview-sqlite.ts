import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteStorage, SqlValue } from '@/platform/sqlite';

const DATABASE_NAME = 'pattern-calendar-preview.db';

/** expo-sqlite in the browser, with failures that the `fail` parameter switches on. */
export class PreviewSqliteStorage implements SqliteStorage {
  /** Statements that match it fail with `errorMessage`. */
  failingStatements: RegExp | null = null;
  errorMessage = 'database or disk is full';
  /** Run on each new connection. */
  setupSql = '';

  constructor(private readonly isPersistent: boolean) {}

  async openConnection(): ReturnType<SqliteStorage['openConnection']> {
    const database = await openDatabaseAsync(this.isPersistent ? DATABASE_NAME : ':memory:');
    if (this.setupSql) await database.execAsync(this.setupSql);
    return {
      getAllAsync: <Row>(sql: string, parameters: SqlValue[]) =>
        this.failingStatements?.test(sql)
          ? Promise.reject(new Error(this.errorMessage))
          : database.getAllAsync<Row>(sql, parameters),
      closeAsync: () => database.closeAsync(),
    };
  }

  /** A browser cannot move the file, so the preview deletes it. */
  async moveDatabaseFiles(): Promise<void> {
    this.failingStatements = null;
    this.setupSql = '';
    if (this.isPersistent) await deleteDatabaseAsync(DATABASE_NAME);
  }
}
