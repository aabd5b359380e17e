import { deleteRecordTypeRow } from '@/database/record-type-repository';
import { deleteEntryRowsOfType } from '@/database/type-entry-queries';
import { commitWrite } from '@/services/commit-write';
import { deletePhotoFiles } from '@/services/photos/delete-photo-files';
import type { ServiceContext } from '@/services/service-context';

export async function deleteEntriesOfType(context: ServiceContext, typeId: string): Promise<void> {
  const photoPaths = await commitWrite(context, (transaction) => deleteEntryRowsOfType(transaction, typeId));
  await deletePhotoFiles(context, photoPaths);
}

/** Deletes the type with its entries, their photos and reminders, and its goal. */
export async function deleteRecordType(context: ServiceContext, typeId: string): Promise<void> {
  const photoPaths = await commitWrite(context, async (transaction) => {
    const deletedPhotoPaths = await deleteEntryRowsOfType(transaction, typeId);
    await deleteRecordTypeRow(transaction, typeId);
    return deletedPhotoPaths;
  });
  await deletePhotoFiles(context, photoPaths);
}
