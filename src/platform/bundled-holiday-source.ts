import * as v from 'valibot';

import { isLocalDate } from '@/domain/dates/local-date';
import { WHOLE_COUNTRY_REGION } from '@/domain/holidays/holiday';

import type { HolidaySource } from './holiday-source';

const HOLIDAYS_SCHEMA = v.array(
  v.object({
    date: v.pipe(v.string(), v.check(isLocalDate)),
    name: v.pipe(v.string(), v.nonEmpty()),
    country: v.string(),
    region: v.nullable(v.string()),
  }),
);

/** `loadRecords` resolves to the parsed content of assets/holidays.json. */
export function createBundledHolidaySource(loadRecords: () => Promise<unknown>): HolidaySource {
  // A sync asks for each year of one country, so the file is searched and validated once per country.
  let cache: { country: string; holidays: v.InferOutput<typeof HOLIDAYS_SCHEMA> } | undefined;
  return {
    async getHolidays(country, region, year) {
      if (cache?.country !== country) {
        const records = (await loadRecords()) as { country: unknown }[];
        cache = {
          country,
          holidays: v.parse(
            HOLIDAYS_SCHEMA,
            records.filter((record) => record.country === country),
          ),
        };
      }
      if (cache.holidays.length === 0)
        throw new Error(`The holiday data has no records for country ${country}`);
      return cache.holidays
        .filter(
          (holiday) =>
            holiday.date.startsWith(`${year}-`) &&
            (holiday.region === null || holiday.region === (region ?? WHOLE_COUNTRY_REGION)),
        )
        .map((holiday) => (holiday.region === WHOLE_COUNTRY_REGION ? { ...holiday, region: null } : holiday));
    },
  };
}
