import { act, screen } from '@testing-library/react-native';

import { orderOldestFirst, selectEntries } from '@/database/entry-repository';
import { buildEntry, buildRecordType } from '@test/builders';
import { createZipBytes, joinLines, LOOP_EXPORT_FILES } from '@test/import-support';
import { press, pressTwice, renderApp } from '@test/render-app';

const DAYLIO_CSV = joinLines(
  'full_date,date,weekday,time,mood,activities,note_title,note',
  '2027-01-20,January 20,Wednesday,8:15 PM,good,"walk | read","","Calm day"',
);

async function openImport(data = {}) {
  const context = await renderApp(data);
  await press('Settings', 'tab');
  await press(/^Import entries/);
  return context;
}

async function chooseFile(content, data = {}) {
  const context = await openImport(data);
  context.platform.documentPicker.setNextDocument('export.csv', content);
  await press('Choose file');
  return context;
}

const listEntries = ({ database }) => orderOldestFirst(selectEntries(database)).execute();

it('previews a file without storing anything', async () => {
  const context = await chooseFile(DAYLIO_CSV);

  expect(await screen.findByText('3 new entries')).toBeOnTheScreen();
  expect(screen.getByText('Mood: good')).toBeOnTheScreen();
  expect(await listEntries(context)).toEqual([]);
});

it('shows the imported entries in the calendar', async () => {
  await chooseFile(DAYLIO_CSV);

  await press('Import');
  await screen.findByText('3 entries imported');
  await press('Done');
  await press('Calendar', 'tab');

  expect(
    await screen.findByRole('button', { name: /^Wednesday, January 20, 2027.*Mood: good/ }),
  ).toBeOnTheScreen();
});

it('imports once after two fast taps', async () => {
  const context = await chooseFile(DAYLIO_CSV);

  await pressTwice(await screen.findByRole('button', { name: 'Import' }));

  expect(await screen.findByText('3 entries imported')).toBeOnTheScreen();
  expect(await listEntries(context)).toHaveLength(3);
});

it('previews a Loop archive with its archived habit and its left-out note', async () => {
  await chooseFile(await createZipBytes(LOOP_EXPORT_FILES));

  expect(await screen.findByText('0 new entries · Archived')).toBeOnTheScreen();
  expect(screen.getByText(/Row 4.*001 Stretch.*Travelling/)).toBeOnTheScreen();
});

it('shows which types merge and which are renamed', async () => {
  const recordTypes = [
    buildRecordType({ name: 'Walk' }),
    buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' }),
  ];

  await chooseFile(joinLines('type,date,value,unit', 'walk,2027-01-03', 'Weight,2027-01-03,143,lb'), {
    recordTypes,
  });

  expect(await screen.findByText('Merged into your types · 1')).toBeOnTheScreen();
  expect(screen.getByText('Weight (2)')).toBeOnTheScreen();
  expect(screen.getByText(/Renamed, because “Weight” has another kind or unit/)).toBeOnTheScreen();
});

it('shows what is shortened, rounded and ignored', async () => {
  await chooseFile(joinLines('type,date,value,unit,Place', 'Pulse,2027-01-03,60.12345,beats per minute,Gym'));

  expect(await screen.findByText('The unit is cut to 10 characters')).toBeOnTheScreen();
  expect(screen.getByText('1 value is rounded to three decimals')).toBeOnTheScreen();
  expect(screen.getByText('Columns not imported: Place')).toBeOnTheScreen();
});

it('lists every rejected row with its reason after Show all', async () => {
  await chooseFile(joinLines('type,date', 'Walk,a', 'Walk,b', 'Walk,c', 'Walk,someday'));

  await press('Show all');

  expect(screen.getAllByText("The date can't be read")).toHaveLength(4);
  expect(screen.getByText(/^Row 5.*someday/)).toBeOnTheScreen();
});

it('offers no import when every entry is already stored', async () => {
  const walk = buildRecordType({ name: 'Walk' });

  await chooseFile('type,date\nWalk,2027-01-03', {
    recordTypes: [walk],
    entries: [buildEntry(walk, '2027-01-03')],
  });

  expect(await screen.findByText('1 entry is already in your calendar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

it('asks about an ambiguous date and an ambiguous number, and uses both answers', async () => {
  const context = await chooseFile('type;date;value\nWater;03/04/2026;1,250');

  await press('Friday, April 3, 2026, Day first');
  await press('1.25, Decimal comma');
  await press('Import');

  await screen.findByText('1 entry imported');
  expect(await listEntries(context)).toMatchObject([{ startDate: '2026-04-03', value: 1.25 }]);
});

it.each([
  [
    "This file isn't UTF-8 text",
    /save it as “CSV UTF-8”/,
    Buffer.from('type,date\nCafé,2027-01-03', 'latin1'),
  ],
  ["This file isn't recognised", /Choose an export/, 'Dear diary'],
  ['This file is empty', /Export it again/, ''],
  [
    'A quotation mark in row 2 is never closed',
    /Fix that row/,
    'type,date\n"Walk,2027-01-03\nWalk,2027-01-04',
  ],
])('says "%s" and what to do', async (title, advice, content) => {
  await chooseFile(content);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

it('states the size limit and what to do', async () => {
  await chooseFile(new Uint8Array(26 * 1024 * 1024));

  expect(await screen.findByText('This file holds more than 25 MB')).toBeOnTheScreen();
  expect(screen.getByText(/Split it/)).toBeOnTheScreen();
});

it('keeps the preview when the picker is cancelled', async () => {
  await chooseFile(DAYLIO_CSV);

  await press('Choose another file');

  expect(await screen.findByText('3 new entries')).toBeOnTheScreen();
});

it('shows a failed import, and succeeds on Retry', async () => {
  const context = await chooseFile(DAYLIO_CSV);
  context.platform.sqlite.failWrites();
  await press('Import');
  await screen.findByText(/storage is full/);
  context.platform.sqlite.allowWrites();

  await press('Retry');

  expect(await screen.findByText('3 entries imported')).toBeOnTheScreen();
});

it('returns to the preview and stores nothing after Cancel', async () => {
  const context = await chooseFile(DAYLIO_CSV);
  await screen.findByText('3 new entries');
  // An open transaction holds the import back until Cancel is pressed.
  const blockingTransaction = await context.database.startTransaction().execute();
  await press('Import');

  await press('Cancel');
  await act(() => blockingTransaction.commit().execute());

  expect(await screen.findByText('3 new entries')).toBeOnTheScreen();
  expect(await listEntries(context)).toEqual([]);
});
