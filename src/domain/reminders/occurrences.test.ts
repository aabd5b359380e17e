import { toEpochMilliseconds } from '@/domain/dates/local-time';

import { createZonedTime, findNextOccurrence, findOccurrenceDate } from './occurrences';
import { suggestFireAt } from './suggest-fire-at';

function createNewYorkTime(dateTime) {
  return createZonedTime(toEpochMilliseconds(dateTime, 'America/New_York'), 'America/New_York');
}

describe('findNextOccurrence', () => {
  it.each([
    ['none', '2027-01-04T08:59', '2027-01-04T09:00'],
    ['none', '2027-01-04T09:00', null],
    ['daily', '2027-01-21T08:59', '2027-01-21T09:00'],
    ['daily', '2027-01-21T09:00', '2027-01-22T09:00'],
    ['weekly', '2026-11-01T12:00', '2027-01-04T09:00'],
    ['weekly', '2027-01-04T09:00', '2027-01-11T09:00'],
    ['weekly', '2027-01-21T18:30', '2027-01-25T09:00'],
  ] as const)('from 2027-01-04T09:00 with repeat %s at %s is %s', (repeat, now, expected) => {
    expect(findNextOccurrence({ fireAt: '2027-01-04T09:00', repeat }, createNewYorkTime(now))).toBe(expected);
  });

  it('treats a skipped 02:30 as due at 03:30', () => {
    const schedule = { fireAt: '2027-03-14T02:30', repeat: 'none' } as const;

    expect(findNextOccurrence(schedule, createNewYorkTime('2027-03-14T03:10'))).toBe('2027-03-14T02:30');
  });
});

describe('findOccurrenceDate', () => {
  it.each([
    ['09:00', '2027-01-21T09:00', '2027-01-21'],
    ['23:50', '2027-01-22T00:20', '2027-01-21'],
    ['01:00', '2027-01-21T22:00', '2027-01-22'],
  ])('for a %s reminder delivered at %s is %s', (time, deliveredAt, expected) => {
    expect(findOccurrenceDate(time, deliveredAt)).toBe(expected);
  });
});

describe('suggestFireAt at 2027-01-21T18:30', () => {
  it.each([
    ['2027-01-25', '14:00', '2027-01-25T14:00'],
    ['2027-01-25', null, '2027-01-25T09:00'],
    ['2027-01-21', '07:45', '2027-01-22T07:45'],
    ['2027-01-21', null, '2027-01-21T19:00'],
    ['2027-01-10', '20:00', '2027-01-21T20:00'],
  ])('for an entry on %s at %s is %s', (startDate, time, expected) => {
    expect(suggestFireAt({ startDate, time }, createNewYorkTime('2027-01-21T18:30'))).toBe(expected);
  });
});
