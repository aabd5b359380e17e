import type { CellMetrics } from '@/domain/calendar/fit-week';

/** Half of the space between two cells. */
export const CELL_MARGIN = 1.5;
export const DAY_NUMBER_HEIGHT = 29;
export const CELL_BOTTOM_PADDING = 3;
export const HOLIDAY_HEIGHT = 13;
export const MARK_ROW_HEIGHT = 15;
export const MARKS_PER_ROW = 3;
export const OVERFLOW_HEIGHT = 12;
export const LABELED_LANE_HEIGHT = 16;
const THIN_LANE_HEIGHT = 6;

export function getCellMetrics(weekHeight: number): CellMetrics {
  return {
    contentHeight: weekHeight - 2 * CELL_MARGIN - DAY_NUMBER_HEIGHT - CELL_BOTTOM_PADDING,
    holidayHeight: HOLIDAY_HEIGHT,
    markRowHeight: MARK_ROW_HEIGHT,
    marksPerRow: MARKS_PER_ROW,
    laneHeights: [LABELED_LANE_HEIGHT, THIN_LANE_HEIGHT],
    overflowHeight: OVERFLOW_HEIGHT,
  };
}
