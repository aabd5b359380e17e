import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export { countGraphemes };

export function exceedsGraphemeCount(text: string, maxCount: number): boolean {
  // A grapheme has at least one code unit, so short text needs no segmentation.
  return text.length > maxCount && countGraphemes(text) > maxCount;
}

export function truncateGraphemes(text: string, maxCount: number): string {
  return text.length <= maxCount ? text : Array.from(splitGraphemes(text)).slice(0, maxCount).join('');
}
