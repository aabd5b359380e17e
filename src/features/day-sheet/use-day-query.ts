import type { UseQueryResult } from '@tanstack/react-query';

import type { LocalDate } from '@/domain/dates/local-date';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { type CalendarContent, loadDay } from '@/services/calendar/load-calendar';

export function useDayQuery(date: LocalDate): UseQueryResult<CalendarContent> {
  return useServiceQuery(['day', date], (context) => loadDay(context, date));
}
