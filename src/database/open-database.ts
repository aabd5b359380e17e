import { sql } from 'kysely';

import type { SqliteStorage } from '@/platform/sqlite';

import { createDatabase } from './create-database';
import { migrateDatabase } from './migrations/migrate';
import type { Database } from './schema';
import { getSettings } from './settings-repository';

export interface OpenedDatabase {
  database: Database;
  /** True when this call created the schema. */
  isNewDatabase: boolean;
}

/** On failure the connection is closed and the file is unchanged. */
export async function openDatabase(storage: SqliteStorage): Promise<OpenedDatabase> {
  const database = createDatabase(await storage.openConnection());
  try {
    await sql`PRAGMA busy_timeout = 5000`.execute(database);
    await sql`PRAGMA foreign_keys = ON`.execute(database);
    const previousVersion = await migrateDatabase(database);
    await getSettings(database);
    // This writes to the file header, so it follows every check.
    await sql`PRAGMA journal_mode = WAL`.execute(database);
    return { database, isNewDatabase: previousVersion === 0 };
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
