import { getSettings, updateSettings } from '@/database/settings-repository';
import type { Settings } from '@/domain/settings/settings';
import { commitWrite } from '@/services/commit-write';
import type { ServiceContext } from '@/services/service-context';

export function loadSettings(context: ServiceContext): Promise<Settings> {
  return getSettings(context.database);
}

export function saveSettings(context: ServiceContext, changes: Partial<Settings>): Promise<void> {
  return commitWrite(context, (transaction) => updateSettings(transaction, changes));
}
