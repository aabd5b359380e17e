import { createTypeNameKey, type RecordType } from '@/domain/record-types/record-type';

import { insertRows } from './insert-rows';
import type { Database } from './schema';

const RECORD_TYPE_COLUMNS = [
  'id',
  'name',
  'kind',
  'unit',
  'markerKind',
  'color',
  'emoji',
  'sortOrder',
  'archivedAt',
  'createdAt',
  'updatedAt',
] as const;

/** Includes archived types. */
export function listRecordTypes(database: Database): Promise<RecordType[]> {
  return database
    .selectFrom('recordTypes')
    .select(RECORD_TYPE_COLUMNS)
    .orderBy('sortOrder')
    .orderBy('id')
    .execute();
}

export function getRecordType(database: Database, typeId: string): Promise<RecordType> {
  return database
    .selectFrom('recordTypes')
    .select(RECORD_TYPE_COLUMNS)
    .where('id', '=', typeId)
    .executeTakeFirstOrThrow(() => new Error(`No record type has id ${typeId}`));
}

export function insertRecordTypes(database: Database, recordTypes: readonly RecordType[]): Promise<void> {
  const rows = recordTypes.map((recordType) => ({
    ...recordType,
    nameKey: createTypeNameKey(recordType.name),
  }));
  return insertRows(database, 'recordTypes', rows);
}

export async function updateRecordType(
  database: Database,
  typeId: string,
  changes: Partial<RecordType>,
): Promise<void> {
  const nameKey = changes.name === undefined ? undefined : createTypeNameKey(changes.name);
  await database
    .updateTable('recordTypes')
    .set({ ...changes, nameKey })
    .where('id', '=', typeId)
    .execute();
}

export async function deleteRecordTypeRow(database: Database, typeId: string): Promise<void> {
  await database.deleteFrom('recordTypes').where('id', '=', typeId).execute();
}
