import { listReferencedPhotoPaths } from '@/database/photo-queries';
import { getSettings } from '@/database/settings-repository';
import type { FileSystem } from '@/platform/file-system';
import { getPhotoDirectory } from '@/services/directories';
import type { ServiceContext } from '@/services/service-context';

import { deletePhotoFiles } from './delete-photo-files';

/** A JSON array of the photos that are older than the database. They may be all that remains of a lost one. */
function getRetainedListUri(files: FileSystem): string {
  return `${files.dataDirectory}/retained-photos.json`;
}

async function readRetainedPaths(files: FileSystem): Promise<string[]> {
  const uri = getRetainedListUri(files);
  return (await files.exists(uri)) ? (JSON.parse(await files.readText(uri)) as string[]) : [];
}

/** Deletes photo files that no entry refers to. Call it at launch only: an open editor's new photo is such a file. */
export async function removeOrphanedPhotos(context: ServiceContext): Promise<void> {
  const { files } = context.platform;
  // A widget task can create the database, in which case the first launch sees only that setup is unfinished.
  const isUnusedDatabase = context.isNewDatabase || !(await getSettings(context.database)).onboarded;
  const storedPaths = await files.listNames(getPhotoDirectory(files));
  const referencedPaths = new Set(await listReferencedPhotoPaths(context.database));
  const orphanedPaths = storedPaths.filter((path) => !referencedPaths.has(path));
  if (orphanedPaths.length === 0) return;

  if (isUnusedDatabase) {
    await files.writeText(getRetainedListUri(files), JSON.stringify(orphanedPaths));
    return;
  }
  const retainedPaths = new Set(await readRetainedPaths(files));
  await deletePhotoFiles(
    context,
    orphanedPaths.filter((path) => !retainedPaths.has(path)),
  );
}
