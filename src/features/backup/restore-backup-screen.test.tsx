import { screen, waitFor } from '@testing-library/react-native';

import { getTemporaryDirectory } from '@/services/directories';
import { exportSample, readStoredState } from '@test/backup/backup-steps';
import { buildCurrentSample, buildFullSample } from '@test/backup/sample-data';
import { chooseBackupFile, openSettings, pauseMethod } from '@test/backup/screen-steps';
import { enterText, press, renderApp } from '@test/render-app';

const UNCHANGED_STATE = { recordTypes: [{ name: 'Coffee' }], orphanedPhotos: [] };

async function previewBackup(password) {
  const context = await openSettings(buildCurrentSample());
  await chooseBackupFile(context, await exportSample(buildFullSample(), password));
  return context;
}

async function confirmRestore() {
  await press('Restore');
  await press('Replace');
}

it("shows the backup's date, and its counts beside the current ones", async () => {
  await previewBackup();

  expect(await screen.findByText(/^Jan 21, 2027 at 6:30\sPM$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Types: 1 now, 3 in the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Entries: 1 now, 4 in the backup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 1 now, 2 in the backup')).toBeOnTheScreen();
});

it('changes nothing before the confirmation', async () => {
  const context = await previewBackup();

  await press('Restore');

  expect(await screen.findByText('Replace all data?')).toBeOnTheScreen();
  expect(await readStoredState(context)).toMatchObject(UNCHANGED_STATE);
});

it('deletes the extracted files when the user leaves', async () => {
  const { files } = (await previewBackup()).platform;
  await screen.findByRole('button', { name: 'Restore' });

  await press('Back');

  await waitFor(async () => expect(await files.listNames(getTemporaryDirectory(files))).toEqual([]));
});

it('keeps the data when the restore is cancelled', async () => {
  const context = await previewBackup();
  await screen.findByRole('button', { name: 'Restore' });
  const resume = pauseMethod(context.platform.files, 'move');
  await confirmRestore();

  await press('Cancel');
  resume();

  await screen.findByRole('button', { name: 'Choose file' });
  expect(await readStoredState(context)).toMatchObject(UNCHANGED_STATE);
});

it('reports a full disk as such', async () => {
  const { platform } = await previewBackup();
  await screen.findByRole('button', { name: 'Restore' });
  platform.sqlite.failWrites();

  await confirmRestore();

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.queryByText('Invalid backup file')).toBeNull();
});

it('reports a wrong password as such', async () => {
  await previewBackup('secret');

  await enterText('Password', 'Secret');
  await press('Open backup');

  expect(await screen.findByText('Wrong password. Try again.')).toBeOnTheScreen();
  expect(screen.queryByText('Invalid backup file')).toBeNull();
});

it('opens the backup with the right password after a wrong one', async () => {
  await previewBackup('secret');
  await enterText('Password', 'Secret');
  await press('Open backup');
  await screen.findByText('Wrong password. Try again.');

  await enterText('Password', 'secret');
  await press('Open backup');

  expect(await screen.findByLabelText('Entries: 1 now, 4 in the backup')).toBeOnTheScreen();
});

it('restores from first-launch setup and opens the calendar', async () => {
  const context = await renderApp({ settings: { onboarded: false } });
  await chooseBackupFile(context, await exportSample(buildFullSample()));

  await press('Restore');
  await press('Done');

  expect(await screen.findByRole('button', { name: /^Log Walk/ })).toBeOnTheScreen();
});

describe('after a restore', () => {
  async function restoreSample() {
    const context = await previewBackup();
    await confirmRestore();
    await screen.findByText('Backup restored');
    return context;
  }

  it('schedules the restored reminders', async () => {
    const { notifications } = (await restoreSample()).platform;

    await waitFor(async () => expect(await notifications.listScheduled()).not.toEqual([]));
  });

  it('refreshes the widgets', async () => {
    const { widgets } = (await previewBackup()).platform;
    const { id } = await widgets.addWidget('TodayWidget', { width: 320, height: 200 });

    await confirmRestore();

    await waitFor(() => expect(JSON.stringify(widgets.treesByWidgetId.get(id))).toContain('Weight'));
  });

  it("syncs the restored country's holidays", async () => {
    const { database } = await restoreSample();

    await waitFor(async () =>
      expect(await database.selectFrom('holidays').selectAll().execute()).not.toEqual([]),
    );
  });
});
