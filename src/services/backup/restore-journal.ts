import { listReferencedPhotoPaths } from '@/database/photo-queries';
import type { FileSystem } from '@/platform/file-system';
import { getPhotoUri } from '@/services/directories';
import type { ServiceContext } from '@/services/service-context';

/** A JSON array of the photos from before and after a restore. It exists only while one of the two sets is unused. */
function getJournalUri(files: FileSystem): string {
  return `${files.dataDirectory}/restore-journal.json`;
}

export async function writeRestoreJournal(files: FileSystem, photoPaths: readonly string[]): Promise<void> {
  // Writing is not atomic, and moving is.
  const draftUri = `${files.cacheDirectory}/restore-journal.json`;
  await files.writeText(draftUri, JSON.stringify(photoPaths));
  await files.move(draftUri, getJournalUri(files));
}

/** Deletes the old photos if the last restore committed, and the new ones if it did not. It is idempotent. */
export async function deleteUnusedRestorePhotos({
  database,
  platform: { files },
}: ServiceContext): Promise<void> {
  const journalUri = getJournalUri(files);
  if (!(await files.exists(journalUri))) return;
  const photoPaths = JSON.parse(await files.readText(journalUri)) as string[];
  const referencedPaths = new Set(await listReferencedPhotoPaths(database));
  for (const photoPath of photoPaths) {
    if (!referencedPaths.has(photoPath)) await files.delete(getPhotoUri(files, photoPath));
  }
  await files.delete(journalUri);
}
