import type { Database } from './schema';

/** Resolves to the `photoPath` that the entry had. */
export async function deleteEntryRow(database: Database, entryId: string): Promise<string | null> {
  const query = database.deleteFrom('entries').where('id', '=', entryId).returning('photoPath');
  return (await query.executeTakeFirst())?.photoPath ?? null;
}
