import { countDaysInRange } from '@/domain/dates/local-date';
import type { TypeSummary } from '@/services/report/load-report';

import type { DocumentContext } from './document-context';
import { html, type Html } from './html';
import { renderTypeName } from './markers';
import { renderDistributionCharts, renderTimelineChart } from './type-charts';

/** With fewer entries, a chart says no more than the list of entries. */
const MIN_ENTRIES_FOR_TIMELINE = 2;
const MIN_ENTRIES_FOR_DISTRIBUTION = 5;

function renderStatistic(label: string, value: string): Html {
  return html`<div>
    <dt>${label}</dt>
    <dd><bdi>${value}</bdi></dd>
  </div>`;
}

function renderStatistics(summary: TypeSummary, { report, format, labels }: DocumentContext): Html[] {
  const { recordType, entryCount, values, coveredDayCount, longestStreakDays, averageIntervalDays } = summary;
  const statistics = [renderStatistic(labels.entries, format.number(entryCount))];
  if (values) {
    const renderValue = (name: 'latest' | 'average' | 'minimum' | 'maximum' | 'sum', value: number): Html =>
      renderStatistic(labels[name], format.quantity(value, recordType.unit));
    if (values.latest) statistics.push(renderValue('latest', values.latest.value));
    return [
      ...statistics,
      ...(['average', 'minimum', 'maximum', 'sum'] as const).map((name) => renderValue(name, values[name])),
    ];
  }

  statistics.push(
    renderStatistic(
      labels.daysLogged,
      labels.formatDayShare(coveredDayCount, countDaysInRange(report.range)),
    ),
  );
  if (longestStreakDays > 1) {
    statistics.push(renderStatistic(labels.longestStreak, labels.formatDayCount(longestStreakDays)));
  }
  if (averageIntervalDays !== null) {
    statistics.push(
      renderStatistic(
        labels.averageInterval,
        labels.formatDayCount(Math.round(averageIntervalDays * 10) / 10),
      ),
    );
  }
  return statistics;
}

export function renderTypeSection(summary: TypeSummary, context: DocumentContext): Html {
  const { recordType, entryCount, coveredDayCount, values } = summary;
  const content =
    coveredDayCount === 0
      ? html`<p class="secondary">${context.labels.noEntries}</p>`
      : html`<dl>${renderStatistics(summary, context)}</dl>`;
  return html`<section class="card">
    <h3>${renderTypeName(recordType.name, context.markers)}</h3>
    ${content} ${entryCount >= MIN_ENTRIES_FOR_TIMELINE && renderTimelineChart(summary, context)}
    ${!values && entryCount >= MIN_ENTRIES_FOR_DISTRIBUTION && renderDistributionCharts(summary, context)}
  </section>`;
}
