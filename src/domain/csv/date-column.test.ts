import * as fc from 'fast-check';

import { addDays, getDateParts } from '@/domain/dates/local-date';
import { captureImportProblem } from '@test/import-support';

import { parseDateColumn } from './date-column';

function parseCells(texts, dateOrder?) {
  const dates = parseDateColumn(
    texts.map((text, index) => ({ rowNumber: index + 2, text })),
    dateOrder,
  );
  return texts.map((text) => dates.get(text));
}

const parseDates = (texts, dateOrder?) => parseCells(texts, dateOrder).map((cell) => cell?.date);

it.each([
  '2026-01-31',
  '2026/1/31',
  '2026. 1. 31.',
  '2026年1月31日',
  '2026년 1월 31일',
  '20260131',
  '46053',
  '31.01.2026',
  '1/31/26',
  '٣١\u200f/١\u200f/٢٠٢٦',
  '２０２６／０１／３１',
  '31 Jan 2026',
  '31-Jan-26',
  'January 31st, 2026',
  'Saturday, January 31, 2026',
  '31. Januar 2026',
  '31 de enero de 2026',
  '31 января 2026 г.',
  '31 stycznia 2026',
  '2026. január 31.',
  '31 tháng 1, 2026',
  '1月31日 2026',
])('reads %s as January 31', (text) => {
  expect(parseDates([text])).toEqual(['2026-01-31']);
});

it.each([
  '2026-02-30',
  '2026-13-01',
  '31/31/2026',
  '1899-12-31',
  '2026-01',
  'Jan 2026',
  '2026',
  '31 Foo 2026',
  '#####',
  '2026-01-31 25:00',
])('does not read %s', (text) => {
  expect(parseDates([text])).toEqual([undefined]);
});

it.each([
  ['2026-01-31T23:45:59.9-08:00', '23:45'],
  ['2026-01-31T00:15+0530', '00:15'],
  ['2026-01-31 06:30:00Z', '06:30'],
  ['1/31/2026 9:05 PM', '21:05'],
  ['2026年1月31日 午後9:05', '21:05'],
  ['46053.75', '18:00'],
])('takes the date and time of %s as written', (text, time) => {
  expect(parseCells([text])).toEqual([{ date: '2026-01-31', time }]);
});

describe('date order', () => {
  it('is day-first when any row needs it', () => {
    expect(parseDates(['03/04/2026', '25/04/2026'])).toEqual(['2026-04-03', '2026-04-25']);
  });

  it('is month-first when any row needs it', () => {
    expect(parseDates(['03/04/2026', '04/25/2026'])).toEqual(['2026-03-04', '2026-04-25']);
  });

  it('is not needed when both orders give the same dates', () => {
    expect(parseDates(['03/03/2026'])).toEqual(['2026-03-03']);
  });

  it('is asked with an example when no row settles it', () => {
    expect(captureImportProblem(() => parseDates(['01/01/2026', '03/04/2026']))).toEqual({
      code: 'ambiguous-date-order',
      rowNumber: 3,
      text: '03/04/2026',
      readings: [
        { dateOrder: 'day-first', date: '2026-04-03' },
        { dateOrder: 'month-first', date: '2026-03-04' },
      ],
    });
  });

  it('is not settled by a date that exists in neither order', () => {
    expect(() => parseDates(['03/04/2026', '31/04/2026'])).toThrow('dateOrder');
  });

  it('is asked when rows contradict each other', () => {
    expect(() => parseDates(['25/04/2026', '04/26/2026', '03/04/2026'])).toThrow('dateOrder');
  });

  it('is asked when two-digit years may come first', () => {
    expect(() => parseDates(['26/01/31', '26/02/03'])).toThrow('day-first or year-first');
  });

  it('is not asked for two-digit years that are as close together day-first', () => {
    expect(parseDates(['15/02/24', '15/03/24'])).toEqual(['2024-02-15', '2024-03-15']);
  });

  it('follows the option', () => {
    expect(parseDates(['26/01/31', '26/02/03'], 'year-first')).toEqual(['2026-01-31', '2026-02-03']);
  });

  it('is never guessed wrong', () => {
    const date = fc.integer({ min: 0, max: 3000 }).map((offset) => addDays('2020-01-01', offset));
    fc.assert(
      fc.property(fc.array(date, { maxLength: 4 }), fc.boolean(), (dates, isDayFirst) => {
        const texts = dates
          .map(getDateParts)
          .map(({ year, month, day }) =>
            isDayFirst ? `${day}/${month}/${year}` : `${month}/${day}/${year}`,
          );
        const parts = dates.map(getDateParts);
        const isAmbiguous =
          parts.every(({ day }) => day <= 12) && parts.some(({ day, month }) => day !== month);

        if (isAmbiguous) expect(() => parseDates(texts)).toThrow('dateOrder');
        else expect(parseDates(texts)).toEqual(dates);
      }),
    );
  });
});

describe('a month name that two languages share', () => {
  it('is read as Polish in a Polish column', () => {
    expect(parseDates(['5 listopada 2018', '5 grudnia 2018'])).toEqual(['2018-11-05', '2018-12-05']);
  });

  it('is read as Croatian in a Croatian column', () => {
    expect(parseDates(['5. listopada 2018', '5. studenoga 2018'])).toEqual(['2018-10-05', '2018-11-05']);
  });

  it('is not guessed when it is alone', () => {
    expect(parseDates(['5 listopada 2018'])).toEqual([undefined]);
  });
});
