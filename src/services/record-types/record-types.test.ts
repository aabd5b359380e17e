import { getPhotoDirectory, getPhotoUri } from '@/services/directories';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { deleteEntriesOfType, deleteRecordType } from './delete-record-type';
import { saveRecordType } from './save-record-type';

const walk = buildRecordType({ name: 'Walk' });

async function createContextWithPhoto() {
  const context = await createTestContext({
    recordTypes: [walk],
    entries: [buildEntry(walk, '2027-01-05', { photoPath: 'lake.jpg' })],
  });
  const { files } = context.platform;
  await files.createDirectory(getPhotoDirectory(files));
  await files.writeText(getPhotoUri(files, 'lake.jpg'), 'photo');
  return { context, listPhotos: () => files.listNames(getPhotoDirectory(files)) };
}

it('refuses to change the kind of a type that has entries', async () => {
  const { context } = await createContextWithPhoto();
  const draft = { ...walk, kind: 'number', unit: 'km' };

  await expect(
    saveRecordType(context, { typeId: walk.id, draft, isArchived: false, goal: null }),
  ).rejects.toThrow('cannot change to number');
});

describe.each([deleteRecordType, deleteEntriesOfType])('%p', (deleteData) => {
  it('deletes the photo files', async () => {
    const { context, listPhotos } = await createContextWithPhoto();

    await deleteData(context, walk.id);

    expect(await listPhotos()).toEqual([]);
  });

  it('keeps the photo files when the write fails', async () => {
    const { context, listPhotos } = await createContextWithPhoto();
    context.platform.sqlite.failWrites();

    await expect(deleteData(context, walk.id)).rejects.toThrow();

    expect(await listPhotos()).toEqual(['lake.jpg']);
  });
});
