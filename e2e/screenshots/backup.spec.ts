import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

const FILE_NAME = 'pattern-calendar-backup-2027-01-21.zip';
const ENCRYPTED_BACKUP = readFileSync('test/fixtures/version-1/backup-encrypted.zip');
const PLAIN_BACKUP = readFileSync('test/fixtures/version-1/backup.zip');

async function chooseFile(page: Page, buttonName: string, buffer: Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles({ name: FILE_NAME, mimeType: 'application/zip', buffer });
}

/** Makes the adapter's method wait until the returned function is called. */
async function pauseMethod(page: Page, adapterName: string, methodName: string) {
  await page.evaluate(
    ([adapterName, methodName]) => {
      const adapter = window.platform[adapterName];
      const method = adapter[methodName].bind(adapter);
      const resumption = new Promise((resolve) => (window.resume = resolve));
      adapter[methodName] = (...parameters) => resumption.then(() => method(...parameters));
    },
    [adapterName, methodName],
  );
  return () => page.evaluate(() => window.resume());
}

defineScreenshots('backup export', { scenario: 'demo' }, async (page, capture) => {
  await tap(page, 'Settings', 'tab');
  await page.getByText(/isn't in a backup yet/).waitFor();
  await capture('backup-settings', { isLongPage: true });
  await tap(page, /^Export backup/);
  await capture('backup-export');
  await tap(page, 'Protect with a password', 'switch');
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await tap(page, 'Create backup file');
  await capture('backup-export-password');

  await page.getByLabel('Repeat password').fill('correct horse');
  await page.evaluate(() => (window.platform.files.getAvailableBytes = async () => 0));
  await tap(page, 'Create backup file');
  await page.getByText(/too full/).waitFor();
  await capture('backup-export-storage-full');

  await page.evaluate(async () => {
    const { files } = window.platform;
    delete files.getAvailableBytes;
    const [photoName] = await files.listNames(`${files.dataDirectory}/photos`);
    await files.delete(`${files.dataDirectory}/photos/${photoName}`);
  });
  const resume = await pauseMethod(page, 'archive', 'create');
  await tap(page, 'Create backup file');
  await capture('backup-export-progress');
  await resume();
  await page.getByRole('heading', { name: 'Backup file created' }).waitFor();
  await capture('backup-export-created');
});

defineScreenshots('backup restore', { scenario: 'demo' }, async (page, capture) => {
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Restore backup');
  await capture('backup-restore');
  await chooseFile(page, 'Choose file', Buffer.from('Milk, eggs, bread'));
  await page.getByText('Invalid backup file').waitFor();
  await capture('backup-restore-invalid');

  await chooseFile(page, 'Choose file', ENCRYPTED_BACKUP);
  await page.getByLabel('Password', { exact: true }).fill('wrong horse');
  await tap(page, 'Open backup');
  await page.getByText(/^Wrong password/).waitFor();
  await capture('backup-restore-password');
  await page.getByLabel('Password', { exact: true }).fill('correct horse');
  await tap(page, 'Open backup');
  await page.getByText(/^This replaces/).waitFor();
  await capture('backup-restore-preview');
  await tap(page, 'Restore');
  await capture('backup-restore-confirmation');
  const resume = await pauseMethod(page, 'files', 'move');
  await tap(page, 'Replace');
  await capture('backup-restore-progress');
  await resume();
  await page.getByText('Backup restored').waitFor();
  await capture('backup-restore-finished');
});

defineScreenshots('recovery', { scenario: 'empty', fail: 'database' }, async (page, capture) => {
  await capture('recovery');
  await chooseFile(page, 'Restore backup', PLAIN_BACKUP);
  await page.getByText(/^This replaces/).waitFor();
  await capture('recovery-preview');
});

defineScreenshots(
  'recovery from a newer version',
  { scenario: 'empty', fail: 'newer-database' },
  async (page, capture) => {
    await tap(page, 'Retry');
    await capture('recovery-newer-version');
  },
);
