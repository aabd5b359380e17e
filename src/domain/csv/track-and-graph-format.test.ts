import { joinLines } from '@test/import-support';

import { parseCsvImport } from './parse-csv-import';

const parseValues = (...values) =>
  parseCsvImport(
    joinLines('FeatureName,Timestamp,Value', ...values.map((value) => `Run,2026-01-03T23:45-08:00,${value}`)),
  );

it('takes the date and time as written', () => {
  expect(parseValues('1.0').entries).toMatchObject([{ startDate: '2026-01-03', time: '23:45' }]);
});

it('makes a feature whose values are all 1 a count type', () => {
  expect(parseValues('1.0', '1')).toMatchObject({
    types: [{ kind: 'count' }],
    entries: [{ value: null }, { value: null }],
  });
});

it('makes a feature with any other value a number type', () => {
  expect(parseValues('1.0', '0.0', '1.0E3')).toMatchObject({
    types: [{ kind: 'number', unit: null }],
    entries: [{ value: 1 }, { value: 0 }, { value: 1000 }],
  });
});

it.each([
  ['1:30:00', 90],
  ['0:01:00', 1],
  ['26:00:30', 1560.5],
  ['0:00:20', 0.333],
  ['-1:-30:00', -90],
  ['1:30', 90],
  ['12:20:00 AM', 20],
  ['01:30:00 PM', 810],
])('stores the duration %s as %d minutes', (text, value) => {
  expect(parseValues(text).entries).toMatchObject([{ type: { kind: 'number', unit: 'min' }, value }]);
});

it.each([
  ['2.0:Hills: steep', 2, 'Hills: steep'],
  ['2.0:30', 2, '30'],
  ['1:30:00:Easy', 90, 'Easy'],
])('moves the label of %s to the memo', (text, value, memo) => {
  expect(parseValues(text).entries).toMatchObject([{ value, memo }]);
});

it('joins the label and the note', () => {
  const text = joinLines(
    'FeatureName,Timestamp,Value,Label,Note',
    'Coffee,2026-01-03T08:15Z,1.0,Espresso,Too bitter',
  );

  expect(parseCsvImport(text).entries).toMatchObject([{ memo: 'Espresso\nToo bitter' }]);
});

it('rejects values that are missing, unreadable or out of range', () => {
  expect(parseValues('', 'NaN', '1.0E7').rejectedRows).toMatchObject([
    { reason: 'missing-value' },
    { reason: 'invalid-value' },
    { reason: 'value-out-of-range' },
  ]);
});

it('rejects a duration whose hours overflow', () => {
  expect(parseValues(`${'9'.repeat(320)}:00 PM`).rejectedRows).toMatchObject([
    { reason: 'value-out-of-range' },
  ]);
});
