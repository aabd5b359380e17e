import * as fc from 'fast-check';

import { formatValueInput, parseEntryValue } from './parse-entry-value';

it.each([
  ['65', '.', 65],
  ['0', '.', 0],
  ['-0', '.', 0],
  ['4,6', ',', 4.6],
  ['4.6', ',', 4.6],
  ['4,6', '.', 4.6],
  ['.5', '.', 0.5],
  ['5.', '.', 5],
  ['1.234', '.', 1.234],
  ['1,234', ',', 1.234],
  ['0,234', '.', 0.234],
  ['1234,567', '.', 1234.567],
  ['1,234.5', ',', 1234.5],
  ['1.234,5', '.', 1234.5],
  ['1,000,000', '.', 1_000_000],
  ['1,23,456.5', '.', 123456.5],
  [' 1 234,5 ', ',', 1234.5],
  ['1\u202f234', ',', 1234],
  ['1 234,567', '.', 1234.567],
  ['\u22123.5', '.', -3.5],
  ['٦٥٫٥', '.', 65.5],
  ['١٫٢٣٤', ',', 1.234],
  ['۱۲', '.', 12],
  ['६५', '.', 65],
  ['６５．５', '.', 65.5],
  ['1.2340', '.', 1.234],
])('reads "%s" with separator "%s" as %d', (text, separator, expectedValue) => {
  expect(parseEntryValue(text, separator)).toEqual({ ok: true, value: expectedValue });
});

it.each([
  ['  ', '.', 'empty'],
  ['1,234', '.', 'ambiguous-separator'],
  ['1.234', ',', 'ambiguous-separator'],
  ['1.2345', '.', 'too-many-decimals'],
  ['1e3', '.', 'exponent'],
  ['65 kg', '.', 'not-a-number'],
  ['1.2.3', '.', 'not-a-number'],
  ['6 5', '.', 'not-a-number'],
  ['-', '.', 'not-a-number'],
  ['2²', '.', 'not-a-number'],
  ['1½', '.', 'not-a-number'],
  ['1,234.567,8', '.', 'not-a-number'],
  ['1000000.001', '.', 'out-of-range'],
  ['-1000001', '.', 'out-of-range'],
])('refuses "%s" with separator "%s" as %s', (text, separator, expectedReason) => {
  expect(parseEntryValue(text, separator)).toEqual({ ok: false, reason: expectedReason });
});

it('reads back every value that prefills a field', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), fc.constantFrom('.', ','), (thousandths, separator) => {
      const value = thousandths / 1000;

      expect(parseEntryValue(formatValueInput(value, separator), separator)).toEqual({ ok: true, value });
    }),
  );
});
