import { type DateRange, listDatesInRange, type LocalDate } from '@/domain/dates/local-date';
import { fromThousandths, isPeriod } from '@/domain/entries/entry';
import type { RecordType } from '@/domain/record-types/record-type';

import type { DailySeries } from './pattern';

/** The entries of one type that have the same start and end date. */
export interface EntryGroup extends DateRange {
  typeId: string;
  entryCount: number;
  sumThousandths: number;
}

/** A period counts on each of its days. */
export function createDailySeries({ id, kind }: RecordType, groups: readonly EntryGroup[]): DailySeries {
  const totals = new Map<LocalDate, { entryCount: number; sumThousandths: number }>();
  for (const group of groups) {
    for (const date of isPeriod(group) ? listDatesInRange(group) : [group.startDate]) {
      const total = totals.get(date);
      totals.set(date, {
        entryCount: group.entryCount + (total?.entryCount ?? 0),
        sumThousandths: group.sumThousandths + (total?.sumThousandths ?? 0),
      });
    }
  }
  const valuesByDate = new Map<LocalDate, number>();
  totals.forEach(({ entryCount, sumThousandths }, date) => {
    valuesByDate.set(date, kind === 'count' ? entryCount : fromThousandths(sumThousandths) / entryCount);
  });
  return { typeId: id, kind, valuesByDate };
}
