import type { NotNull } from 'kysely';

import type { Database } from './schema';

export async function listReferencedPhotoPaths(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('entries')
    .select('photoPath')
    .where('photoPath', 'is not', null)
    .$narrowType<{ photoPath: NotNull }>()
    .execute();
  return rows.map(({ photoPath }) => photoPath);
}

export async function isPhotoReferenced(database: Database, photoPath: string): Promise<boolean> {
  const query = database.selectFrom('entries').select('id').where('photoPath', '=', photoPath);
  return (await query.executeTakeFirst()) !== undefined;
}
