import type { TimeOfDay } from '@/domain/analysis/distribution';
import type { TrendResolution } from '@/domain/analysis/trend';
import type { LocalDate } from '@/domain/dates/local-date';
import type { RecordType } from '@/domain/record-types/record-type';
import type { BucketUnit } from '@/domain/report/entry-frequency';
import type { Formatters } from '@/i18n/formatters';
import type { Report } from '@/services/report/load-report';

import { type Markers, renderMarkers } from './markers';

export interface ReportLabels {
  title: string;
  calendar: string;
  entries: string;
  photos: string;
  daysLogged: string;
  longestStreak: string;
  averageInterval: string;
  latest: string;
  average: string;
  minimum: string;
  maximum: string;
  sum: string;
  dayOfWeek: string;
  timeOfDay: string;
  noEntries: string;
  missingPhoto: string;
  timesOfDay: Record<TimeOfDay, string>;
  frequencyTitles: Record<BucketUnit, string>;
  trendTitles: Record<TrendResolution, string>;
  formatCreationDate(date: LocalDate): string;
  formatDayCount(dayCount: number): string;
  formatDayShare(dayCount: number, totalDayCount: number): string;
}

export interface ReportLocale {
  language: string;
  isRightToLeft: boolean;
  format: Formatters;
  labels: ReportLabels;
}

/** What every section of the document reads. */
export interface DocumentContext extends ReportLocale {
  report: Report;
  markers: Markers;
  recordTypesById: ReadonlyMap<string, RecordType>;
}

export function createDocumentContext(report: Report, locale: ReportLocale): DocumentContext {
  const recordTypes = report.summaries.map((summary) => summary.recordType);
  return {
    ...locale,
    report,
    markers: renderMarkers(recordTypes),
    recordTypesById: new Map(recordTypes.map((recordType) => [recordType.id, recordType])),
  };
}
