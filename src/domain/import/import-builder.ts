import { countDaysInRange } from '@/domain/dates/local-date';
import {
  fromThousandths,
  MAX_ABSOLUTE_VALUE,
  MAX_MEMO_LENGTH,
  MAX_PERIOD_DAYS,
} from '@/domain/entries/entry';
import {
  createTypeNameKey,
  MAX_TYPE_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  type RecordKind,
} from '@/domain/record-types/record-type';
import { exceedsGraphemeCount, truncateGraphemes } from '@/domain/text/graphemes';

import { findDistinctName } from './distinct-name';
import { ImportError, MAX_IMPORT_TYPE_COUNT } from './import-error';
import {
  createRowIssue,
  type EntryContent,
  type ImportEntry,
  type ImportFormat,
  type ImportType,
  type ParsedImport,
  type RejectedRow,
  type RejectionReason,
  type RowLocation,
  type ShortenedRow,
} from './parsed-import';

/** A type as the file spells it. */
export interface SourceType {
  name: string;
  kind: RecordKind;
  unit?: string;
  isArchived?: boolean;
  /** Keeps two types of the same name apart, in a format that allows them. */
  sourceId?: string;
}

function normalizeLabel(text: string): string {
  return text
    .replace(/[\t\r\n]+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Half rounds away from zero. */
function roundValue(value: number): number {
  if (Number.isInteger(value)) return value === 0 ? 0 : value;
  // toPrecision removes the binary error that makes 1.0005 * 1000 less than 1000.5.
  const thousandths = Math.round(Number((Math.abs(value) * 1000).toPrecision(15)));
  return thousandths === 0 ? 0 : Math.sign(value) * fromThousandths(thousandths);
}

function compareLocations(a: RowLocation, b: RowLocation): number {
  if (a.filePath === b.filePath) return a.rowNumber - b.rowNumber;
  return (a.filePath ?? '') < (b.filePath ?? '') ? -1 : 1;
}

/** Collects what a format reads from its rows, applies the app's limits, and records each change. */
export class ImportBuilder {
  private readonly typesBySpelling = new Map<string, ImportType>();
  private readonly typesByIdentity = new Map<string, ImportType>();
  private readonly entries: ImportEntry[] = [];
  private readonly rejectedRows: RejectedRow[] = [];
  private readonly shortenedRows: ShortenedRow[] = [];
  private roundedValueCount = 0;

  /** Returns the same object for spellings that differ only in case, spacing or Unicode normalization. */
  addType(row: RowLocation, source: SourceType): ImportType {
    const spelling = `${source.name}\0${source.kind}\0${source.unit}\0${source.sourceId}`;
    const knownType = this.typesBySpelling.get(spelling);
    if (knownType) return knownType;

    const name = normalizeLabel(source.name);
    const unit = source.kind === 'number' ? normalizeLabel(source.unit ?? '') : '';
    const identity = [createTypeNameKey(name), source.kind, unit, source.sourceId].join('\0');
    let type = this.typesByIdentity.get(identity);
    if (!type) {
      if (this.typesByIdentity.size === MAX_IMPORT_TYPE_COUNT)
        throw new ImportError({ code: 'too-many-types' });
      if (exceedsGraphemeCount(name, MAX_TYPE_NAME_LENGTH))
        this.shortenedRows.push(createRowIssue(row, 'name-too-long', name));
      if (exceedsGraphemeCount(unit, MAX_UNIT_LENGTH))
        this.shortenedRows.push(createRowIssue(row, 'unit-too-long', unit));
      type = {
        name,
        kind: source.kind,
        unit: truncateGraphemes(unit, MAX_UNIT_LENGTH).trimEnd() || null,
        isArchived: source.isArchived ?? false,
      };
      this.typesByIdentity.set(identity, type);
    }
    this.typesBySpelling.set(spelling, type);
    return type;
  }

  addEntry(row: RowLocation, source: SourceType, content: EntryContent): void {
    const { startDate, endDate, time } = content;
    if (endDate < startDate) return this.rejectRow(row, 'end-before-start', `${startDate} – ${endDate}`);
    if (endDate > startDate && countDaysInRange(content) > MAX_PERIOD_DAYS)
      return this.rejectRow(row, 'period-too-long', `${startDate} – ${endDate}`);

    const value = content.value === null ? null : roundValue(content.value);
    if (value !== null && (Number.isNaN(value) || Math.abs(value) > MAX_ABSOLUTE_VALUE))
      return this.rejectRow(row, 'value-out-of-range', String(content.value));
    if (value !== content.value) this.roundedValueCount += 1;

    const memo = truncateGraphemes(content.memo, MAX_MEMO_LENGTH);
    if (memo !== content.memo) this.shortenedRows.push(createRowIssue(row, 'memo-too-long', content.memo));

    const type = this.addType(row, source);
    this.entries.push({ type, typeName: type.name, startDate, endDate, time, value, memo });
  }

  rejectRow(row: RowLocation, reason: RejectionReason, text = ''): void {
    this.rejectedRows.push(createRowIssue(row, reason, text));
  }

  build(format: ImportFormat, ignoredColumns: string[]): ParsedImport {
    this.shortenTypeNames();
    for (const entry of this.entries) entry.typeName = entry.type.name;
    return {
      format,
      types: [...this.typesByIdentity.values()],
      entries: this.entries,
      rejectedRows: this.rejectedRows.sort(compareLocations),
      shortenedRows: this.shortenedRows,
      roundedValueCount: this.roundedValueCount,
      ignoredColumns,
    };
  }

  /** Numbers the names that become equal. Identity order makes the numbers independent of row order. */
  private shortenTypeNames(): void {
    const usedKeys = new Set<string>();
    for (const [, type] of [...this.typesByIdentity].sort(([a], [b]) => (a < b ? -1 : 1))) {
      const createKey = (name: string): string => [createTypeNameKey(name), type.kind, type.unit].join('\0');
      type.name = findDistinctName(type.name, (candidate) => !usedKeys.has(createKey(candidate)));
      usedKeys.add(createKey(type.name));
    }
  }
}
