import { ImportBuilder } from '@/domain/import/import-builder';
import type { ImportOptions } from '@/domain/import/import-error';
import type { ParsedImport } from '@/domain/import/parsed-import';
import { createTypeNameKey, type RecordKind } from '@/domain/record-types/record-type';

import { type CsvRow, type CsvSource, hasColumns, listDistinctCells, readCsvTable } from './csv-table';
import { parseDateColumn } from './date-column';
import { unescapeFormula } from './formula-escaping';
import { parseNumberColumn } from './number-column';
import { parseTimeColumn } from './time-column';

const COLUMNS = ['type', 'kind', 'endDate', 'time', 'value', 'unit', 'memo'] as const;

type Row = Record<(typeof COLUMNS)[number] | 'startDate', string> & { rowNumber: number };

/** What all rows with one type name say about the type. It fills in a row's empty kind and unit. */
interface TypeEvidence {
  kinds: Set<RecordKind>;
  units: Set<string>;
  hasValues: boolean;
}

export function isPatternCalendarHeader(headings: readonly string[]): boolean {
  return hasColumns(headings, ['type', 'startDate']) || hasColumns(headings, ['type', 'date']);
}

function parseKind(text: string): RecordKind | null {
  if (text === 'count' || text === 'number') return text;
  const kind = text.normalize('NFKC').toLowerCase().replace(/\.$/, '');
  return kind === 'count' || kind === 'number' ? kind : null;
}

function getOnlyItem<Item>(items: ReadonlySet<Item> | undefined): Item | undefined {
  return items?.size === 1 ? items.values().next().value : undefined;
}

/** The keys are the names as the rows spell them. Spellings of one name share their evidence. */
function collectTypeEvidence(
  rows: readonly Row[],
  values: ReadonlyMap<string, number>,
): Map<string, TypeEvidence> {
  const evidenceByNameKey = new Map<string, TypeEvidence>();
  const evidenceByName = new Map<string, TypeEvidence>();
  for (const row of rows) {
    let evidence = evidenceByName.get(row.type);
    if (!evidence) {
      const nameKey = createTypeNameKey(row.type);
      evidence = evidenceByNameKey.get(nameKey) ?? { kinds: new Set(), units: new Set(), hasValues: false };
      evidenceByNameKey.set(nameKey, evidence);
      evidenceByName.set(row.type, evidence);
    }
    const kind = row.kind === '' ? null : parseKind(row.kind);
    if (kind) evidence.kinds.add(kind);
    if (row.unit !== '') evidence.units.add(row.unit);
    evidence.hasValues ||= values.has(row.value);
  }
  return evidenceByName;
}

function inferKind(evidence: TypeEvidence | undefined): RecordKind {
  return getOnlyItem(evidence?.kinds) ?? (evidence?.hasValues ? 'number' : 'count');
}

function cleanRow({ rowNumber, cells }: CsvRow<(typeof COLUMNS)[number]>, startDate: string): Row {
  return {
    rowNumber,
    type: unescapeFormula(cells.type.trim()).trim(),
    kind: cells.kind.trim(),
    startDate: startDate.trim(),
    endDate: cells.endDate.trim(),
    time: cells.time.trim(),
    value: unescapeFormula(cells.value.trim()),
    unit: unescapeFormula(cells.unit.trim()),
    memo: unescapeFormula(cells.memo),
  };
}

export function parsePatternCalendarCsv(source: CsvSource, options: ImportOptions): ParsedImport {
  const builder = new ImportBuilder();
  const startColumn = hasColumns(source.header.headings, ['startDate']) ? 'startDate' : 'date';
  const table = readCsvTable(source, [startColumn, ...COLUMNS], builder);
  const rows = table.rows.map((row) => cleanRow(row, row.cells[startColumn]));

  const dateCells = [
    ...listDistinctCells(rows, (row) => row.startDate),
    ...listDistinctCells(rows, (row) => row.endDate),
  ];
  const dates = parseDateColumn(dateCells, options.dateOrder);
  const times = parseTimeColumn(listDistinctCells(rows, (row) => row.time));
  const values = parseNumberColumn(
    listDistinctCells(rows, (row) => row.value),
    source.header.delimiter,
    options.decimalSeparator,
  );
  const evidenceByName = collectTypeEvidence(rows, values);
  // Some programs write every plain date with the time 00:00.
  const hasTimesInDates = [...dates.values()].some(({ time }) => time !== null && time !== '00:00');

  function addRow(row: Row): void {
    if (row.type === '') return builder.rejectRow(row, 'missing-type');
    const start = dates.get(row.startDate);
    if (!start) return builder.rejectRow(row, 'invalid-date', row.startDate);
    const end = row.endDate === '' ? start : dates.get(row.endDate);
    if (!end) return builder.rejectRow(row, 'invalid-date', row.endDate);
    const timeInDate = hasTimesInDates ? start.time : null;
    const time = row.time === '' ? timeInDate : times.get(row.time);
    if (time === undefined) return builder.rejectRow(row, 'invalid-time', row.time);

    const evidence = evidenceByName.get(row.type);
    const kind = row.kind === '' ? inferKind(evidence) : parseKind(row.kind);
    if (!kind) return builder.rejectRow(row, 'invalid-kind', row.kind);
    const value = row.value === '' ? null : values.get(row.value);
    if (value === undefined) return builder.rejectRow(row, 'invalid-value', row.value);
    if (kind === 'number' && value === null) return builder.rejectRow(row, 'missing-value', row.type);
    if (kind === 'count' && value !== null && value !== 1)
      return builder.rejectRow(row, 'value-for-count-type', row.value);

    builder.addEntry(
      row,
      { name: row.type, kind, unit: row.unit || getOnlyItem(evidence?.units) },
      {
        startDate: start.date,
        endDate: end.date,
        time,
        value: kind === 'number' ? value : null,
        memo: row.memo,
      },
    );
  }

  rows.forEach(addRow);
  return builder.build('pattern-calendar', table.ignoredColumns);
}
