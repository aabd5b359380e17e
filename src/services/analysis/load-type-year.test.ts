import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { loadTypeYear } from './load-type-year';

const walk = buildRecordType();

async function loadMonthlyCounts(dates, month) {
  const context = await createTestContext({
    recordTypes: [walk],
    entries: dates.map((date) => buildEntry(walk, date)),
  });
  return (await loadTypeYear(context, { typeId: walk.id, month, today: '2027-01-21', weekStart: 0 }))
    .monthlyCounts;
}

it('counts the twelve months that end with the requested month', async () => {
  const counts = await loadMonthlyCounts(['2026-01-31', '2026-02-01', '2027-01-05', '2027-01-31'], '2027-01');

  expect(counts).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2]);
});

it('has no count for the months before the first entry', async () => {
  const counts = await loadMonthlyCounts(['2026-12-05'], '2027-01');

  expect(counts.slice(-3)).toEqual([null, 1, 0]);
});

it('has a count for a future month only when it has entries', async () => {
  const counts = await loadMonthlyCounts(['2026-12-05', '2027-03-01'], '2027-03');

  expect(counts.slice(-3)).toEqual([0, null, 1]);
});
