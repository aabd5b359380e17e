import { finishMovingDatabaseAside } from './backup/recover-database';
import { deleteUnusedRestorePhotos } from './backup/restore-journal';
import { getTemporaryDirectory } from './directories';
import { removeOrphanedPhotos } from './photos/remove-orphaned-photos';
import { runInBackground } from './run-in-background';
import type { ServiceContext } from './service-context';

/** Runs at launch. It removes what an interrupted restore, export or entry edit left behind. */
export async function cleanUpStorage(context: ServiceContext): Promise<void> {
  const { files } = context.platform;
  // It holds unencrypted copies of the user's data, so a failure of a later step must not keep it.
  await runInBackground('delete temporary directory', () => files.delete(getTemporaryDirectory(files)));
  await finishMovingDatabaseAside(context.platform);
  await deleteUnusedRestorePhotos(context);
  await removeOrphanedPhotos(context);
}
