import type { LocalEvent } from '@/domain/calendar-import/imported-event';
import { groupBy } from '@/domain/collections/group-by';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  DAYS_PER_WEEK,
  getWeekStartDate,
  listDatesInRange,
  type LocalDate,
  type WeekStart,
} from '@/domain/dates/local-date';
import { getMonthRange, getYearMonth, type YearMonth } from '@/domain/dates/year-month';
import { type Entry, isPeriod } from '@/domain/entries/entry';
import type { Holiday } from '@/domain/holidays/holiday';
import type { RecordType } from '@/domain/record-types/record-type';

import { assignPeriodLanes, type ColumnSpan } from './period-lanes';

export const MAX_VISIBLE_MARKS = 4;
export const MAX_VISIBLE_LANES = 3;

export interface Mark {
  /** `expected` marks the date on which a type's next entry is due. */
  source: 'entry' | 'event' | 'expected';
  /** The type's name or the event's title. */
  label: string;
  color: string;
  emoji: string | null;
}

/** The part of a period or a multi-day event that lies in one week of the month. */
export interface Bar extends Mark, ColumnSpan {
  id: string;
  laneIndex: number;
  continuesBefore: boolean;
  continuesAfter: boolean;
}

export interface DayLayout {
  date: LocalDate;
  /** A day of a neighbouring month fills the row, and has no content. */
  isInMonth: boolean;
  holidayNames: string[];
  /** Every mark, the most important first. A view shows as many as fit. */
  marks: Mark[];
}

export interface WeekLayout {
  startDate: LocalDate;
  days: DayLayout[];
  bars: Bar[];
}

export interface MonthLayout {
  yearMonth: YearMonth;
  weeks: WeekLayout[];
}

export interface MonthContent {
  /** In display order. Entries of other types are left out. */
  recordTypes: readonly RecordType[];
  entries: readonly Pick<Entry, 'id' | 'typeId' | 'startDate' | 'endDate'>[];
  events: readonly LocalEvent[];
  holidays: readonly Holiday[];
  expectedDates?: readonly { typeId: string; date: LocalDate }[];
}

interface CalendarItem extends DateRange {
  id: string;
  mark: Mark;
}

function listCalendarItems({
  recordTypes,
  entries,
  events,
  expectedDates = [],
}: MonthContent): CalendarItem[] {
  const entriesByTypeId = groupBy(entries, (entry) => entry.typeId);
  const entryItems = recordTypes.flatMap(({ id: typeId, name, color, markerKind, emoji }) => {
    const mark: Mark = { source: 'entry', label: name, color, emoji: markerKind === 'emoji' ? emoji : null };
    return (entriesByTypeId.get(typeId) ?? []).map(({ id, startDate, endDate }) => ({
      id,
      startDate,
      endDate,
      mark,
    }));
  });
  const eventItems = events.map(({ id, startDate, endDate, title, color }): CalendarItem => ({
    id,
    startDate,
    endDate,
    mark: { source: 'event', label: title, color, emoji: null },
  }));
  const expectedItems = recordTypes.flatMap(({ id, name, color }) =>
    expectedDates
      .filter(({ typeId }) => typeId === id)
      .map(({ date }): CalendarItem => ({
        id,
        startDate: date,
        endDate: date,
        mark: { source: 'expected', label: name, color, emoji: null },
      })),
  );
  return [...entryItems, ...eventItems, ...expectedItems];
}

/** Puts each type's first entry before any type's second, then events, then expected dates. */
function orderMarks(items: readonly CalendarItem[]): Mark[] {
  const rounds: Mark[][] = [];
  const otherMarks: Mark[] = [];
  // Entries of one type share one Mark object.
  for (const [mark, group] of groupBy(items, (item) => item.mark)) {
    if (mark.source !== 'entry') otherMarks.push(mark);
    else group.forEach((_, roundIndex) => (rounds[roundIndex] ??= []).push(mark));
  }
  return [...rounds.flat(), ...otherMarks];
}

/** Entries before events, then the earliest, then the longest. */
function comparePeriods(a: CalendarItem, b: CalendarItem): number {
  return (
    Number(a.mark.source === 'event') - Number(b.mark.source === 'event') ||
    countDaysBetween(b.startDate, a.startDate) ||
    countDaysBetween(a.endDate, b.endDate)
  );
}

function layoutBars(periods: readonly CalendarItem[], week: DateRange, month: DateRange): Bar[] {
  const firstDate = week.startDate > month.startDate ? week.startDate : month.startDate;
  const lastDate = week.endDate < month.endDate ? week.endDate : month.endDate;
  const segments = periods
    .filter(({ startDate, endDate }) => startDate <= lastDate && endDate >= firstDate)
    .map(({ id, mark, startDate, endDate }) => ({
      ...mark,
      id,
      startColumn: countDaysBetween(week.startDate, startDate > firstDate ? startDate : firstDate),
      endColumn: countDaysBetween(week.startDate, endDate < lastDate ? endDate : lastDate),
      continuesBefore: startDate < firstDate,
      continuesAfter: endDate > lastDate,
    }));
  return assignPeriodLanes(segments);
}

/** The four to six weeks that hold a day of `yearMonth`. */
export function listMonthWeeks(yearMonth: YearMonth, weekStart: WeekStart): DateRange[] {
  const month = getMonthRange(yearMonth);
  const weeks: DateRange[] = [];
  for (
    let startDate = getWeekStartDate(month.startDate, weekStart);
    startDate <= month.endDate;
    startDate = addDays(startDate, DAYS_PER_WEEK)
  ) {
    weeks.push({ startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) });
  }
  return weeks;
}

/** The one layout behind the calendar screen, the monthly widget and the report. */
export function layoutMonth(yearMonth: YearMonth, weekStart: WeekStart, content: MonthContent): MonthLayout {
  const items = listCalendarItems(content);
  const periods = items.filter(isPeriod).sort(comparePeriods);
  const itemsByDate = groupBy(
    items.filter((item) => !isPeriod(item)),
    (item) => item.startDate,
  );
  const holidaysByDate = groupBy(content.holidays, (holiday) => holiday.date);

  const layoutDay = (date: LocalDate): DayLayout =>
    getYearMonth(date) === yearMonth
      ? {
          date,
          isInMonth: true,
          holidayNames: (holidaysByDate.get(date) ?? []).map((holiday) => holiday.name),
          marks: orderMarks(itemsByDate.get(date) ?? []),
        }
      : { date, isInMonth: false, holidayNames: [], marks: [] };

  const weeks = listMonthWeeks(yearMonth, weekStart).map((week) => ({
    startDate: week.startDate,
    days: listDatesInRange(week).map(layoutDay),
    bars: layoutBars(periods, week, getMonthRange(yearMonth)),
  }));
  return { yearMonth, weeks };
}
