import type { Settings } from '@/domain/settings/settings';

import type { Database } from './schema';

export async function getSettings(database: Database): Promise<Settings> {
  const { id, ...row } = await database.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
  return {
    ...row,
    holidaySyncFailed: row.holidaySyncFailed === 1,
    onboarded: row.onboarded === 1,
    showExpectedDates: row.showExpectedDates === 1,
    appLockEnabled: row.appLockEnabled === 1,
  };
}

export async function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  const columns = Object.entries(changes).map(([name, value]) => [
    name,
    typeof value === 'boolean' ? Number(value) : value,
  ]);
  await database.updateTable('settings').set(Object.fromEntries(columns)).execute();
}
