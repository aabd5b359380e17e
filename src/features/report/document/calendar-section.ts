import type { Bar, DayLayout, MonthLayout, WeekLayout } from '@/domain/calendar/month-layout';
import { groupBy } from '@/domain/collections/group-by';
import { getDateParts, listWeekdays } from '@/domain/dates/local-date';
import { LIGHT_COLORS, mixColors, TINT } from '@/ui/tokens';

import type { DocumentContext } from './document-context';
import { html, type Html } from './html';
import { renderRows, renderSection } from './layout';
import { type Markers, renderTypeName } from './markers';

/** With more types, a month takes the full width so that its cells can hold every marker. */
const MAX_TYPE_COUNT_FOR_TWO_COLUMNS = 9;

/** One marker per type, followed by its count when that is above one. */
function renderMarks({ marks }: DayLayout, markers: Markers): Html[] {
  return Array.from(
    groupBy(marks, (mark) => mark.label),
    ([name, { length }]) =>
      html`<span class="mark">${markers.get(name) ?? null}${length > 1 && length}</span>`,
  );
}

function renderBar(bar: Bar): Html {
  const classNames = ['bar', bar.continuesBefore ? '' : 'starts', bar.continuesAfter ? '' : 'ends'].join(' ');
  const gridArea = `${bar.laneIndex + 2} / ${bar.startColumn + 1} / auto / ${bar.endColumn + 2}`;
  const background = mixColors(bar.color, LIGHT_COLORS.surface, TINT.bar);
  return html`<div class="${classNames}" style="grid-area: ${gridArea}; background: ${background}">
    <bdi>${bar.label}</bdi>
  </div>`;
}

/** A grid whose first row holds the days and whose other rows hold the lanes. Only days in the report get a cell. */
function renderWeek({ days, bars }: WeekLayout, { report, markers }: DocumentContext): Html {
  const rowCount = 1 + Math.max(0, ...bars.map((bar) => bar.laneIndex + 1));
  const renderDay = (day: DayLayout, columnIndex: number): Html | null => {
    if (!day.isInMonth) return null;
    const isInRange = day.date >= report.range.startDate && day.date <= report.range.endDate;
    const cell = html`<div class="cell" style="grid-area: 1 / ${columnIndex + 1} / span ${rowCount}"></div>`;
    return html`${isInRange && cell}
      <div class="day ${isInRange ? '' : 'outside'}" style="grid-area: 1 / ${columnIndex + 1}">
        ${getDateParts(day.date).day}
        <div class="marks">${renderMarks(day, markers)}</div>
      </div>`;
  };
  return html`<div class="week">${days.map(renderDay)}${bars.map(renderBar)}</div>`;
}

export function renderCalendarSection(context: DocumentContext): Html {
  const { report, markers, format, labels } = context;
  const weekdayNames = listWeekdays(report.weekStart).map(
    (weekday) => html`<div>${format.weekday(weekday, 'short')}</div>`,
  );
  const renderMonth = ({ yearMonth, weeks }: MonthLayout): Html =>
    html`<div class="month">
      <h3>${format.month(yearMonth, 'longWithYear')}</h3>
      <div class="weekdays">${weekdayNames}</div>
      ${weeks.map((week) => renderWeek(week, context))}
    </div>`;

  const hasTwoColumns = report.months.length > 1 && report.summaries.length <= MAX_TYPE_COUNT_FOR_TWO_COLUMNS;
  const [firstRow = null, ...otherRows] = renderRows(report.months.map(renderMonth), hasTwoColumns ? 2 : 1);
  const legend = report.summaries.map(({ recordType }) => renderTypeName(recordType.name, markers));
  return renderSection(labels.calendar, [
    html`<div class="legend">${legend}</div>
      ${firstRow}`,
    ...otherRows,
  ]);
}
