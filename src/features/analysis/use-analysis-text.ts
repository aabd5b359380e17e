import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { RangeKind } from '@/domain/analysis/analysis-range';
import type { TimeOfDay } from '@/domain/analysis/distribution';
import { addMonths, type YearMonth } from '@/domain/dates/year-month';
import { useFormat } from '@/i18n/localization-context';

export interface AnalysisText {
  timesOfDay: Record<TimeOfDay, string>;
  formatEntryCount(entryCount: number): string;
  /** "Thursday: 5 entries" */
  describeCount(label: string, entryCount: number): string;
  /** The text summary of a chart with one count per label. */
  describeCounts(labels: readonly string[], counts: readonly number[]): string;
  describeRange(rangeKind: RangeKind, month: YearMonth): string;
}

/** Wording that several cards share. */
export function useAnalysisText(): AnalysisText {
  const { t } = useLingui();
  const format = useFormat();
  const formatEntryCount = (entryCount: number): string =>
    t`${plural(entryCount, { one: '# entry', other: '# entries' })}`;
  const describeCount = (label: string, entryCount: number): string =>
    `${label}: ${formatEntryCount(entryCount)}`;
  return {
    timesOfDay: { morning: t`Morning`, afternoon: t`Afternoon`, evening: t`Evening`, night: t`Night` },
    formatEntryCount,
    describeCount,
    describeCounts: (labels, counts) =>
      labels.map((label, index) => describeCount(label, counts[index] ?? 0)).join(', '),
    describeRange: (rangeKind, month) => {
      if (rangeKind === 'all-time') return t`All time`;
      if (rangeKind === 'month') return format.month(month, 'longWithYear');
      return `${format.month(addMonths(month, -11), 'shortWithYear')} – ${format.month(month, 'shortWithYear')}`;
    },
  };
}
