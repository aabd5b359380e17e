import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { loadBackupStatus } from './backup-status';

const TODAY = '2027-01-30';

async function loadStatus(entryDates, lastBackupAt) {
  const walk = buildRecordType();
  const entries = entryDates.map((date) => buildEntry(walk, date));
  const context = await createTestContext({ settings: { lastBackupAt }, recordTypes: [walk], entries });
  return loadBackupStatus(context, TODAY);
}

it.each([
  ['no entries', [], null, false],
  ['29 days of entries and no export', ['2027-01-02'], null, false],
  ['30 days of entries and no export', ['2027-01-01'], null, true],
  [
    '30 days of entries since the last export',
    ['2026-06-01', '2027-01-01'],
    '2026-12-31T17:00:00.000Z',
    true,
  ],
  [
    '29 days of entries since the last export',
    ['2026-06-01', '2027-01-02'],
    '2026-07-01T17:00:00.000Z',
    false,
  ],
  ['an old export and no entry since', ['2026-06-01'], '2026-06-01T17:00:00.000Z', false],
])('computes isDue with %s', async (_, entryDates, lastBackupAt, isDue) => {
  expect(await loadStatus(entryDates, lastBackupAt)).toMatchObject({ isDue });
});

it('gives the time of the last export in the local time zone', async () => {
  const { lastCreatedAt } = await loadStatus([], '2027-01-22T03:30:00.000Z');

  expect(lastCreatedAt).toBe('2027-01-21T22:30');
});
