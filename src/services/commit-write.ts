import type { Database } from '@/database/schema';

import { runInBackground } from './run-in-background';
import type { ServiceContext } from './service-context';

/**
 * The one path for changing stored data: runs `write` in a transaction, then notifies the write listeners, which
 * invalidate queries, refresh widgets and reconcile reminders. A listener can neither fail nor delay the write.
 * `write` must query through `transaction`: a query on `context.database` would wait for the transaction forever.
 */
export async function commitWrite<Result>(
  context: ServiceContext,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const result = await context.database.transaction().execute(write);
  for (const listener of context.writeListeners)
    void runInBackground('write listener', async () => listener());
  return result;
}
