import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { createSearchKey } from '@/domain/text/search-key';

const LEADING_CONTEXT_LENGTH = 12;
const MAX_EXCERPT_LENGTH = 160;
const ELLIPSIS = '…';

export interface ExcerptSegment {
  text: string;
  isMatch: boolean;
}

/** Grapheme indexes. `end` is exclusive. */
interface MatchRange {
  start: number;
  end: number;
}

// Folding changes the length of text. A binary search over prefixes folds far fewer strings than one call per grapheme.
function findGraphemeIndex(graphemes: readonly string[], keyOffset: number): number {
  let low = 0;
  let high = graphemes.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (createSearchKey(graphemes.slice(0, middle).join('')).length <= keyOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The first occurrence of each term. */
function findMatchRanges(graphemes: readonly string[], terms: readonly string[]): MatchRange[] {
  const key = createSearchKey(graphemes.join(''));
  return terms.flatMap((term) => {
    const keyOffset = key.indexOf(term);
    if (keyOffset === -1) return [];
    const start = findGraphemeIndex(graphemes, keyOffset);
    const end = findGraphemeIndex(graphemes, keyOffset + term.length - 1) + 1;
    return [{ start, end }];
  });
}

/** Starts at a word boundary where the script has spaces. */
function findExcerptStart(graphemes: readonly string[], matchStart: number): number {
  const earliestStart = matchStart - LEADING_CONTEXT_LENGTH;
  if (earliestStart <= 0) return 0;
  const spaceIndex = graphemes.indexOf(' ', earliestStart - 1);
  return spaceIndex !== -1 && spaceIndex < matchStart ? spaceIndex + 1 : earliestStart;
}

/** One line of `memo` that starts shortly before the first match of `terms`, split at the matches. */
export function createExcerpt(memo: string, terms: readonly string[]): ExcerptSegment[] {
  const graphemes = Array.from(splitGraphemes(memo.trim().replace(/\s+/g, ' ')));
  const ranges = findMatchRanges(graphemes, terms);
  const firstMatchStart = ranges.length === 0 ? 0 : Math.min(...ranges.map((range) => range.start));
  const startIndex = findExcerptStart(graphemes, firstMatchStart);

  const segments: ExcerptSegment[] = [];
  const appendText = (text: string, isMatch: boolean): void => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
    else segments.push({ text, isMatch });
  };

  if (startIndex > 0) appendText(ELLIPSIS, false);
  graphemes.slice(startIndex, startIndex + MAX_EXCERPT_LENGTH).forEach((grapheme, offset) => {
    const index = startIndex + offset;
    appendText(
      grapheme,
      ranges.some(({ start, end }) => start <= index && index < end),
    );
  });
  if (graphemes.length > startIndex + MAX_EXCERPT_LENGTH) appendText(ELLIPSIS, false);
  return segments;
}
