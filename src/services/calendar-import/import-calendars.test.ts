import { sql } from 'kysely';

import { addDays } from '@/domain/dates/local-date';
import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import { buildRecordType } from '@test/builders';
import { buildAllDayEvent, buildCalendar, buildTimedEvent } from '@test/calendar-builders';
import { createTestContext } from '@test/create-test-context';

import { loadCalendarSources, removeCalendarSource } from './calendar-sources';
import { importCalendars, MAX_EVENTS_PER_IMPORT } from './import-calendars';
import { loadLocalEvents } from './load-local-events';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const YEAR = { startDate: '2027-01-01', endDate: '2027-12-31' };
const ALL_DATES = { startDate: '2020-01-01', endDate: '2030-12-31' };
const DENTIST = buildTimedEvent('Dentist', ['2027-01-25T15:00', '2027-01-25T16:00']);
const REVIEW = buildAllDayEvent('Review', '2027-01-12');

async function createContext(calendars, seedData = {}) {
  const context = await createTestContext(seedData);
  context.platform.calendars.calendars = calendars;
  context.platform.calendars.permission = 'granted';
  return context;
}

function importAll(context, request = {}) {
  const calendarIds = context.platform.calendars.calendars.map(({ id }) => id);
  return importCalendars(context, { calendarIds, range: JANUARY, ...request });
}

async function listTitles(context) {
  return (await loadLocalEvents(context, ALL_DATES)).map(({ title }) => title);
}

