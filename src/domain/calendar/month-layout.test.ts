import * as fc from 'fast-check';

import { addDays, listDatesInRange } from '@/domain/dates/local-date';
import { fromMonthIndex, getMonthRange } from '@/domain/dates/year-month';
import { buildEntry, buildRecordType } from '@test/builders';

import { fitWeek } from './fit-week';
import { layoutMonth } from './month-layout';
import { coversColumn } from './period-lanes';

const coffee = buildRecordType({ name: 'Coffee' });
const headache = buildRecordType({ name: 'Headache' });
const METRICS = {
  contentHeight: 120,
  holidayHeight: 12,
  markRowHeight: 14,
  marksPerRow: 3,
  laneHeights: [16, 6],
  overflowHeight: 12,
};

function layoutEntries(yearMonth, entries, events = []) {
  return layoutMonth(yearMonth, 0, { recordTypes: [coffee, headache], entries, events, holidays: [] });
}
const buildEntries = (count, ...parameters) => Array.from({ length: count }, () => buildEntry(...parameters));
const buildEvent = (startDate, endDate) => ({
  id: 'event',
  title: 'Dentist',
  color: '#1596C2',
  startDate,
  endDate,
});

const januaryEntries = fc
  .array(fc.tuple(fc.integer({ min: -10, max: 35 }), fc.integer({ min: 0, max: 15 })), { maxLength: 40 })
  .map((spans) =>
    spans.map(([offset, length]) =>
      buildEntry(coffee, addDays('2027-01-01', offset), { endDate: addDays('2027-01-01', offset + length) }),
    ),
  );

it('shows each day of any month once, for any week start', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1900 * 12, max: 2199 * 12 }),
      fc.constantFrom(0, 1, 6),
      (monthIndex, weekStart) => {
        const yearMonth = fromMonthIndex(monthIndex);
        const { weeks } = layoutMonth(yearMonth, weekStart, {
          recordTypes: [],
          entries: [],
          events: [],
          holidays: [],
        });

        const dates = weeks.flatMap((week) =>
          week.days.filter((day) => day.isInMonth).map((day) => day.date),
        );
        expect(dates).toEqual(listDatesInRange(getMonthRange(yearMonth)));
      },
    ),
  );
});

it("puts each type's first mark before any type's second", () => {
  const { weeks } = layoutEntries('2027-01', [
    ...buildEntries(3, coffee, '2027-01-03'),
    buildEntry(headache, '2027-01-03'),
  ]);

  expect(weeks[1].days[0].marks.map((mark) => mark.label)).toEqual([
    'Coffee',
    'Headache',
    'Coffee',
    'Coffee',
  ]);
});

it('puts event marks after entry marks', () => {
  const { weeks } = layoutEntries('2027-01', buildEntries(2, coffee, '2027-01-03'), [
    buildEvent('2027-01-03', '2027-01-03'),
  ]);

  expect(weeks[1].days[0].marks.map((mark) => mark.source)).toEqual(['entry', 'entry', 'event']);
});

it('gives a period a lower lane than an earlier event', () => {
  const { weeks } = layoutEntries(
    '2027-01',
    [buildEntry(coffee, '2027-01-05', { endDate: '2027-01-06' })],
    [buildEvent('2027-01-03', '2027-01-08')],
  );

  expect(weeks[1].bars).toMatchObject([
    { source: 'entry', laneIndex: 0 },
    { source: 'event', laneIndex: 1 },
  ]);
});

it('draws a period from July 30 to August 2 on August 1 and 2', () => {
  const { weeks } = layoutEntries('2027-08', [buildEntry(coffee, '2027-07-30', { endDate: '2027-08-02' })]);

  expect(weeks[0].bars).toMatchObject([
    { startColumn: 0, endColumn: 1, continuesBefore: true, continuesAfter: false },
  ]);
});

it('never puts two bars in one lane of a day', () => {
  fc.assert(
    fc.property(januaryEntries, (entries) => {
      for (const { bars, days } of layoutEntries('2027-01', entries).weeks) {
        days.forEach((_, column) => {
          const laneIndexes = bars.filter((bar) => coversColumn(bar, column)).map((bar) => bar.laneIndex);
          expect(new Set(laneIndexes).size).toBe(laneIndexes.length);
        });
      }
    }),
  );
});

describe('fitWeek', () => {
  const crowdedEntries = [
    ...buildEntries(9, coffee, '2027-01-03'),
    ...buildEntries(5, headache, '2027-01-03', { endDate: '2027-01-04' }),
  ];
  const crowdedWeek = layoutEntries('2027-01', crowdedEntries).weeks[1];

  it('shows four marks and three lanes in a tall cell', () => {
    expect(fitWeek(crowdedWeek, METRICS).days[0]).toMatchObject({ hiddenMarkCount: 5, hiddenBarCount: 2 });
  });

  it('shows fewer rows and larger overflows in a short cell', () => {
    expect(fitWeek(crowdedWeek, { ...METRICS, contentHeight: 34 }).days[0]).toMatchObject({
      hiddenMarkCount: 7,
      hiddenBarCount: 4,
    });
  });

  it('shows or counts every entry of a day at any cell height', () => {
    fc.assert(
      fc.property(januaryEntries, fc.integer({ min: 20, max: 140 }), (entries, contentHeight) => {
        const { days, visibleBars } = fitWeek(layoutEntries('2027-01', entries).weeks[2], {
          ...METRICS,
          contentHeight,
        });

        days.forEach((day, column) => {
          const visibleBarCount = visibleBars.filter((bar) => coversColumn(bar, column)).length;
          const expectedCount = entries.filter(
            (entry) => entry.startDate <= day.date && day.date <= entry.endDate,
          ).length;
          expect(day.visibleMarks.length + day.hiddenMarkCount + visibleBarCount + day.hiddenBarCount).toBe(
            expectedCount,
          );
        });
      }),
    );
  });
});
