import { loadDay } from '@/services/calendar/load-calendar';
import { loadSettings } from '@/services/settings/settings';
import { createTestContext } from '@test/create-test-context';

import { saveHolidayLocation, syncHolidaysIfStale } from './sync-holidays';

const DAY = 86_400_000;
const listNewYearNames = async (context) =>
  (await loadDay(context, '2027-01-01')).holidays.map(({ name }) => name);

async function createSyncedContext() {
  const context = await createTestContext();
  await saveHolidayLocation(context, { country: 'US', region: null });
  return context;
}

it.each([
  [30, '2027-01-21T23:30:00.000Z'],
  [31, '2027-02-21T23:30:00.000Z'],
])('after %i days has last synced at %s', async (dayCount, expectedTimestamp) => {
  const context = await createSyncedContext();
  context.platform.clock.advance(dayCount * DAY);

  await syncHolidaysIfStale(context);

  expect((await loadSettings(context)).holidaysSyncedAt).toBe(expectedTimestamp);
});

it('writes once when the source keeps failing', async () => {
  const context = await createSyncedContext();
  const writeListener = jest.fn();
  context.writeListeners.add(writeListener);
  context.platform.holidaySource.shouldFail = true;
  context.platform.clock.advance(31 * DAY);

  await syncHolidaysIfStale(context);
  await syncHolidaysIfStale(context);

  expect(writeListener).toHaveBeenCalledTimes(1);
});

it("drops the previous country's holidays when the new country's cannot be read", async () => {
  const context = await createSyncedContext();
  context.platform.holidaySource.shouldFail = true;

  await saveHolidayLocation(context, { country: 'DE', region: null });

  expect(await listNewYearNames(context)).toEqual([]);
});

it('removes the holidays when no country is chosen', async () => {
  const context = await createSyncedContext();

  await saveHolidayLocation(context, { country: null, region: null });

  expect(await listNewYearNames(context)).toEqual([]);
});
