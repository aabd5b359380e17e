import { deleteEntryRow } from '@/database/entry-repository';
import { commitWrite } from '@/services/commit-write';
import { deletePhotoFiles } from '@/services/photos/delete-photo-files';
import type { ServiceContext } from '@/services/service-context';

/** Deletes the entry with its reminder, then its photo file. Accepts an entry that is already deleted. */
export async function deleteEntry(context: ServiceContext, entryId: string): Promise<void> {
  const photoPath = await commitWrite(context, (transaction) => deleteEntryRow(transaction, entryId));
  await deletePhotoFiles(context, [photoPath]);
}
