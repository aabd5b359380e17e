import { findPeakIndex, TIMES_OF_DAY } from '@/domain/analysis/distribution';
import { buildBarChartOption } from '@/domain/charts/bar-chart';
import type { ChartOption, ChartSize, ChartTheme } from '@/domain/charts/chart-option';
import { buildTrendChartOption } from '@/domain/charts/trend-chart';
import { formatTickDate } from '@/i18n/format-tick-date';
import { renderChartSvg } from '@/services/analysis/render-chart-svg';
import type { TypeSummary } from '@/services/report/load-report';
import { LIGHT_COLORS } from '@/ui/tokens';

import type { DocumentContext } from './document-context';
import { html, Html } from './html';
import { renderRows } from './layout';

const FULL_WIDTH_SIZE: ChartSize = { width: 660, height: 120 };
const HALF_WIDTH_SIZE: ChartSize = { width: 311, height: 84 };
const MAX_BUCKET_LABEL_COUNT = 8;

function createChartTheme({ format, isRightToLeft }: DocumentContext): ChartTheme {
  return {
    textColor: LIGHT_COLORS.text,
    labelColor: LIGHT_COLORS.secondaryText,
    gridLineColor: LIGHT_COLORS.outline,
    surfaceColor: LIGHT_COLORS.surface,
    fontSize: 10,
    isRtl: isRightToLeft,
    formatNumber: (value) => format.number(value),
  };
}

function renderFigure(title: string, option: ChartOption, size: ChartSize): Html {
  // The SVG holds only dates, numbers and translated labels, and echarts escapes them.
  return html`<figure>
    <figcaption>${title}</figcaption>
    ${new Html(renderChartSvg(option, size))}
  </figure>`;
}

/** A number type shows its values over time, and a count type its frequency. */
export function renderTimelineChart(summary: TypeSummary, context: DocumentContext): Html {
  const { report, format, labels } = context;
  const { color } = summary.recordType;
  const theme = createChartTheme(context);

  if (summary.values) {
    const { trend } = summary.values;
    const option = buildTrendChartOption(
      {
        trend,
        color,
        today: report.today,
        selectedIndex: null,
        formatTick: (date, unit) => formatTickDate(format, date, unit),
      },
      theme,
    );
    return renderFigure(labels.trendTitles[trend.resolution], option, FULL_WIDTH_SIZE);
  }

  const { unit, ranges } = report.buckets;
  const labelInterval = Math.ceil(ranges.length / MAX_BUCKET_LABEL_COUNT);
  const bucketLabels = ranges.map(({ startDate }, index) =>
    index % labelInterval === 0 ? formatTickDate(format, startDate, unit === 'week' ? 'day' : unit) : '',
  );
  const option = buildBarChartOption(
    { labels: bucketLabels, counts: summary.bucketCounts, color, emphasizedIndex: null },
    theme,
  );
  return renderFigure(labels.frequencyTitles[unit], option, FULL_WIDTH_SIZE);
}

export function renderDistributionCharts(
  { distribution, recordType }: TypeSummary,
  context: DocumentContext,
): Html[] {
  const { format, labels } = context;
  const renderBars = (title: string, barLabels: string[], counts: number[]): Html => {
    const data = {
      labels: barLabels,
      counts,
      color: recordType.color,
      emphasizedIndex: findPeakIndex(counts),
    };
    return renderFigure(title, buildBarChartOption(data, createChartTheme(context)), HALF_WIDTH_SIZE);
  };
  const { weekdays, weekdayCounts, timeOfDayCounts } = distribution;
  const weekdayLabels = weekdays.map((weekday) => format.weekday(weekday, 'short'));
  const timeOfDayLabels = TIMES_OF_DAY.map((timeOfDay) => labels.timesOfDay[timeOfDay]);
  const charts = [renderBars(labels.dayOfWeek, weekdayLabels, weekdayCounts)];
  if (timeOfDayCounts.some((count) => count > 0))
    charts.push(renderBars(labels.timeOfDay, timeOfDayLabels, timeOfDayCounts));
  return renderRows(charts, 2);
}
