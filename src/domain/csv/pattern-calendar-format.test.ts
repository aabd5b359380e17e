import { joinLines } from '@test/import-support';

import { parseCsvImport } from './parse-csv-import';

const parseRows = (...rows) =>
  parseCsvImport(joinLines('type,kind,start_date,end_date,time,value,unit,memo', ...rows));

it('reads every column', () => {
  const { entries } = parseRows('Fever,number,2026-01-03,2026-01-05,07:30,38.5,°C,Chills');

  expect(entries).toEqual([
    {
      type: { name: 'Fever', kind: 'number', unit: '°C', isArchived: false },
      typeName: 'Fever',
      startDate: '2026-01-03',
      endDate: '2026-01-05',
      time: '07:30',
      value: 38.5,
      memo: 'Chills',
    },
  ]);
});

it('requires only a type and a date', () => {
  expect(parseCsvImport('Date,Type\n2026-01-03,Walk').entries).toMatchObject([
    { typeName: 'Walk', startDate: '2026-01-03', endDate: '2026-01-03', time: null, value: null, memo: '' },
  ]);
});

it('makes a type with values a number type when there is no kind', () => {
  const { types } = parseCsvImport(joinLines('type,date,value', 'Walk,2026-01-03,', 'Pain,2026-01-03,0'));

  expect(types).toMatchObject([
    { name: 'Walk', kind: 'count' },
    { name: 'Pain', kind: 'number' },
  ]);
});

it('treats spellings of a name as one type', () => {
  const { types } = parseRows('Café,count,2026-01-03', ' CAFE\u0301 ,Count,2026-01-04');

  expect(types).toMatchObject([{ name: 'Café' }]);
});

it("gives a row without a unit its type's only unit", () => {
  const { types } = parseRows('Weight,number,2026-01-03,,,65,kg', 'Weight,number,2026-01-04,,,66,');

  expect(types).toMatchObject([{ unit: 'kg' }]);
});

it('keeps values in different units in different types', () => {
  const { types } = parseRows('Weight,number,2026-01-03,,,65,kg', 'Weight,number,2026-01-04,,,143,lb');

  expect(types).toMatchObject([{ unit: 'kg' }, { unit: 'lb' }]);
});

it('takes the time from the date cell', () => {
  expect(parseCsvImport('type,date\nWalk,2026-01-03 18:20').entries).toMatchObject([{ time: '18:20' }]);
});

it('takes no time from dates that are all at midnight', () => {
  expect(parseCsvImport('type,date\nWalk,2026-01-03 00:00:00').entries).toMatchObject([{ time: null }]);
});

it('lets the end dates settle the date order', () => {
  expect(parseRows('Trip,count,03/04/2026,25/04/2026').entries).toMatchObject([{ startDate: '2026-04-03' }]);
});

it.each([
  ['missing-type', ',count,2026-01-03'],
  ['invalid-kind', 'Walk,scale,2026-01-03'],
  ['invalid-date', 'Walk,count,'],
  ['invalid-date', 'Walk,count,2026-01-03,soon'],
  ['invalid-time', 'Walk,count,2026-01-03,,25:00'],
  ['end-before-start', 'Trip,count,2026-01-03,2026-01-02'],
  ['period-too-long', 'Trip,count,2026-01-01,2027-01-02'],
  ['missing-value', 'Weight,number,2026-01-03'],
  ['invalid-value', 'Weight,number,2026-01-03,,,n/a'],
  ['value-out-of-range', 'Steps,number,2026-01-03,,,1000000.01'],
  ['value-out-of-range', 'Steps,number,2026-01-03,,,1E999'],
  ['value-for-count-type', 'Walk,count,2026-01-03,,,3'],
])('rejects with %s: %s', (reason, row) => {
  expect(parseRows(row)).toMatchObject({ types: [], entries: [], rejectedRows: [{ rowNumber: 2, reason }] });
});

it('accepts a period of 366 days', () => {
  expect(parseRows('Course,count,2026-01-01,2027-01-01').entries).toHaveLength(1);
});

describe('rounding', () => {
  it.each([
    ['0.33333', 0.333],
    ['1.0005', 1.001],
    ['-1.0005', -1.001],
    ['-0.0001', 0],
  ])('rounds %s to %d', (text, value) => {
    expect(parseRows(`Dose,number,2026-01-03,,,${text}`).entries[0].value).toBe(value);
  });

  it('counts only the values that change', () => {
    const result = parseRows('Dose,number,2026-01-03,,,0.1234', 'Dose,number,2026-01-04,,,0.1230');

    expect(result.roundedValueCount).toBe(1);
  });
});

describe('shortening', () => {
  it('keeps a joined emoji whole at the memo limit', () => {
    const memo = `${'a'.repeat(1999)}👩‍👩‍👧`;

    expect(parseRows(`Walk,count,2026-01-03,,,,,${memo}!`)).toMatchObject({
      entries: [{ memo }],
      shortenedRows: [{ rowNumber: 2, reason: 'memo-too-long' }],
    });
  });

  it('lists a long unit', () => {
    expect(parseRows('Pulse,number,2026-01-03,,,60,beats per minute')).toMatchObject({
      types: [{ unit: 'beats per' }],
      shortenedRows: [{ reason: 'unit-too-long', text: 'beats per minute' }],
    });
  });

  it('lists a long name once', () => {
    const row = 'Blood pressure medication taken in the morning,count,2026-01-03';

    expect(parseRows(row, row).shortenedRows).toMatchObject([{ rowNumber: 2, reason: 'name-too-long' }]);
  });

  it('keeps long names with the same beginning apart, whatever the row order', () => {
    const morningRow = 'Blood pressure medication taken in the morning,count,2026-01-03';
    const eveningRow = 'Blood pressure medication taken in the evening,count,2026-01-03';
    const listNames = (...rows) => parseRows(...rows).entries.map(({ typeName }) => typeName);

    expect(listNames(morningRow, eveningRow)).toEqual([
      'Blood pressure medication (2)',
      'Blood pressure medication take',
    ]);
    expect(listNames(eveningRow, morningRow)).toEqual([
      'Blood pressure medication take',
      'Blood pressure medication (2)',
    ]);
  });
});
