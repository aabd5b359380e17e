import { createTestPlatform } from '@test/create-test-platform';

import { createDatabase } from './create-database';
import { listImportedEventsInUtcRange } from './imported-event-repository';
import { migrateDatabase } from './migrations/migrate';

it('reads a range through a bounded index search and the partial index of long events', async () => {
  const connection = await createTestPlatform().sqlite.openConnection();
  const database = createDatabase(connection);
  await migrateDatabase(database);
  const getAllAsync = jest.spyOn(connection, 'getAllAsync');

  await listImportedEventsInUtcRange(database, { startDate: '2027-01-01', endDate: '2027-01-31' });

  const [statement, parameters] = getAllAsync.mock.lastCall;
  const plan = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${statement}`, parameters);
  expect(plan.map(({ detail }) => detail).filter((detail) => detail.includes('importedEvents'))).toEqual([
    'SEARCH importedEvents USING INDEX importedEventsByEnd (end>? AND end<?)',
    'SEARCH importedEvents USING INDEX longImportedEventsByEnd (end>?)',
  ]);
});
