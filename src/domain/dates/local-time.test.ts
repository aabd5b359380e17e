import * as fc from 'fast-check';

import { toEpochMilliseconds, toLocalDateTime } from './local-time';

it('shows midnight as hour 00 of the new day', () => {
  expect(toLocalDateTime(Date.parse('2027-01-20T15:00:00Z'), 'Asia/Seoul')).toBe('2027-01-21T00:00');
});

it('moves a skipped time forward by the gap', () => {
  expect(toEpochMilliseconds('2027-03-28T02:30', 'Europe/Berlin')).toBe(
    Date.parse('2027-03-28T03:30:00+02:00'),
  );
});

it('resolves a repeated time to its first occurrence', () => {
  expect(toEpochMilliseconds('2025-10-26T02:30', 'Europe/Berlin')).toBe(
    Date.parse('2025-10-26T02:30:00+02:00'),
  );
});

it('round-trips every wall-clock time that exists', () => {
  const timeZones = fc.constantFrom(
    'Europe/Berlin',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  fc.assert(
    fc.property(fc.integer({ min: 26_000_000, max: 34_000_000 }), timeZones, (epochMinute, timeZone) => {
      const dateTime = toLocalDateTime(epochMinute * 60_000, timeZone);

      expect(toLocalDateTime(toEpochMilliseconds(dateTime, timeZone), timeZone)).toBe(dateTime);
    }),
  );
});
