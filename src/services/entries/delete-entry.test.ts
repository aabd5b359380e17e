import { findEntry } from '@/database/entry-repository';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';
import { listPhotoFiles, writePhotoFiles } from '@test/photo-files';

import { deleteEntry } from './delete-entry';

const walk = buildRecordType();
const entry = buildEntry(walk, '2027-01-21', { photoPath: 'lake.jpg' });

it('deletes the photo file of the entry and no other', async () => {
  const context = await createTestContext({ recordTypes: [walk], entries: [entry] });
  await writePhotoFiles(context.platform.files, ['lake.jpg', 'other.jpg']);

  await deleteEntry(context, entry.id);

  expect(await listPhotoFiles(context.platform.files)).toEqual(['other.jpg']);
});

it('deletes the entry when its photo file cannot be deleted', async () => {
  const context = await createTestContext({ recordTypes: [walk], entries: [entry] });
  jest.spyOn(context.platform.files, 'delete').mockRejectedValueOnce(new Error('I/O error'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await deleteEntry(context, entry.id);

  expect(await findEntry(context.database, entry.id)).toBeNull();
});
