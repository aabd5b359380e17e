import { listEntriesInRange } from '@/database/entry-repository';
import { listHolidaysInRange } from '@/database/holiday-repository';
import { listRecordTypes } from '@/database/record-type-repository';
import { layoutMonth, type MonthLayout } from '@/domain/calendar/month-layout';
import type { LocalEvent } from '@/domain/calendar-import/imported-event';
import type { DateRange, LocalDate, WeekStart } from '@/domain/dates/local-date';
import { getMonthRange, type YearMonth } from '@/domain/dates/year-month';
import type { Entry } from '@/domain/entries/entry';
import type { Holiday } from '@/domain/holidays/holiday';
import { loadLocalEvents } from '@/services/calendar-import/load-local-events';
import { loadExpectedDates } from '@/services/cycles/load-expected-dates';
import type { ServiceContext } from '@/services/service-context';

export interface CalendarContent {
  entries: Entry[];
  events: LocalEvent[];
  holidays: Holiday[];
}

export interface MonthQuery {
  yearMonth: YearMonth;
  weekStart: WeekStart;
  /** When set, only these types are shown, and no imported events. */
  typeIds?: readonly string[] | null;
  showExpectedDates?: boolean;
}

async function loadCalendarContent(context: ServiceContext, range: DateRange): Promise<CalendarContent> {
  return {
    entries: await listEntriesInRange(context.database, range),
    events: await loadLocalEvents(context, range),
    holidays: await listHolidaysInRange(context.database, range),
  };
}

/** Everything that covers `date`, including periods that started earlier. */
export function loadDay(context: ServiceContext, date: LocalDate): Promise<CalendarContent> {
  return loadCalendarContent(context, { startDate: date, endDate: date });
}

export async function loadMonth(
  context: ServiceContext,
  { yearMonth, weekStart, typeIds, showExpectedDates }: MonthQuery,
): Promise<MonthLayout> {
  const content = await loadCalendarContent(context, getMonthRange(yearMonth));
  const recordTypes = await listRecordTypes(context.database);
  const expectedDates = showExpectedDates ? await loadExpectedDates(context) : [];
  const filteredContent = typeIds
    ? { ...content, recordTypes: recordTypes.filter(({ id }) => typeIds.includes(id)), events: [] }
    : { ...content, recordTypes };
  return layoutMonth(yearMonth, weekStart, { ...filteredContent, expectedDates });
}
