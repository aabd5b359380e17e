import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon } from 'react-native-svg';

import { listTwelveMonths } from '@/domain/analysis/analysis-range';
import { buildComparisonChartOption } from '@/domain/charts/comparison-chart';
import type { YearMonth } from '@/domain/dates/year-month';
import { toBandLabels } from '@/features/analysis/chart/axis-labels';
import { Chart } from '@/features/analysis/chart/chart';
import { ChartCard } from '@/features/analysis/chart/chart-card';
import { useChartTheme } from '@/features/analysis/chart/use-chart-theme';
import { clampIndex, useSelection } from '@/features/analysis/chart/use-selection';
import { useAnalysisText } from '@/features/analysis/use-analysis-text';
import { useFormat } from '@/i18n/localization-context';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import type { ComparisonSide } from './use-comparison-sides';

const MONTH_COUNT = 12;
const PLOT_STYLE = { height: 160 };

/** A sample of the side's line, its name, and `count`. */
function LegendRow({ side, count }: { side: ComparisonSide; count: number | null }): ReactElement {
  const { formatEntryCount } = useAnalysisText();
  const { name, color, isDashed } = side;
  const countText = count === null ? '–' : formatEntryCount(count);
  return (
    <View accessible aria-label={`${name}, ${countText}`} style={layout.row}>
      <Svg width={28} height={12}>
        <Line
          x1={0}
          y1={6}
          x2={28}
          y2={6}
          stroke={color}
          strokeWidth={2.5}
          strokeDasharray={isDashed ? '6 16' : undefined}
        />
        {isDashed ? (
          <Polygon points="14,1 19,6 14,11 9,6" fill={color} />
        ) : (
          <Circle cx={14} cy={6} r={4} fill={color} />
        )}
      </Svg>
      <View style={[layout.wrap, styles.legendTexts]}>
        <Text variant="detail" style={layout.shrink}>
          {name}
        </Text>
        <Text variant="label">{countText}</Text>
      </View>
    </View>
  );
}

interface MonthlyCountsCardProps {
  sides: readonly ComparisonSide[];
  month: YearMonth;
  caption: string;
}

export function MonthlyCountsCard({ sides, month, caption }: MonthlyCountsCardProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const theme = useChartTheme();
  const { describeCount } = useAnalysisText();
  const [selectedIndex, toggleIndex] = useSelection(sides);
  const months = listTwelveMonths(month);
  const monthNames = months.map((yearMonth) => format.month(yearMonth, 'longWithYear'));

  const option = useMemo(
    () => buildComparisonChartOption({ monthCount: MONTH_COUNT, series: sides, selectedIndex }, theme),
    [sides, selectedIndex, theme],
  );
  const summary = sides
    .flatMap(({ name, counts }) => [
      name,
      ...counts.flatMap((count, index) =>
        count === null ? [] : describeCount(monthNames[index] ?? '', count),
      ),
    ])
    .join(', ');
  const labels = toBandLabels(months.map((yearMonth) => format.month(yearMonth, 'short')));

  return (
    <ChartCard
      title={t`Entries per month`}
      caption={caption}
      readout={selectedIndex === null ? null : monthNames[selectedIndex]}
    >
      <View style={styles.legend}>
        {sides.map((side) => (
          <LegendRow
            key={side.name}
            side={side}
            count={selectedIndex === null ? side.entryCount : (side.counts[selectedIndex] ?? null)}
          />
        ))}
      </View>
      <Chart
        option={option}
        summary={summary}
        labels={labels.filter(({ position }) => position % 2 === 1)}
        plotStyle={PLOT_STYLE}
        onPress={(x) => toggleIndex(clampIndex(x, MONTH_COUNT))}
      />
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.xs },
  legendTexts: { flex: 1, justifyContent: 'space-between', rowGap: 0 },
});
