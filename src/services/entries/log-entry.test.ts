import { listEntriesInRange } from '@/database/entry-repository';
import { buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { logEntry } from './log-entry';

const walk = buildRecordType({ name: 'Walk' });
const weight = buildRecordType({ name: 'Weight', kind: 'number' });
const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

it('stores the current local date and time', async () => {
  const context = await createTestContext({ recordTypes: [walk] });
  context.platform.clock.setLocalNow('2027-01-21T23:59');

  await logEntry(context, { typeId: walk.id });

  expect(await listEntriesInRange(context.database, JANUARY)).toMatchObject([
    { startDate: '2027-01-21', time: '23:59' },
  ]);
});

it('stores zero as a value', async () => {
  const context = await createTestContext({ recordTypes: [weight] });

  await logEntry(context, { typeId: weight.id, value: 0 });

  expect(await listEntriesInRange(context.database, JANUARY)).toMatchObject([{ value: 0 }]);
});

it('rejects a number entry without a value', async () => {
  const context = await createTestContext({ recordTypes: [weight] });

  await expect(logEntry(context, { typeId: weight.id })).rejects.toThrow(
    'value null is invalid for kind number',
  );
});

it('rejects NaN, which SQLite would store as no value', async () => {
  const context = await createTestContext({ recordTypes: [weight] });

  await expect(logEntry(context, { typeId: weight.id, value: NaN })).rejects.toThrow('value NaN is invalid');
});

it('commits the entry when a write listener throws', async () => {
  const context = await createTestContext({ recordTypes: [walk] });
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  context.writeListeners.add(() => {
    throw new Error('widget refresh failed');
  });

  await logEntry(context, { typeId: walk.id });

  expect(await listEntriesInRange(context.database, JANUARY)).toHaveLength(1);
});
