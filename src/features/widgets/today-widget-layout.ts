import { MIN_TARGET_SIZE, SPACING } from '@/ui/tokens';

export const CHIP_GAP = SPACING.sm;
export const COLUMN_GAP = SPACING.md;

const MAX_FONT_SCALE = 1.5;
const MIN_REGULAR_WIDTH = 220;
const MIN_REGULAR_HEIGHT = 170;
const MIN_HEIGHT_FOR_TWO_CHIP_ROWS = 290;
const MIN_CHIP_WIDTH = 96;
const MAX_CHIP_WIDTH = 132;
const MIN_COLUMN_WIDTH = 140;

export interface TodayWidgetLayout {
  isNarrow: boolean;
  padding: number;
  titleFontSize: number;
  titleHeight: number;
  fontSize: number;
  rowHeight: number;
  rowCount: number;
  columnCount: number;
  columnWidth: number;
  chipRowCount: number;
  chipsPerRow: number;
  chipWidth: number;
}

/** The chips depend on the size and on `chipCount` only, so that logging an entry never moves them. */
export function layoutTodayWidget(
  { width, height, fontScale }: { width: number; height: number; fontScale: number },
  { itemCount, chipCount }: { itemCount: number; chipCount: number },
): TodayWidgetLayout {
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  const isNarrow = width < MIN_REGULAR_WIDTH * scale;
  const isCompact = isNarrow || height < MIN_REGULAR_HEIGHT * scale;
  const padding = isCompact ? SPACING.md : SPACING.lg;
  const titleHeight = (isCompact ? 24 : 30) * scale;
  const rowHeight = (isCompact ? 22 : 26) * scale;
  const contentWidth = Math.max(0, width - 2 * padding);
  const contentHeight = height - 2 * padding - titleHeight;

  const chipRowHeight = MIN_TARGET_SIZE + CHIP_GAP;
  const chipsPerRow = Math.max(
    1,
    Math.min(chipCount, Math.floor((contentWidth + CHIP_GAP) / (MIN_CHIP_WIDTH * scale + CHIP_GAP))),
  );
  // At least one row of entries remains.
  const maxChipRowCount =
    contentHeight < rowHeight + chipRowHeight ? 0 : height < MIN_HEIGHT_FOR_TWO_CHIP_ROWS * scale ? 1 : 2;
  const chipRowCount = Math.min(maxChipRowCount, Math.ceil(chipCount / chipsPerRow));

  const rowCount = Math.max(1, Math.floor((contentHeight - chipRowCount * chipRowHeight) / rowHeight));
  const fitsTwoColumns = contentWidth >= 2 * MIN_COLUMN_WIDTH * scale + COLUMN_GAP;
  const columnCount = itemCount > rowCount && fitsTwoColumns ? 2 : 1;
  return {
    isNarrow,
    padding,
    titleFontSize: (isCompact ? 16 : 18) * scale,
    titleHeight,
    fontSize: 14 * scale,
    rowHeight,
    rowCount,
    columnCount,
    columnWidth: (contentWidth + COLUMN_GAP) / columnCount - COLUMN_GAP,
    chipRowCount,
    chipsPerRow,
    chipWidth: Math.min(MAX_CHIP_WIDTH * scale, (contentWidth + CHIP_GAP) / chipsPerRow - CHIP_GAP),
  };
}
