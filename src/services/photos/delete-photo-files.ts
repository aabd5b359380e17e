import { getPhotoUri } from '@/services/directories';
import { runInBackground } from '@/services/run-in-background';
import type { ServiceContext } from '@/services/service-context';

/**
 * Call it after the commit that removed the last reference to each path. Null paths are skipped.
 * It never rejects: a file that remains is an orphan, which the next launch removes.
 */
export async function deletePhotoFiles(
  { platform: { files } }: ServiceContext,
  photoPaths: readonly (string | null)[],
): Promise<void> {
  for (const photoPath of photoPaths) {
    if (photoPath) await runInBackground('delete photo', () => files.delete(getPhotoUri(files, photoPath)));
  }
}
