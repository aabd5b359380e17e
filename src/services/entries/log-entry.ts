import { insertEntries } from '@/database/entry-repository';
import { getRecordType } from '@/database/record-type-repository';
import type { Database } from '@/database/schema';
import type { LocalDate } from '@/domain/dates/local-date';
import { type LocalTime, splitDateTime } from '@/domain/dates/local-time';
import { assertValueMatchesKind, type Entry } from '@/domain/entries/entry';
import type { Platform } from '@/platform/platform';
import { commitWrite } from '@/services/commit-write';
import { getLocalNow, getTimestamp } from '@/services/current-time';
import type { ServiceContext } from '@/services/service-context';

export interface QuickEntry {
  typeId: string;
  /** Defaults to today. */
  date?: LocalDate;
  /** Defaults to the current time. */
  time?: LocalTime;
  /** Required for a number type. */
  value?: number;
}

export async function insertQuickEntry(
  transaction: Database,
  platform: Platform,
  quickEntry: QuickEntry,
): Promise<Entry> {
  const now = splitDateTime(getLocalNow(platform.clock));
  const { typeId, date = now.date, time = now.time, value = null } = quickEntry;
  const { kind } = await getRecordType(transaction, typeId);
  assertValueMatchesKind(value, kind);

  const timestamp = getTimestamp(platform.clock);
  const entry: Entry = {
    id: platform.createUuid(),
    typeId,
    startDate: date,
    endDate: date,
    time,
    value,
    memo: '',
    photoPath: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  await insertEntries(transaction, [entry]);
  return entry;
}

export function logEntry(context: ServiceContext, quickEntry: QuickEntry): Promise<Entry> {
  return commitWrite(context, (transaction) => insertQuickEntry(transaction, context.platform, quickEntry));
}
