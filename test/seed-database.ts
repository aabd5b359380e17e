import { insertEntries } from '@/database/entry-repository';
import { insertRows } from '@/database/insert-rows';
import { insertRecordTypes } from '@/database/record-type-repository';
import type { Database } from '@/database/schema';
import { updateSettings } from '@/database/settings-repository';
import type { CalendarSource, ImportedEvent } from '@/domain/calendar-import/imported-event';
import { type Entry, toThousandths } from '@/domain/entries/entry';
import type { Goal } from '@/domain/goals/goal';
import type { Holiday } from '@/domain/holidays/holiday';
import type { RecordType } from '@/domain/record-types/record-type';
import type { Reminder } from '@/domain/reminders/reminder';
import type { Settings } from '@/domain/settings/settings';

export interface SeedData {
  /** `onboarded` defaults to true. */
  settings?: Partial<Settings>;
  recordTypes?: readonly RecordType[];
  entries?: readonly Entry[];
  goals?: readonly Goal[];
  reminders?: readonly Reminder[];
  calendarSources?: readonly CalendarSource[];
  importedEvents?: readonly ImportedEvent[];
  holidays?: readonly Holiday[];
}

export async function seedDatabase(database: Database, data: SeedData): Promise<void> {
  const goalRows = data.goals?.map(({ target, ...goal }) => ({
    ...goal,
    targetThousandths: toThousandths(target),
  }));
  const eventRows = data.importedEvents?.map((event) => ({ ...event, allDay: Number(event.allDay) }));
  await database.transaction().execute(async (transaction) => {
    await updateSettings(transaction, { onboarded: true, ...data.settings });
    await insertRecordTypes(transaction, data.recordTypes ?? []);
    await insertEntries(transaction, data.entries ?? []);
    await insertRows(transaction, 'goals', goalRows ?? []);
    await insertRows(transaction, 'reminders', data.reminders ?? []);
    await insertRows(transaction, 'calendarSources', data.calendarSources ?? []);
    await insertRows(transaction, 'importedEvents', eventRows ?? []);
    await insertRows(transaction, 'holidays', data.holidays ?? []);
  });
}
