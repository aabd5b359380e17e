import { ImportBuilder } from '@/domain/import/import-builder';
import type { ImportOptions } from '@/domain/import/import-error';
import type { EntryContent, ParsedImport } from '@/domain/import/parsed-import';

import { type CsvRow, type CsvSource, hasColumns, listDistinctCells, readCsvTable } from './csv-table';
import { parseDateColumn } from './date-column';
import { convertNoteToText } from './daylio-note';
import { parseDaylioScale } from './daylio-scale';
import { parseNumberColumn } from './number-column';
import { parseTimeColumn } from './time-column';

const COLUMNS = [
  'fullDate',
  'year',
  'date',
  'weekday',
  'time',
  'mood',
  'activities',
  'scales',
  'noteTitle',
  'note',
] as const;

type Row = CsvRow<(typeof COLUMNS)[number]>;

export function isDaylioHeader(headings: readonly string[]): boolean {
  return hasColumns(headings, ['fullDate', 'mood']) || hasColumns(headings, ['year', 'date', 'mood']);
}

/** Exports before 2019 have no `full_date`, but a year and a localized day such as `7 września`. */
function getDateText({ cells }: Row): string {
  const year = cells.year.trim().replace(/[.,]0+$/, '');
  if (cells.fullDate !== '' || year === '') return cells.fullDate.trim();
  // A spreadsheet completes such a day with the year of the re-save.
  return /\d{4}/.test(cells.date) ? cells.date.replace(/\d{4}/, year) : `${cells.date.trim()} ${year}`;
}

function splitList(cell: string): string[] {
  if (cell === '') return [];
  return cell
    .split(/(?:^|\s)\|(?=\s|$)/)
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

export function parseDaylioCsv(source: CsvSource, options: ImportOptions): ParsedImport {
  const builder = new ImportBuilder();
  const { rows, ignoredColumns } = readCsvTable(source, COLUMNS, builder);
  const dates = parseDateColumn(listDistinctCells(rows, getDateText), options.dateOrder);
  const times = parseTimeColumn(listDistinctCells(rows, ({ cells }) => cells.time.trim()));
  const scaleNumberCells = rows.flatMap(({ rowNumber, cells }) =>
    splitList(cells.scales).map((text) => ({ rowNumber, text: parseDaylioScale(text)?.numberText ?? '' })),
  );
  const values = parseNumberColumn(
    listDistinctCells(scaleNumberCells, ({ text }) => text),
    source.header.delimiter,
    options.decimalSeparator,
  );

  function addRow(row: Row): void {
    const { cells } = row;
    const date = dates.get(getDateText(row))?.date;
    if (!date) return builder.rejectRow(row, 'invalid-date', getDateText(row));
    const time = cells.time.trim() === '' ? null : times.get(cells.time.trim());
    if (time === undefined) return builder.rejectRow(row, 'invalid-time', cells.time);
    const mood = cells.mood.trim();
    if (mood === '') return builder.rejectRow(row, 'missing-type');

    const createContent = (value: number | null, memo: string): EntryContent => ({
      startDate: date,
      endDate: date,
      time,
      value,
      memo,
    });
    const note = [cells.noteTitle, cells.note]
      .filter(Boolean)
      .map(convertNoteToText)
      .filter(Boolean)
      .join('\n');
    builder.addEntry(row, { name: `Mood: ${mood}`, kind: 'count' }, createContent(null, note));
    for (const name of splitList(cells.activities))
      builder.addEntry(row, { name, kind: 'count' }, createContent(null, ''));
    for (const scaleText of splitList(cells.scales)) {
      const scale = parseDaylioScale(scaleText);
      const value = scale ? values.get(scale.numberText) : undefined;
      if (!scale || value === undefined) builder.rejectRow(row, 'invalid-scale', scaleText);
      else
        builder.addEntry(
          row,
          { name: scale.name, kind: 'number', unit: scale.unit },
          createContent(value, scale.label),
        );
    }
  }

  rows.forEach(addRow);
  return builder.build('daylio', ignoredColumns);
}
