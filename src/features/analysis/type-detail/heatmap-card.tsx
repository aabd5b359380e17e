import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEATMAP_WEEK_COUNT, listMonthColumns } from '@/domain/analysis/heatmap';
import type { HeatmapChartData } from '@/domain/charts/heatmap-chart';
import { DAYS_PER_WEEK, listWeekdays } from '@/domain/dates/local-date';
import { ChartText } from '@/features/analysis/chart/axis-labels';
import { ChartCard } from '@/features/analysis/chart/chart-card';
import { GridChart } from '@/features/analysis/chart/grid-chart';
import { useSelection } from '@/features/analysis/chart/use-selection';
import { useStepColors } from '@/features/analysis/chart/use-step-colors';
import { useAnalysisText } from '@/features/analysis/use-analysis-text';
import { useToday, useWeekStart } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';
import type { TypeMonth } from '@/services/analysis/load-type-month';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MIN_TARGET_SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const STEP_RATIOS = [0.3, 0.45, 0.6, 0.8, 1];

function Legend({ stepColors }: { stepColors: readonly string[] }): ReactElement {
  const { t } = useLingui();
  return (
    <View aria-hidden style={styles.legend}>
      <ChartText>{t({ message: 'Less', context: 'heatmap legend' })}</ChartText>
      {stepColors.map((backgroundColor, step) => (
        <View key={step} style={[styles.swatch, { backgroundColor }]} />
      ))}
      <ChartText>{t({ message: 'More', context: 'heatmap legend' })}</ChartText>
    </View>
  );
}

export function HeatmapCard({ color, typeMonth }: { color: string; typeMonth: TypeMonth }): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const weekdays = listWeekdays(useWeekStart());
  const { describeCount } = useAnalysisText();
  const { heatmapRange, heatmapDays: days } = typeMonth;
  const [selectedIndex, toggleIndex] = useSelection(days);
  const selectedDay = days.find((_, index) => index === selectedIndex);
  const stepColors = useStepColors(color, STEP_RATIOS);

  const data = useMemo(
    (): HeatmapChartData => ({
      columnCount: HEATMAP_WEEK_COUNT,
      rowCount: DAYS_PER_WEEK,
      cells: days.map(({ step }, index) => ({
        columnIndex: Math.floor(index / DAYS_PER_WEEK),
        rowIndex: index % DAYS_PER_WEEK,
        step,
      })),
      selectedIndex,
      stepColors,
      cellGap: 2,
      cellRadius: 4,
    }),
    [days, selectedIndex, stepColors],
  );

  const openSelectedDay = (): void => selectedDay && navigation.navigate('Day', { date: selectedDay.date });
  const dayCount = days.filter(({ entryCount }) => entryCount > 0).length;
  const title = t`${plural(dayCount, { one: 'Logged on # day in 26 weeks', other: 'Logged on # days in 26 weeks' })}`;
  const caption = format.dateRange(heatmapRange, 'medium');
  return (
    <ChartCard
      title={title}
      caption={caption}
      readout={
        selectedDay && describeCount(format.nearbyDate(selectedDay.date, today), selectedDay.entryCount)
      }
    >
      <GridChart
        data={data}
        columnLabels={listMonthColumns(days).map(({ month, columnIndex }) => ({
          position: columnIndex,
          text: format.month(month, 'short'),
        }))}
        rowLabels={weekdays.map((weekday) => (weekday % 2 === 1 ? format.weekday(weekday, 'narrow') : ''))}
        cellAspectRatio={1}
        summary={`${title}, ${caption}`}
        // A cell is too small to hit reliably, so the first tap only shows which day it is.
        onSelect={(index) => (index === selectedIndex ? openSelectedDay() : toggleIndex(index))}
      />
      <View style={[layout.wrap, styles.footer]}>
        <Legend stepColors={stepColors} />
        {selectedDay && (
          <Touchable aria-label={t`Open day`} onPress={openSelectedDay} style={styles.link}>
            <Text variant="label">{t`Open day`}</Text>
            <Icon name="chevron-right" size={20} />
          </Touchable>
        )}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  // The footer is as tall as its link, which reaches into the card's spacing, so a selection moves nothing.
  footer: {
    minHeight: MIN_TARGET_SIZE,
    marginVertical: -SPACING.md,
    justifyContent: 'space-between',
    alignContent: 'center',
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  link: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
});
