import * as fc from 'fast-check';

import { addDays, fromEpochDay, MAX_DATE, MIN_DATE, toEpochDay } from '@/domain/dates/local-date';
import { createLocalTime, joinDateTime } from '@/domain/dates/local-time';
import { fromThousandths } from '@/domain/entries/entry';
import { createTypeNameKey, type RecordType, TYPE_PALETTE } from '@/domain/record-types/record-type';
import { buildEntry, buildRecordType, createSequentialId } from '@test/builders';

import type { SampleData } from './sample-data';

const createText = (maxLength: number): fc.Arbitrary<string> => fc.string({ unit: 'binary', maxLength });
const date = fc.integer({ min: toEpochDay(MIN_DATE), max: toEpochDay(MAX_DATE) - 365 }).map(fromEpochDay);
const time = fc.tuple(fc.nat(23), fc.nat(59)).map(([hours, minutes]) => createLocalTime(hours, minutes));
const timestamp = fc.nat(7_000_000_000_000).map((milliseconds) => new Date(milliseconds).toISOString());
const value = fc.integer({ min: -1_000_000_000, max: 1_000_000_000 }).map(fromThousandths);
const color = fc.constantFrom(...Object.values(TYPE_PALETTE));

const entryFields = fc.record({
  startDate: date,
  extraDayCount: fc.oneof(fc.constant(0), fc.nat(365)),
  time: fc.option(time),
  value,
  memo: createText(2000),
  updatedAt: timestamp,
  photo: fc.option(fc.uint8Array({ maxLength: 5000, size: 'max' }), { freq: 2 }),
  reminder: fc.option(
    fc.record({
      fireAt: fc.tuple(date, time).map((parts) => joinDateTime(...parts)),
      repeat: fc.constantFrom('none', 'daily', 'weekly'),
      state: fc.constantFrom('scheduled', 'fired', 'cancelled', 'failed'),
    }),
    { freq: 2 },
  ),
});

const typeFields = fc.record({
  name: createText(30).filter((name) => name.trim() !== ''),
  unit: fc.option(createText(10), { freq: 2 }),
  emoji: fc.constantFrom(null, '☕', '🇰🇷', '👩🏽‍⚕️'),
  color,
  archivedAt: fc.option(timestamp),
  goal: fc.option(
    fc.record({
      comparison: fc.constantFrom('at-least', 'at-most'),
      metric: fc.constantFrom('count', 'total'),
      target: value,
      interval: fc.constantFrom('day', 'week', 'month'),
    }),
  ),
  entries: fc.array(entryFields, { maxLength: 5 }),
});

const eventFields = fc.record({
  title: createText(50),
  instants: fc.tuple(timestamp, timestamp),
  allDayDate: fc.option(date, { freq: 2 }),
});

const sourceFields = fc.record({
  deviceCalendarId: createText(10),
  title: createText(50),
  color,
  rangeStart: date,
  events: fc.array(eventFields, { maxLength: 3 }),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

function buildTypeData(types: ValueOf<typeof typeFields>[]): SampleData {
  const typeRows = types.map(({ goal, entries, ...fields }) => {
    const recordType: RecordType = buildRecordType({
      ...fields,
      kind: fields.unit === null ? 'count' : 'number',
    });
    return { recordType, goal, entries };
  });
  const entryRows = typeRows.flatMap(({ recordType, entries }) =>
    entries.map(({ extraDayCount, photo, reminder, ...fields }) => {
      const entry = buildEntry(recordType, fields.startDate, {
        ...fields,
        endDate: addDays(fields.startDate, extraDayCount),
        value: recordType.kind === 'number' ? fields.value : null,
        photoPath: photo && `${createSequentialId()}.jpg`,
      });
      return { entry, photo, reminder };
    }),
  );
  return {
    recordTypes: typeRows.map(({ recordType }) => recordType),
    goals: typeRows.flatMap(({ recordType, goal }) => (goal ? [{ ...goal, typeId: recordType.id }] : [])),
    entries: entryRows.map(({ entry }) => entry),
    reminders: entryRows.flatMap(({ entry, reminder }) =>
      reminder ? [{ ...reminder, id: createSequentialId(), entryId: entry.id, notificationId: null }] : [],
    ),
    photos: Object.fromEntries(
      entryRows.flatMap(({ entry, photo }) => (photo ? [[entry.photoPath, photo]] : [])),
    ),
  };
}

function buildCalendarData(sources: ValueOf<typeof sourceFields>[]): SampleData {
  const sourceRows = sources.map(({ events, ...fields }) => ({
    source: { ...fields, id: createSequentialId(), rangeEnd: addDays(fields.rangeStart, 30) },
    events,
  }));
  return {
    calendarSources: sourceRows.map(({ source }) => source),
    importedEvents: sourceRows.flatMap(({ source, events }) =>
      events.map(({ title, instants: [first, second], allDayDate }) => ({
        id: createSequentialId(),
        sourceId: source.id,
        deviceEventId: createSequentialId(),
        title,
        start: first < second ? first : second,
        end: first < second ? second : first,
        allDay: allDayDate !== null,
        startDate: allDayDate,
        endDate: allDayDate,
      })),
    ),
  };
}

/** Any data that the app can store, with text from all of Unicode and photos of random bytes. */
export const arbitrarySampleData: fc.Arbitrary<SampleData> = fc
  .record({
    settings: fc.record({
      holidayCountry: fc.constantFrom(null, 'DE', 'KR'),
      weekStart: fc.constantFrom(null, 0, 1, 6),
      theme: fc.constantFrom('system', 'light', 'dark'),
      showExpectedDates: fc.boolean(),
    }),
    types: fc.uniqueArray(typeFields, { maxLength: 4, selector: ({ name }) => createTypeNameKey(name) }),
    sources: fc.array(sourceFields, { maxLength: 2 }),
  })
  .map(({ settings, types, sources }) => ({
    settings,
    ...buildTypeData(types),
    ...buildCalendarData(sources),
  }));
