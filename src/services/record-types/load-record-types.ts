import { listRecordTypes } from '@/database/record-type-repository';
import { countEntriesOfEachType, listNewestEntries } from '@/database/type-entry-queries';
import type { Entry } from '@/domain/entries/entry';
import type { RecordType } from '@/domain/record-types/record-type';
import type { ServiceContext } from '@/services/service-context';

export function loadRecordTypes(context: ServiceContext): Promise<RecordType[]> {
  return listRecordTypes(context.database);
}

/** Keyed by type id. A type with no entries is absent. */
export function loadEntryCounts(context: ServiceContext): Promise<Record<string, number>> {
  return countEntriesOfEachType(context.database);
}

export function loadNewestEntries(context: ServiceContext, typeId: string, limit: number): Promise<Entry[]> {
  return listNewestEntries(context.database, typeId, limit);
}
