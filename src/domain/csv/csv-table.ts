import Papa from 'papaparse';

import type { ImportBuilder } from '@/domain/import/import-builder';
import { ImportError } from '@/domain/import/import-error';
import type { RowLocation } from '@/domain/import/parsed-import';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 20_000;

export interface CsvHeader {
  delimiter: string;
  /** -1 when the file has no header row. */
  rowIndex: number;
  headings: string[];
}

export interface CsvSource {
  /** The result of `normalizeCsvText`. */
  text: string;
  header: CsvHeader;
  filePath?: string;
}

export interface CsvRow<Column extends string> extends RowLocation {
  /** Untrimmed. A missing cell is empty. */
  cells: Record<Column, string>;
}

export interface CsvTable<Column extends string> {
  rows: CsvRow<Column>[];
  ignoredColumns: string[];
}

export interface CsvCell {
  rowNumber: number;
  text: string;
}

/** `start_date`, `Start Date` and `startDate` have the same key. */
function createColumnKey(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_"?-]/g, '');
}

function findColumnIndex(headings: readonly string[], column: string): number {
  return headings.map(createColumnKey).indexOf(createColumnKey(column));
}

export function hasColumns(headings: readonly string[], columns: readonly string[]): boolean {
  return columns.every((column) => findColumnIndex(headings, column) >= 0);
}

/** Papa Parse accepts one line ending per file, and a file that was edited on two systems has both. */
export function normalizeCsvText(text: string): string {
  return text.replace(/^\ufeff+/, '').replace(/\r\n/g, '\n');
}

/** Finds the header row below any title rows. The header decides the delimiter. */
export function findCsvHeader(text: string, isHeader: (headings: string[]) => boolean): CsvHeader | null {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
    const rowIndex = data.findIndex((cells) => cells.length > 1 && isHeader(cells));
    const headings = data[rowIndex];
    if (headings) return { delimiter, rowIndex, headings };
  }
  return null;
}

function parseRecords({ text, header }: CsvSource): Papa.ParseResult<string[]> {
  const { delimiter, headings } = header;
  // SQLite ends a string at NUL.
  let cleanText = text.replace(/\0/g, '');
  // A space after each delimiter is padding, and would hide an opening quote from the parser.
  if (headings.slice(1).every((heading) => heading.startsWith(' ')))
    cleanText = cleanText.replace(new RegExp(`("[^"]*")|(${delimiter}) +`, 'g'), '$1$2');
  return Papa.parse<string[]>(cleanText, { delimiter });
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

function hasExtraCells(record: readonly string[], { delimiter, headings }: CsvHeader): boolean {
  if (record.length <= headings.length) return false;
  // An unquoted `65,5` shifts the later cells, and the one that it pushes out can be blank.
  const hasSplitNumber = delimiter === ',' && /(^|,)-?\d+,\d[\d.]*,/.test(record.join(','));
  return hasSplitNumber || !record.slice(headings.length).every(isBlank);
}

/** Reads the non-blank rows below the header, and reports those with a broken structure to `builder`. */
export function readCsvTable<Column extends string>(
  source: CsvSource,
  columns: readonly Column[],
  builder: ImportBuilder,
): CsvTable<Column> {
  const { header, filePath } = source;
  const { data: records, errors } = parseRecords(source);
  const quoteErrorIndexes = new Set(errors.map((error) => error.row));
  const columnIndexes = columns.map((column) => ({
    column,
    index: findColumnIndex(header.headings, column),
  }));

  const rows: CsvRow<Column>[] = [];
  records.forEach((record, recordIndex) => {
    if (recordIndex <= header.rowIndex || record.every(isBlank)) return;
    const row = { rowNumber: recordIndex + 1, filePath, cells: {} as Record<Column, string> };
    if (quoteErrorIndexes.has(recordIndex)) {
      const text = record.join(header.delimiter);
      // The quoted cell ran over a line break, so it may have consumed any number of later rows.
      if (/[\r\n]\s*\S/.test(text))
        throw new ImportError({ code: 'unclosed-quote', rowNumber: row.rowNumber, filePath });
      builder.rejectRow(row, 'invalid-quotes', text);
    } else if (hasExtraCells(record, header)) {
      builder.rejectRow(row, 'extra-cells', record.join(header.delimiter));
    } else {
      for (const { column, index } of columnIndexes)
        row.cells[column] = index < 0 ? '' : (record[index] ?? '');
      rows.push(row);
    }
  });

  const dataRecords = records.slice(header.rowIndex + 1);
  const ignoredColumns = header.headings.flatMap((heading, headingIndex) => {
    const isRead = columnIndexes.some(({ index }) => index === headingIndex);
    const isIgnored = !isRead && dataRecords.some((record) => !isBlank(record[headingIndex] ?? ''));
    return isIgnored ? [heading.trim() || `#${headingIndex + 1}`] : [];
  });
  return { rows, ignoredColumns };
}

/** The first cell with each distinct non-empty text, so that a column's values are parsed once each. */
export function listDistinctCells<Row extends RowLocation>(
  rows: readonly Row[],
  getText: (row: Row) => string,
): CsvCell[] {
  const cellsByText = new Map<string, CsvCell>();
  for (const row of rows) {
    const text = getText(row);
    if (text !== '' && !cellsByText.has(text)) cellsByText.set(text, { rowNumber: row.rowNumber, text });
  }
  return [...cellsByText.values()];
}
