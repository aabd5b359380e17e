// A rule here must hold for everything that the app stores, because an export applies it too.
import * as v from 'valibot';

import { countDaysInRange, type DateRange } from '@/domain/dates/local-date';
import {
  fromThousandths,
  MAX_ABSOLUTE_VALUE,
  MAX_MEMO_LENGTH,
  MAX_PERIOD_DAYS,
  toThousandths,
} from '@/domain/entries/entry';
import { MAX_TYPE_NAME_LENGTH, MAX_UNIT_LENGTH } from '@/domain/record-types/record-type';

import {
  ColorSchema,
  createTextSchema,
  FileNameSchema,
  IdSchema,
  LocalDateSchema,
  LocalDateTimeSchema,
  LocalTimeSchema,
  TimestampSchema,
} from './field-schemas';

function isWholeThousandths(value: number): boolean {
  const thousandths = toThousandths(value);
  return Number.isSafeInteger(thousandths) && fromThousandths(thousandths) === value;
}

function isValidEntryRange(range: DateRange): boolean {
  if (range.endDate === range.startDate) return true;
  return range.endDate > range.startDate && countDaysInRange(range) <= MAX_PERIOD_DAYS;
}

const DecimalSchema = v.pipe(v.number(), v.check(isWholeThousandths, 'expected at most 3 decimals'));

export const SettingsSchema = v.object({
  holidayCountry: v.nullable(v.pipe(v.string(), v.regex(/^[A-Z]{2}$/))),
  holidayRegion: v.nullable(v.string()),
  weekStart: v.nullable(v.picklist([0, 1, 6])),
  theme: v.picklist(['system', 'light', 'dark']),
  showExpectedDates: v.boolean(),
});

export const RecordTypeSchema = v.pipe(
  v.object({
    id: IdSchema,
    name: createTextSchema(MAX_TYPE_NAME_LENGTH),
    kind: v.picklist(['count', 'number']),
    unit: v.nullable(createTextSchema(MAX_UNIT_LENGTH)),
    markerKind: v.picklist(['color', 'emoji']),
    color: ColorSchema,
    emoji: v.nullable(createTextSchema(1)),
    sortOrder: v.pipe(v.number(), v.safeInteger()),
    archivedAt: v.nullable(TimestampSchema),
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
  }),
  v.check(({ name }) => name.trim() !== '', 'name is blank'),
  v.check(({ kind, unit }) => kind === 'number' || unit === null, 'a count type has a unit'),
  v.check(
    ({ markerKind, emoji }) => markerKind === 'color' || Boolean(emoji),
    'an emoji marker has no emoji',
  ),
);

export const GoalSchema = v.object({
  typeId: IdSchema,
  comparison: v.picklist(['at-least', 'at-most']),
  metric: v.picklist(['count', 'total']),
  target: DecimalSchema,
  interval: v.picklist(['day', 'week', 'month']),
});

export const EntrySchema = v.pipe(
  v.object({
    id: IdSchema,
    typeId: IdSchema,
    startDate: LocalDateSchema,
    endDate: LocalDateSchema,
    time: v.nullable(LocalTimeSchema),
    value: v.nullable(v.pipe(DecimalSchema, v.minValue(-MAX_ABSOLUTE_VALUE), v.maxValue(MAX_ABSOLUTE_VALUE))),
    memo: createTextSchema(MAX_MEMO_LENGTH),
    photoPath: v.nullable(FileNameSchema),
    createdAt: TimestampSchema,
    updatedAt: TimestampSchema,
  }),
  v.check((entry) => isValidEntryRange(entry), `startDate to endDate must span 1 to ${MAX_PERIOD_DAYS} days`),
);

export const ReminderSchema = v.object({
  id: IdSchema,
  entryId: IdSchema,
  fireAt: LocalDateTimeSchema,
  repeat: v.picklist(['none', 'daily', 'weekly']),
  state: v.picklist(['scheduled', 'fired', 'cancelled', 'failed']),
});

export const CalendarSourceSchema = v.pipe(
  v.object({
    id: IdSchema,
    deviceCalendarId: v.string(),
    title: v.string(),
    color: ColorSchema,
    rangeStart: LocalDateSchema,
    rangeEnd: LocalDateSchema,
  }),
  v.check(({ rangeStart, rangeEnd }) => rangeEnd >= rangeStart, 'rangeEnd is before rangeStart'),
);

export const ImportedEventSchema = v.pipe(
  v.object({
    id: IdSchema,
    sourceId: IdSchema,
    deviceEventId: v.string(),
    title: v.string(),
    start: TimestampSchema,
    end: TimestampSchema,
    allDay: v.boolean(),
    startDate: v.nullable(LocalDateSchema),
    endDate: v.nullable(LocalDateSchema),
  }),
  v.check(({ start, end }) => end >= start, 'end is before start'),
  v.check(
    ({ allDay, startDate, endDate }) =>
      allDay ? startDate !== null && endDate !== null && endDate >= startDate : !startDate && !endDate,
    'startDate and endDate must be an ordered pair for an all-day event, and null for any other',
  ),
);
