import { groupBy } from '@/domain/collections/group-by';
import type { Entry } from '@/domain/entries/entry';
import type { RecordType } from '@/domain/record-types/record-type';

export interface DaySummaryItem {
  recordType: RecordType;
  entryCount: number;
  /** Null for a count type. */
  value: number | null;
}

/** One item for each count type and one for each number entry, in the order of `entries`. */
export function summarizeDay(
  entries: readonly Entry[],
  recordTypes: readonly RecordType[],
): DaySummaryItem[] {
  const recordTypesById = new Map(recordTypes.map((recordType) => [recordType.id, recordType]));
  const groups = groupBy(entries, (entry) => (entry.value === null ? entry.typeId : entry.id));
  return [...groups.values()].flatMap((group) => {
    const [firstEntry] = group;
    const recordType = firstEntry && recordTypesById.get(firstEntry.typeId);
    return recordType ? [{ recordType, entryCount: group.length, value: firstEntry.value }] : [];
  });
}
