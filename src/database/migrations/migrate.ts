import { sql } from 'kysely';

import type { Database } from '@/database/schema';

import { INITIAL_SCHEMA } from './001-initial-schema';

type Migration = readonly string[];

/** The migration at index N takes the schema from version N to N + 1. Append only: released ones never change. */
const MIGRATIONS: readonly Migration[] = [INITIAL_SCHEMA];

export class NewerDatabaseError extends Error {
  constructor(fileVersion: number, supportedVersion: number) {
    super(`Database user_version ${fileVersion} is greater than the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** Applies every pending migration in one transaction, and returns the version that the file had before. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(database);
  const fileVersion = rows[0]?.user_version ?? 0;
  if (fileVersion > migrations.length) throw new NewerDatabaseError(fileVersion, migrations.length);
  if (fileVersion < migrations.length) {
    await database.transaction().execute(async (transaction) => {
      for (const statement of migrations.slice(fileVersion).flat())
        await sql.raw(statement).execute(transaction);
      await sql`PRAGMA user_version = ${sql.lit(migrations.length)}`.execute(transaction);
    });
  }
  return fileVersion;
}
