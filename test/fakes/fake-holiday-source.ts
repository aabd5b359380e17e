import type { Holiday } from '@/domain/holidays/holiday';
import type { HolidaySource } from '@/platform/holiday-source';

const HOLIDAYS: Holiday[] = [
  { date: '2027-01-01', name: "New Year's Day", country: 'US', region: null },
  { date: '2027-01-18', name: 'Martin Luther King Jr. Day', country: 'US', region: null },
  { date: '2027-01-01', name: 'Neujahr', country: 'DE', region: null },
  { date: '2027-01-06', name: 'Heilige Drei Könige', country: 'DE', region: 'BY' },
];

export class FakeHolidaySource implements HolidaySource {
  shouldFail = false;

  async getHolidays(country: string, region: string | null, year: number): Promise<Holiday[]> {
    if (this.shouldFail) throw new Error('The holiday data cannot be read');
    return HOLIDAYS.filter(
      (holiday) =>
        holiday.country === country &&
        holiday.date.startsWith(`${year}-`) &&
        [null, region].includes(holiday.region),
    );
  }
}
