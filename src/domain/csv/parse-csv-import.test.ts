import * as fc from 'fast-check';

import { ImportError } from '@/domain/import/import-error';
import { captureImportProblem, joinLines } from '@test/import-support';

import { parseCsvImport } from './parse-csv-import';

const TABLES = {
  'this app': [
    ['type', 'kind', 'start_date', 'end_date', 'time', 'value', 'unit', 'memo'],
    ['Trip', 'count', '2026-02-03', '2026-02-25', '', '', '', 'Rain, then "sun"; cold\nSecond line'],
    ['Weight', 'number', '2026-03-04', '2026-03-04', '21:05', '65.5', 'kg', ''],
  ],
  Daylio: [
    ['full_date', 'date', 'weekday', 'time', 'mood', 'activities', 'note_title', 'note'],
    ['2026-06-22', 'June 22', 'Monday', '21:05', 'good', 'walk | read', 'Picnic', 'Warm, "dry"; calm'],
    ['2026-06-03', 'June 3', 'Wednesday', '08:00', 'meh', '', '', ''],
  ],
  'Track & Graph': [
    ['FeatureName', 'Timestamp', 'Value', 'Label', 'Note'],
    ['Weight', '2026-01-23T07:00:12.5+01:00', '65.5', '', 'Light, "rested"; fine'],
    ['Coffee', '2026-01-04T15:00+01:00', '1.0', 'Espresso', ''],
  ],
};

const quoteCell = (cell) => `"${cell.replaceAll('"', '""')}"`;

function formatTable(table, delimiter = ',') {
  const formatCell = (cell) => (/["\n]/.test(cell) || cell.includes(delimiter) ? quoteCell(cell) : cell);
  return joinLines(...table.map((cells) => cells.map(formatCell).join(delimiter)));
}

const mapCells = (table, transform) => table.map((cells) => cells.map(transform));
const replaceInCells = (table, pattern, replacement) =>
  mapCells(table, (cell) => cell.replace(pattern, replacement));
const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})/;

const RESAVES = {
  'a byte order mark': (table) => `\ufeff${formatTable(table)}`,
  semicolons: (table) => formatTable(table, ';'),
  tabs: (table) => formatTable(table, '\t'),
  'decimal commas': (table) => formatTable(replaceInCells(table, /^(\d+)\.(\d+)$/, '$1,$2'), ';'),
  'quoted decimal commas': (table) => formatTable(replaceInCells(table, /^(\d+)\.(\d+)$/, '$1,$2')),
  CRLF: (table) => formatTable(table).replaceAll('\n', '\r\n'),
  'mixed line endings': (table) => formatTable(table).replace('\n', '\r\n'),
  CR: (table) => table.map((cells) => formatTable([cells]).trimEnd()).join('\r'),
  'blank rows': ([header, ...rows]) => formatTable([header, [''], header.map(() => ''), ...rows, ['  ']]),
  'a title': (table) => `My log; 2026, final\n\n${formatTable(table)}`,
  'a sep= line': (table) => `sep=;\n${formatTable(table, ';')}`,
  'every cell quoted': (table) => joinLines(...mapCells(table, quoteCell).map((cells) => cells.join(','))),
  'a space after each comma': (table) =>
    joinLines(...mapCells(table, quoteCell).map((cells) => cells.join(', '))),
  'a trailing delimiter on data rows': ([header, ...rows]) =>
    formatTable([header, ...rows.map((cells) => [...cells, ''])]),
  'reversed columns': (table) => formatTable(table.map((cells) => [...cells].reverse())),
  'headings as words': ([header, ...rows]) =>
    formatTable([header.map((heading) => `${heading.replace('_', ' ').toUpperCase()} `), ...rows]),
  'day-first dates': (table) => formatTable(replaceInCells(table, ISO_DATE, '$3.$2.$1')),
  'month-first dates': (table) => formatTable(replaceInCells(table, ISO_DATE, '$2/$3/$1')),
  '12-hour times': (table) => formatTable(replaceInCells(table, /^21:05$/, '9:05:00 PM')),
};

