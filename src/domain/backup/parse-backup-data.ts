import * as v from 'valibot';

import type { Entry } from '@/domain/entries/entry';
import { createTypeNameKey } from '@/domain/record-types/record-type';

import { type BackupData, listPhotoPaths } from './backup-data';
import { InvalidBackupError } from './backup-errors';
import { parseWithSchema } from './field-schemas';
import {
  CalendarSourceSchema,
  EntrySchema,
  GoalSchema,
  ImportedEventSchema,
  RecordTypeSchema,
  ReminderSchema,
  SettingsSchema,
} from './record-schemas';

const ENTRIES_PER_BATCH = 5000;

const DataSchema = v.object({
  settings: SettingsSchema,
  recordTypes: v.array(RecordTypeSchema),
  goals: v.array(GoalSchema),
  // The items are validated in batches.
  entries: v.custom<unknown[]>(Array.isArray, 'expected an array'),
  reminders: v.array(ReminderSchema),
  calendarSources: v.array(CalendarSourceSchema),
  importedEvents: v.array(ImportedEventSchema),
});
const EntryBatchSchema = v.array(EntrySchema);

function createUniqueKeySet<Row>(
  name: string,
  rows: readonly Row[],
  getKey: (row: Row) => string,
): Set<string> {
  const keys = new Set(rows.map(getKey));
  if (keys.size < rows.length) throw new InvalidBackupError('duplicate-record', `${name} is not unique`);
  return keys;
}

function assertReferencesExist(name: string, references: readonly string[], ids: ReadonlySet<string>): void {
  const missingId = references.find((id) => !ids.has(id));
  if (missingId) throw new InvalidBackupError('dangling-reference', `${name} ${missingId} does not exist`);
}

function assertKeysAndReferences(data: BackupData): void {
  const { recordTypes, goals, entries, reminders, calendarSources, importedEvents } = data;
  const getId = ({ id }: { id: string }): string => id;
  const getTypeId = ({ typeId }: { typeId: string }): string => typeId;
  const getEntryId = ({ entryId }: { entryId: string }): string => entryId;
  const getSourceId = ({ sourceId }: { sourceId: string }): string => sourceId;

  const typeIds = createUniqueKeySet('recordTypes.id', recordTypes, getId);
  const entryIds = createUniqueKeySet('entries.id', entries, getId);
  const sourceIds = createUniqueKeySet('calendarSources.id', calendarSources, getId);
  createUniqueKeySet('recordTypes.name', recordTypes, ({ name }) => createTypeNameKey(name));
  createUniqueKeySet('goals.typeId', goals, getTypeId);
  createUniqueKeySet('entries.photoPath', listPhotoPaths(data), (photoPath) => photoPath);
  createUniqueKeySet('reminders.id', reminders, getId);
  createUniqueKeySet('reminders.entryId', reminders, getEntryId);
  createUniqueKeySet('importedEvents.id', importedEvents, getId);
  createUniqueKeySet('importedEvents (sourceId, deviceEventId, start)', importedEvents, (event) =>
    JSON.stringify([event.sourceId, event.deviceEventId, event.start]),
  );

  assertReferencesExist('goals.typeId', goals.map(getTypeId), typeIds);
  assertReferencesExist('entries.typeId', entries.map(getTypeId), typeIds);
  assertReferencesExist('reminders.entryId', reminders.map(getEntryId), entryIds);
  assertReferencesExist('importedEvents.sourceId', importedEvents.map(getSourceId), sourceIds);
}

function assertValuesMatchKinds({ recordTypes, entries }: BackupData): void {
  const numberTypeIds = new Set(recordTypes.filter(({ kind }) => kind === 'number').map(({ id }) => id));
  const entry = entries.find(({ typeId, value }) => numberTypeIds.has(typeId) !== (value !== null));
  if (entry) {
    throw new InvalidBackupError(
      'invalid-value',
      `value of entry ${entry.id} does not match its type's kind`,
    );
  }
}

/**
 * Checks parsed JSON against every rule of the data model. `onBatch` is awaited between batches of entries,
 * with the completed fraction, so that the caller can show progress or throw to cancel.
 */
export async function parseBackupData(
  json: unknown,
  onBatch?: (fraction: number) => Promise<void>,
): Promise<BackupData> {
  const { entries: uncheckedEntries, ...otherData } = parseWithSchema(DataSchema, json, 'invalid-value');
  const entries: Entry[] = [];
  while (entries.length < uncheckedEntries.length) {
    const batch = uncheckedEntries.slice(entries.length, entries.length + ENTRIES_PER_BATCH);
    entries.push(...parseWithSchema(EntryBatchSchema, batch, 'invalid-value'));
    await onBatch?.(entries.length / uncheckedEntries.length);
  }

  const data = { ...otherData, entries };
  assertKeysAndReferences(data);
  assertValuesMatchKinds(data);
  return data;
}
