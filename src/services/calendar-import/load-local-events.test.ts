import * as fc from 'fast-check';

import { overlapsRange } from '@/domain/calendar-import/event-dates';
import { addDays } from '@/domain/dates/local-date';
import { buildAllDayEvent, buildCalendar, buildTimedEvent } from '@test/calendar-builders';
import { createTestContext } from '@test/create-test-context';

import { importCalendars } from './import-calendars';
import { loadLocalEvents } from './load-local-events';

const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };

async function createContextWithEvents(events) {
  const context = await createTestContext();
  context.platform.calendars.calendars = [buildCalendar('Home', events)];
  context.platform.calendars.permission = 'granted';
  await importCalendars(context, { calendarIds: ['home'], range: YEAR });
  return context;
}

it.each(['America/Los_Angeles', 'Asia/Tokyo', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps a one-day all-day event on its own date in %s',
  async (timeZone) => {
    const context = await createContextWithEvents([buildAllDayEvent('Birthday', '2027-01-25')]);

    context.platform.clock.timeZone = timeZone;

    expect(await loadLocalEvents(context, { startDate: '2027-01-25', endDate: '2027-01-25' })).toMatchObject([
      { startDate: '2027-01-25', endDate: '2027-01-25', time: null },
    ]);
  },
);

it('puts an event from 20:00 to 00:00 on one day', async () => {
  const context = await createContextWithEvents([
    buildTimedEvent('Party', ['2027-01-25T20:00', '2027-01-26T00:00']),
  ]);

  expect(await loadLocalEvents(context, YEAR)).toMatchObject([
    { startDate: '2027-01-25', endDate: '2027-01-25', time: '20:00' },
  ]);
});

it('puts an overnight event on both days', async () => {
  const context = await createContextWithEvents([
    buildTimedEvent('Flight', ['2027-01-25T22:00', '2027-01-26T06:00']),
  ]);

  expect(await loadLocalEvents(context, YEAR)).toMatchObject([
    { startDate: '2027-01-25', endDate: '2027-01-26' },
  ]);
});

it('shows a timed event in the current time zone', async () => {
  const context = await createContextWithEvents([
    buildTimedEvent('Call', ['2027-01-25T20:00', '2027-01-25T21:00']),
  ]);

  context.platform.clock.timeZone = 'Asia/Tokyo';

  expect(await loadLocalEvents(context, YEAR)).toMatchObject([{ startDate: '2027-01-26', time: '10:00' }]);
});

it('names an untitled event after its calendar', async () => {
  const context = await createContextWithEvents([
    { ...buildAllDayEvent('Untitled', '2027-01-25'), title: '' },
  ]);

  expect(await loadLocalEvents(context, YEAR)).toMatchObject([{ title: 'Home' }]);
});

it('lists the all-day events of a date before its timed ones', async () => {
  const context = await createContextWithEvents([
    buildTimedEvent('Lunch', ['2027-01-25T12:00', '2027-01-25T13:00']),
    buildTimedEvent('Breakfast', ['2027-01-25T00:00', '2027-01-25T01:00']),
    buildAllDayEvent('Birthday', '2027-01-25'),
  ]);

  expect((await loadLocalEvents(context, YEAR)).map(({ title }) => title)).toEqual([
    'Birthday',
    'Breakfast',
    'Lunch',
  ]);
});

it('returns exactly the events that overlap the range, whatever their length', async () => {
  const ranges = fc.tuple(fc.nat(90), fc.nat(40)).map(([offset, dayCount]) => ({
    startDate: addDays(YEAR.startDate, offset),
    endDate: addDays(YEAR.startDate, offset + dayCount),
  }));
  const eventRanges = await fc.sample(ranges, 150);
  const context = await createContextWithEvents(
    eventRanges.map(({ startDate, endDate }, index) =>
      index % 2 === 0
        ? buildAllDayEvent(`${index}`, startDate, endDate)
        : buildTimedEvent(`${index}`, [`${startDate}T23:00`, `${endDate}T23:30`]),
    ),
  );

  await fc.assert(
    fc.asyncProperty(ranges, async (range) => {
      const expectedTitles = eventRanges.flatMap((dates, index) =>
        overlapsRange(dates, range) ? [`${index}`] : [],
      );

      const events = await loadLocalEvents(context, range);

      expect(events.map(({ title }) => title).sort()).toEqual(expectedTitles.sort());
    }),
    { numRuns: 40 },
  );
});
