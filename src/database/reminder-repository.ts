import type { SelectQueryBuilder } from 'kysely';

import type { LocalDateTime } from '@/domain/dates/local-time';
import type { Reminder, ReminderDetails } from '@/domain/reminders/reminder';

import { insertRows } from './insert-rows';
import type { Database, Schema } from './schema';

export function listReminders(database: Database): Promise<Reminder[]> {
  return database.selectFrom('reminders').selectAll().orderBy('fireAt').orderBy('id').execute();
}

export async function findReminderOfEntry(database: Database, entryId: string): Promise<Reminder | null> {
  const query = database.selectFrom('reminders').selectAll().where('entryId', '=', entryId);
  return (await query.executeTakeFirst()) ?? null;
}

function selectReminderDetails(
  database: Database,
): SelectQueryBuilder<Schema, 'reminders' | 'entries' | 'recordTypes', ReminderDetails> {
  return database
    .selectFrom('reminders')
    .innerJoin('entries', 'entries.id', 'reminders.entryId')
    .innerJoin('recordTypes', 'recordTypes.id', 'entries.typeId')
    .selectAll('reminders')
    .select(['typeId', 'memo', 'startDate as entryDate', 'entries.updatedAt as entryUpdatedAt'])
    .select(['name as typeName', 'kind', 'markerKind', 'color', 'emoji'])
    .orderBy('fireAt')
    .orderBy('reminders.id');
}

export function listReminderDetails(database: Database): Promise<ReminderDetails[]> {
  return selectReminderDetails(database).execute();
}

/** Reminders that are not cancelled, without the one-time reminders that fired or failed before `minFireAt`. */
export function listCurrentReminderDetails(
  database: Database,
  minFireAt: LocalDateTime,
): Promise<ReminderDetails[]> {
  return selectReminderDetails(database)
    .where('state', '!=', 'cancelled')
    .where((where) =>
      where.or([
        where('state', '=', 'scheduled'),
        where('repeat', '!=', 'none'),
        where('fireAt', '>=', minFireAt),
      ]),
    )
    .execute();
}

export async function findReminderDetails(
  database: Database,
  reminderId: string,
): Promise<ReminderDetails | null> {
  return (
    (await selectReminderDetails(database).where('reminders.id', '=', reminderId).executeTakeFirst()) ?? null
  );
}

export function insertReminders(database: Database, reminders: readonly Reminder[]): Promise<void> {
  return insertRows(database, 'reminders', reminders);
}

/** Inserts `reminder`, or replaces the reminder that its entry has. */
export async function upsertReminder(database: Database, reminder: Reminder): Promise<void> {
  await database.replaceInto('reminders').values(reminder).execute();
}

/** Does nothing when the stored reminder no longer equals `previous`, so that a concurrent edit wins. */
export async function updateReminderStatus(
  database: Database,
  previous: Reminder,
  status: Pick<Reminder, 'state' | 'notificationId'>,
): Promise<void> {
  await database
    .updateTable('reminders')
    .set(status)
    .where('id', '=', previous.id)
    .where('fireAt', '=', previous.fireAt)
    .where('repeat', '=', previous.repeat)
    .where('state', '=', previous.state)
    .execute();
}

/** Resolves to false when the key was already stored. */
export async function insertHandledAction(
  database: Database,
  action: Schema['handledNotificationActions'],
): Promise<boolean> {
  const insertedRows = await database
    .insertInto('handledNotificationActions')
    .values(action)
    .onConflict((conflict) => conflict.doNothing())
    .returning('actionKey')
    .execute();
  return insertedRows.length > 0;
}
