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
