import { type DecimalSeparator, parseDecimal } from '@/domain/entries/parse-entry-value';
import { ImportError } from '@/domain/import/import-error';

import { normalizeCellText } from './cell-text';
import type { CsvCell } from './csv-table';

const SEPARATORS: DecimalSeparator[] = ['.', ','];
const SCIENTIFIC_NOTATION = /^[+-]?\d+(?:[.,]\d+)?e[+-]?\d+$/i;
// One separator before three digits: 1.234 is a decimal in English and a grouped integer in German.
const AMBIGUOUS_NUMBER = /^[+\u2212-]?\s*[1-9]\d{0,2}[.,]\d{3}$/;

/** Accounting formats write a negative number as `(12.5)` or `12.5-`. */
function normalizeNumberText(text: string): string {
  return normalizeCellText(text).replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
}

function parseNumber(text: string, decimalSeparator: DecimalSeparator): number | null {
  if (SCIENTIFIC_NOTATION.test(text)) return Number(text.replace(',', '.'));
  const isGrouped = AMBIGUOUS_NUMBER.test(text) && !text.includes(decimalSeparator);
  // Swiss spreadsheets group digits with an apostrophe.
  const result = parseDecimal(text.replace(isGrouped ? /[.,]/ : /['’]/g, ' '), decimalSeparator);
  return result.ok ? result.value : null;
}

/** The decimal separator that an unambiguous number reveals, if it contains a separator. */
function inferSeparator(text: string): DecimalSeparator | undefined {
  if (AMBIGUOUS_NUMBER.test(text) || parseNumber(text, '.') === null) return undefined;
  const separators = text.replace(/[^.,]/g, '');
  if (/^\.{2,}$/.test(separators)) return ',';
  if (/^,{2,}$/.test(separators)) return '.';
  return SEPARATORS.find((separator) => separators.endsWith(separator));
}

function detectDecimalSeparator(cells: readonly CsvCell[], delimiter: string): DecimalSeparator {
  const ambiguousCells = cells.filter(({ text }) => AMBIGUOUS_NUMBER.test(text));
  const [example] = ambiguousCells;
  if (!example) return '.';

  const [separator, conflictingSeparator] = new Set(cells.flatMap(({ text }) => inferSeparator(text) ?? []));
  if (separator && !conflictingSeparator) return separator;
  // Every supported app writes commas between cells and a decimal point.
  if (!separator && delimiter === ',' && ambiguousCells.every(({ text }) => text.includes('.'))) return '.';
  throw new ImportError({
    code: 'ambiguous-decimal-separator',
    ...example,
    readings: SEPARATORS.map((decimalSeparator) => ({
      decimalSeparator,
      value: parseNumber(example.text, decimalSeparator) ?? NaN,
    })),
  });
}

/**
 * The number in each readable cell, by the cell's text. Without `decimalSeparator` the whole column decides what
 * `1,234` means, and an ImportError is thrown when it does not.
 */
export function parseNumberColumn(
  cells: readonly CsvCell[],
  delimiter: string,
  decimalSeparator?: DecimalSeparator,
): Map<string, number> {
  const separator =
    decimalSeparator ??
    detectDecimalSeparator(
      cells.map(({ rowNumber, text }) => ({ rowNumber, text: normalizeNumberText(text) })),
      delimiter,
    );
  const numbersByText = new Map<string, number>();
  for (const { text } of cells) {
    const number = parseNumber(normalizeNumberText(text), separator);
    if (number !== null) numbersByText.set(text, number);
  }
  return numbersByText;
}
