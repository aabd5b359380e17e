import { groupBy } from '@/domain/collections/group-by';
import { countDaysInRange } from '@/domain/dates/local-date';
import { type Entry, isPeriod } from '@/domain/entries/entry';

import type { DocumentContext } from './document-context';
import { html, type Html } from './html';
import { renderRows, renderSection } from './layout';
import { renderTypeName } from './markers';

const PHOTOS_PER_ROW = 3;

/** A longer memo goes below its entry, at the full width. */
const MAX_SHORT_MEMO_LENGTH = 200;

export interface ReportPhoto {
  entry: Entry;
  /** Null when the file is missing or unreadable. */
  dataUri: string | null;
}

function renderTypeAndValue(
  { typeId, value }: Entry,
  { recordTypesById, markers, format }: DocumentContext,
): Html | null {
  const recordType = recordTypesById.get(typeId);
  if (!recordType) return null;
  const quantity =
    value !== null && html`<bdi class="value">${format.quantity(value, recordType.unit)}</bdi>`;
  return html`${renderTypeName(recordType.name, markers)} ${quantity}`;
}

function renderEntry(entry: Entry, context: DocumentContext): Html {
  const { format, labels } = context;
  const period =
    isPeriod(entry) &&
    html`<div class="secondary">
      ${format.dateRange(entry, 'monthDay')} · ${labels.formatDayCount(countDaysInRange(entry))}
    </div>`;
  return html`<div class="entry">
    <div class="secondary">${entry.time && format.time(entry.time)}</div>
    <div>${renderTypeAndValue(entry, context)}${period}</div>
    <div class="${entry.memo.length > MAX_SHORT_MEMO_LENGTH ? 'long-memo' : ''}">
      <bdi class="memo">${entry.memo}</bdi>
    </div>
  </div>`;
}

export function renderEntriesSection(context: DocumentContext): Html {
  const { report, format, labels } = context;
  const dates = Array.from(
    groupBy(report.entries, (entry) => entry.startDate),
    ([date, entries]) =>
      html`<div class="entry-date">
        <b>${format.date(date, 'shortWeekdayMedium')}</b>
        <div>${entries.map((entry) => renderEntry(entry, context))}</div>
      </div>`,
  );
  return renderSection(labels.entries, dates);
}

export function renderPhotosSection(photos: readonly ReportPhoto[], context: DocumentContext): Html {
  const { format, labels } = context;
  const figures = photos.map(
    ({ entry, dataUri }) =>
      html`<figure>
        <div class="frame">${dataUri ? html`<img src="${dataUri}" alt="" />` : labels.missingPhoto}</div>
        <figcaption>
          <b>${format.date(entry.startDate, 'medium')}</b>
          <span class="secondary">${entry.time && format.time(entry.time)}</span>
          <div>${renderTypeAndValue(entry, context)}</div>
        </figcaption>
      </figure>`,
  );
  return renderSection(labels.photos, renderRows(figures, PHOTOS_PER_ROW));
}
