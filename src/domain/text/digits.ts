const NON_ASCII_DIGIT = /(?![0-9])\p{Nd}/gu;
const DIGIT = /\p{Nd}/u;

// Unicode encodes each script's digits as a contiguous run from zero to nine, and some runs are adjacent.
function getDigitValue(digit: string): number {
  const codePoint = digit.codePointAt(0) ?? 0;
  let precedingDigitCount = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - precedingDigitCount - 1))) precedingDigitCount += 1;
  return precedingDigitCount % 10;
}

/** Replaces the decimal digits of any script with ASCII digits. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT, (digit) => String(getDigitValue(digit)));
}
