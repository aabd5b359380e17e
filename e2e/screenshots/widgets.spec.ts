import { defineScreenshots } from '../support/screenshots';

for (const scenario of ['demo', 'crowded', 'empty']) {
  defineScreenshots(`widgets, ${scenario}`, { scenario, view: 'widgets' }, async (page, capture) => {
    await capture(`widgets-${scenario}`, { isLongPage: true });
  });
}

defineScreenshots(
  'widgets, failed save',
  { scenario: 'demo', view: 'widgets', fail: 'writes' },
  async (page, capture) => {
    await page.getByRole('button', { name: 'Log Walk' }).first().tap();
    await capture('widgets-failed-save', { isLongPage: true });
  },
);
