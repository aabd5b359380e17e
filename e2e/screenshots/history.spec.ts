import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

async function search(page: Page, query: string) {
  await page.getByPlaceholder('Search entries').fill(query);
}

async function failReads(page: Page, pattern: string) {
  await page.evaluate((source) => (window.platform.sqlite.failingStatements = new RegExp(source)), pattern);
}

async function openTimeline(page: Page, typeName: RegExp) {
  await tap(page, 'Types', 'tab');
  await tap(page, typeName);
  await tap(page, 'Photo timeline');
}

async function openReport(page: Page) {
  await tap(page, 'Settings', 'tab');
  await tap(page, /^PDF report/);
}

/** Prints the latest report as Android's WebView does, to `screenshots/<name>.pdf`. */
async function printReport(page: Page, name: string) {
  await page.getByText('Your report is ready').waitFor();
  const { html, pageLayout } = await page.evaluate(() => window.platform.printer.jobs.at(-1));
  const reportPage = await page.context().newPage();
  await reportPage.setContent(html);
  const pdf = await reportPage.pdf({
    width: `${pageLayout.width / 72}in`,
    height: `${pageLayout.height / 72}in`,
  });
  await writeFile(`screenshots/${name}.pdf`, pdf);
  await reportPage.close();
}

async function lockApp(page: Page, authenticationResult: string) {
  await page.evaluate((result) => {
    window.platform.authenticator.result = result;
    window.platform.lifecycle.setState('background');
    window.platform.lifecycle.setState('active');
  }, authenticationResult);
}

defineScreenshots('search', { scenario: 'demo' }, async (page, capture) => {
  await tap(page, 'Search');
  await capture('search-empty');
  await search(page, 'lake');
  await capture('search-results');
  await search(page, 'zebra');
  await capture('search-no-results');
  await failReads(page, 'instr');
  await search(page, 'walk');
  await capture('search-error');
});

defineScreenshots('photo timeline', { scenario: 'demo' }, async (page, capture) => {
  await openTimeline(page, /^Weight/);
  await capture('photo-timeline');
  await tap(page, 'Compare photos');
  await tap(page, /^Jan 19/, 'checkbox');
  await capture('photo-timeline-selection');
  await tap(page, /^Oct 3/, 'checkbox');
  await capture('photo-comparison');
});

defineScreenshots('report', { scenario: 'demo' }, async (page, capture) => {
  await openReport(page);
  await tap(page, /^Include photos/, 'switch');
  await capture('report-form');
  await tap(page, 'Create PDF');
  await printReport(page, 'report');
  await capture('report-ready');
  await tap(page, 'Change dates or types');
  await page.evaluate(() => (window.platform.printer.error = new Error('ENOSPC')));
  await tap(page, 'Create PDF');
  await page.getByRole('alert').waitFor();
  await capture('report-error');
  await page.evaluate(() => void (window.platform.printer.printToFile = () => new Promise(() => undefined)));
  await tap(page, 'Create PDF');
  await capture('report-progress');
});

defineScreenshots('crowded history', { scenario: 'crowded' }, async (page, capture) => {
  await tap(page, 'Search');
  await capture('search-empty-crowded');
  await search(page, 'write');
  await capture('search-crowded');
  await tap(page, 'Back');
  await openReport(page);
  await capture('report-crowded');
  await tap(page, 'Create PDF');
  await printReport(page, 'report-crowded');
  await tap(page, 'Back');
  await openTimeline(page, /^Evening physiotherapy round 10/);
  await capture('photo-timeline-empty');
});

defineScreenshots('app lock', { scenario: 'demo' }, async (page, capture) => {
  await tap(page, 'Settings', 'tab');
  await page.evaluate(() => (window.platform.authenticator.result = 'not-enrolled'));
  await tap(page, /^App lock/, 'switch');
  await capture('app-lock-setting', { isLongPage: true });
  await page.evaluate(() => (window.platform.authenticator.result = 'authenticated'));
  await tap(page, /^App lock/, 'switch');
  await page.waitForFunction(() => window.platform.appSwitcher.isPreviewHidden);
  await lockApp(page, 'cancelled');
  await capture('app-lock');
  await lockApp(page, 'failed');
  await capture('app-lock-failed');
  await lockApp(page, 'not-enrolled');
  await capture('app-lock-no-passcode');
});