describe('reading', () => {
  it('imports only the chosen calendars', async () => {
    const context = await createContext([buildCalendar('Home', [DENTIST]), buildCalendar('Work', [REVIEW])]);

    const result = await importCalendars(context, { calendarIds: ['home'], range: JANUARY });

    expect(result).toEqual({ status: 'imported', eventCount: 1 });
    expect(await listTitles(context)).toEqual(['Dentist']);
  });

  it('imports every instance of a weekly event in the range', async () => {
    const dates = Array.from({ length: 7 }, (_, weekIndex) => addDays('2026-12-28', weekIndex * 7));
    const events = dates.map((date) => buildTimedEvent('Yoga', [`${date}T18:00`, `${date}T19:00`]));
    const context = await createContext([buildCalendar('Home', events)]);

    await importAll(context);

    const localEvents = await loadLocalEvents(context, ALL_DATES);
    expect(localEvents.map(({ startDate }) => startDate)).toEqual([
      '2027-01-04',
      '2027-01-11',
      '2027-01-18',
      '2027-01-25',
    ]);
  });

  it('imports an event that spans several months once', async () => {
    const context = await createContext([
      buildCalendar('Home', [buildAllDayEvent('Term', '2027-01-10', '2027-04-02')]),
    ]);

    expect(await importAll(context, { range: YEAR })).toEqual({ status: 'imported', eventCount: 1 });
  });

  it.each(['America/Los_Angeles', 'Asia/Tokyo'])(
    'keeps to the local dates of the range in %s',
    async (timeZone) => {
      const context = await createContext([
        buildCalendar('Home', [
          buildAllDayEvent('Day before', '2026-12-31'),
          buildTimedEvent('Evening before', ['2026-12-31T20:00', '2027-01-01T00:00'], timeZone),
          buildAllDayEvent('First day', '2027-01-01'),
          buildTimedEvent('Last minute', ['2027-01-31T23:59', '2027-01-31T23:59'], timeZone),
          buildTimedEvent('Midnight after', ['2027-02-01T00:00', '2027-02-01T01:00'], timeZone),
          buildAllDayEvent('Day after', '2027-02-01'),
        ]),
      ]);
      context.platform.clock.timeZone = timeZone;

      await importAll(context);

      expect(await listTitles(context)).toEqual(['First day', 'Last minute']);
    },
  );

  it('stores an event that ends before it starts as an instant', async () => {
    const event = buildTimedEvent('Reversed', ['2027-01-25T15:00', '2027-01-24T15:00']);
    const context = await createContext([buildCalendar('Home', [event])]);

    await importAll(context);

    expect(await loadLocalEvents(context, JANUARY)).toMatchObject([
      { startDate: '2027-01-25', endDate: '2027-01-25' },
    ]);
  });

  it('ends an open-ended event on the last supported date', async () => {
    const context = await createContext([
      buildCalendar('Home', [buildAllDayEvent('Open', '2027-01-10', '4001-01-01')]),
    ]);

    await importAll(context);

    expect(await loadLocalEvents(context, JANUARY)).toMatchObject([{ endDate: '2199-12-31' }]);
  });

  it('stores a title as one line of at most 500 characters', async () => {
    const context = await createContext([
      buildCalendar('Home', [{ ...DENTIST, title: ` A\n\nB${'c'.repeat(900)}` }]),
    ]);

    await importAll(context);

    expect(await listTitles(context)).toEqual([`A B${'c'.repeat(497)}`]);
  });

  it('reports progress after each month of each calendar', async () => {
    const context = await createContext([buildCalendar('Home', []), buildCalendar('Work', [])]);
    const fractions = [];

    await importAll(context, {
      range: { startDate: '2027-01-01', endDate: '2027-02-28' },
      onProgress: (fraction) => fractions.push(fraction),
    });

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it('rejects a range of more than two years', async () => {
    const context = await createContext([buildCalendar('Home', [DENTIST])]);

    await expect(importAll(context, { range: ALL_DATES })).rejects.toThrow('too-long');
  });
});

describe('colours', () => {
  it('gives each source its own colour, also when types use the whole palette', async () => {
    const recordTypes = Object.entries(TYPE_PALETTE).map(([name, color]) => buildRecordType({ name, color }));
    const calendars = Array.from({ length: 12 }, (_, index) => buildCalendar(`Calendar ${index}`, []));
    const context = await createContext(calendars, { recordTypes });

    await importAll(context);

    expect(new Set((await loadCalendarSources(context)).map(({ color }) => color)).size).toBe(12);
  });

  it('avoids the colour of a type', async () => {
    const recordTypes = [buildRecordType({ color: TYPE_PALETTE.green })];
    const context = await createContext([buildCalendar('Home', [])], { recordTypes });

    await importAll(context);

    expect(await loadCalendarSources(context)).toMatchObject([{ color: TYPE_PALETTE.blue }]);
  });
});

describe('after an earlier import', () => {
  let context;
  let home;
  let work;

  beforeEach(async () => {
    home = buildCalendar('Home', [DENTIST]);
    work = buildCalendar('Work', [REVIEW]);
    context = await createContext([home, work]);
    await importAll(context);
    home.events = [buildAllDayEvent('Picnic', '2027-01-30')];
  });

  it('replaces the events of the re-imported source only', async () => {
    await importCalendars(context, { calendarIds: ['home'], range: JANUARY });

    expect(await listTitles(context)).toEqual(['Review', 'Picnic']);
  });

  it('keeps the id and colour of a source, and stores its new range', async () => {
    const sources = await loadCalendarSources(context);

    await importAll(context, { range: YEAR });

    expect(await loadCalendarSources(context)).toEqual(
      sources.map((source) => ({ ...source, rangeEnd: '2027-12-31' })),
    );
  });

  it('keeps a source from another phone whose calendar id now names another calendar', async () => {
    home.title = 'Sports';

    await importAll(context);

    expect(await listTitles(context)).toEqual(['Review', 'Dentist', 'Picnic']);
  });

  it('changes nothing when the last calendar cannot be read', async () => {
    context.platform.calendars.failingCalendarId = 'work';

    await expect(importAll(context)).rejects.toThrow('work');

    expect(await listTitles(context)).toEqual(['Review', 'Dentist']);
  });

  it('changes nothing when the last insert fails', async () => {
    await sql`CREATE TRIGGER failInsert BEFORE INSERT ON importedEvents WHEN NEW.title = 'Review'
      BEGIN SELECT RAISE(ABORT, 'disk full'); END`.execute(context.database);

    await expect(importAll(context)).rejects.toThrow('disk full');

    expect(await listTitles(context)).toEqual(['Review', 'Dentist']);
  });

  it('changes nothing when a chosen calendar has become hidden', async () => {
    work.isHidden = true;

    await expect(importAll(context)).rejects.toThrow('hidden');

    expect(await listTitles(context)).toEqual(['Review', 'Dentist']);
  });

  it('changes nothing when it is cancelled', async () => {
    const controller = new AbortController();

    const result = await importAll(context, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(result).toEqual({ status: 'cancelled' });
    expect(await listTitles(context)).toEqual(['Review', 'Dentist']);
  });

  it('changes nothing when the calendars have too many events', async () => {
    home.events = Array.from({ length: MAX_EVENTS_PER_IMPORT + 1 }, (_, index) => ({
      ...DENTIST,
      id: `${index}`,
    }));

    expect(await importAll(context)).toEqual({ status: 'too-many-events' });
    expect(await listTitles(context)).toEqual(['Review', 'Dentist']);
  });

  it('keeps the copies after permission is revoked', async () => {
    context.platform.calendars.permission = 'denied';

    await expect(importAll(context)).rejects.toThrow('permission');

    expect(await listTitles(context)).toEqual(['Review', 'Dentist']);
  });

  it('removes one source with its events', async () => {
    const [homeSource] = await loadCalendarSources(context);

    await removeCalendarSource(context, homeSource.id);

    expect(await loadCalendarSources(context)).toMatchObject([{ title: 'Work', eventCount: 1 }]);
    expect(await context.database.selectFrom('importedEvents').select('title').execute()).toEqual([
      { title: 'Review' },
    ]);
  });
});
