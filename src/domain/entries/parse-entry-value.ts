import { normalizeDigits } from '@/domain/text/digits';

import { MAX_ABSOLUTE_VALUE, MAX_VALUE_DECIMALS } from './entry';

export type DecimalSeparator = '.' | ',';

export type ValueErrorReason =
  'empty' | 'not-a-number' | 'exponent' | 'ambiguous-separator' | 'too-many-decimals' | 'out-of-range';

export type ValueParseResult = { ok: true; value: number } | { ok: false; reason: ValueErrorReason };

export type DecimalParseResult =
  | { ok: true; value: number; /** Excludes trailing zeros. */ decimalCount: number }
  | { ok: false; reason: ValueErrorReason };

const BIDI_MARKS = /[\u200e\u200f\u061c]/g;
const FULLWIDTH_PUNCTUATION = /[\uff0b-\uff0e]/g;
// Groups of three, or the Indian groups of two before the last three.
const GROUPED_INTEGER = /^[1-9]\d{0,2}(?:(?:_\d{3})*|(?:_\d{2})*)_\d{3}$/;

function isGroupedInteger(text: string): boolean {
  return GROUPED_INTEGER.test(text.replace(/[.,\s]/g, '_'));
}

/** The index of the decimal separator in `digits`, or its length when it is an integer. */
function findDecimalIndex(digits: string, decimalSeparator: DecimalSeparator): number | 'ambiguous' {
  if (digits.includes('\u066b')) return digits.indexOf('\u066b');
  const separators = digits.replace(/[^.,]/g, '');
  const lastIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (separators.includes('.') && separators.includes(',')) return lastIndex;
  if (separators.length !== 1) return digits.length;
  const couldBeGrouping = separators !== decimalSeparator && /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return couldBeGrouping ? 'ambiguous' : lastIndex;
}

/** Reads a decimal number as people type it, with no limit on range or precision. */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): DecimalParseResult {
  const normalized = normalizeDigits(text)
    .replace(BIDI_MARKS, '')
    .replace(FULLWIDTH_PUNCTUATION, (character) => character.normalize('NFKC'))
    .replace(/\u2212/g, '-')
    .replace(/\u066c/g, ' ')
    .trim();
  if (normalized === '') return { ok: false, reason: 'empty' };
  if (/^[+-]?[\d.,]+e[+-]?\d+$/i.test(normalized)) return { ok: false, reason: 'exponent' };

  const digits = normalized.replace(/^[+-]\s*/, '');
  if (!/^[\d.,\s\u066b]+$/.test(digits) || !/\d/.test(digits)) return { ok: false, reason: 'not-a-number' };
  const decimalIndex = findDecimalIndex(digits, decimalSeparator);
  if (decimalIndex === 'ambiguous') return { ok: false, reason: 'ambiguous-separator' };

  const integerPart = digits.slice(0, decimalIndex);
  const fractionPart = digits.slice(decimalIndex + 1);
  const isIntegerPartValid =
    /^\d*$/.test(integerPart) ||
    (isGroupedInteger(integerPart) && !(integerPart.includes('.') && integerPart.includes(',')));
  if (!isIntegerPartValid || !/^\d*$/.test(fractionPart)) return { ok: false, reason: 'not-a-number' };

  const magnitude = Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  const value = normalized.startsWith('-') && magnitude !== 0 ? -magnitude : magnitude;
  return { ok: true, value, decimalCount: fractionPart.search(/[1-9]0*$/) + 1 };
}

/** Reads an entry's value. It never rounds: input past the limits is refused with a reason. */
export function parseEntryValue(text: string, decimalSeparator: DecimalSeparator): ValueParseResult {
  const result = parseDecimal(text, decimalSeparator);
  if (!result.ok) return result;
  if (result.decimalCount > MAX_VALUE_DECIMALS) return { ok: false, reason: 'too-many-decimals' };
  if (Math.abs(result.value) > MAX_ABSOLUTE_VALUE) return { ok: false, reason: 'out-of-range' };
  return { ok: true, value: result.value };
}

/** The text that prefills a value field. `parseEntryValue` reads it back unchanged. */
export function formatValueInput(value: number, decimalSeparator: DecimalSeparator): string {
  return String(value).replace('.', decimalSeparator);
}
