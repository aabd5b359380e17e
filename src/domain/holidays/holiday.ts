import { getDateParts, type LocalDate } from '@/domain/dates/local-date';

export interface Holiday {
  date: LocalDate;
  name: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  region: string | null;
}

export interface HolidayLocation {
  country: string | null;
  region: string | null;
}

const FIRST_HOLIDAY_YEAR = 2020;
const LAST_HOLIDAY_YEAR = 2037;

/** In the bundled file: a national holiday that some region lacks. It applies only when no region is chosen. */
export const WHOLE_COUNTRY_REGION = '*';

export function listHolidayYears(): number[] {
  return Array.from(
    { length: LAST_HOLIDAY_YEAR - FIRST_HOLIDAY_YEAR + 1 },
    (_, offset) => FIRST_HOLIDAY_YEAR + offset,
  );
}

export function hasHolidayData(date: LocalDate): boolean {
  const { year } = getDateParts(date);
  return year >= FIRST_HOLIDAY_YEAR && year <= LAST_HOLIDAY_YEAR;
}
