import { expect } from '@playwright/test';

import { openPreview, tap, test } from '../support/preview';

test('five weekly entries of a new type lead to a reminder for the next one', async ({ page }) => {
  await openPreview(page, { scenario: 'empty', now: '2027-01-30' });
  await tap(page, 'Create a type');
  await tap(page, 'Pet care');
  await tap(page, 'Save');
  for (const day of [1, 8, 15, 22, 29]) {
    await tap(page, `Friday, January ${day}, 2027`);
    await tap(page, 'Log Pet care');
    await page.getByText('Pet care logged').waitFor();
    await page.getByRole('button', { name: 'Close' }).tap({ position: { x: 100, y: 60 } });
  }

  await tap(page, 'Analysis', 'tab');
  await tap(page, /^Remind me/);
  await tap(page, 'Settings', 'tab');
  await tap(page, 'Reminders');

  await expect(
    page.getByRole('button', { name: /^Pet care, Fri, Feb 5 · 9:00\sAM, Scheduled$/ }),
  ).toBeVisible();
});
