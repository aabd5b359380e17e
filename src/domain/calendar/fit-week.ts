import {
  type Bar,
  type DayLayout,
  type Mark,
  MAX_VISIBLE_LANES,
  MAX_VISIBLE_MARKS,
  type WeekLayout,
} from './month-layout';
import { coversColumn } from './period-lanes';

/** Heights in a view's own unit. */
export interface CellMetrics {
  /** The height of a cell below its day number. */
  contentHeight: number;
  holidayHeight: number;
  markRowHeight: number;
  marksPerRow: number;
  /** Tried in order. The first that fits every lane is used, or else the last. */
  laneHeights: readonly [number, ...number[]];
  /** The row that holds the "+n" of hidden bars. */
  overflowHeight: number;
}

export interface FittedDay extends DayLayout {
  visibleMarks: Mark[];
  hiddenMarkCount: number;
  hiddenBarCount: number;
}

export interface FittedWeek {
  days: FittedDay[];
  visibleBars: Bar[];
  laneCount: number;
  laneHeight: number;
}

function countLanes(bars: readonly Bar[]): number {
  return bars.reduce((count, bar) => Math.max(count, bar.laneIndex + 1), 0);
}

function getHolidayHeight(day: DayLayout, metrics: CellMetrics): number {
  return day.holidayNames.length > 0 ? metrics.holidayHeight : 0;
}

function measureBars(
  bars: readonly Bar[],
  lanes: Pick<FittedWeek, 'laneCount' | 'laneHeight'>,
  metrics: CellMetrics,
): number {
  const usedLaneCount = countLanes(bars);
  return usedLaneCount > lanes.laneCount
    ? lanes.laneCount * lanes.laneHeight + metrics.overflowHeight
    : usedLaneCount * lanes.laneHeight;
}

/** Chooses what a week shows in cells of a given size. Every cell keeps its holiday and one row of marks. */
export function fitWeek(week: WeekLayout, metrics: CellMetrics): FittedWeek {
  const columns = week.days.map((day, column) => ({
    day,
    bars: week.bars.filter((bar) => coversColumn(bar, column)),
  }));
  const fitsEveryCell = (laneCount: number, laneHeight: number): boolean =>
    columns.every(({ day, bars }) => {
      const reservedHeight = getHolidayHeight(day, metrics) + metrics.markRowHeight;
      return (
        bars.length === 0 ||
        reservedHeight + measureBars(bars, { laneCount, laneHeight }, metrics) <= metrics.contentHeight
      );
    });

  let laneCount = Math.min(countLanes(week.bars), MAX_VISIBLE_LANES);
  const laneHeight =
    metrics.laneHeights.find((height) => fitsEveryCell(laneCount, height)) ??
    Math.min(...metrics.laneHeights);
  while (laneCount > 0 && !fitsEveryCell(laneCount, laneHeight)) laneCount -= 1;

  const days = columns.map(({ day, bars }) => {
    const markHeight =
      metrics.contentHeight -
      getHolidayHeight(day, metrics) -
      measureBars(bars, { laneCount, laneHeight }, metrics);
    const slotCount = Math.max(1, Math.floor(markHeight / metrics.markRowHeight)) * metrics.marksPerRow;
    // The "+n" label takes one slot.
    const visibleCount = Math.min(
      MAX_VISIBLE_MARKS,
      day.marks.length <= slotCount ? slotCount : slotCount - 1,
    );
    const visibleMarks = day.marks.slice(0, visibleCount);
    return {
      ...day,
      visibleMarks,
      hiddenMarkCount: day.marks.length - visibleMarks.length,
      hiddenBarCount: bars.filter((bar) => bar.laneIndex >= laneCount).length,
    };
  });
  return { days, visibleBars: week.bars.filter((bar) => bar.laneIndex < laneCount), laneCount, laneHeight };
}
