import { ImportBuilder, type SourceType } from '@/domain/import/import-builder';
import type { ImportOptions } from '@/domain/import/import-error';
import type { ParsedImport } from '@/domain/import/parsed-import';
import { createTypeNameKey } from '@/domain/record-types/record-type';

import { type CsvRow, type CsvSource, hasColumns, listDistinctCells, readCsvTable } from './csv-table';
import { parseDateColumn } from './date-column';
import { parseNumberColumn } from './number-column';

const COLUMNS = ['featureName', 'timestamp', 'value', 'label', 'note'] as const;
// A spreadsheet takes a duration for a time of day, so it can lose its seconds or gain AM or PM.
const DURATION = /^(-?\d+):(-?\d{1,2})(?::(-?\d{1,2}(?:\.\d+)?))?(?:\s*([AP])M)?(?::([^]*))?$/i;

interface DataPoint {
  rowNumber: number;
  featureName: string;
  timestamp: string;
  durationMinutes: number | null;
  /** Empty for a duration. */
  numberText: string;
  memo: string;
}

export function isTrackAndGraphHeader(headings: readonly string[]): boolean {
  return hasColumns(headings, ['featureName', 'timestamp', 'value']);
}

/** Old exports append the label to the value, as in `1.0:Label` and `1:30:00:Label`. */
function splitValue(text: string): { durationMinutes: number | null; numberText: string; label: string } {
  const colonIndex = text.indexOf(':');
  if (colonIndex < 0) return { durationMinutes: null, numberText: text, label: '' };
  const match = DURATION.exec(text);
  if (!match)
    return {
      durationMinutes: null,
      numberText: text.slice(0, colonIndex),
      label: text.slice(colonIndex + 1),
    };

  const [, hourText = '', minuteText = '', secondText = '0', dayPeriod, label = ''] = match;
  const [hours = 0, minutes = 0, seconds = 0] = [hourText, minuteText, secondText].map((part) =>
    Math.abs(Number(part)),
  );
  const wholeHours = dayPeriod ? (hours % 12) + (dayPeriod.toUpperCase() === 'P' ? 12 : 0) : hours;
  const sign = (hourText + minuteText + secondText).includes('-') ? -1 : 1;
  return { durationMinutes: sign * (wholeHours * 60 + minutes + seconds / 60), numberText: '', label };
}

function readDataPoint({ rowNumber, cells }: CsvRow<(typeof COLUMNS)[number]>): DataPoint {
  const { durationMinutes, numberText, label } = splitValue(cells.value.trim());
  const labels = label.trim() === cells.label.trim() ? [label] : [label, cells.label];
  return {
    rowNumber,
    featureName: cells.featureName.trim(),
    timestamp: cells.timestamp.trim(),
    durationMinutes,
    numberText,
    memo: [...labels, cells.note]
      .map((text) => text.trim())
      .filter(Boolean)
      .join('\n'),
  };
}

/** The names, as the rows spell them, of the features that have a duration or a value other than 1. */
function findNumberFeatures(points: readonly DataPoint[], values: ReadonlyMap<string, number>): Set<string> {
  const listNames = (subset: readonly DataPoint[]): string[] => [
    ...new Set(subset.map((point) => point.featureName)),
  ];
  const numberPoints = points.filter(
    (point) => point.durationMinutes !== null || (values.get(point.numberText) ?? 1) !== 1,
  );
  const numberNameKeys = new Set(listNames(numberPoints).map(createTypeNameKey));
  return new Set(listNames(points).filter((name) => numberNameKeys.has(createTypeNameKey(name))));
}

export function parseTrackAndGraphCsv(source: CsvSource, options: ImportOptions): ParsedImport {
  const builder = new ImportBuilder();
  const { rows, ignoredColumns } = readCsvTable(source, COLUMNS, builder);
  const points = rows.map(readDataPoint);
  const dates = parseDateColumn(
    listDistinctCells(points, (point) => point.timestamp),
    options.dateOrder,
  );
  const values = parseNumberColumn(
    listDistinctCells(points, (point) => point.numberText),
    source.header.delimiter,
    options.decimalSeparator,
  );
  const numberFeatures = findNumberFeatures(points, values);

  function addPoint(point: DataPoint): void {
    const { featureName: name, durationMinutes, numberText, memo } = point;
    if (name === '') return builder.rejectRow(point, 'missing-type');
    const start = dates.get(point.timestamp);
    if (!start) return builder.rejectRow(point, 'invalid-date', point.timestamp);
    const value = durationMinutes ?? values.get(numberText);
    if (value === undefined)
      return builder.rejectRow(
        point,
        numberText === '' ? 'missing-value' : 'invalid-value',
        numberText || name,
      );

    const type: SourceType = numberFeatures.has(name)
      ? { name, kind: 'number', unit: durationMinutes === null ? '' : 'min' }
      : { name, kind: 'count' };
    const { date, time } = start;
    builder.addEntry(point, type, {
      startDate: date,
      endDate: date,
      time,
      value: type.kind === 'number' ? value : null,
      memo,
    });
  }

  points.forEach(addPoint);
  return builder.build('track-and-graph', ignoredColumns);
}
