import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo } from 'react';

import { TIMES_OF_DAY } from '@/domain/analysis/distribution';
import { calculateStepsByCount } from '@/domain/analysis/heatmap';
import type { HeatmapChartData } from '@/domain/charts/heatmap-chart';
import { DAYS_PER_WEEK } from '@/domain/dates/local-date';
import { toBandLabels } from '@/features/analysis/chart/axis-labels';
import { ChartCard } from '@/features/analysis/chart/chart-card';
import { GridChart } from '@/features/analysis/chart/grid-chart';
import { useSelection } from '@/features/analysis/chart/use-selection';
import { useStepColors } from '@/features/analysis/chart/use-step-colors';
import { useAnalysisText } from '@/features/analysis/use-analysis-text';
import { useFormat } from '@/i18n/localization-context';

import { type DistributionCardProps, UntimedEntriesNote } from './distribution-cards';

// The strongest tint still gives the count on it a contrast of 4.5:1.
const STEP_RATIOS = [0.26, 0.36, 0.46, 0.56, 0.68];

export function DayTimeCard({ distribution, color, caption }: DistributionCardProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { timesOfDay, describeCount } = useAnalysisText();
  const { weekdays, gridCounts, untimedEntryCount } = distribution;
  const [selectedIndex, toggleIndex] = useSelection(gridCounts);
  const stepColors = useStepColors(color, STEP_RATIOS);

  const data = useMemo((): HeatmapChartData => {
    const stepsByCount = calculateStepsByCount(gridCounts.flat());
    const cells = gridCounts.flatMap((counts, rowIndex) =>
      counts.map((count, columnIndex) => ({
        columnIndex,
        rowIndex,
        step: stepsByCount.get(count) ?? 0,
        label: count > 0 ? format.number(count) : undefined,
      })),
    );
    const rowCount = TIMES_OF_DAY.length;
    return {
      columnCount: DAYS_PER_WEEK,
      rowCount,
      cells,
      selectedIndex,
      stepColors,
      cellGap: 4,
      cellRadius: 10,
    };
  }, [gridCounts, selectedIndex, stepColors, format]);

  const counts = gridCounts.flat();
  const readouts = TIMES_OF_DAY.flatMap((timeOfDay) =>
    weekdays.map((weekday) => `${format.weekday(weekday, 'long')} · ${timesOfDay[timeOfDay]}`),
  ).map((name, index) => describeCount(name, counts[index] ?? 0));
  return (
    <ChartCard
      title={t`Day and time`}
      caption={caption}
      readout={selectedIndex === null ? null : readouts[selectedIndex]}
    >
      <GridChart
        data={data}
        columnLabels={toBandLabels(weekdays.map((weekday) => format.weekday(weekday, 'narrow')))}
        rowLabels={TIMES_OF_DAY.map((timeOfDay) => timesOfDay[timeOfDay])}
        cellAspectRatio={1.15}
        summary={readouts.filter((_, index) => counts[index] !== 0).join(', ')}
        onSelect={toggleIndex}
      />
      {untimedEntryCount > 0 && <UntimedEntriesNote entryCount={untimedEntryCount} />}
    </ChartCard>
  );
}
