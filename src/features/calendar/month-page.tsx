import { memo, type ReactElement, useMemo } from 'react';

import { layoutMonth } from '@/domain/calendar/month-layout';
import type { LocalDate } from '@/domain/dates/local-date';
import type { YearMonth } from '@/domain/dates/year-month';
import { useSettings, useToday, useWeekStart } from '@/features/shared/app-state';
import { LoadError } from '@/features/shared/query-view';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadMonth } from '@/services/calendar/load-calendar';

import { WeekRow } from './week-row';

const EMPTY_CONTENT = { recordTypes: [], entries: [], events: [], holidays: [] };

interface MonthPageProps {
  yearMonth: YearMonth;
  height: number;
  typeIds: readonly string[] | null;
  /** False while another tab is shown. */
  isEnabled: boolean;
  onPressDate: (date: LocalDate) => void;
}

export const MonthPage = memo(function MonthPage({
  yearMonth,
  height,
  typeIds,
  isEnabled,
  onPressDate,
}: MonthPageProps): ReactElement | ReactElement[] {
  const today = useToday();
  const weekStart = useWeekStart();
  const { showExpectedDates } = useSettings();
  const monthQuery = { yearMonth, weekStart, typeIds, showExpectedDates };
  const { data, isError, refetch } = useServiceQuery(
    ['month', monthQuery],
    (context) => loadMonth(context, monthQuery),
    { enabled: isEnabled },
  );
  const emptyLayout = useMemo(() => layoutMonth(yearMonth, weekStart, EMPTY_CONTENT), [yearMonth, weekStart]);
  if (isError) return <LoadError onRetry={() => void refetch()} />;

  const { weeks } = data ?? emptyLayout;
  return weeks.map((week) => (
    <WeekRow
      key={week.startDate}
      week={week}
      height={height / weeks.length}
      today={today}
      onPressDate={onPressDate}
    />
  ));
});
