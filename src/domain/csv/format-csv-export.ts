import Papa from 'papaparse';

import type { StoredEntryContent } from '@/domain/import/parsed-import';
import type { RecordType } from '@/domain/record-types/record-type';

import { FORMULA_PATTERN } from './formula-escaping';

const HEADINGS = ['type', 'kind', 'start_date', 'end_date', 'time', 'value', 'unit', 'memo'];

/** The text starts with a byte order mark, without which Excel does not read it as UTF-8. */
export function formatCsvExport(
  recordTypes: readonly RecordType[],
  entries: readonly StoredEntryContent[],
): string {
  const typesById = new Map(recordTypes.map((recordType) => [recordType.id, recordType]));
  const records = entries.map(({ typeId, startDate, endDate, time, value, memo }) => {
    const recordType = typesById.get(typeId);
    if (!recordType) throw new Error(`recordTypes has no type with id ${typeId}`);
    return [recordType.name, recordType.kind, startDate, endDate, time, value, recordType.unit, memo];
  });
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse([HEADINGS, ...records], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
