import type { LocalDate } from '@/domain/dates/local-date';
import type { LocalTime, Timestamp } from '@/domain/dates/local-time';
import type { RecordKind } from '@/domain/record-types/record-type';

export const MAX_MEMO_LENGTH = 2000;
export const MAX_PERIOD_DAYS = 366;
export const MAX_ABSOLUTE_VALUE = 1_000_000;
export const MAX_VALUE_DECIMALS = 3;

export interface Entry {
  id: string;
  typeId: string;
  startDate: LocalDate;
  endDate: LocalDate;
  time: LocalTime | null;
  /** Null for a count type. */
  value: number | null;
  memo: string;
  /** A file name in the photo directory. */
  photoPath: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export function isPeriod({ startDate, endDate }: Pick<Entry, 'startDate' | 'endDate'>): boolean {
  return endDate > startDate;
}

/** The schema cannot check this rule, and an entry that breaks it would make every export fail. */
export function assertValueMatchesKind(value: number | null, kind: RecordKind): void {
  const isValid = kind === 'number' ? Number.isFinite(value) : value === null;
  if (!isValid) throw new Error(`value ${value} is invalid for kind ${kind}`);
}

/** Values are stored and summed as integer thousandths, so that 0.1 + 0.2 is 0.3. */
export function toThousandths(value: number): number {
  return Math.round(value * 1000);
}

export function fromThousandths(thousandths: number): number {
  return thousandths / 1000;
}
