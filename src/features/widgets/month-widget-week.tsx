import type { JSX } from 'react';
import { FlexWidget, type HexColor, OverlapWidget } from 'react-native-android-widget';

import { type CellMetrics, type FittedDay, fitWeek } from '@/domain/calendar/fit-week';
import type { Bar, WeekLayout } from '@/domain/calendar/month-layout';
import { coversColumn } from '@/domain/calendar/period-lanes';
import { DAYS_PER_WEEK, getDateParts, type LocalDate } from '@/domain/dates/local-date';
import { describeDay } from '@/features/calendar/describe-day';

import {
  createOpenDayAction,
  splitIntoChunks,
  type WidgetEnvironment,
  WidgetMark,
  WidgetRow,
  WidgetText,
} from './widget-parts';

const REGULAR_SIZES = { numberHeight: 20, numberFontSize: 13, markRowHeight: 14, markSize: 10 };
const COMPACT_SIZES = { numberHeight: 15, numberFontSize: 11, markRowHeight: 12, markSize: 9 };
const MIN_REGULAR_CELL_HEIGHT = 50;
const HOLIDAY_HEIGHT = 12;
const LABEL_FONT_SIZE = 9;
const MARK_SLOT_WIDTH = 15.5;
const LANE_HEIGHTS = [6, 5] as const;
const LANE_GAP = 2;
const BAR_INSET = 2;
// Between the line above a week and its day numbers.
const TOP_PADDING = 2;

interface CellSize {
  width: number;
  height: number;
}

type WidgetCellMetrics = CellMetrics & typeof REGULAR_SIZES;

function createCellMetrics({ width, height }: CellSize): WidgetCellMetrics {
  const sizes = height >= MIN_REGULAR_CELL_HEIGHT ? REGULAR_SIZES : COMPACT_SIZES;
  const contentHeight = height - TOP_PADDING - sizes.numberHeight;
  const fitsHolidayName = contentHeight >= HOLIDAY_HEIGHT + sizes.markRowHeight + Math.min(...LANE_HEIGHTS);
  return {
    ...sizes,
    contentHeight,
    // A short cell shows a holiday by its colour alone, which leaves room for one lane.
    holidayHeight: fitsHolidayName ? HOLIDAY_HEIGHT : 0,
    marksPerRow: Math.max(2, Math.floor(width / MARK_SLOT_WIDTH)),
    laneHeights: LANE_HEIGHTS,
    // Hidden bars are counted in the "+n" of the marks.
    overflowHeight: 0,
  };
}

function listMarkElements(day: FittedDay, metrics: WidgetCellMetrics, labelColor: string): JSX.Element[] {
  const hasFullRows = day.visibleMarks.length % metrics.marksPerRow === 0;
  const needsLabelSlot = day.hiddenBarCount > 0 && day.hiddenMarkCount === 0 && hasFullRows;
  const marks = needsLabelSlot ? day.visibleMarks.slice(0, -1) : day.visibleMarks;
  const hiddenCount = day.marks.length - marks.length + day.hiddenBarCount;
  const elements = marks.map((mark, index) => <WidgetMark key={index} mark={mark} size={metrics.markSize} />);
  if (hiddenCount === 0) return elements;
  return [
    ...elements,
    <WidgetText key="hidden" text={`+${hiddenCount}`} color={labelColor} fontSize={LABEL_FONT_SIZE} />,
  ];
}

interface DayCellProps {
  environment: WidgetEnvironment;
  day: FittedDay;
  bars: Bar[];
  today: LocalDate;
  metrics: WidgetCellMetrics;
}

