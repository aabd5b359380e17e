import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('setup', { scenario: 'fresh' }, async (page, capture) => {
  await page.getByText('United States').waitFor();
  await capture('setup');
  await tap(page, /^Country/);
  await capture('country-picker');
});

defineScreenshots('settings', { scenario: 'demo', fail: 'holidays' }, async (page, capture) => {
  await tap(page, 'Settings', 'tab');
  await capture('settings', { isLongPage: true });
  await tap(page, /^Theme/);
  await capture('theme-picker');
  await tap(page, 'System', 'radio');
  await tap(page, 'About');
  await capture('about');
  await tap(page, 'Open-source licences');
  await page.getByText('@babel/runtime').waitFor();
  await capture('licences');
});
