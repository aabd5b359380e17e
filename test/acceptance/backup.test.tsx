import { screen, waitFor } from '@testing-library/react-native';

import { readStoredState } from '@test/backup/backup-steps';
import { buildFullSample } from '@test/backup/sample-data';
import { chooseBackupFile, openSettings } from '@test/backup/screen-steps';
import { press } from '@test/render-app';

async function deleteType(name) {
  await press(`Edit ${name}`);
  await press('Delete type');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('Edit type')).toBeNull());
}

it('acceptance check 11: a backup returns the types, entries, values, memos and photos', async () => {
  const sample = buildFullSample();
  const context = await openSettings(sample);
  const expectedState = await readStoredState(context);
  await press(/^Export backup/);
  await press('Create backup file');
  await press('Done');
  await press('Types', 'tab');
  for (const { name } of sample.recordTypes) await deleteType(name);
  expect(await readStoredState(context)).toMatchObject({ recordTypes: [], entries: [], orphanedPhotos: [] });

  await press('Settings', 'tab');
  await chooseBackupFile(context, context.platform.shareSheet.getLastSharedFile().bytes);
  await press('Restore');
  await press('Done');
  await press(/^Wednesday, January 20/);

  expect(await screen.findByText(/Round the lake/)).toBeOnTheScreen();
  expect(await readStoredState(context)).toEqual(expectedState);
});

it('acceptance check 12: a text file shows "Invalid backup file" and changes nothing', async () => {
  const context = await openSettings(buildFullSample());
  const expectedState = await readStoredState(context);

  await chooseBackupFile(context, 'Milk, eggs, bread');

  expect(await screen.findByText('Invalid backup file')).toBeOnTheScreen();
  expect(screen.getByText("It isn't a zip file, or only part of it was copied.")).toBeOnTheScreen();
  expect(await readStoredState(context)).toEqual(expectedState);
});
