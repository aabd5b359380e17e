import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPeakIndex } from '@/domain/analysis/distribution';
import { listWeekdays } from '@/domain/dates/local-date';
import { BarChart } from '@/features/analysis/chart/bar-chart';
import { ChartCard } from '@/features/analysis/chart/chart-card';
import { useSelection } from '@/features/analysis/chart/use-selection';
import { useAnalysisText } from '@/features/analysis/use-analysis-text';
import { useWeekStart } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import type { ComparisonSide } from './use-comparison-sides';

interface WeekdayComparisonCardProps {
  sides: readonly ComparisonSide[];
  caption: string;
}

export function WeekdayComparisonCard({ sides, caption }: WeekdayComparisonCardProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { describeCounts } = useAnalysisText();
  const [selectedIndex, toggleIndex] = useSelection(sides);
  const weekdays = listWeekdays(useWeekStart());
  const weekdayNames = weekdays.map((weekday) => format.weekday(weekday, 'long'));
  const maxCount = Math.max(...sides.flatMap(({ distribution }) => distribution.weekdayCounts));
  const describeWeekday = (index: number): string => {
    const counts = sides.map(({ distribution }) => format.number(distribution.weekdayCounts[index] ?? 0));
    return `${weekdayNames[index]}: ${counts.join(' · ')}`;
  };

  return (
    <ChartCard
      title={t`Day of week`}
      caption={caption}
      readout={selectedIndex === null ? null : describeWeekday(selectedIndex)}
    >
      <View style={styles.sides}>
        {sides.map(({ name, color, entryCount, distribution: { weekdayCounts } }) => (
          <View key={name} style={styles.side}>
            {entryCount === 0 ? (
              <View style={[layout.fill, layout.center]}>
                <Text variant="caption" tone="secondaryText" style={layout.centerText}>{t`No entries`}</Text>
              </View>
            ) : (
              <BarChart
                counts={weekdayCounts}
                labels={weekdays.map((weekday) => format.weekday(weekday, 'narrow'))}
                color={color}
                emphasizedIndex={selectedIndex ?? findPeakIndex(weekdayCounts)}
                maxCount={maxCount}
                summary={`${name}, ${describeCounts(weekdayNames, weekdayCounts)}`}
                onSelect={toggleIndex}
              />
            )}
            <Text variant="label" style={layout.centerText}>
              {name}
            </Text>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: SPACING.lg },
  side: { flex: 1, gap: SPACING.xs },
});
