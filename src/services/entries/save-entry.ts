import { findEntry, insertEntries, updateEntry } from '@/database/entry-repository';
import { getRecordType } from '@/database/record-type-repository';
import { findReminderOfEntry, upsertReminder } from '@/database/reminder-repository';
import { assertValueMatchesKind, type Entry } from '@/domain/entries/entry';
import type { EntryInput } from '@/domain/entries/entry-draft';
import { findNextOccurrence } from '@/domain/reminders/occurrences';
import { isScheduleUnchanged, type Reminder, type ReminderSchedule } from '@/domain/reminders/reminder';
import { commitWrite } from '@/services/commit-write';
import { getTimestamp } from '@/services/current-time';
import { deletePhotoFiles } from '@/services/photos/delete-photo-files';
import { requestReminderState } from '@/services/reminders/permissions';
import { getZonedNow } from '@/services/reminders/zoned-now';
import type { ServiceContext } from '@/services/service-context';

export interface SaveEntryResult {
  /** True when this save gave the reminder the state `failed`, because notification permission is denied. */
  hasReminderJustFailed: boolean;
}

/** The reminder that the entry has after the save. It can prompt for permission, so it runs outside the transaction. */
async function resolveReminder(
  context: ServiceContext,
  { entryId, stored }: { entryId: string; stored: Reminder | null },
  schedule: ReminderSchedule | null,
): Promise<Reminder | null> {
  if (schedule === null) return stored && { ...stored, state: 'cancelled', notificationId: null };
  const hasEnded = findNextOccurrence(schedule, getZonedNow(context.platform.clock)) === null;
  if (hasEnded && isScheduleUnchanged(stored, schedule)) return stored;
  const state = await requestReminderState(context);
  return {
    id: stored?.id ?? context.platform.createUuid(),
    entryId,
    ...schedule,
    notificationId: null,
    state,
  };
}

/**
 * Creates or updates the entry with id `entryId`, so a repeated call never creates a second entry.
 * A replaced or removed photo file is deleted after the commit.
 */
export async function saveEntry(
  context: ServiceContext,
  entryId: string,
  { reminder: schedule, ...fields }: EntryInput,
): Promise<SaveEntryResult> {
  const stored = await findReminderOfEntry(context.database, entryId);
  const reminder = await resolveReminder(context, { entryId, stored }, schedule);
  const previousPhotoPath = await commitWrite(context, async (transaction) => {
    const { kind } = await getRecordType(transaction, fields.typeId);
    assertValueMatchesKind(fields.value, kind);
    const previous = await findEntry(transaction, entryId);
    const updatedAt = getTimestamp(context.platform.clock);
    const entry: Entry = { id: entryId, ...fields, createdAt: previous?.createdAt ?? updatedAt, updatedAt };
    await (previous ? updateEntry(transaction, entry) : insertEntries(transaction, [entry]));
    if (reminder) await upsertReminder(transaction, reminder);
    return previous?.photoPath ?? null;
  });
  if (previousPhotoPath !== fields.photoPath) await deletePhotoFiles(context, [previousPhotoPath]);
  return { hasReminderJustFailed: reminder?.state === 'failed' && stored?.state !== 'failed' };
}