describe.each(Object.entries(TABLES))('a file of %s', (_format, table) => {
  it('is read without a rejected row', () => {
    const { entries, rejectedRows } = parseCsvImport(formatTable(table));

    expect(entries.length).toBeGreaterThanOrEqual(2);
    expect(rejectedRows).toEqual([]);
  });

  it.each(Object.entries(RESAVES))('imports the same when re-saved with %s', (_change, resave) => {
    expect(parseCsvImport(resave(table))).toEqual(parseCsvImport(formatTable(table)));
  });

  it('either parses or throws an ImportError when any cell holds any text', () => {
    const [header, ...rows] = table;
    const cell = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...rows.flat()));
    fc.assert(
      fc.property(fc.array(fc.array(cell, { maxLength: 9 })), (records) => {
        try {
          parseCsvImport(joinLines(header.join(','), ...records.map((cells) => cells.join(','))));
        } catch (error) {
          expect(error).toBeInstanceOf(ImportError);
        }
      }),
    );
  });
});

describe('an unreadable file', () => {
  it.each([
    ['empty-file', '\ufeff\n\n'],
    ['unknown-format', 'Payee,Amount\nBakery,4.20\n'],
    ['not-utf-8', [...'type,date\nWalk,2026-01-01\n'].join('\0')],
  ])('throws %s', (code, text) => {
    expect(captureImportProblem(() => parseCsvImport(text))).toEqual({ code });
  });

  it('throws when an unclosed quote consumes later rows', () => {
    const text = joinLines('type,date,memo', 'Walk,2026-01-01,"Nice', 'Walk,2026-01-02,');

    expect(captureImportProblem(() => parseCsvImport(text))).toEqual({
      code: 'unclosed-quote',
      rowNumber: 2,
    });
  });

  it('throws for more than 1,000 types', () => {
    const rows = Array.from({ length: 1001 }, (_, index) => `Type ${index},2026-01-01`);

    expect(captureImportProblem(() => parseCsvImport(joinLines('type,date', ...rows)))).toEqual({
      code: 'too-many-types',
    });
  });
});

describe('an ambiguous file', () => {
  it('names the dateOrder option', () => {
    expect(() => parseCsvImport('type,date\nWalk,03/04/2026')).toThrow('dateOrder');
  });

  it('names the decimalSeparator option', () => {
    expect(() => parseCsvImport('type;date;value\nWater;2026-01-01;1,250')).toThrow('decimalSeparator');
  });

  it('is read with the options', () => {
    const { entries } = parseCsvImport('type;date;value\nWater;03/04/2026;1,250', {
      dateOrder: 'day-first',
      decimalSeparator: ',',
    });

    expect(entries).toMatchObject([{ startDate: '2026-04-03', value: 1.25 }]);
  });
});

describe('table structure', () => {
  it('numbers rows as a spreadsheet does', () => {
    const text = joinLines('Title', 'type,date,memo', 'Walk,2026-01-01,"Two\nlines"', '', 'Walk,never,');

    expect(parseCsvImport(text).rejectedRows).toEqual([
      { rowNumber: 5, reason: 'invalid-date', text: 'never' },
    ]);
  });

  it('rejects a row with more cells than the header', () => {
    const { rejectedRows } = parseCsvImport('type,date,memo\nWalk,2026-01-01,Cold, wet');

    expect(rejectedRows).toMatchObject([{ reason: 'extra-cells' }]);
  });

  it('rejects a row whose unquoted decimal comma pushes out an empty cell', () => {
    const { rejectedRows } = parseCsvImport('type,date,value,unit,memo\nWeight,2026-01-01,65,5,kg,');

    expect(rejectedRows).toMatchObject([{ reason: 'extra-cells' }]);
  });

  it('rejects only the row with a stray quote', () => {
    const result = parseCsvImport(
      joinLines('type,date,memo', 'Walk,2026-01-01,"A "big" hill"', 'Walk,2026-01-02,'),
    );

    expect(result).toMatchObject({
      entries: [{ startDate: '2026-01-02' }],
      rejectedRows: [{ rowNumber: 2, reason: 'invalid-quotes' }],
    });
  });

  it('lists the unknown columns that have content', () => {
    const { ignoredColumns } = parseCsvImport('type,date,Weather,Place,\nWalk,2026-01-01,Sunny,,Check this');

    expect(ignoredColumns).toEqual(['Weather', '#5']);
  });

  it('removes NUL characters', () => {
    expect(parseCsvImport('type,date,memo\nWalk,2026-01-01,Park\0 loop').entries).toMatchObject([
      { memo: 'Park loop' },
    ]);
  });
});
