import type { LocalDate } from '@/domain/dates/local-date';
import type { Entry } from '@/domain/entries/entry';
import { type RecordType, TYPE_PALETTE } from '@/domain/record-types/record-type';

const TIMESTAMP = '2025-01-01T00:00:00.000Z';

let sequenceNumber = 0;

/** Ascending UUIDs, so that rows that tie on every other column keep the order in which they were built. */
export function createSequentialId(): string {
  sequenceNumber += 1;
  return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
}

export function buildRecordType(overrides: Partial<RecordType> = {}): RecordType {
  return {
    id: createSequentialId(),
    name: 'Walk',
    kind: 'count',
    unit: null,
    markerKind: overrides.emoji ? 'emoji' : 'color',
    color: TYPE_PALETTE.green,
    emoji: null,
    sortOrder: sequenceNumber,
    archivedAt: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildEntry(
  recordType: RecordType,
  startDate: LocalDate,
  overrides: Partial<Entry> = {},
): Entry {
  return {
    id: createSequentialId(),
    typeId: recordType.id,
    startDate,
    endDate: startDate,
    time: null,
    value: recordType.kind === 'number' ? 1 : null,
    memo: '',
    photoPath: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