function DayCell({ environment, day, bars, today, metrics }: DayCellProps): JSX.Element {
  const { colors } = environment;
  const isToday = day.date === today;
  const [holidayName] = day.holidayNames;
  const dayColor = holidayName ? colors.danger : day.isInMonth ? colors.text : colors.secondaryText;
  const markRows = splitIntoChunks(listMarkElements(day, metrics, colors.secondaryText), metrics.marksPerRow);

  return (
    <FlexWidget
      style={{ flex: 1, width: 0, height: 'match_parent', paddingTop: TOP_PADDING, alignItems: 'center' }}
      {...createOpenDayAction(day.date, describeDay({ day, bars, today }, environment))}
    >
      <FlexWidget
        style={{
          width: metrics.numberHeight,
          height: metrics.numberHeight,
          alignItems: 'center',
          justifyContent: 'center',
          ...(isToday && { backgroundColor: dayColor as HexColor, borderRadius: metrics.numberHeight / 2 }),
        }}
      >
        <WidgetText
          text={`${getDateParts(day.date).day}`}
          color={isToday ? colors.surface : dayColor}
          fontSize={metrics.numberFontSize}
          fontWeight={day.isInMonth ? '600' : '400'}
        />
      </FlexWidget>
      {holidayName && metrics.holidayHeight > 0 && (
        <WidgetText
          text={holidayName}
          color={colors.danger}
          fontSize={LABEL_FONT_SIZE}
          height={metrics.holidayHeight}
        />
      )}
      {markRows.map((elements, rowIndex) => (
        <WidgetRow
          key={rowIndex}
          environment={environment}
          style={{ height: metrics.markRowHeight, flexGap: 2 }}
        >
          {elements}
        </WidgetRow>
      ))}
    </FlexWidget>
  );
}

interface PeriodBarProps {
  bar: Bar;
  laneHeight: number;
  cellSize: CellSize;
}

/** Lane 0 is at the bottom of the week. An end is square where the period continues in another week. */
function PeriodBar({ bar, laneHeight, cellSize }: PeriodBarProps): JSX.Element {
  const color = bar.color as HexColor;
  const thickness = laneHeight - LANE_GAP;
  const left = bar.startColumn * cellSize.width + (bar.continuesBefore ? 0 : BAR_INSET);
  const right = (bar.endColumn + 1) * cellSize.width - (bar.continuesAfter ? 0 : BAR_INSET);
  const leftRadius = bar.continuesBefore ? 0 : thickness / 2;
  const rightRadius = bar.continuesAfter ? 0 : thickness / 2;
  return (
    <FlexWidget
      style={{
        marginLeft: left,
        marginTop: cellSize.height - (bar.laneIndex + 1) * laneHeight,
        width: right - left,
        height: thickness,
        borderTopLeftRadius: leftRadius,
        borderBottomLeftRadius: leftRadius,
        borderTopRightRadius: rightRadius,
        borderBottomRightRadius: rightRadius,
        ...(bar.source === 'event' ? { borderWidth: 1, borderColor: color } : { backgroundColor: color }),
      }}
    />
  );
}

function mirrorBar(bar: Bar): Bar {
  return {
    ...bar,
    startColumn: DAYS_PER_WEEK - 1 - bar.endColumn,
    endColumn: DAYS_PER_WEEK - 1 - bar.startColumn,
    continuesBefore: bar.continuesAfter,
    continuesAfter: bar.continuesBefore,
  };
}

interface MonthWidgetWeekProps {
  environment: WidgetEnvironment;
  week: WeekLayout;
  today: LocalDate;
  cellSize: CellSize;
}

export function MonthWidgetWeek({ environment, week, today, cellSize }: MonthWidgetWeekProps): JSX.Element {
  const metrics = createCellMetrics(cellSize);
  const { days, visibleBars, laneHeight } = fitWeek(week, metrics);
  const drawnBars = environment.preferences.isRightToLeft ? visibleBars.map(mirrorBar) : visibleBars;
  return (
    <OverlapWidget style={{ width: 'match_parent', height: cellSize.height }}>
      <FlexWidget
        style={{ width: 'match_parent', height: 1, backgroundColor: environment.colors.outline as HexColor }}
      />
      <WidgetRow environment={environment} style={{ width: 'match_parent', height: 'match_parent' }}>
        {days.map((day, column) => (
          <DayCell
            key={day.date}
            environment={environment}
            day={day}
            bars={week.bars.filter((bar) => coversColumn(bar, column))}
            today={today}
            metrics={metrics}
          />
        ))}
      </WidgetRow>
      {drawnBars.map((bar) => (
        <PeriodBar key={bar.id} bar={bar} laneHeight={laneHeight} cellSize={cellSize} />
      ))}
    </OverlapWidget>
  );
}
