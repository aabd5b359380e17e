import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo } from 'react';

import { getAverageDecimals } from '@/domain/analysis/average-decimals';
import { findNearestPointIndex } from '@/domain/analysis/trend';
import { calculateDateAxis } from '@/domain/charts/date-axis';
import { buildTrendChartOption } from '@/domain/charts/trend-chart';
import { toEpochDay } from '@/domain/dates/local-date';
import type { RecordType } from '@/domain/record-types/record-type';
import { Chart } from '@/features/analysis/chart/chart';
import { useChartTheme } from '@/features/analysis/chart/use-chart-theme';
import { useSelection } from '@/features/analysis/chart/use-selection';
import { useToday } from '@/features/shared/app-state';
import { formatTickDate } from '@/i18n/format-tick-date';
import { useFormat } from '@/i18n/localization-context';
import type { ValueStatistics } from '@/services/analysis/load-range-statistics';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';

import { Figure, FigureCard, type FigureValue } from './figure';

const PLOT_STYLE = { height: 150 };

interface ValueCardProps {
  recordType: RecordType;
  values: ValueStatistics;
}

interface ValueFormat {
  formatValue(value: number): FigureValue;
  formatAverage(average: number): FigureValue;
}

function useValueFormat({ recordType, values }: ValueCardProps): ValueFormat {
  const format = useFormat();
  const formatValue = (value: number): FigureValue => ({
    text: format.quantity(value, recordType.unit),
    emphasis: format.number(value),
  });
  const decimals = getAverageDecimals([values.minimum, values.maximum, values.sum]);
  return { formatValue, formatAverage: (average) => formatValue(Number(average.toFixed(decimals))) };
}

export function TrendCard(props: ValueCardProps): ReactElement {
  const { color } = props.recordType;
  const { latest, trend, minimum, maximum } = props.values;
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const theme = useChartTheme();
  const { formatValue, formatAverage } = useValueFormat(props);
  const [selectedIndex, toggleIndex] = useSelection(trend);
  const selectedPoint = trend.points.find((_, index) => index === selectedIndex);

  const option = useMemo(
    () => buildTrendChartOption({ trend, color, today, selectedIndex }, theme),
    [trend, color, today, selectedIndex, theme],
  );
  const { tickDates, tickUnit } = calculateDateAxis(trend.entryRange, today);

  const resolutionNotes = {
    day: trend.points.some(({ entryCount }) => entryCount > 1) ? t`Daily average` : null,
    week: t`Weekly average`,
    month: t`Monthly average`,
    year: t`Yearly average`,
  };
  const resolutionNote = resolutionNotes[trend.resolution];
  const entryCount = selectedPoint?.entryCount ?? 0;
  const dates = format.dateRange(trend.entryRange, 'medium');
  const lowestValue = formatValue(minimum).text;
  const highestValue = formatValue(maximum).text;

  return (
    <Card>
      {selectedPoint ? (
        <Figure
          isLarge
          label={format.dateRange(selectedPoint, 'medium')}
          value={entryCount > 1 ? formatAverage(selectedPoint.average) : formatValue(selectedPoint.average)}
        />
      ) : (
        <Figure
          isLarge
          label={latest ? `${t`Latest`} · ${format.nearbyDate(latest.date, today)}` : t`Latest`}
          value={latest && formatValue(latest.value)}
        />
      )}
      <Chart
        option={option}
        summary={t`Trend for ${dates}: values between ${lowestValue} and ${highestValue}`}
        labels={tickDates.map((date) => ({
          position: toEpochDay(date),
          text: formatTickDate(format, date, tickUnit),
        }))}
        plotStyle={PLOT_STYLE}
        onPress={(epochDay) => toggleIndex(findNearestPointIndex(trend.points, epochDay))}
      />
      {resolutionNote && (
        <Text variant="caption" tone="secondaryText">
          {entryCount > 1
            ? t`${plural(entryCount, { one: 'Average of # entry', other: 'Average of # entries' })}`
            : resolutionNote}
        </Text>
      )}
    </Card>
  );
}

export function ValueFiguresCard(props: ValueCardProps): ReactElement {
  const { t } = useLingui();
  const { formatValue, formatAverage } = useValueFormat(props);
  const { average, maximum, minimum, sum } = props.values;
  return (
    <FigureCard>
      <Figure label={t`Average`} value={formatAverage(average)} />
      <Figure label={t`Maximum`} value={formatValue(maximum)} />
      <Figure label={t`Minimum`} value={formatValue(minimum)} />
      <Figure label={t`Sum`} value={formatValue(sum)} />
    </FigureCard>
  );
}
