import type { Page } from '@playwright/test';

import { createZipBytes, joinLines, LOOP_EXPORT_FILES } from '../../test/import-support';
import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

const SPREADSHEET_CSV = joinLines(
  'type,date,time,value,unit,memo,Place',
  'Walk,2025-03-02,08:15,,,Round the lake,Park',
  'Walk,2025-06-11,,,,',
  'Weight,2025-03-02,07:00,143.21875,lb,',
  'Blood pressure medication taken in the morning,2025-04-07,,,,',
  'Walk,2025-02-30,,,,',
  'Walk,2025-03-04,25:10,,,',
  'Weight,2025-03-05,,n/a,lb,',
  'Walk,2025-03-06,,,,Cold, wet,Park',
);

async function openFromSettings(page: Page, rowName: RegExp) {
  await tap(page, 'Settings', 'tab');
  await tap(page, rowName);
}

async function chooseFile(page: Page, name: string, content: string | Uint8Array) {
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, /^Choose (another )?file$/);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  await page.waitForTimeout(500);
  await page.getByText('Reading the file…').waitFor({ state: 'detached' });
}

defineScreenshots('import entries', { scenario: 'demo' }, async (page, capture) => {
  await openFromSettings(page, /^Import entries/);
  await capture('import-start');
  await chooseFile(page, 'log.csv', Buffer.from('type,date\nCafé,2025-03-02', 'latin1'));
  await capture('import-read-error');
  await chooseFile(page, 'log.csv', 'type;date;value\nWater;03/04/2025;1,250');
  await capture('import-date-question');
  await tap(page, /Day first$/);
  await capture('import-number-question');
  await chooseFile(page, 'Loop Habits CSV 2026-12-04.zip', await createZipBytes(LOOP_EXPORT_FILES));
  await capture('import-preview-loop');
  await chooseFile(page, 'My health log 2025.csv', SPREADSHEET_CSV);
  await capture('import-preview', { isLongPage: true });
  await tap(page, 'Import');
  await capture('import-done');
  await chooseFile(page, 'log.csv', 'type,date\nWalk,2025-06-11');
  await capture('import-nothing-new');
});

defineScreenshots('import failure', { scenario: 'demo', fail: 'writes' }, async (page, capture) => {
  await openFromSettings(page, /^Import entries/);
  await chooseFile(page, 'My health log 2025.csv', SPREADSHEET_CSV);
  await tap(page, 'Import');
  await capture('import-write-error');
});

for (const scenario of ['demo', 'crowded', 'empty']) {
  defineScreenshots(`export CSV, ${scenario}`, { scenario }, async (page, capture) => {
    await openFromSettings(page, /^Export CSV/);
    await capture(`export-csv-${scenario}`);
  });
}
