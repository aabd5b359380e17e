import { countDaysBetween } from '@/domain/dates/local-date';
import { type Entry, fromThousandths, toThousandths } from '@/domain/entries/entry';

export type PhotoEntry = Entry & { photoPath: string };

export function hasPhoto(entry: Entry): entry is PhotoEntry {
  return entry.photoPath !== null;
}

export interface PhotoDifference {
  dayCount: number;
  /** Null for a count type. */
  valueChange: number | null;
}

export function calculatePhotoDifference(earlier: Entry, later: Entry): PhotoDifference {
  return {
    dayCount: countDaysBetween(earlier.startDate, later.startDate),
    valueChange:
      earlier.value === null || later.value === null
        ? null
        : fromThousandths(toThousandths(later.value) - toThousandths(earlier.value)),
  };
}
