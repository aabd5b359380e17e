import * as fc from 'fast-check';

import { buildFullSample } from '@test/backup/sample-data';

import { parseBackupData } from './parse-backup-data';

function buildData() {
  const { photos, reminders, ...data } = buildFullSample();
  return { ...data, reminders: reminders.map(({ notificationId, ...reminder }) => reminder) };
}

/** The sample with `changes` applied to one row. Entry 0 is a period of a count type, and entry 1 has a value. */
function buildChangedData(table, rowIndex, changes) {
  const data = buildData();
  Object.assign(data[table][rowIndex], changes);
  return data;
}

it('returns valid data unchanged', async () => {
  const data = buildData();

  expect(await parseBackupData(data)).toEqual(data);
});

it('drops unknown keys, so that a file cannot set the app lock', async () => {
  const data = buildData();

  const { settings } = await parseBackupData({
    ...data,
    settings: { ...data.settings, appLockEnabled: true },
  });

  expect(settings).toEqual(data.settings);
});

it('accepts a period of 366 days', async () => {
  const { entries } = await parseBackupData(buildChangedData('entries', 0, { endDate: '2027-12-28' }));

  expect(entries[0].endDate).toBe('2027-12-28');
});

it.each([
  ['recordTypes', 0, { name: ' ' }],
  ['recordTypes', 0, { name: 'a'.repeat(31) }],
  ['recordTypes', 0, { kind: 'text' }],
  ['recordTypes', 0, { unit: 'km' }],
  ['recordTypes', 1, { unit: 'a'.repeat(11) }],
  ['recordTypes', 1, { emoji: null }],
  ['recordTypes', 1, { emoji: '☕☕' }],
  ['recordTypes', 0, { color: 'green' }],
  ['recordTypes', 0, { sortOrder: 0.5 }],
  ['goals', 0, { target: 1e300 }],
  ['goals', 0, { interval: 'year' }],
  ['entries', 0, { id: '' }],
  ['entries', 0, { startDate: '1899-12-31' }],
  ['entries', 0, { endDate: '2026-12-27' }],
  ['entries', 0, { endDate: '2027-12-29' }],
  ['entries', 0, { time: '24:00' }],
  ['entries', 0, { value: 1 }],
  ['entries', 1, { value: null }],
  ['entries', 1, { value: '65' }],
  ['entries', 1, { value: 0.0001 }],
  ['entries', 1, { value: -1_000_000.001 }],
  ['entries', 0, { photoPath: '../SQLite/app.db' }],
  ['entries', 0, { createdAt: '2027-13-01T00:00:00.000Z' }],
  ['entries', 0, { memo: undefined }],
  ['reminders', 0, { fireAt: '2027-02-01T08:00:00Z' }],
  ['calendarSources', 0, { rangeEnd: '2026-12-31' }],
  ['importedEvents', 0, { end: '2027-01-24T00:00:00.000Z' }],
  ['importedEvents', 0, { endDate: null }],
  ['importedEvents', 0, { endDate: '2027-02-30' }],
  ['importedEvents', 1, { startDate: '2027-01-25' }],
])('refuses %s[%i] with %j', async (table, rowIndex, changes) => {
  const data = buildChangedData(table, rowIndex, changes);

  await expect(parseBackupData(data)).rejects.toMatchObject({ reason: 'invalid-value' });
});

it('refuses a memo of 2,001 characters', async () => {
  const data = buildChangedData('entries', 0, { memo: 'a'.repeat(2001) });

  await expect(parseBackupData(data)).rejects.toMatchObject({ reason: 'invalid-value' });
});

it.each(['recordTypes', 'goals', 'entries', 'reminders', 'calendarSources', 'importedEvents'])(
  'refuses a repeated row of %s',
  async (table) => {
    const data = buildData();
    data[table].push(data[table][0]);

    await expect(parseBackupData(data)).rejects.toMatchObject({ reason: 'duplicate-record' });
  },
);

it.each([
  ['recordTypes', 1, { name: 'WALK' }],
  ['entries', 1, { photoPath: 'lake.jpg' }],
  ['importedEvents', 1, { deviceEventId: '1' }],
])('refuses %s[%i] with the duplicate key %j', async (table, rowIndex, changes) => {
  const data = buildChangedData(table, rowIndex, changes);

  await expect(parseBackupData(data)).rejects.toMatchObject({ reason: 'duplicate-record' });
});

it.each([
  ['goals', 'typeId'],
  ['entries', 'typeId'],
  ['reminders', 'entryId'],
  ['importedEvents', 'sourceId'],
])('refuses an unknown %s.%s', async (table, column) => {
  const data = buildChangedData(table, 0, { [column]: 'unknown' });

  await expect(parseBackupData(data)).rejects.toMatchObject({ reason: 'dangling-reference' });
});

it('throws only InvalidBackupError, whatever JSON replaces a field', async () => {
  const fields = Object.entries(buildData()).flatMap(([table, rows]) =>
    Object.keys(rows[0] ?? {}).map((column) => [table, column]),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fields), fc.jsonValue(), async ([table, column], value) => {
      const outcome = await parseBackupData(buildChangedData(table, 0, { [column]: value })).then(
        () => 'accepted',
        (error) => error.name,
      );

      expect(['accepted', 'InvalidBackupError']).toContain(outcome);
    }),
    { numRuns: 500 },
  );
});
