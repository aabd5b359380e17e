import { screen, waitFor } from '@testing-library/react-native';

import { buildFullSample } from '@test/backup/sample-data';
import { openSettings, pauseMethod } from '@test/backup/screen-steps';
import { enterText, press } from '@test/render-app';

async function openExportScreen(data = buildFullSample()) {
  const { platform } = await openSettings(data);
  await press(/^Export backup/);
  return platform;
}

async function enterPasswords(password, repeatedPassword) {
  await press('Protect with a password', 'switch');
  await enterText('Password', password);
  await enterText('Repeat password', repeatedPassword);
}

async function waitForShareCount({ shareSheet }, shareCount) {
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(shareCount));
  await screen.findByRole('button', { name: 'Save or share', disabled: false });
}

it('shows what the backup will hold', async () => {
  await openExportScreen();

  expect(await screen.findByLabelText('Entries: 4')).toBeOnTheScreen();
  expect(screen.getByLabelText('Photos: 2')).toBeOnTheScreen();
});

it('can share the same file again', async () => {
  const platform = await openExportScreen();
  await press('Create backup file');
  await waitForShareCount(platform, 1);

  await press('Save or share');

  await waitForShareCount(platform, 2);
  expect(platform.shareSheet.sharedFiles[1]).toEqual(platform.shareSheet.sharedFiles[0]);
});

it('encrypts the file with a password', async () => {
  const platform = await openExportScreen();
  await enterPasswords('secret', 'secret');

  await press('Create backup file');

  await waitForShareCount(platform, 1);
  const entries = await platform.archive.listEntries(platform.shareSheet.getLastSharedFile().uri);
  expect(entries.filter((entry) => !entry.isEncrypted)).toEqual([]);
});

it.each([
  ['', '', 'Enter a password.'],
  ['secret', 'secert', "The passwords don't match."],
])('refuses the passwords %j and %j', async (password, repeatedPassword, message) => {
  const { shareSheet } = await openExportScreen();
  await enterPasswords(password, repeatedPassword);

  await press('Create backup file');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(shareSheet.sharedFiles).toEqual([]);
});

it('says how many photos were missing', async () => {
  const platform = await openExportScreen({ ...buildFullSample(), photos: {} });

  await press('Create backup file');

  await waitForShareCount(platform, 1);
  expect(screen.getByText('2 photos were missing from this phone')).toBeOnTheScreen();
});

it('says how much space to free, and keeps the typed password', async () => {
  const { files } = await openExportScreen();
  files.availableBytes = 5_500_000;
  await enterPasswords('secret', 'secret');

  await press('Create backup file');

  expect(await screen.findByText(/Free 15 MB and try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('secret');
});

it('shares nothing after Cancel', async () => {
  const { archive, shareSheet } = await openExportScreen();
  const resume = pauseMethod(archive, 'create');
  await press('Create backup file');

  await press('Cancel');
  resume();

  expect(await screen.findByRole('button', { name: 'Create backup file' })).toBeOnTheScreen();
  expect(shareSheet.sharedFiles).toEqual([]);
});

it('says so when the share sheet does not open', async () => {
  const { shareSheet } = await openExportScreen();
  shareSheet.shareFile = () => Promise.reject(new Error('No activity'));

  await press('Create backup file');

  expect(await screen.findByText(/Couldn't share the file/)).toBeOnTheScreen();
});
