import { getAverageDecimals } from '@/domain/analysis/average-decimals';
import { countDaysInRange } from '@/domain/dates/local-date';
import type { ValueStatistics } from '@/services/analysis/load-range-statistics';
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

function renderValueStatistics(
  values: ValueStatistics,
  unit: string | null,
  { format, labels }: DocumentContext,
): Html[] {
  const { latest, average, minimum, maximum, sum } = values;
  const roundedAverage = Number(average.toFixed(getAverageDecimals([minimum, maximum, sum])));
  const renderValue = (label: string, value: number): Html =>
    renderStatistic(label, format.quantity(value, unit));
  return [
    ...(latest ? [renderValue(labels.latest, latest.value)] : []),
    renderValue(labels.average, roundedAverage),
    renderValue(labels.minimum, minimum),
    renderValue(labels.maximum, maximum),
    renderValue(labels.sum, sum),
  ];
}

function renderStatistics(summary: TypeSummary, context: DocumentContext): Html[] {
  const { report, format, labels } = context;
  const { recordType, entryCount, values, coveredDayCount, longestStreakDays, averageIntervalDays } = summary;
  const statistics = [renderStatistic(labels.entries, format.number(entryCount))];
  if (values) return [...statistics, ...renderValueStatistics(values, recordType.unit, context)];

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
  const { recordType, entryCount, values } = summary;
  return html`<section class="card">
    <h3>${renderTypeName(recordType.name, context.markers)}</h3>
    <dl>${renderStatistics(summary, context)}</dl>
    ${entryCount >= MIN_ENTRIES_FOR_TIMELINE && renderTimelineChart(summary, context)}
    ${!values && entryCount >= MIN_ENTRIES_FOR_DISTRIBUTION && renderDistributionCharts(summary, context)}
  </section>`;
}

/** That a symptom never occurred is a finding too, so these types are named. */
export function renderTypesWithoutEntries({ report, labels }: DocumentContext): Html | null {
  if (report.typesWithoutEntries.length === 0) return null;
  return html`<section class="card">
    <p class="secondary">${labels.noEntries}</p>
    <div class="legend">${report.typesWithoutEntries.map(({ name }) => html`<b><bdi>${name}</bdi></b>`)}</div>
  </section>`;
}
