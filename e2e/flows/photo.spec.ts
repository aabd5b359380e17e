import { expect } from '@playwright/test';

import { openPreview, tap, test } from '../support/preview';

test('a gallery photo opens in the viewer and zooms on a double tap', async ({ page }) => {
  await openPreview(page, { scenario: 'single' });
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await tap(page, /^Thursday, January 21/);
  await tap(page, /^Walk,/);
  const fileChooser = page.waitForEvent('filechooser');
  await tap(page, 'Gallery');
  await (await fileChooser).setFiles(photo);
  await tap(page, 'View photo');
  const image = page.getByRole('img', { name: 'Photo', exact: true }).last();
  await expect.poll(async () => (await image.boundingBox()).width).toBe(390);

  await page.mouse.dblclick(195, 422);

  await expect.poll(async () => (await image.boundingBox()).width).toBe(975);
});
