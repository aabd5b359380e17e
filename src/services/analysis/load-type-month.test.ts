import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { loadTypeMonth } from './load-type-month';

const walk = buildRecordType();

async function loadJanuary(dates) {
  const context = await createTestContext({
    recordTypes: [walk],
    entries: dates.map((date) => buildEntry(walk, date)),
  });
  return loadTypeMonth(context, { typeId: walk.id, month: '2027-01', today: '2027-01-21', weekStart: 0 });
}

it('counts December 28 as the previous month in January', async () => {
  expect(await loadJanuary(['2026-12-28'])).toMatchObject({ entryCount: 0, previousEntryCount: 1 });
});

it('counts a future entry in its month', async () => {
  expect((await loadJanuary(['2027-01-30'])).entryCount).toBe(1);
});

it('counts the entries of each heatmap day', async () => {
  const { heatmapDays } = await loadJanuary(['2027-01-21', '2027-01-21', '2027-01-22']);

  expect(heatmapDays.slice(-2)).toEqual([
    { date: '2027-01-20', entryCount: 0, step: 0 },
    { date: '2027-01-21', entryCount: 2, step: 5 },
  ]);
});
