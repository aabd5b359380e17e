import { countDaysInRange, type DateRange } from '@/domain/dates/local-date';

export const MAX_REPORT_YEARS = 10;
export const MAX_REPORT_ENTRIES = 5000;
export const MAX_REPORT_PHOTOS = 100;

/** Android's WebView base64-encodes the HTML, and drops it when the result exceeds 20 MiB. */
export const MAX_REPORT_BYTES = 14_000_000;

const MAX_REPORT_DAYS = MAX_REPORT_YEARS * 366;

export type ReportLimit = 'years' | 'entries' | 'photos' | 'bytes';

export interface ReportRequest {
  typeIds: readonly string[];
  range: DateRange;
  includesPhotos: boolean;
}

export interface ReportSize {
  entryCount: number;
  photoCount: number;
}

export class ReportLimitError extends Error {
  constructor(readonly limit: ReportLimit) {
    super(`The report exceeds its limit of ${limit}`);
  }
}

export function findExceededLimit(request: ReportRequest, size: ReportSize): ReportLimit | null {
  if (countDaysInRange(request.range) > MAX_REPORT_DAYS) return 'years';
  if (size.entryCount > MAX_REPORT_ENTRIES) return 'entries';
  if (request.includesPhotos && size.photoCount > MAX_REPORT_PHOTOS) return 'photos';
  return null;
}
