import type { CalendarSource, ImportedEvent } from '@/domain/calendar-import/imported-event';
import type { Entry } from '@/domain/entries/entry';
import type { Goal } from '@/domain/goals/goal';
import type { RecordType } from '@/domain/record-types/record-type';
import type { Reminder } from '@/domain/reminders/reminder';
import type { Settings } from '@/domain/settings/settings';

import type { BackupCounts } from './backup-manifest';

/** The other settings describe one phone: its app lock, its holiday cache and its last export. */
export type BackupSettings = Pick<
  Settings,
  'holidayCountry' | 'holidayRegion' | 'weekStart' | 'theme' | 'showExpectedDates'
>;

/** The content of data.json. */
export interface BackupData {
  settings: BackupSettings;
  recordTypes: RecordType[];
  goals: Goal[];
  entries: Entry[];
  reminders: Omit<Reminder, 'notificationId'>[];
  calendarSources: CalendarSource[];
  importedEvents: ImportedEvent[];
}

export function listPhotoPaths({ entries }: BackupData): string[] {
  return entries.map((entry) => entry.photoPath).filter((photoPath) => photoPath !== null);
}

export function countBackupData(data: BackupData): BackupCounts {
  return {
    types: data.recordTypes.length,
    entries: data.entries.length,
    images: listPhotoPaths(data).length,
  };
}

/** An entry whose `photoPath` is not a key of `newPhotoPaths` loses its photo. */
export function replacePhotoPaths(data: BackupData, newPhotoPaths: ReadonlyMap<string, string>): BackupData {
  const entries = data.entries.map((entry) =>
    entry.photoPath === null ? entry : { ...entry, photoPath: newPhotoPaths.get(entry.photoPath) ?? null },
  );
  return { ...data, entries };
}
