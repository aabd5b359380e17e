import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { loadPatternReport } from './load-patterns';

// The window of the fake clock runs from 2026-01-22 to 2027-01-21.
const trip = buildRecordType({ name: 'Trip' });

it.each([
  ['starts before the window', '2026-01-01', '2026-01-24'],
  ['ends after today', '2027-01-19', '2027-02-10'],
])('counts only the days in the window of a period that %s', async (_, startDate, endDate) => {
  const context = await createTestContext({
    recordTypes: [trip],
    entries: [buildEntry(trip, startDate, { endDate })],
  });

  const { sparseTypes } = await loadPatternReport(context);

  expect(sparseTypes).toEqual([{ typeId: trip.id, loggedDayCount: 3 }]);
});

it('lets a timer run before it finishes', async () => {
  const context = await createTestContext({ recordTypes: [trip] });
  const onTimer = jest.fn();
  setTimeout(onTimer, 0);

  await loadPatternReport(context);

  expect(onTimer).toHaveBeenCalled();
});

it('rejects when it is aborted', async () => {
  const context = await createTestContext({ recordTypes: [trip] });

  await expect(loadPatternReport(context, AbortSignal.abort())).rejects.toMatchObject({ name: 'AbortError' });
});
