import { tap } from '../support/preview';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('calendar', { scenario: 'demo' }, async (page, capture) => {
  await page.getByText('New Year’s Day').first().waitFor();
  await capture('calendar');
  await tap(page, 'January 2027');
  await capture('month-picker');
  await tap(page, 'January 2027');
  await tap(page, 'Filter by type');
  await tap(page, 'Headache');
  await tap(page, 'Wine');
  await capture('calendar-filter');
  await tap(page, 'Done');
  await capture('calendar-filtered');
});

defineScreenshots('day sheet', { scenario: 'demo' }, async (page, capture) => {
  await tap(page, /^Thursday, January 21/);
  await tap(page, /^Log Coffee/);
  await capture('day-sheet');
  await tap(page, 'Next day');
  await capture('day-sheet-empty');
  await tap(page, /^Log Weight/);
  await capture('value-sheet');
  await page.getByLabel('Value', { exact: true }).fill('1,234');
  await tap(page, 'Save');
  await capture('value-sheet-error');
});

defineScreenshots('empty calendar', { scenario: 'empty' }, (_, capture) => capture('calendar-empty'));

defineScreenshots('crowded calendar', { scenario: 'crowded' }, async (page, capture) => {
  await page.getByText('New Year’s Day').first().waitFor();
  await capture('calendar-crowded');
  await tap(page, /^Monday, January 18/);
  await capture('day-sheet-crowded');
});

defineScreenshots('failed write', { scenario: 'single', fail: 'writes' }, async (page, capture) => {
  await tap(page, /^Log Walk/);
  await capture('calendar-write-error');
});

defineScreenshots('failed read', { scenario: 'single', fail: 'reads' }, (_, capture) =>
  capture('calendar-read-error'),
);
