import { expect } from '@playwright/test';

import { openPreview, tap, test } from '../support/preview';

test('a count entry, a number entry and a period survive a reload after a fresh install', async ({
  page,
}) => {
  await openPreview(page);
  await tap(page, 'Get started');
  for (const starterName of ['Walk', 'Weight']) {
    await tap(page, 'Create a type');
    await tap(page, starterName);
    await tap(page, 'Save');
    await expect(page.getByRole('button', { name: `Log ${starterName}` })).toBeVisible();
  }

  await tap(page, 'Log Walk');
  await tap(page, 'Log Weight');
  await page.getByLabel('Value', { exact: true }).fill('143.5');
  await tap(page, 'Save');
  await tap(page, 'Sunday, January 3, 2027');
  await tap(page, 'Detailed');
  await tap(page, 'Walk');
  await tap(page, /^Ends/);
  await tap(page, 'Wednesday, January 6, 2027');
  await tap(page, 'Save');
  await expect(page.getByRole('button', { name: 'Walk, Jan 3 – Jan 6' })).toBeVisible();

  await page.reload();

  await expect(
    page.getByRole('button', { name: 'Thursday, January 21, 2027, Today, Walk, Weight' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Log Weight, 143.5 lb' })).toBeVisible();
  await expect(page.getByRole('button', { name: /January [3-6], 2027, Walk$/ })).toHaveCount(4);
});
