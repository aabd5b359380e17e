import type { DateRange } from '@/domain/dates/local-date';
import { toThousandths } from '@/domain/entries/entry';
import { createTypeNameKey, type RecordType, selectNextColor } from '@/domain/record-types/record-type';

import { findDistinctName } from './distinct-name';
import type { EntryContent, ImportType, ParsedImport, StoredEntryContent } from './parsed-import';

/** Where one type of the file goes. */
export interface TypeTarget {
  source: ImportType;
  /** Differs from `source.name` when that name belongs to a type of another kind or unit. */
  name: string;
  color: string;
  /** The type to merge into, or null when the import creates one. */
  existingType: RecordType | null;
}

export interface PlannedType extends TypeTarget {
  /** The entries that are not stored yet. */
  newEntries: EntryContent[];
}

export interface ImportPlan {
  types: PlannedType[];
  newEntryCount: number;
  /** Entries of the file that are already stored. */
  duplicateCount: number;
  /** The dates that the file's entries cover, or null when it has none. */
  dateRange: DateRange | null;
}

/** A type merges only when name, kind and unit all match. The same file gets the same targets each time. */
export function resolveTypeTargets(
  sourceTypes: readonly ImportType[],
  existingTypes: readonly RecordType[],
): TypeTarget[] {
  const existingTypesByKey = new Map(existingTypes.map((type) => [createTypeNameKey(type.name), type]));
  const claimedKeys = new Set<string>();
  const claimName = (source: ImportType, name: string): boolean => {
    const key = createTypeNameKey(name);
    const existingType = existingTypesByKey.get(key);
    const isCompatible =
      !existingType || (existingType.kind === source.kind && (existingType.unit || null) === source.unit);
    if (!isCompatible || claimedKeys.has(key)) return false;
    claimedKeys.add(key);
    return true;
  };

  // Own names are claimed first, so that a generated "Weight (2)" never displaces the file's "Weight (2)".
  const typesWithOwnName = new Set(sourceTypes.filter((source) => claimName(source, source.name)));
  const usedColors = existingTypes.map(({ color }) => color);
  return sourceTypes.map((source) => {
    const name = typesWithOwnName.has(source)
      ? source.name
      : findDistinctName(source.name, (candidate) => claimName(source, candidate));
    const existingType = existingTypesByKey.get(createTypeNameKey(name));
    if (existingType) return { source, name: existingType.name, color: existingType.color, existingType };
    const color = selectNextColor(usedColors);
    usedColors.push(color);
    return { source, name, color, existingType: null };
  });
}

function createDuplicateKey(typeId: string, { startDate, endDate, time, value, memo }: EntryContent): string {
  // A re-save can change a memo's line endings, spaces and Unicode normalization.
  const memoKey = memo === '' ? '' : memo.normalize('NFC').replace(/\s+/g, ' ').trim();
  return `${typeId}|${startDate}|${endDate}|${time}|${value === null ? '' : toThousandths(value)}|${memoKey}`;
}

function findDateRange(entries: readonly EntryContent[]): DateRange | null {
  const [firstEntry] = entries;
  if (!firstEntry) return null;
  let { startDate, endDate } = firstEntry;
  for (const entry of entries) {
    if (entry.startDate < startDate) startDate = entry.startDate;
    if (entry.endDate > endDate) endDate = entry.endDate;
  }
  return { startDate, endDate };
}

/**
 * Each stored entry cancels one equal entry of the file. So a second import adds nothing,
 * and a file with two equal entries adds both.
 */
export function planImport(
  { entries }: ParsedImport,
  targets: readonly TypeTarget[],
  storedEntries: readonly StoredEntryContent[],
): ImportPlan {
  const storedCounts = new Map<string, number>();
  for (const entry of storedEntries) {
    const key = createDuplicateKey(entry.typeId, entry);
    storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
  }

  const types = targets.map((target): PlannedType => ({ ...target, newEntries: [] }));
  const typesBySource = new Map(types.map((type) => [type.source, type]));
  let duplicateCount = 0;
  for (const entry of entries) {
    const type = typesBySource.get(entry.type);
    if (!type) throw new Error(`targets has no element for type ${entry.typeName}`);
    const key = type.existingType && createDuplicateKey(type.existingType.id, entry);
    const storedCount = key ? storedCounts.get(key) : 0;
    if (key && storedCount) {
      storedCounts.set(key, storedCount - 1);
      duplicateCount += 1;
    } else {
      type.newEntries.push(entry);
    }
  }
  return {
    types,
    newEntryCount: entries.length - duplicateCount,
    duplicateCount,
    dateRange: findDateRange(entries),
  };
}
