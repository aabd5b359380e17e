import { captureImportProblem } from '@test/import-support';

import { parseNumberColumn } from './number-column';

function parseNumbers(texts, delimiter = ';', decimalSeparator?) {
  const numbers = parseNumberColumn(
    texts.map((text, index) => ({ rowNumber: index + 2, text })),
    delimiter,
    decimalSeparator,
  );
  return texts.map((text) => numbers.get(text));
}

it.each([
  ['65,5', 65.5],
  ['0,125', 0.125],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1\u00a0234,5', 1234.5],
  ['1’234.5', 1234.5],
  ['1.0E3', 1000],
  ['6,55E+01', 65.5],
  ['\u22123', -3],
  ['(12.5)', -12.5],
  ['12.5-', -12.5],
  ['６５', 65],
])('reads %s as %d', (text, expectedValue) => {
  expect(parseNumbers([text])).toEqual([expectedValue]);
});

it.each(['NaN', 'Infinity', '#DIV/0!', 'about 5', '5 kg', '1.2.3', '0x10', '-'])(
  'does not read %s',
  (text) => {
    expect(parseNumbers([text])).toEqual([undefined]);
  },
);

describe('one separator before three digits', () => {
  it('is decimal when another row uses it as decimal', () => {
    expect(parseNumbers(['1,250', '65,5'])).toEqual([1.25, 65.5]);
  });

  it('is grouping when another row uses the other separator as decimal', () => {
    expect(parseNumbers(['1.250', '65,5'])).toEqual([1250, 65.5]);
  });

  it('is grouping when another row repeats it', () => {
    expect(parseNumbers(['1,250', '1,000,000'])).toEqual([1250, 1_000_000]);
  });

  it('is a decimal point in a comma-separated file', () => {
    expect(parseNumbers(['2.859'], ',')).toEqual([2.859]);
  });

  it('is asked with both readings when no row settles it', () => {
    expect(captureImportProblem(() => parseNumbers(['12', '1,250'], ','))).toEqual({
      code: 'ambiguous-decimal-separator',
      rowNumber: 3,
      text: '1,250',
      readings: [
        { decimalSeparator: '.', value: 1250 },
        { decimalSeparator: ',', value: 1.25 },
      ],
    });
  });

  it('is asked when rows contradict each other', () => {
    expect(() => parseNumbers(['1.250', '65,5', '70.5'])).toThrow('decimalSeparator');
  });

  it('follows the option', () => {
    expect(parseNumbers(['1.250'], ';', ',')).toEqual([1250]);
  });
});
