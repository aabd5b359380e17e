import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import * as fc from 'fast-check';

import { addDays } from '@/domain/dates/local-date';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';
import { NodeSqliteStorage } from '@test/node/node-sqlite-storage';

import { createDatabase } from './create-database';
import { insertEntries, listEntriesInRange } from './entry-repository';
import { migrateDatabase, NewerDatabaseError } from './migrations/migrate';
import { openDatabase } from './open-database';

const walk = buildRecordType();

describe('a database file', () => {
  let directory;
  let filePath;
  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'database-test-'));
    filePath = join(directory, 'app.db');
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  function createFile(sql) {
    const database = new DatabaseSync(filePath);
    database.exec(sql);
    database.close();
    return readFileSync(filePath);
  }

  it('is not new at its second opening', async () => {
    await (await openDatabase(new NodeSqliteStorage(filePath))).database.destroy();

    expect((await openDatabase(new NodeSqliteStorage(filePath))).isNewDatabase).toBe(false);
  });

  it('is unchanged when it comes from a newer version', async () => {
    const originalBytes = createFile('PRAGMA user_version = 99');

    await expect(openDatabase(new NodeSqliteStorage(filePath))).rejects.toThrow(NewerDatabaseError);

    expect(readFileSync(filePath)).toEqual(originalBytes);
  });

  it('is unchanged when it is not a database', async () => {
    writeFileSync(filePath, 'not a database '.repeat(100));

    await expect(openDatabase(new NodeSqliteStorage(filePath))).rejects.toThrow('file is not a database');

    expect(readFileSync(filePath, 'utf8')).toBe('not a database '.repeat(100));
  });

  it('is unchanged when a later migration fails', async () => {
    const originalBytes = createFile('CREATE TABLE first (id); PRAGMA user_version = 1');
    const database = createDatabase(await new NodeSqliteStorage(filePath).openConnection());

    await expect(
      migrateDatabase(database, [[], ['CREATE TABLE second (id)'], ['DROP TABLE missing']]),
    ).rejects.toThrow('no such table');

    expect(readFileSync(filePath)).toEqual(originalBytes);
  });
});

it.each([
  ['an unknown type', { typeId: 'unknown' }],
  ['an end before its start', { endDate: '2027-01-04' }],
  ['a span of 367 days', { endDate: '2028-01-06' }],
  ['February 30', { startDate: '2027-02-30', endDate: '2027-02-30' }],
  ['non-ASCII digits', { startDate: '٢٠٢٧-01-05' }],
  ['the time 24:00', { time: '24:00' }],
  ['a value past the limit', { value: 1_000_000.001 }],
])('rejects an entry with %s', async (_, overrides) => {
  const { database } = await createTestContext({ recordTypes: [walk] });

  await expect(insertEntries(database, [buildEntry(walk, '2027-01-05', overrides)])).rejects.toThrow(
    'constraint failed',
  );
});

it('lists exactly the entries that overlap a range', async () => {
  const spans = fc.array(
    fc.tuple(
      fc.oneof(fc.integer({ min: -400, max: 40 }), fc.constantFrom(-366, -365)),
      fc.constantFrom(0, 1, 30, 365),
    ),
  );
  await fc.assert(
    fc.asyncProperty(spans, async (offsetsAndLengths) => {
      const entries = offsetsAndLengths.map(([offset, length]) =>
        buildEntry(walk, addDays('2027-01-01', offset), { endDate: addDays('2027-01-01', offset + length) }),
      );
      const { database } = await createTestContext({ recordTypes: [walk], entries });

      const listedEntries = await listEntriesInRange(database, {
        startDate: '2027-01-01',
        endDate: '2027-01-31',
      });

      const expectedEntries = entries.filter(
        ({ startDate, endDate }) => startDate <= '2027-01-31' && endDate >= '2027-01-01',
      );
      expect(new Set(listedEntries)).toEqual(new Set(expectedEntries));
    }),
    { numRuns: 30 },
  );
});
