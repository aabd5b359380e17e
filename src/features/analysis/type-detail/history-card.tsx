import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { countDaysBetween, getDateParts, type LocalDate } from '@/domain/dates/local-date';
import { useToday } from '@/features/shared/app-state';
import type { DateStyle } from '@/i18n/formatters';
import { useFormat } from '@/i18n/localization-context';
import type { TypeHistory } from '@/services/analysis/load-type-history';

import { Figure, FigureCard, type FigureValue } from './figure';

export function HistoryCard({ history }: { history: TypeHistory }): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const { streaks, intervals, predictionRange, firstEntryDate } = history;

  const formatDays = (exactDayCount: number): FigureValue => {
    const dayCount = Math.round(exactDayCount * 10) / 10;
    return {
      text: t`${plural(dayCount, { one: '# day', other: '# days' })}`,
      emphasis: format.number(dayCount),
    };
  };
  const getDateStyle = (date: LocalDate): DateStyle =>
    getDateParts(date).year === getDateParts(today).year ? 'monthDay' : 'medium';
  const formatDate = (date: LocalDate): FigureValue => ({
    text: format.date(date, getDateStyle(date)),
    emphasis: format.date(date, 'monthDay'),
  });
  const listExpectedDateNotes = (): string[] => {
    const notes = [];
    const dayCount = intervals ? countDaysBetween(intervals.nextExpectedDate, today) : 0;
    if (dayCount > 0) notes.push(t`${plural(dayCount, { one: '# day ago', other: '# days ago' })}`);
    if (predictionRange) {
      const dateRange = format.dateRange(predictionRange, getDateStyle(predictionRange.endDate));
      notes.push(
        t({
          message: `Likely ${dateRange}`,
          comment: 'The dates on which the next entry will probably fall',
        }),
      );
    }
    return notes;
  };

  return (
    <FigureCard>
      <Figure label={t`Current streak`} value={formatDays(streaks.currentStreakDays)} />
      <Figure label={t`Longest streak`} value={formatDays(streaks.longestStreakDays)} />
      <Figure label={t`Avg. interval`} value={intervals && formatDays(intervals.averageIntervalDays)} />
      <Figure label={t`First entry`} value={formatDate(firstEntryDate)} />
      <Figure
        label={t`Next expected`}
        value={intervals && formatDate(intervals.nextExpectedDate)}
        notes={listExpectedDateNotes()}
      />
    </FigureCard>
  );
}
