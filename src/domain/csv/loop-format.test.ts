import { captureImportProblem, joinLines, LOOP_EXPORT_FILES } from '@test/import-support';

import { parseLoopExport, selectLoopPaths } from './loop-format';

function parseFiles(textsByPath) {
  return parseLoopExport(
    selectLoopPaths(Object.keys(textsByPath)).map((path) => ({ path, text: textsByPath[path] })),
  );
}

function parseOldHabit(...checkmarkRows) {
  return parseFiles({
    'Habits.csv': joinLines(
      'Position,Name,Description,NumRepetitions,Interval,Color',
      '001,Read,,1,1,#AFB42B',
    ),
    '001 Read/Checkmarks.csv': joinLines(...checkmarkRows),
  });
}

it('makes each habit a type, also one without entries', () => {
  expect(parseFiles(LOOP_EXPORT_FILES).types).toEqual([
    { name: 'Stretch', kind: 'count', unit: null, isArchived: false },
    { name: 'Плавание', kind: 'number', unit: 'km', isArchived: false },
    { name: 'Floss', kind: 'count', unit: null, isArchived: true },
  ]);
});

it('imports only the manual checkmarks of a yes/no habit', () => {
  const entries = parseFiles(LOOP_EXPORT_FILES).entries.filter(({ typeName }) => typeName === 'Stretch');

  expect(entries).toMatchObject([
    { startDate: '2026-12-04', time: null, value: null, memo: 'Before breakfast' },
  ]);
});

it('divides numbers by 1000 and reads NO as 0', () => {
  const entries = parseFiles(LOOP_EXPORT_FILES).entries.filter(({ typeName }) => typeName === 'Плавание');

  expect(entries).toMatchObject([
    { startDate: '2026-12-03', value: 1.25 },
    { startDate: '2026-12-02', value: 0 },
  ]);
});

it('lists a note on a day without an entry', () => {
  expect(parseFiles(LOOP_EXPORT_FILES).rejectedRows).toEqual([
    {
      filePath: '001 Stretch/Checkmarks.csv',
      rowNumber: 4,
      reason: 'note-without-entry',
      text: 'Travelling',
    },
  ]);
});

it('reads the numeric codes of an old yes/no habit', () => {
  expect(parseOldHabit('2020-05-04,2', '2020-05-03,1', '2020-05-02,3', '2020-05-01,0').entries).toMatchObject(
    [{ startDate: '2020-05-04', value: null }],
  );
});

it('takes an old habit with a value above 3 for a number habit', () => {
  expect(parseOldHabit('2020-05-03,12000', '2020-05-02,3', '2020-05-01,-1').entries).toMatchObject([
    { type: { kind: 'number' }, value: 12 },
  ]);
});

it('rejects an unknown code', () => {
  expect(parseOldHabit('2020-05-03,MAYBE').rejectedRows).toMatchObject([
    { rowNumber: 1, reason: 'invalid-value' },
  ]);
});

it('keeps two habits of the same name apart', () => {
  const { types } = parseFiles({ 'Habits.csv': joinLines('Position,Name', '001,Read', '002,Read') });

  expect(types).toMatchObject([{ name: 'Read' }, { name: 'Read (2)' }]);
});

it('lists checkmarks that belong to no habit', () => {
  const result = parseFiles({ 'Habits.csv': 'Position,Name', '007/Checkmarks.csv': '2020-05-03,2' });

  expect(result.rejectedRows).toMatchObject([{ filePath: '007/Checkmarks.csv', reason: 'missing-type' }]);
});

it('reads an export that was compressed again inside a directory', () => {
  const files = Object.entries(LOOP_EXPORT_FILES).map(([path, text]) => [
    `2026 Loop\\${path.replace('/', '\\')}`,
    text,
  ]);

  expect(parseFiles(Object.fromEntries(files)).entries).toEqual(parseFiles(LOOP_EXPORT_FILES).entries);
});

it("refuses another app's Habits.csv", () => {
  expect(captureImportProblem(() => parseFiles({ 'Habits.csv': 'id,title\n1,Read' }))).toEqual({
    code: 'unknown-format',
  });
});
