import { fromThousandths } from '@/domain/entries/entry';
import { ImportBuilder, type SourceType } from '@/domain/import/import-builder';
import { ImportError, type ImportOptions } from '@/domain/import/import-error';
import type { ParsedImport } from '@/domain/import/parsed-import';

import {
  type CsvRow,
  type CsvSource,
  findCsvHeader,
  hasColumns,
  listDistinctCells,
  normalizeCsvText,
  readCsvTable,
} from './csv-table';
import { parseDateColumn } from './date-column';

export interface ArchiveFile {
  path: string;
  text: string;
}

const HABIT_COLUMNS = ['position', 'name', 'type', 'unit', 'archived'] as const;
const CHECKMARK_COLUMNS = ['date', 'value', 'notes'] as const;
// Both can be below a directory when the export was extracted and compressed again, on Windows with backslashes.
const HABITS_PATH = /(?:^|[/\\])Habits\.csv$/;
const CHECKMARKS_PATH = /(?:^|[/\\])(\d{3,})(?: [^/\\]*)?[/\\]Checkmarks\.csv$/;

// Loop stores these codes and a number habit's thousandths in one integer, and exports the word for either.
const CODES = { UNKNOWN: -1, NO: 0, YES_AUTO: 1, YES_MANUAL: 2, SKIP: 3 };
const CODES_BY_NAME = new Map(Object.entries(CODES));

type CheckmarkRow = CsvRow<(typeof CHECKMARK_COLUMNS)[number]>;

/** The paths of the files that `parseLoopExport` needs. Empty when the archive is not a Loop export. */
export function selectLoopPaths(paths: readonly string[]): string[] {
  const habitsPath = paths.find((path) => HABITS_PATH.test(path));
  if (!habitsPath) return [];
  const rootDirectory = habitsPath.slice(0, -'Habits.csv'.length);
  const isHabitFile = (path: string): boolean =>
    path.startsWith(rootDirectory) && CHECKMARKS_PATH.test(path.slice(rootDirectory.length));
  return [habitsPath, ...paths.filter(isHabitFile)];
}

/** Old exports have no header row, and their columns are the first two of `columns`. */
function createSource({ path, text }: ArchiveFile, columns: readonly string[]): CsvSource {
  const normalizedText = normalizeCsvText(text);
  const header = findCsvHeader(normalizedText, (headings) => hasColumns(headings, columns.slice(0, 2)));
  return {
    filePath: path,
    text: normalizedText,
    header: header ?? { delimiter: ',', rowIndex: -1, headings: [...columns] },
  };
}

function parseCode({ cells }: CheckmarkRow): number | undefined {
  const text = cells.value.trim();
  return /^-?\d+$/.test(text) ? Number(text) : CODES_BY_NAME.get(text.toUpperCase());
}

function addCheckmarks(
  builder: ImportBuilder,
  habit: { type: SourceType; rows: CheckmarkRow[] },
  options: ImportOptions,
): void {
  const { type, rows } = habit;
  const dates = parseDateColumn(
    listDistinctCells(rows, ({ cells }) => cells.date.trim()),
    options.dateOrder,
  );
  for (const row of rows) {
    const code = parseCode(row);
    const date = dates.get(row.cells.date.trim())?.date;
    const memo = row.cells.notes.trim();
    const isNumber = type.kind === 'number';
    if (!date) {
      builder.rejectRow(row, 'invalid-date', row.cells.date);
    } else if (code === undefined || (!isNumber && (code < CODES.UNKNOWN || code > CODES.SKIP))) {
      builder.rejectRow(row, 'invalid-value', row.cells.value);
    } else if (isNumber ? code !== CODES.UNKNOWN && code !== CODES.SKIP : code === CODES.YES_MANUAL) {
      const value = isNumber ? fromThousandths(code) : null;
      builder.addEntry(row, type, { startDate: date, endDate: date, time: null, value, memo });
    } else if (memo !== '') {
      builder.rejectRow(row, 'note-without-entry', memo);
    }
  }
}

/** Reads the files of a Loop Habit Tracker export that `selectLoopPaths` names. */
export function parseLoopExport(files: readonly ArchiveFile[], options: ImportOptions = {}): ParsedImport {
  const habitsFile = files.find(({ path }) => HABITS_PATH.test(path));
  const habitsSource = habitsFile && createSource(habitsFile, HABIT_COLUMNS);
  if (!habitsSource || habitsSource.header.rowIndex < 0) throw new ImportError({ code: 'unknown-format' });

  const builder = new ImportBuilder();
  const habits = readCsvTable(habitsSource, HABIT_COLUMNS, builder);
  // Directory names lose non-ASCII characters, so only the number identifies the habit.
  const checkmarksByPosition = new Map<number, CheckmarkRow[]>();
  for (const file of files) {
    const [, position] = CHECKMARKS_PATH.exec(file.path) ?? [];
    if (!position) continue;
    checkmarksByPosition.set(
      Number(position),
      readCsvTable(createSource(file, CHECKMARK_COLUMNS), CHECKMARK_COLUMNS, builder).rows,
    );
  }

  for (const habit of habits.rows) {
    const { position, name, unit, archived } = habit.cells;
    if (name.trim() === '') {
      builder.rejectRow(habit, 'missing-type');
      continue;
    }
    const rows = checkmarksByPosition.get(Number(position)) ?? [];
    checkmarksByPosition.delete(Number(position));
    const declaredType = habit.cells.type.trim().toUpperCase();
    const isNumber =
      declaredType === ''
        ? rows.some((row) => (parseCode(row) ?? 0) > CODES.SKIP)
        : declaredType === 'NUMERICAL';
    const isArchived = archived.trim().toLowerCase() === 'true';
    const type: SourceType = {
      name,
      kind: isNumber ? 'number' : 'count',
      unit,
      isArchived,
      sourceId: position,
    };
    builder.addType(habit, type);
    addCheckmarks(builder, { type, rows }, options);
  }

  // What is left belongs to no readable row of Habits.csv.
  for (const row of [...checkmarksByPosition.values()].flat()) builder.rejectRow(row, 'missing-type');
  return builder.build('loop', habits.ignoredColumns);
}
