/**
 * Text that a spreadsheet could run as a formula. The export puts an apostrophe before it. Text that already looks
 * escaped matches too, so that removing one apostrophe always restores the original.
 */
export const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
