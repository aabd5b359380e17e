import type { Page } from '@playwright/test';

import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

async function openImportScreen(page: Page) {
  await tap(page, 'Settings', 'tab');
  await tap(page, /^Import calendar/);
}

defineScreenshots('calendar import', { scenario: 'single' }, async (page, capture) => {
  await openImportScreen(page);
  await tap(page, /^Personal/, 'checkbox');
  await tap(page, /^Work/, 'checkbox');
  await capture('calendar-import');

  await tap(page, 'Import');
  await page.getByText(/events imported/).waitFor();
  await capture('calendar-import-done');
  await tap(page, 'Remove Work');
  await capture('calendar-import-remove');
  await tap(page, 'Cancel');

  await page.evaluate(() => (window.platform.calendars.failingCalendarId = 'choir'));
  await tap(page, /^Choir/, 'checkbox');
  await tap(page, 'Import');
  await capture('calendar-import-error');

  await page.evaluate(() => {
    let queryCount = 0;
    window.platform.calendars.listEvents = () =>
      ++queryCount < 10 ? Promise.resolve([]) : new Promise(() => {});
  });
  await tap(page, 'Import');
  await capture('calendar-import-progress');
});

defineScreenshots(
  'calendar import, denied',
  { scenario: 'demo', deny: 'calendar' },
  async (page, capture) => {
    await openImportScreen(page);
    await capture('calendar-import-denied');
  },
);

defineScreenshots('calendar import, no calendars', { scenario: 'empty' }, async (page, capture) => {
  await page.evaluate(() => (window.platform.calendars.calendars = []));
  await openImportScreen(page);
  await capture('calendar-import-empty');
});
