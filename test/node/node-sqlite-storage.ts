import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { fileURLToPath } from 'node:url';

import type { SqliteConnection, SqliteStorage, SqlValue } from '@/platform/sqlite';

/** Real SQLite through node:sqlite. */
export class NodeSqliteStorage implements SqliteStorage {
  /** Called before each statement. Throw from it to simulate a failure. */
  beforeStatement: (sql: string) => void = () => undefined;

  /** A database file needs a directory of its own, as on the phone. */
  constructor(readonly filePath = ':memory:') {}

  async openConnection(): Promise<SqliteConnection> {
    mkdirSync(dirname(this.filePath), { recursive: true });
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

  async moveDatabaseFiles(destinationDirectory: string): Promise<void> {
    if (this.filePath === ':memory:') throw new Error('An in-memory database has no files to move');
    if (existsSync(this.filePath)) renameSync(dirname(this.filePath), fileURLToPath(destinationDirectory));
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
