import { File, Paths } from 'expo-file-system';

import { expoHolidaySource } from './holiday-source';

it("reads the records from the app's bundle directory", async () => {
  const holiday = { date: '2027-01-01', name: 'Neujahr', country: 'DE', region: null };
  const readText = jest.spyOn(File.prototype, 'text').mockResolvedValue(JSON.stringify([holiday]));

  const holidays = await expoHolidaySource.getHolidays('DE', null, 2027);

  expect(holidays).toEqual([holiday]);
  expect(readText.mock.contexts[0].uri).toBe(`${Paths.bundle.uri}holidays.json`);
});
