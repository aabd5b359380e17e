import type { RecordType } from '@/domain/record-types/record-type';

import { calculateSum } from './descriptive-statistics';

export interface TypeCount {
  recordType: RecordType;
  entryCount: number;
}

export interface MonthSummary {
  totalEntryCount: number;
  /** Every type, from the highest count to the lowest. A tie goes to the lower `sortOrder`. */
  typeCounts: TypeCount[];
  /** Null in a month without entries. */
  mostLoggedType: RecordType | null;
}

export function calculateMonthSummary(
  recordTypes: readonly RecordType[],
  entryCountsByTypeId: ReadonlyMap<string, number>,
): MonthSummary {
  const typeCounts = recordTypes
    .map((recordType) => ({ recordType, entryCount: entryCountsByTypeId.get(recordType.id) ?? 0 }))
    .sort((a, b) => b.entryCount - a.entryCount || a.recordType.sortOrder - b.recordType.sortOrder);
  return {
    totalEntryCount: calculateSum(typeCounts.map(({ entryCount }) => entryCount)),
    typeCounts,
    mostLoggedType: typeCounts.find(({ entryCount }) => entryCount > 0)?.recordType ?? null,
  };
}
