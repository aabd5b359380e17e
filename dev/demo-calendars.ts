import { addDays, getWeekStartDate, type LocalDate } from '@/domain/dates/local-date';
import { joinDateTime } from '@/domain/dates/local-time';
import { buildAllDayEvent, buildCalendar, buildTimedEvent } from '@test/calendar-builders';
import type { FakeCalendar } from '@test/fakes/fake-calendar-reader';

const WEEK_COUNT = 104;

/** The device calendars that the preview offers for import. */
export function createDemoCalendars(today: LocalDate, timeZone: string): FakeCalendar[] {
  const buildHourEvent = (title: string, date: LocalDate, hour: number): FakeCalendar['events'][number] =>
    buildTimedEvent(
      title,
      [joinDateTime(date, `${hour}:00`), joinDateTime(date, `${hour + 1}:00`)],
      timeZone,
    );
  const firstMonday = addDays(getWeekStartDate(today, 1), (-WEEK_COUNT / 2) * 7);
  const mondays = Array.from({ length: WEEK_COUNT }, (_, weekIndex) => addDays(firstMonday, weekIndex * 7));
  const personalEvents = [
    buildHourEvent('Dentist', addDays(today, 4), 15),
    buildHourEvent('Vet check-up', addDays(today, -9), 11),
    buildAllDayEvent('Sam’s birthday', addDays(today, 2)),
    buildAllDayEvent('Visiting Grandma', addDays(today, 7), addDays(today, 9)),
  ];
  const workEvents = mondays.map((date) => buildHourEvent('Team meeting', date, 10));
  const choirEvents = mondays.map((date) => buildHourEvent('Choir practice', addDays(date, 2), 19));
  return [
    buildCalendar('Personal', personalEvents, { accountName: 'alex@example.com' }),
    buildCalendar('Choir', choirEvents, { accountName: 'alex@example.com' }),
    buildCalendar('Work', workEvents, { accountName: 'alex@work.example' }),
    buildCalendar('Meeting rooms', [], { accountName: 'alex@work.example', isHidden: true }),
  ];
}
