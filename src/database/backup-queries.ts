import { sql } from 'kysely';

import type { BackupData } from '@/domain/backup/backup-data';
import type { BackupCounts } from '@/domain/backup/backup-manifest';
import type { LocalDate } from '@/domain/dates/local-date';

import { insertCalendarSources, listCalendarSources } from './calendar-source-repository';
import { insertEntries, orderOldestFirst, selectEntries } from './entry-repository';
import { insertGoals, listGoals } from './goal-repository';
import { insertImportedEvents, listImportedEvents } from './imported-event-repository';
import { insertRecordTypes, listRecordTypes } from './record-type-repository';
import { insertReminders, listReminders } from './reminder-repository';
import type { Database } from './schema';
import { getSettings, updateSettings } from './settings-repository';

const ENTRIES_PER_BATCH = 2000;

// Children precede their parents, so that no deletion has to cascade.
const REPLACED_TABLES = [
  'reminders',
  'entries',
  'goals',
  'recordTypes',
  'importedEvents',
  'calendarSources',
  'holidays',
] as const;

/** Reads in one transaction, so that a concurrent write cannot make the tables disagree. */
export function readBackupData(database: Database): Promise<BackupData> {
  return database.transaction().execute(async (transaction) => {
    const { holidayCountry, holidayRegion, weekStart, theme, showExpectedDates } =
      await getSettings(transaction);
    return {
      settings: { holidayCountry, holidayRegion, weekStart, theme, showExpectedDates },
      recordTypes: await listRecordTypes(transaction),
      goals: await listGoals(transaction),
      entries: await orderOldestFirst(selectEntries(transaction)).execute(),
      reminders: (await listReminders(transaction)).map(({ notificationId, ...reminder }) => reminder),
      calendarSources: await listCalendarSources(transaction),
      importedEvents: await listImportedEvents(transaction),
    };
  });
}

/** `onBatch` is awaited after each batch of entries, with the completed fraction. It can throw to cancel. */
export async function replaceAllData(
  transaction: Database,
  data: BackupData,
  onBatch: (fraction: number) => Promise<void>,
): Promise<void> {
  for (const table of REPLACED_TABLES) await transaction.deleteFrom(table).execute();

  await updateSettings(transaction, { ...data.settings, holidaysSyncedAt: null, holidaySyncFailed: false });
  await insertRecordTypes(transaction, data.recordTypes);
  await insertGoals(transaction, data.goals);
  for (let offset = 0; offset < data.entries.length; offset += ENTRIES_PER_BATCH) {
    const batch = data.entries.slice(offset, offset + ENTRIES_PER_BATCH);
    await insertEntries(transaction, batch);
    await onBatch((offset + batch.length) / data.entries.length);
  }
  await insertReminders(
    transaction,
    data.reminders.map((reminder) => ({ ...reminder, notificationId: null })),
  );
  await insertCalendarSources(transaction, data.calendarSources);
  await insertImportedEvents(transaction, data.importedEvents);
}

export function countStoredData(database: Database): Promise<BackupCounts> {
  return database
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM recordTypes)`.as('types'),
      sql<number>`(SELECT count(*) FROM entries)`.as('entries'),
      sql<number>`(SELECT count(*) FROM entries WHERE photoPath IS NOT NULL)`.as('images'),
    ])
    .executeTakeFirstOrThrow();
}

export async function findFirstEntryDateFrom(
  database: Database,
  minDate: LocalDate,
): Promise<LocalDate | null> {
  const { firstDate } = await database
    .selectFrom('entries')
    .select(({ fn }) => fn.min<LocalDate | null>('startDate').as('firstDate'))
    .where('startDate', '>=', minDate)
    .executeTakeFirstOrThrow();
  return firstDate;
}
