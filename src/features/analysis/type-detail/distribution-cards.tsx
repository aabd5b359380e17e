import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { type Distribution, findPeakIndex, TIMES_OF_DAY } from '@/domain/analysis/distribution';
import { BarChart } from '@/features/analysis/chart/bar-chart';
import { ChartCard } from '@/features/analysis/chart/chart-card';
import { useSelection } from '@/features/analysis/chart/use-selection';
import { useAnalysisText } from '@/features/analysis/use-analysis-text';
import { useFormat } from '@/i18n/localization-context';
import { Text } from '@/ui/text';

export interface DistributionCardProps {
  distribution: Distribution;
  color: string;
  caption: string;
}

interface BarCardProps {
  color: string;
  caption: string;
  counts: readonly number[];
  /** `finding` is the card's title when that bar is the peak. */
  bars: readonly { name: string; shortName: string; finding: string }[];
  /** The title when no bar is the peak. */
  chartName: string;
}

function BarCard({ color, caption, counts, bars, chartName }: BarCardProps): ReactElement {
  const { describeCount, describeCounts } = useAnalysisText();
  const [selectedIndex, toggleIndex] = useSelection(counts);
  const peakIndex = findPeakIndex(counts);
  const readouts = bars.map(({ name }, index) => describeCount(name, counts[index] ?? 0));
  return (
    <ChartCard
      title={bars.find((_, index) => index === peakIndex)?.finding ?? chartName}
      caption={caption}
      readout={selectedIndex === null ? null : readouts[selectedIndex]}
    >
      <BarChart
        counts={counts}
        labels={bars.map(({ shortName }) => shortName)}
        color={color}
        emphasizedIndex={selectedIndex ?? peakIndex}
        summary={describeCounts(
          bars.map(({ name }) => name),
          counts,
        )}
        onSelect={toggleIndex}
      />
    </ChartCard>
  );
}

export function WeekdayCard({ distribution, ...props }: DistributionCardProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const findingsByWeekday = [
    t`Most often on Sundays`,
    t`Most often on Mondays`,
    t`Most often on Tuesdays`,
    t`Most often on Wednesdays`,
    t`Most often on Thursdays`,
    t`Most often on Fridays`,
    t`Most often on Saturdays`,
  ] as const;
  const bars = distribution.weekdays.map((weekday) => ({
    name: format.weekday(weekday, 'long'),
    shortName: format.weekday(weekday, 'short'),
    finding: findingsByWeekday[weekday],
  }));
  return <BarCard {...props} counts={distribution.weekdayCounts} bars={bars} chartName={t`Day of week`} />;
}

export function UntimedEntriesNote({ entryCount }: { entryCount: number }): ReactElement {
  const { t } = useLingui();
  return (
    <Text variant="caption" tone="secondaryText">
      {t`${plural(entryCount, { one: '# entry has no time and is not shown', other: '# entries have no time and are not shown' })}`}
    </Text>
  );
}

export function TimeOfDayCard({ distribution, ...props }: DistributionCardProps): ReactElement {
  const { t } = useLingui();
  const { timesOfDay } = useAnalysisText();
  const { timeOfDayCounts, untimedEntryCount } = distribution;
  if (timeOfDayCounts.every((count) => count === 0)) {
    return (
      <ChartCard title={t`Time of day`} caption={props.caption}>
        <UntimedEntriesNote entryCount={untimedEntryCount} />
      </ChartCard>
    );
  }

  const findings = {
    morning: t`Most often in the morning`,
    afternoon: t`Most often in the afternoon`,
    evening: t`Most often in the evening`,
    night: t`Most often at night`,
  };
  const bars = TIMES_OF_DAY.map((timeOfDay) => ({
    name: timesOfDay[timeOfDay],
    shortName: timesOfDay[timeOfDay],
    finding: findings[timeOfDay],
  }));
  return <BarCard {...props} counts={timeOfDayCounts} bars={bars} chartName={t`Time of day`} />;
}
