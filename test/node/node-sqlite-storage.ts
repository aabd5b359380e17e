import { DatabaseSync } from 'node:sqlite';

import type { SqliteConnection, SqliteStorage, SqlValue } from '@/platform/sqlite';

/** Real SQLite through node:sqlite. */
export class NodeSqliteStorage implements SqliteStorage {
  /** Called before each statement. Throw from it to simulate a failure. */
  beforeStatement: (sql: string) => void = () => undefined;

  constructor(readonly filePath = ':memory:') {}

  async openConnection(): Promise<SqliteConnection> {
    // expo-sqlite leaves foreign keys off, unlike node:sqlite.
    const database = new DatabaseSync(this.filePath, { enableForeignKeyConstraints: false });
    return {
      getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => {
        this.beforeStatement(sql);
        // node:sqlite returns rows with a null prototype, and expo-sqlite returns plain objects.
        return Array.from(database.prepare(sql).all(...parameters), (row) => ({ ...row }) as Row);
      },
      closeAsync: async () => database.close(),
    };
  }

  /** Makes every INSERT, UPDATE and DELETE fail as on a full disk. */
  failWrites(): void {
    this.beforeStatement = (sql) => {
      if (/^(insert|update|delete)/i.test(sql)) throw new Error('database or disk is full');
    };
  }

  allowWrites(): void {
    this.beforeStatement = () => undefined;
  }
}
