import { parseClockTime, parseTimeColumn } from './time-column';

it.each([
  ['8:05', '08:05'],
  ['21:10:59', '21:10'],
  ['21.10', '21:10'],
  ['21h10', '21:10'],
  ['12:00 AM', '00:00'],
  ['12:30 pm', '12:30'],
  ['8:15\u202fPM', '20:15'],
  ['8:15:00 p. m.', '20:15'],
  ['9 pm', '21:00'],
  ['下午8:15', '20:15'],
  ['오전 12:15', '00:15'],
  ['٨:١٥ م', '20:15'],
])('reads %s as %s', (text, expectedTime) => {
  expect(parseClockTime(text)).toBe(expectedTime);
});

it.each(['24:00', '8:60', '8', '8.3', '13:00 AM', '8:15 evening', 'noon'])('does not read %s', (text) => {
  expect(parseClockTime(text)).toBeNull();
});

it('reads a column of spreadsheet day fractions', () => {
  const cells = ['0.25', '0,878472222'].map((text) => ({ rowNumber: 2, text }));

  expect([...parseTimeColumn(cells).values()]).toEqual(['06:00', '21:05']);
});

it('reads 0.25 as a clock time among clock times', () => {
  const cells = ['0.25', '21.05'].map((text) => ({ rowNumber: 2, text }));

  expect([...parseTimeColumn(cells).values()]).toEqual(['00:25', '21:05']);
});
