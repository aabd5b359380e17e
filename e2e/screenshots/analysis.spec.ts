import type { Page } from '@playwright/test';

import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

const LONG_PAGE = { isLongPage: true };

async function openType(page: Page, name: string) {
  await tap(page, new RegExp(`^${name}: `));
  await page.getByRole('img').locator('svg').first().waitFor();
}

async function openComparison(page: Page) {
  await tap(page, 'Compare', 'radio');
  await page.getByRole('img').locator('svg').first().waitFor();
}

async function tapChart(page: Page, name: RegExp) {
  await page.getByRole('img', { name }).first().tap();
}

for (const scenario of ['demo', 'large', 'single']) {
  defineScreenshots(`analysis ${scenario}`, { scenario }, async (page, capture) => {
    await tap(page, 'Analysis', 'tab');
    await page.getByText('By type').waitFor();
    await capture(`analysis-summary-${scenario}`);
    await openType(page, 'Walk');
    await capture(`analysis-count-${scenario}`, LONG_PAGE);
    await tap(page, 'Back');
    await openType(page, 'Weight');
    await capture(`analysis-number-${scenario}`, LONG_PAGE);
    await tap(page, 'All time', 'radio');
    await page.getByText('All time').nth(1).waitFor();
    await tapChart(page, /^Trend/);
    await tapChart(page, /^Sunday/);
    await tapChart(page, / · (Morning|Night): /);
    await tapChart(page, /^Logged on/);
    await capture(`analysis-all-time-${scenario}`, LONG_PAGE);
    await tap(page, 'Back');
    await openComparison(page);
    await capture(`analysis-compare-${scenario}`);
    await tapChart(page, /January 2027: /);
    await tapChart(page, /^Walk, Sunday/);
    await capture(`analysis-compare-selected-${scenario}`);
  });
}

defineScreenshots('analysis crowded', { scenario: 'crowded' }, async (page, capture) => {
  await tap(page, 'Analysis', 'tab');
  await page.getByText('By type').waitFor();
  await capture('analysis-summary-crowded');
  await openType(page, 'Evening physiotherapy round 10');
  await capture('analysis-number-crowded', LONG_PAGE);
  await page.getByRole('button', { name: 'Previous month' }).last().tap();
  await capture('analysis-number-empty-month');
  await tap(page, 'Back');
  await capture('analysis-summary-empty-month');
  await tap(page, 'Next month');
  await openComparison(page);
  await tap(page, /^Second type/);
  await tap(page, 'Evening physiotherapy round 22', 'radio');
  await capture('analysis-compare-same-color');
});

defineScreenshots('analysis empty', { scenario: 'empty' }, async (page, capture) => {
  await tap(page, 'Analysis', 'tab');
  await page.getByText('No entries in this month').waitFor();
  await capture('analysis-summary-empty');
  await tap(page, 'Compare', 'radio');
  await capture('analysis-compare-empty');
});

defineScreenshots('analysis error', { scenario: 'single', fail: 'reads' }, async (page, capture) => {
  await tap(page, 'Analysis', 'tab');
  await page.getByRole('button', { name: 'Retry' }).last().waitFor();
  await capture('analysis-error');
});
