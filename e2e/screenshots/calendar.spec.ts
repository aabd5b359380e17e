import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('calendar', { scenario: 'demo' }, async (page, capture) => {
  await capture('calendar');
  await tap(page, /^Thursday, January 21/);
  await tap(page, /^Log Coffee/);
  await capture('day-sheet');
  await tap(page, /^Log Weight/);
  await capture('value-sheet');
});
