import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildRecordType } from '@test/builders';
import { listStoredEntries, openEntry, saveAndClose, waitUntilEditorCloses } from '@test/entry-editor-steps';
import { listPhotoFiles, writePhotoFiles } from '@test/photo-files';
import { press, renderApp } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });

async function openEntryWithPhoto() {
  const entries = [buildEntry(walk, '2027-01-21', { photoPath: 'old.jpg' })];
  const context = await renderApp({ recordTypes: [walk], entries });
  await writePhotoFiles(context.platform.files, ['old.jpg']);
  await openEntry(/^Walk/);
  return context;
}

async function takePhoto({ platform }) {
  await press('Camera');
  await waitFor(async () => expect(await listPhotoFiles(platform.files)).toHaveLength(2));
  await waitFor(() => expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled());
}

async function discardChanges() {
  await press('Cancel');
  await press('Discard');
  await waitUntilEditorCloses();
}

it('keeps only the new file on Save', async () => {
  const context = await openEntryWithPhoto();
  await takePhoto(context);

  await saveAndClose();

  const [{ photoPath }] = await listStoredEntries(context);
  expect(photoPath).not.toBe('old.jpg');
  expect(await listPhotoFiles(context.platform.files)).toEqual([photoPath]);
});

it('keeps the old file and deletes the new one on Cancel', async () => {
  const context = await openEntryWithPhoto();
  await takePhoto(context);

  await discardChanges();

  await waitFor(async () => expect(await listPhotoFiles(context.platform.files)).toEqual(['old.jpg']));
});

it('keeps a removed photo on Cancel', async () => {
  const context = await openEntryWithPhoto();
  await press('Remove photo');

  await discardChanges();

  expect(await listPhotoFiles(context.platform.files)).toEqual(['old.jpg']);
});

it('offers settings when camera permission is denied', async () => {
  const { platform } = await openEntryWithPhoto();
  platform.photoPicker.outcomes.camera = 'permission-denied';

  await press('Camera');
  await press('Open settings');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(platform.lifecycle.systemSettingsOpenCount).toBe(1);
});

it('reports a photo that cannot be read', async () => {
  const { platform } = await openEntryWithPhoto();
  platform.photoPicker.outcomes.gallery = new Error('Cannot find image data');

  await press('Gallery');

  expect(await screen.findByText("Couldn't add this photo")).toBeOnTheScreen();
});

it('shows a placeholder when the file does not load', async () => {
  await openEntryWithPhoto();
  const [image] = screen.getByRole('img', { name: 'Photo' }).children;

  await fireEvent(image, 'error', { nativeEvent: { error: 'No such file' } });

  expect(await screen.findByText('Photo not found')).toBeOnTheScreen();
});

it('opens the photo in the viewer and returns to the form', async () => {
  await openEntryWithPhoto();

  await press('View photo');
  await press('Close');

  expect(await screen.findByRole('heading', { name: 'Edit entry' })).toBeOnTheScreen();
});
