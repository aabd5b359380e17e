import { expect } from '@playwright/test';

import { openPreview, test } from '../support/preview';

async function swipeHorizontally(page, startX, endX) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, x) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: x === undefined ? [] : [{ x, y: 400 }] });
  await dispatchTouch('touchStart', startX);
  for (let step = 1; step <= 10; step += 1)
    await dispatchTouch('touchMove', startX + ((endX - startX) * step) / 10);
  await dispatchTouch('touchEnd');
}

test('a swipe to the left brings the next month into view', async ({ page }) => {
  await openPreview(page, { scenario: 'empty' });

  await swipeHorizontally(page, 340, 60);

  await expect(page.getByRole('button', { name: 'Monday, February 15, 2027' })).toBeInViewport({ ratio: 1 });
});

test('in Arabic a swipe to the right brings the next month into view', async ({ page }) => {
  await openPreview(page, { scenario: 'empty', locale: 'ar-EG' });

  await swipeHorizontally(page, 60, 340);

  await expect(page.getByRole('button', { name: /15 فبراير 2027/ })).toBeInViewport({ ratio: 1 });
});

test('in Arabic a period bar runs from right to left', async ({ page }) => {
  await openPreview(page, { scenario: 'demo', locale: 'ar-EG' });
  const firstDay = await page.getByRole('button', { name: / 3 يناير 2027.*Trip/ }).boundingBox();
  const lastDay = await page.getByRole('button', { name: / 6 يناير 2027.*Trip/ }).boundingBox();

  const bar = await page.getByTestId('period-bar').filter({ hasText: 'Trip' }).boundingBox();

  expect(bar.x).toBeCloseTo(lastDay.x, 0);
  expect(bar.x + bar.width).toBeCloseTo(firstDay.x + firstDay.width, 0);
});
