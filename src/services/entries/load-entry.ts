import { findEntry } from '@/database/entry-repository';
import { findReminderOfEntry } from '@/database/reminder-repository';
import type { EntryWithReminder } from '@/domain/entries/entry-draft';
import type { ServiceContext } from '@/services/service-context';

export async function loadEntry(
  { database }: ServiceContext,
  entryId: string,
): Promise<EntryWithReminder | null> {
  const entry = await findEntry(database, entryId);
  return entry && { entry, reminder: await findReminderOfEntry(database, entryId) };
}
