import { findLatestEntry } from '@/database/entry-repository';
import type { LocalDate } from '@/domain/dates/local-date';
import type { Entry } from '@/domain/entries/entry';
import type { ServiceContext } from '@/services/service-context';

export function loadLatestEntry(
  context: ServiceContext,
  typeId: string,
  maxDate: LocalDate,
): Promise<Entry | null> {
  return findLatestEntry(context.database, typeId, maxDate);
}
