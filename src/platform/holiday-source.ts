import type { Holiday } from '@/domain/holidays/holiday';

export interface HolidaySource {
  /** The holidays of the whole country when `region` is null. Rejects when the data cannot be read. */
  getHolidays(country: string, region: string | null, year: number): Promise<Holiday[]>;
}
