import { calculateMedian, calculateSum } from '@/domain/analysis/descriptive-statistics';

// About this many of a series' ordinary gaps are mistaken for pauses.
const FALSE_PAUSE_COUNT = 0.3;

interface Gap {
  startIndex: number;
  length: number;
}

function listGaps(isLogged: readonly boolean[]): Gap[] {
  const gaps: Gap[] = [];
  isLogged.forEach((isDayLogged, index) => {
    if (isDayLogged) return;
    const lastGap = gaps.at(-1);
    if (lastGap && lastGap.startIndex + lastGap.length === index) lastGap.length += 1;
    else gaps.push({ startIndex: index, length: 1 });
  });
  return gaps;
}

/** Fits a geometric distribution to the gaps. They are censored above the median, so that pauses do not inflate it. */
function estimateMaxGapLength(lengths: readonly number[]): number {
  if (lengths.length === 0) return 0;
  const censoringLength = Math.ceil(calculateMedian(lengths)) + 1;
  const endedCount = lengths.filter((length) => length <= censoringLength).length;
  const hazard = endedCount / calculateSum(lengths.map((length) => Math.min(length, censoringLength)));
  return 1 + Math.log(FALSE_PAUSE_COUNT / lengths.length) / Math.log(1 - hazard);
}

/**
 * False for the days before the first entry, and for pauses: gaps of at least `minPauseDays` that are too long
 * to be chance. On those days the lack of an entry says nothing about what happened.
 */
export function markTrackedDays(isLogged: readonly boolean[], minPauseDays: number): boolean[] {
  const gaps = listGaps(isLogged);
  const lengths = gaps.filter((gap) => gap.startIndex > 0).map((gap) => gap.length);
  // The longest gap is left out, or a single pause would be measured against itself.
  const maxLength = estimateMaxGapLength(lengths.sort((a, b) => a - b).slice(0, -1));
  const isTracked = isLogged.map(() => true);
  for (const { startIndex, length } of gaps) {
    const isPause = length >= minPauseDays && length > maxLength;
    if (startIndex === 0 || isPause) isTracked.fill(false, startIndex, startIndex + length);
  }
  return isTracked;
}
