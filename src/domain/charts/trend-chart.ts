import { getPointEpochDay, type Trend } from '@/domain/analysis/trend';
import { fromEpochDay, type LocalDate, toEpochDay } from '@/domain/dates/local-date';

import {
  buildAxisStyle,
  buildBaseOption,
  buildValueAxis,
  type ChartOption,
  type ChartTheme,
} from './chart-option';
import { calculateDateAxis, type TickUnit } from './date-axis';

const MAX_SYMBOL_COUNT = 31;
const SMALLEST_VALUE_STEP = 0.001;

export interface TrendChartData {
  trend: Trend;
  color: string;
  today: LocalDate;
  selectedIndex: number | null;
  /** Without it, the chart has no date labels. */
  formatTick?: (date: LocalDate, tickUnit: TickUnit) => string;
}

// A gradient stop needs rgba(): on a phone, react-native-svg drops the alpha of #RRGGBBAA.
function toRgba(color: string, alpha: number): string {
  const channels = [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
  return `rgba(${channels.join(',')},${alpha})`;
}

/** The horizontal axis counts epoch days. A time axis would shift dates with the time zone. */
export function buildTrendChartOption(data: TrendChartData, theme: ChartTheme): ChartOption {
  const { trend, color, today, selectedIndex, formatTick } = data;
  const { points, entryRange } = trend;
  const dateAxis = calculateDateAxis(entryRange, today);
  const axisStyle = buildAxisStyle(theme);
  const isDense = points.length > MAX_SYMBOL_COUNT;
  const coordinates = points.map((point) => [getPointEpochDay(point), point.average]);
  return {
    ...buildBaseOption({ top: 10, bottom: 8, horizontal: 8 }),
    xAxis: {
      ...axisStyle,
      type: 'value',
      show: formatTick !== undefined,
      inverse: theme.isRtl,
      min: toEpochDay(dateAxis.startDate),
      max: toEpochDay(dateAxis.endDate),
      axisLine: { show: false, onZero: false },
      axisLabel: {
        ...axisStyle.axisLabel,
        margin: 12,
        hideOverlap: true,
        customValues: dateAxis.tickDates.map(toEpochDay),
        formatter: (epochDay: number) => formatTick?.(fromEpochDay(epochDay), dateAxis.tickUnit) ?? '',
      },
    },
    yAxis: buildValueAxis(theme, { minInterval: SMALLEST_VALUE_STEP, includesZero: false }),
    series: [
      {
        type: 'line',
        data: coordinates,
        clip: false,
        showSymbol: !isDense,
        symbol: 'circle',
        symbolSize: 7,
        itemStyle: { color: theme.surfaceColor, borderColor: color, borderWidth: 2 },
        lineStyle: { color, width: isDense ? 1.75 : 2.5, join: 'round' },
        areaStyle: {
          origin: 'start',
          opacity: 1,
          color: {
            type: 'linear',
            x: 0,
            y: 0,
            x2: 0,
            y2: 1,
            colorStops: [
              { offset: 0, color: toRgba(color, 0.28) },
              { offset: 1, color: toRgba(color, 0) },
            ],
          },
        },
      },
      {
        type: 'line',
        data: coordinates.filter((_, index) => index === selectedIndex),
        clip: false,
        symbol: 'circle',
        symbolSize: 13,
        itemStyle: { color, borderColor: theme.surfaceColor, borderWidth: 2 },
      },
    ],
  };
}
