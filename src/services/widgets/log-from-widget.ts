import { listRecordTypes } from '@/database/record-type-repository';
import { getSettings } from '@/database/settings-repository';
import type { RecordType } from '@/domain/record-types/record-type';
import { logEntry } from '@/services/entries/log-entry';
import type { ServiceContext } from '@/services/service-context';

export function hasWidgetChip(recordType: RecordType): boolean {
  return recordType.kind === 'count' && recordType.archivedAt === null;
}

/** Logs an entry for now. The home screen can show a chip that is out of date, and a click on one logs nothing. */
export async function logFromWidget(context: ServiceContext, typeId: string): Promise<void> {
  const { appLockEnabled } = await getSettings(context.database);
  const chipTypes = (await listRecordTypes(context.database)).filter(hasWidgetChip);
  if (!appLockEnabled && chipTypes.some(({ id }) => id === typeId)) await logEntry(context, { typeId });
}
