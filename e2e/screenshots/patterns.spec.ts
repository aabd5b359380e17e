import type { Page } from '@playwright/test';

import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

async function openPatterns(page: Page, expectedText: string) {
  await tap(page, 'Analysis', 'tab');
  await tap(page, 'Patterns', 'radio');
  await page.getByText(expectedText).first().waitFor();
}

defineScreenshots('patterns', { scenario: 'demo' }, async (page, capture) => {
  await openPatterns(page, 'See the days');
  await capture('patterns');
  await tap(page, /^See the days: Headache/);
  await capture('pattern-days');
});

defineScreenshots('patterns with too few entries', { scenario: 'single' }, async (page, capture) => {
  await openPatterns(page, 'Not enough entries yet');
  await capture('patterns-not-enough');
});

defineScreenshots('no clear pattern', { scenario: 'large' }, async (page, capture) => {
  await openPatterns(page, 'No clear pattern');
  await capture('patterns-none');
});

defineScreenshots('coming up', { scenario: 'demo', deny: 'notifications' }, async (page, capture) => {
  await tap(page, 'Analysis', 'tab');
  await page.getByText('Coming up').waitFor();
  await capture('coming-up', { isLongPage: true });
  await tap(page, /^Remind me/);
  await page.getByText('Open settings').waitFor();
  await capture('coming-up-denied', { isLongPage: true });
});

defineScreenshots('goal', { scenario: 'demo' }, async (page, capture) => {
  await tap(page, 'Analysis', 'tab');
  await tap(page, /^Walk: /);
  await page.getByText('At least 5 times a week').waitFor();
  await capture('goal-card');
});

defineScreenshots('goal fields', { scenario: 'demo' }, async (page, capture) => {
  await tap(page, 'Types', 'tab');
  await tap(page, /^Weight, Number/);
  await tap(page, 'Edit type');
  await tap(page, /^Goal/, 'switch');
  await tap(page, 'Sum', 'radio');
  await capture('goal-fields', { isLongPage: true });
});

defineScreenshots(
  'patterns that fail to load',
  { scenario: 'single', fail: 'reads' },
  async (page, capture) => {
    await openPatterns(page, "This couldn't be loaded");
    await capture('patterns-error');
  },
);

defineScreenshots('patterns while they load', { scenario: 'single' }, async (page, capture) => {
  // An open transaction makes every later query wait.
  await page.evaluate(() => window.blockDatabase());
  await openPatterns(page, 'Looking for patterns…');
  await capture('patterns-loading');
});
