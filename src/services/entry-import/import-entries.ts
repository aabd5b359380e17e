import { listEntryContents } from '@/database/entry-content-queries';
import { insertEntries } from '@/database/entry-repository';
import { insertRecordTypes, listRecordTypes } from '@/database/record-type-repository';
import type { Database } from '@/database/schema';
import type { Timestamp } from '@/domain/dates/local-time';
import type { Entry } from '@/domain/entries/entry';
import type { ParsedImport } from '@/domain/import/parsed-import';
import {
  type ImportPlan,
  planImport,
  type PlannedType,
  resolveTypeTargets,
} from '@/domain/import/plan-import';
import type { RecordType } from '@/domain/record-types/record-type';
import { commitWrite } from '@/services/commit-write';
import { getTimestamp } from '@/services/current-time';
import type { ServiceContext } from '@/services/service-context';

export interface ImportControl {
  /** Aborting rolls the whole import back. */
  signal?: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress?: (fraction: number) => void;
}

const ENTRIES_PER_BATCH = 2000;

async function createPlan(
  database: Database,
  parsedImport: ParsedImport,
  recordTypes: readonly RecordType[],
): Promise<ImportPlan> {
  const targets = resolveTypeTargets(parsedImport.types, recordTypes);
  const mergedTypeIds = targets.flatMap(({ existingType }) => existingType?.id ?? []);
  return planImport(parsedImport, targets, await listEntryContents(database, mergedTypeIds));
}

/** What `commitImport` would add. It writes nothing. */
export async function previewImport(
  { database }: ServiceContext,
  parsedImport: ParsedImport,
): Promise<ImportPlan> {
  return createPlan(database, parsedImport, await listRecordTypes(database));
}

function createRecordType(
  { name, color, source }: PlannedType,
  { id, sortOrder }: Pick<RecordType, 'id' | 'sortOrder'>,
  timestamp: Timestamp,
): RecordType {
  return {
    id,
    name,
    kind: source.kind,
    unit: source.unit,
    markerKind: 'color',
    color,
    emoji: null,
    sortOrder,
    archivedAt: source.isArchived ? timestamp : null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Adds the new types and entries in one transaction. It plans again there, because data can change after a preview. */
export function commitImport(
  context: ServiceContext,
  parsedImport: ParsedImport,
  { signal, onProgress }: ImportControl = {},
): Promise<ImportPlan> {
  const { platform } = context;
  const timestamp = getTimestamp(platform.clock);
  return commitWrite(context, async (transaction) => {
    const recordTypes = await listRecordTypes(transaction);
    const plan = await createPlan(transaction, parsedImport, recordTypes);
    let sortOrder = recordTypes.at(-1)?.sortOrder ?? -1;
    let insertedCount = 0;

    for (const plannedType of plan.types) {
      const typeId = plannedType.existingType?.id ?? platform.createUuid();
      if (!plannedType.existingType) {
        sortOrder += 1;
        await insertRecordTypes(transaction, [
          createRecordType(plannedType, { id: typeId, sortOrder }, timestamp),
        ]);
      }
      for (let offset = 0; offset < plannedType.newEntries.length; offset += ENTRIES_PER_BATCH) {
        const batch = plannedType.newEntries
          .slice(offset, offset + ENTRIES_PER_BATCH)
          .map(({ startDate, endDate, time, value, memo }): Entry => ({
            id: platform.createUuid(),
            typeId,
            startDate,
            endDate,
            time,
            value,
            memo,
            photoPath: null,
            createdAt: timestamp,
            updatedAt: timestamp,
          }));
        await insertEntries(transaction, batch);
        if (signal?.aborted) throw new Error('The import was aborted');
        insertedCount += batch.length;
        onProgress?.(insertedCount / plan.newEntryCount);
      }
    }
    return plan;
  });
}
