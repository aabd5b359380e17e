import { readFileSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { fileURLToPath } from 'node:url';

import { screen } from '@testing-library/react-native';

import { createSampleContext, exportSample } from '@test/backup/backup-steps';
import { buildCurrentSample, buildFullSample } from '@test/backup/sample-data';
import { chooseBackupFile } from '@test/backup/screen-steps';
import { createTestPlatform } from '@test/create-test-platform';
import { NodeSqliteStorage } from '@test/node/node-sqlite-storage';
import { mountApp, press } from '@test/render-app';

/** A phone with a closed database file that holds the type "Coffee". */
async function createPhone() {
  const platform = createTestPlatform();
  platform.sqlite = new NodeSqliteStorage(fileURLToPath(`${platform.files.dataDirectory}/SQLite/app.db`));
  const { database } = await createSampleContext(buildCurrentSample(), platform);
  await database.destroy();
  return platform;
}

function damageFile(filePath) {
  writeFileSync(filePath, readFileSync(filePath).fill(0xff, 0, 64));
}

function damageEntriesTable(filePath) {
  const database = new DatabaseSync(filePath);
  const { rootpage } = database.prepare("SELECT rootpage FROM sqlite_schema WHERE name = 'entries'").get();
  const { page_size: pageSize } = database.prepare('PRAGMA page_size').get();
  database.close();
  writeFileSync(filePath, readFileSync(filePath).fill(0xff, (rootpage - 1) * pageSize, rootpage * pageSize));
}

function raiseVersion(filePath) {
  const database = new DatabaseSync(filePath);
  database.exec('PRAGMA user_version = 999');
  database.close();
}

async function mountDamagedApp() {
  const platform = await createPhone();
  damageFile(platform.sqlite.filePath);
  await mountApp(platform);
  return platform;
}

it.each([
  ['damaged', damageFile, "Your data couldn't be opened"],
  ['from a newer version', raiseVersion, 'Your data needs a newer version of the app'],
])('explains a database that is %s, and leaves it untouched', async (_, changeFile, title) => {
  const platform = await createPhone();
  changeFile(platform.sqlite.filePath);
  const expectedContent = readFileSync(platform.sqlite.filePath, 'hex');

  await mountApp(platform);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(readFileSync(platform.sqlite.filePath, 'hex')).toBe(expectedContent);
});

it('opens the app when Retry succeeds', async () => {
  const platform = await createPhone();
  platform.sqlite.beforeStatement = () => {
    throw new Error('database is locked');
  };
  await mountApp(platform);
  await screen.findByText("Your data couldn't be opened");
  platform.sqlite.allowWrites();

  await press('Retry');

  expect(await screen.findByRole('button', { name: /^Log Coffee/ })).toBeOnTheScreen();
});

it('says so when Retry fails', async () => {
  await mountDamagedApp();

  await press('Retry');

  expect(await screen.findByText("It still can't be opened.")).toBeOnTheScreen();
});

it('restores a backup and opens the app', async () => {
  const { documentPicker } = await mountDamagedApp();
  documentPicker.setNextDocument('backup.zip', await exportSample(buildFullSample()));

  await press('Restore backup');
  await press('Restore');
  await press('Replace');
  await press('Done');

  expect(await screen.findByRole('button', { name: /^Log Walk/ })).toBeOnTheScreen();
});

it('moves nothing when the backup is invalid', async () => {
  const { documentPicker, files } = await mountDamagedApp();
  documentPicker.setNextDocument('notes.txt', 'Milk, eggs, bread');

  await press('Restore backup');

  expect(await screen.findByText('Invalid backup file')).toBeOnTheScreen();
  expect(await files.listNames(files.dataDirectory)).toEqual(['SQLite', 'photos']);
});

it('takes over when a restore from Settings finds a damaged table', async () => {
  const platform = await createPhone();
  damageEntriesTable(platform.sqlite.filePath);
  const backupBytes = await exportSample(buildFullSample());
  await mountApp(platform);
  await press('Settings', 'tab');
  await chooseBackupFile({ platform }, backupBytes);
  await press('Restore');
  await press('Replace');
  await screen.findByText("Your data couldn't be opened");

  platform.documentPicker.setNextDocument('backup.zip', backupBytes);
  await press('Restore backup');
  await press('Restore');
  await press('Replace');
  await press('Done');

  expect(await screen.findByRole('button', { name: /^Log Walk/ })).toBeOnTheScreen();
});
