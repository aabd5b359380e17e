import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Bar } from '@/domain/calendar/month-layout';
import { DAYS_PER_WEEK } from '@/domain/dates/local-date';
import { useColors, useTint } from '@/ui/theme';
import { TINT } from '@/ui/tokens';

import { GridText } from './day-cell';
import { CELL_BOTTOM_PADDING, CELL_MARGIN, LABELED_LANE_HEIGHT } from './grid-metrics';

const LANE_GAP = 2;
const END_MARGIN = 4;
const END_RADIUS = 7;

function toWeekPercentage(columnCount: number): `${number}%` {
  return `${(columnCount / DAYS_PER_WEEK) * 100}%`;
}

/** A bar is square where its period continues. In a thin lane it is a solid line with no label. */
export function PeriodBar({ bar, laneHeight }: { bar: Bar; laneHeight: number }): ReactElement {
  const { surface } = useColors();
  const tint = useTint(bar.color, TINT.bar);
  const hasLabel = laneHeight === LABELED_LANE_HEIGHT;
  const fill =
    bar.source === 'event'
      ? { backgroundColor: surface, borderWidth: 1, borderColor: bar.color }
      : { backgroundColor: hasLabel ? tint : bar.color };
  const position = {
    start: toWeekPercentage(bar.startColumn),
    width: toWeekPercentage(bar.endColumn - bar.startColumn + 1),
    bottom: CELL_MARGIN + CELL_BOTTOM_PADDING + bar.laneIndex * laneHeight,
    height: laneHeight - LANE_GAP,
  };
  return (
    <View aria-hidden testID="period-bar" style={[styles.lane, position]}>
      <View
        style={[
          styles.bar,
          fill,
          !bar.continuesBefore && styles.roundStart,
          !bar.continuesAfter && styles.roundEnd,
        ]}
      >
        {hasLabel && (
          <GridText style={styles.label}>{bar.emoji ? `${bar.emoji} ${bar.label}` : bar.label}</GridText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', pointerEvents: 'none' },
  bar: {
    flex: 1,
    justifyContent: 'center',
    marginStart: CELL_MARGIN,
    marginEnd: CELL_MARGIN,
    paddingHorizontal: 6,
  },
  roundStart: {
    marginStart: END_MARGIN,
    borderTopStartRadius: END_RADIUS,
    borderBottomStartRadius: END_RADIUS,
  },
  roundEnd: { marginEnd: END_MARGIN, borderTopEndRadius: END_RADIUS, borderBottomEndRadius: END_RADIUS },
  label: { fontSize: 10, lineHeight: 12, fontWeight: '600' },
});
