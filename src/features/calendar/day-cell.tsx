import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FittedDay } from '@/domain/calendar/fit-week';
import type { Mark } from '@/domain/calendar/month-layout';
import { getDateParts } from '@/domain/dates/local-date';
import { layout } from '@/ui/layout';
import { Text, type TextProps } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import {
  CELL_BOTTOM_PADDING,
  CELL_MARGIN,
  DAY_NUMBER_HEIGHT,
  HOLIDAY_HEIGHT,
  MARK_ROW_HEIGHT,
  MARKS_PER_ROW,
  OVERFLOW_HEIGHT,
} from './grid-metrics';

/** The grid has a fixed size, so its text does not scale. The day sheet shows the same content and does. */
export function GridText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

function MarkView({ mark }: { mark: Mark }): ReactElement {
  if (mark.emoji) return <GridText style={styles.emoji}>{mark.emoji}</GridText>;
  const style = {
    entry: [styles.dot, { backgroundColor: mark.color }],
    event: [styles.event, { borderColor: mark.color }],
    expected: [styles.expected, { borderColor: mark.color }],
  }[mark.source];
  return <View testID={`${mark.source}-mark`} style={style} />;
}

function MarkRow({ marks, hiddenCount }: { marks: Mark[]; hiddenCount: number }): ReactElement {
  return (
    <View style={styles.markRow}>
      {marks.map((mark, index) => (
        <MarkView key={index} mark={mark} />
      ))}
      {hiddenCount > 0 && (
        <GridText tone="secondaryText" style={styles.overflow}>{`+${hiddenCount}`}</GridText>
      )}
    </View>
  );
}

interface DayCellProps {
  day: FittedDay;
  isToday: boolean;
  /** The height of the week's visible lanes. */
  barsHeight: number;
  label: string;
  onPress: () => void;
}

export function DayCell({ day, isToday, barsHeight, label, onPress }: DayCellProps): ReactElement {
  const colors = useColors();
  const { visibleMarks, hiddenMarkCount, hiddenBarCount, holidayNames, isInMonth } = day;
  const isHighlighted = isToday && isInMonth;
  const numberTone = !isInMonth ? 'secondaryText' : holidayNames.length > 0 ? 'danger' : 'text';
  const secondRowMarks = visibleMarks.slice(MARKS_PER_ROW);
  return (
    <Touchable aria-label={label} onPress={onPress} style={layout.fill}>
      <View style={[styles.cell, isInMonth && { backgroundColor: colors.surface }]}>
        {isHighlighted && <View style={[styles.todayOutline, { borderColor: colors.text }]} />}
        <View style={[layout.center, styles.numberRow]}>
          <View
            style={[
              layout.center,
              styles.numberCircle,
              isHighlighted && { backgroundColor: colors[numberTone] },
            ]}
          >
            <GridText variant={isInMonth ? 'label' : 'detail'} tone={isHighlighted ? 'surface' : numberTone}>
              {getDateParts(day.date).day}
            </GridText>
          </View>
        </View>
        {holidayNames.length > 0 && (
          <GridText tone="danger" style={styles.holiday}>
            {holidayNames[0]}
          </GridText>
        )}
        {visibleMarks.length > 0 && (
          <MarkRow
            marks={visibleMarks.slice(0, MARKS_PER_ROW)}
            hiddenCount={secondRowMarks.length > 0 ? 0 : hiddenMarkCount}
          />
        )}
        {secondRowMarks.length > 0 && <MarkRow marks={secondRowMarks} hiddenCount={hiddenMarkCount} />}
        {hiddenBarCount > 0 && (
          <View style={[styles.barOverflow, { bottom: CELL_BOTTOM_PADDING + barsHeight }]}>
            <View style={[styles.barGlyph, { backgroundColor: colors.secondaryText }]} />
            <GridText tone="secondaryText" style={styles.overflow}>{`+${hiddenBarCount}`}</GridText>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, margin: CELL_MARGIN, borderRadius: RADIUS.cell },
  todayOutline: { position: 'absolute', inset: 0, borderRadius: RADIUS.cell, borderWidth: 1.5 },
  numberRow: { height: DAY_NUMBER_HEIGHT, paddingTop: 3 },
  numberCircle: { width: 24, height: 24, borderRadius: RADIUS.round },
  holiday: {
    fontSize: 10,
    lineHeight: HOLIDAY_HEIGHT,
    textAlign: 'center',
    writingDirection: 'auto',
    paddingHorizontal: 2,
  },
  markRow: {
    height: MARK_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
  },
  emoji: { fontSize: 11, lineHeight: MARK_ROW_HEIGHT },
  dot: { width: 8, height: 8, marginHorizontal: 1, borderRadius: RADIUS.round },
  event: { width: 9, height: 9, marginHorizontal: 1, borderRadius: 3, borderWidth: 1.5 },
  expected: {
    width: 10,
    height: 10,
    marginHorizontal: 1,
    borderRadius: 5,
    borderWidth: 1.5,
    borderStyle: 'dotted',
    opacity: 0.8,
  },
  overflow: { fontSize: 10, lineHeight: OVERFLOW_HEIGHT, writingDirection: 'ltr' },
  barOverflow: {
    position: 'absolute',
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  barGlyph: { width: 10, height: 3, borderRadius: RADIUS.round },
});
