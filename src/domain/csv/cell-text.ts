import { normalizeDigits } from '@/domain/text/digits';

/** Makes a cell's digits and punctuation ASCII, and removes the bidirectional marks that formatters add. */
export function normalizeCellText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.trim();
  return normalizeDigits(text.normalize('NFKC'))
    .replace(/[\u200e\u200f\u061c]/g, '')
    .trim();
}
