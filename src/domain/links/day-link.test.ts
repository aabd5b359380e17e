import * as fc from 'fast-check';

import { fromEpochDay, isLocalDate, MAX_DATE, MIN_DATE, toEpochDay } from '@/domain/dates/local-date';

import { createDayLink, parseDayLink } from './day-link';

const TODAY = '2027-01-21';

it('builds a link from the scheme and the date', () => {
  expect(createDayLink('2027-01-05')).toBe('patterncalendar://day/2027-01-05');
});

it('parses the link of every supported date', () => {
  const dates = fc.integer({ min: toEpochDay(MIN_DATE), max: toEpochDay(MAX_DATE) }).map(fromEpochDay);

  fc.assert(fc.property(dates, (date) => parseDayLink(createDayLink(date), TODAY) === date));
});

it.each([
  'patterncalendar://day/2027-01-05/',
  'patterncalendar://day/2027-01-05?from=widget',
  'PatternCalendar://day/2027-01-05',
])('reads the date of %s', (url) => {
  expect(parseDayLink(url, TODAY)).toBe('2027-01-05');
});

it.each([
  'patterncalendar://',
  'patterncalendar://day/',
  'patterncalendar://day/2027-02-30',
  'patterncalendar://day/2027-1-5',
  'patterncalendar://day/9999-01-01',
  'patterncalendar://day/2027-01-05/extra',
  'patterncalendar://day/%E0%A4%A',
  'patterncalendar://month/2027-01',
])('opens today for the malformed link %s', (url) => {
  expect(parseDayLink(url, TODAY)).toBe(TODAY);
});

it('gives a valid date for any text after the scheme', () => {
  fc.assert(
    fc.property(fc.string(), (text) => isLocalDate(parseDayLink(`patterncalendar://day/${text}`, TODAY))),
  );
});

it.each([
  'patterncalendar://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
  'exp+pattern-calendar://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
  'http://localhost:8081/?scenario=demo',
])('ignores %s', (url) => {
  expect(parseDayLink(url, TODAY)).toBeNull();
});
