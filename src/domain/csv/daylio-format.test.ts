import { joinLines } from '@test/import-support';

import { parseCsvImport } from './parse-csv-import';

const HEADER = '\ufefffull_date,date,weekday,time,mood,activities,scales,note_title,note';

function parseRow({ time = '21:10', mood = 'good', activities = '', scales = '', title = '', note = '' }) {
  return parseCsvImport(
    joinLines(
      HEADER,
      `2026-06-22,June 22,Monday,${time},${mood},"${activities}","${scales}","${title}","${note}"`,
    ),
  );
}

it('makes the mood an entry with the title and the note', () => {
  expect(
    parseRow({ time: '8:15 pm', mood: 'świetnie ', title: 'Picnic', note: 'Warm' }).entries,
  ).toMatchObject([
    { typeName: 'Mood: świetnie', startDate: '2026-06-22', time: '20:15', value: null, memo: 'Picnic\nWarm' },
  ]);
});

it('makes each activity a count entry without the note', () => {
  const [, ...activities] = parseRow({ activities: 'walk  | good meal | tea|coffee ', note: 'Warm' }).entries;

  expect(activities).toMatchObject([
    { typeName: 'walk', time: '21:10', value: null, memo: '' },
    { typeName: 'good meal' },
    { typeName: 'tea|coffee' },
  ]);
});

it.each([
  ['Sleep Quality:\u00a08/10\u00a0points', { name: 'Sleep Quality', unit: 'points' }, 8, ''],
  ['Sleep Time:\u00a07:45', { name: 'Sleep Time', unit: 'min' }, 465, ''],
  ['Stress: Moderate\u00a03/5', { name: 'Stress', unit: null }, 3, 'Moderate'],
  ['Pain: knee:\u00a0Level 2 4/5', { name: 'Pain: knee', unit: null }, 4, 'Level 2'],
  ['Water:\u00a01,5 l', { name: 'Water', unit: 'l' }, 1.5, ''],
  ['Steps:\u00a010 000', { name: 'Steps', unit: null }, 10_000, ''],
])('makes the scale %s a number entry', (scales, type, value, memo) => {
  expect(parseRow({ scales }).entries[1]).toMatchObject({ type: { ...type, kind: 'number' }, value, memo });
});

it('lists an unreadable scale and imports the rest of its row', () => {
  expect(parseRow({ scales: 'Nap: 1 h 30 min | Stress: 3/5' })).toMatchObject({
    entries: [{ typeName: 'Mood: good' }, { typeName: 'Stress' }],
    rejectedRows: [{ rowNumber: 2, reason: 'invalid-scale', text: 'Nap: 1 h 30 min' }],
  });
});

it.each([
  ['One<br>two <b>bold</b><br/><br>three', 'One\ntwo bold\n\nthree'],
  ['Buy<ul><li>milk</li><li>tea</li></ul>Done', 'Buy\n• milk\n• tea\nDone'],
  ['Tea &amp; cake &#228; &lt;b&gt; R&D;', 'Tea & cake ä <b> R&D;'],
  ['I <3 you, x<b and y>3', 'I <3 you, x<b and y>3'],
])('converts the note %s to plain text', (note, memo) => {
  expect(parseRow({ note }).entries).toMatchObject([{ memo }]);
});

it('rejects a whole row with an unreadable time', () => {
  expect(parseRow({ time: 'late', activities: 'walk' })).toMatchObject({
    entries: [],
    rejectedRows: [{ reason: 'invalid-time' }],
  });
});

it('reads the 2019 columns', () => {
  const text = joinLines(
    'full_date,date,weekday,time,mood,activities,note',
    '2019-03-02,2 March,Saturday,9:00,rad,"","Hi"',
  );

  expect(parseCsvImport(text).entries).toMatchObject([
    { typeName: 'Mood: rad', startDate: '2019-03-02', memo: 'Hi' },
  ]);
});

it.each([
  ['2018', 'September 17'],
  ['2018', '17 września'],
  ['2018', '9月17日'],
  ['2018', '17-Sep'],
  ['2018', '9/17/2027'],
  ['2018.0', '17 September'],
])('combines the year %s with the date %s of the 2017 columns', (year, date) => {
  const text = joinLines(
    'year,date,weekday,time,mood,activities,note',
    `${year},${date},Monday,9:00,rad,"",""`,
  );

  expect(parseCsvImport(text).entries).toMatchObject([{ startDate: '2018-09-17' }]);
});
