import { expect } from '@playwright/test';

import { openPreview, tap, test } from '../support/preview';

test('the widget preview logs from a chip and opens the app from a cell', async ({ page }) => {
  await openPreview(page, { scenario: 'demo', view: 'widgets' });

  await tap(page, 'Log Walk');
  await expect(page.getByRole('button', { name: 'Walk ×3', exact: true }).first()).toBeVisible();
  await tap(page, /^Tuesday, January 5/);

  await expect(page.getByText('Tuesday, Jan 5')).toBeVisible();
});
