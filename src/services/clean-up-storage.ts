import { finishMovingDatabaseAside } from './backup/recover-database';
import { deleteUnusedRestorePhotos } from './backup/restore-journal';
import { getTemporaryDirectory } from './directories';
import { removeOrphanedPhotos } from './photos/remove-orphaned-photos';
import type { ServiceContext } from './service-context';

/** Runs at launch. It removes what an interrupted restore, export or entry edit left behind. */
export async function cleanUpStorage(context: ServiceContext): Promise<void> {
  const { files } = context.platform;
  await finishMovingDatabaseAside(context.platform);
  await deleteUnusedRestorePhotos(context);
  await removeOrphanedPhotos(context);
  await files.delete(getTemporaryDirectory(files));
}
