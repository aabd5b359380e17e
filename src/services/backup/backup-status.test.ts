import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { isBackupDue } from './backup-status';

const TODAY = '2027-01-30';

async function checkIsDue(entryDates, lastBackupAt) {
  const walk = buildRecordType();
  const entries = entryDates.map((date) => buildEntry(walk, date));
  const context = await createTestContext({ settings: { lastBackupAt }, recordTypes: [walk], entries });
  return isBackupDue(context, TODAY);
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
  expect(await checkIsDue(entryDates, lastBackupAt)).toBe(isDue);
});
