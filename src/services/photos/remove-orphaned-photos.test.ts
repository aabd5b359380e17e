import { saveSettings } from '@/services/settings/settings';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';
import { listPhotoFiles, writePhotoFiles } from '@test/photo-files';

import { removeOrphanedPhotos } from './remove-orphaned-photos';

const walk = buildRecordType();

it('deletes only the files that no entry refers to', async () => {
  const entries = [buildEntry(walk, '2027-01-21', { photoPath: 'used.jpg' })];
  const context = await createTestContext({ recordTypes: [walk], entries });
  await writePhotoFiles(context.platform.files, ['orphan.jpg', 'used.jpg']);

  await removeOrphanedPhotos({ ...context, isNewDatabase: false });

  expect(await listPhotoFiles(context.platform.files)).toEqual(['used.jpg']);
});

it('deletes nothing when the database was just created', async () => {
  const context = await createTestContext();
  await writePhotoFiles(context.platform.files, ['older.jpg']);

  await removeOrphanedPhotos({ ...context, isNewDatabase: true });

  expect(await listPhotoFiles(context.platform.files)).toEqual(['older.jpg']);
});

it('deletes nothing when a background task created the database before the first launch', async () => {
  const context = await createTestContext({ settings: { onboarded: false } });
  await writePhotoFiles(context.platform.files, ['older.jpg']);

  await removeOrphanedPhotos({ ...context, isNewDatabase: false });

  expect(await listPhotoFiles(context.platform.files)).toEqual(['older.jpg']);
});

it('keeps the photos that are older than the database at later launches', async () => {
  const context = await createTestContext({ settings: { onboarded: false } });
  await writePhotoFiles(context.platform.files, ['older.jpg']);
  await removeOrphanedPhotos({ ...context, isNewDatabase: true });
  await saveSettings(context, { onboarded: true });
  await writePhotoFiles(context.platform.files, ['orphan.jpg']);

  await removeOrphanedPhotos({ ...context, isNewDatabase: false });

  expect(await listPhotoFiles(context.platform.files)).toEqual(['older.jpg']);
});
