import type { Page } from '@playwright/test';

import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

const LONG_PAGE = { isLongPage: true };

async function openEntry(page: Page, entryName: RegExp) {
  await tap(page, /^Thursday, January 21/);
  await tap(page, entryName);
  await page
    .getByRole('heading', { name: /entry$/ })
    .last()
    .waitFor();
}

async function openReminders(page: Page) {
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Reminders/);
}

defineScreenshots('entry editor', { scenario: 'demo' }, async (page, capture) => {
  await openEntry(page, /Round the lake/);
  await capture('editor');
  await tap(page, 'View photo');
  await capture('photo-viewer');
  await tap(page, 'Close');
  await tap(page, /^Ends/);
  await capture('editor-date-picker');
  await tap(page, /January 24/);
  await tap(page, /^Time/);
  await capture('editor-time-picker');
  await tap(page, 'Done');
  await capture('editor-reminder', LONG_PAGE);
  await tap(page, 'Delete entry');
  await capture('editor-delete');
});

defineScreenshots(
  'entry editor, denied',
  { scenario: 'single', deny: 'notifications,camera' },
  async (page, capture) => {
    await openEntry(page, /^Detailed/);
    await tap(page, 'Save');
    await capture('editor-new');
    await tap(page, 'Walk');
    await tap(page, 'Reminder', 'switch');
    await tap(page, 'Save');
    await page.getByText('Failed').waitFor();
    await tap(page, 'Camera');
    await capture('editor-denied', LONG_PAGE);
  },
);

defineScreenshots('entry editor, crowded', { scenario: 'crowded', fail: 'writes' }, async (page, capture) => {
  await openEntry(page, /^Evening physiotherapy round 10,/);
  await tap(page, 'Save');
  await page.getByText("Couldn't save").waitFor();
  await page.getByLabel('Value', { exact: true }).fill('1,234');
  await tap(page, 'Save');
  await capture('editor-crowded', LONG_PAGE);
  await tap(page, 'Cancel');
  await capture('editor-discard');
});

defineScreenshots('entry editor, missing photo', { scenario: 'demo' }, async (page, capture) => {
  await page.evaluate(() => window.platform.files.delete(`${window.platform.files.dataDirectory}/photos`));
  await openEntry(page, /Round the lake/);
  await capture('editor-missing-photo');
});

defineScreenshots('reminders', { scenario: 'demo' }, async (page, capture) => {
  await page.evaluate(() => (window.platform.notifications.isExactAlarmAllowed = false));
  await openReminders(page);
  await capture('reminders');
  await tap(page, /^Walk,/);
  await tap(page, 'Reminder', 'switch');
  await tap(page, 'Save');
  await page.getByText('Ended').waitFor();
  await capture('reminders-ended');
  await tap(page, /^Walk,/);
  await capture('editor-cancelled', LONG_PAGE);
});

defineScreenshots('reminders, denied', { scenario: 'demo', deny: 'notifications' }, async (page, capture) => {
  await openReminders(page);
  await capture('reminders-denied');
});

defineScreenshots('reminders, empty', { scenario: 'single' }, async (page, capture) => {
  await openReminders(page);
  await capture('reminders-empty');
});
