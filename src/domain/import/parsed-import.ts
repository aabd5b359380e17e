import type { Entry } from '@/domain/entries/entry';
import type { RecordKind } from '@/domain/record-types/record-type';

export type ImportFormat = 'pattern-calendar' | 'daylio' | 'track-and-graph' | 'loop';

export interface ImportType {
  name: string;
  kind: RecordKind;
  unit: string | null;
  isArchived: boolean;
}

export type EntryContent = Pick<Entry, 'startDate' | 'endDate' | 'time' | 'value' | 'memo'>;

export type StoredEntryContent = EntryContent & Pick<Entry, 'typeId'>;

export interface ImportEntry extends EntryContent {
  /** An element of `ParsedImport.types`. */
  type: ImportType;
  typeName: string;
}

export interface RowLocation {
  /** 1-based, as a spreadsheet numbers it: title, header and blank rows count. */
  rowNumber: number;
  /** The path of the row's file when the import is an archive. */
  filePath?: string;
}

export type RejectionReason =
  | 'extra-cells'
  | 'invalid-quotes'
  | 'missing-type'
  | 'invalid-kind'
  | 'invalid-date'
  | 'invalid-time'
  | 'end-before-start'
  | 'period-too-long'
  | 'missing-value'
  | 'invalid-value'
  | 'value-out-of-range'
  | 'value-for-count-type'
  | 'invalid-scale'
  | 'note-without-entry';

export type ShorteningReason = 'name-too-long' | 'unit-too-long' | 'memo-too-long';

export interface RowIssue<Reason> extends RowLocation {
  reason: Reason;
  /** The part of the row that the reason concerns. */
  text: string;
}

export type RejectedRow = RowIssue<RejectionReason>;
export type ShortenedRow = RowIssue<ShorteningReason>;

/** A file's content within the app's limits, and everything in the file that it omits or changes. */
export interface ParsedImport {
  format: ImportFormat;
  types: ImportType[];
  entries: ImportEntry[];
  rejectedRows: RejectedRow[];
  /** A shortened name or unit is listed once, at the type's first row. */
  shortenedRows: ShortenedRow[];
  roundedValueCount: number;
  /** Headings of the columns that have content and that the format does not define. */
  ignoredColumns: string[];
}

export function createRowIssue<Reason>(
  { rowNumber, filePath }: RowLocation,
  reason: Reason,
  text: string,
): RowIssue<Reason> {
  return filePath === undefined ? { rowNumber, reason, text } : { rowNumber, filePath, reason, text };
}
