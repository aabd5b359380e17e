import { ImportError, type ImportOptions } from '@/domain/import/import-error';
import type { ParsedImport } from '@/domain/import/parsed-import';

import { findCsvHeader, normalizeCsvText } from './csv-table';
import { isDaylioHeader, parseDaylioCsv } from './daylio-format';
import { isPatternCalendarHeader, parsePatternCalendarCsv } from './pattern-calendar-format';
import { isTrackAndGraphHeader, parseTrackAndGraphCsv } from './track-and-graph-format';

// This app's format requires the fewest columns, so it comes last.
const FORMATS = [
  { isHeader: isDaylioHeader, parse: parseDaylioCsv },
  { isHeader: isTrackAndGraphHeader, parse: parseTrackAndGraphCsv },
  { isHeader: isPatternCalendarHeader, parse: parsePatternCalendarCsv },
];

/**
 * Reads a CSV file of this app, Daylio or Track & Graph, as exported or as re-saved by a spreadsheet.
 * Throws an ImportError when the file is unreadable, or is ambiguous without a member of `options`.
 */
export function parseCsvImport(text: string, options: ImportOptions = {}): ParsedImport {
  const normalizedText = normalizeCsvText(text);
  if (normalizedText.trim() === '') throw new ImportError({ code: 'empty-file' });

  const header = findCsvHeader(normalizedText, (headings) =>
    FORMATS.some(({ isHeader }) => isHeader(headings)),
  );
  const format = header && FORMATS.find(({ isHeader }) => isHeader(header.headings));
  // UTF-16 text can be valid UTF-8 with a NUL beside each letter.
  if (!header || !format)
    throw new ImportError({ code: text.includes('\0') ? 'not-utf-8' : 'unknown-format' });
  return format.parse({ text: normalizedText, header }, options);
}
