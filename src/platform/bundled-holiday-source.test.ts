import { createBundledHolidaySource } from './bundled-holiday-source';
import countries from '../../assets/countries.json';
import records from '../../assets/holidays.json';

const listDates = async (...parameters) =>
  (await createBundledHolidaySource(async () => records).getHolidays(...parameters)).map(({ date }) => date);

it('has holidays in 2020 and 2037 for at least 195 countries', () => {
  const listCountries = (year) =>
    new Set(records.filter(({ date }) => date.startsWith(year)).map(({ country }) => country));

  expect(listCountries('2020').intersection(listCountries('2037')).size).toBeGreaterThanOrEqual(195);
});

it('offers exactly the countries that have holidays', () => {
  expect(new Set(countries.map(({ code }) => code))).toEqual(new Set(records.map(({ country }) => country)));
});

it('has no record twice', () => {
  expect(new Set(records.map((record) => JSON.stringify(record))).size).toBe(records.length);
});

it('leaves out a national holiday that the region lacks', async () => {
  const easterMonday = '2027-03-29';

  expect(await listDates('GB', null, 2027)).toContain(easterMonday);
  expect(await listDates('GB', 'SCT', 2027)).not.toContain(easterMonday);
});

it("adds a region's own holidays to the national ones", async () => {
  expect(await listDates('DE', 'BY', 2027)).toEqual(expect.arrayContaining(['2027-01-01', '2027-01-06']));
});

it('has each day of Korean New Year', async () => {
  expect(await listDates('KR', null, 2026)).toEqual(
    expect.arrayContaining(['2026-02-16', '2026-02-17', '2026-02-18']),
  );
});

it.each([[{}], [[]], [[{ date: '2027-02-30', name: 'Day', country: 'US', region: null }]]])(
  'rejects the malformed file %j',
  async (content) => {
    const source = createBundledHolidaySource(async () => content);

    await expect(source.getHolidays('US', null, 2027)).rejects.toThrow();
  },
);
