// Writes assets/holidays.json from date-holidays, and assets/countries.json from that package and Node's CLDR data.
import { writeFileSync } from 'node:fs';

import Holidays from 'date-holidays';

import { addDays, MILLISECONDS_PER_DAY } from '@/domain/dates/local-date';
import {
  hasHolidayData,
  type Holiday,
  listHolidayYears,
  WHOLE_COUNTRY_REGION,
} from '@/domain/holidays/holiday';
import { LANGUAGE_NAMES } from '@/i18n/language-names';

type NamedDate = Pick<Holiday, 'date' | 'name'>;

/** Public holidays in the country's own language, keyed by date and name, with one record per day. */
function listPublicHolidays(country: string, region?: string): Map<string, NamedDate> {
  const calendar = region ? new Holidays(country, region) : new Holidays(country);
  const namedDates = listHolidayYears()
    .flatMap((year) => calendar.getHolidays(year))
    .filter(({ type }) => type === 'public')
    .flatMap(({ date, start, end, name }) => {
      const dayCount = Math.max(1, Math.round((end.getTime() - start.getTime()) / MILLISECONDS_PER_DAY));
      return Array.from({ length: dayCount }, (_, offset) => ({
        date: addDays(date.slice(0, 10), offset),
        name,
      }));
    })
    .filter(({ date }) => hasHolidayData(date));
  return new Map(namedDates.map((namedDate) => [`${namedDate.date} ${namedDate.name}`, namedDate]));
}

function listCountryRecords(country: string, regions: string[]): Holiday[] {
  const national = listPublicHolidays(country);
  const regional = regions.map((region) => ({ region, holidays: listPublicHolidays(country, region) }));
  const isInEveryRegion = (key: string): boolean =>
    national.has(key) && regional.every(({ holidays }) => holidays.has(key));
  return [
    ...[...national].map(([key, namedDate]) => ({
      ...namedDate,
      country,
      region: isInEveryRegion(key) ? null : WHOLE_COUNTRY_REGION,
    })),
    ...regional.flatMap(({ region, holidays }) =>
      [...holidays]
        .filter(([key]) => !isInEveryRegion(key))
        .map(([, namedDate]) => ({ ...namedDate, country, region })),
    ),
  ];
}

function writeJsonLines(path: string, records: unknown[]): void {
  writeFileSync(path, `[\n${records.map((record) => JSON.stringify(record)).join(',\n')}\n]\n`);
}

const catalog = new Holidays();
const countries = Object.keys(catalog.getCountries())
  .map((code) => {
    const regions = Object.entries(new Holidays(code).getStates(code) ?? {}).map(([regionCode, name]) => ({
      code: regionCode,
      name,
    }));
    const names = Object.keys(LANGUAGE_NAMES).map((language) => [
      language,
      new Intl.DisplayNames(language, { type: 'region' }).of(code),
    ]);
    return {
      code,
      names: Object.fromEntries(names),
      regions,
      records: listCountryRecords(
        code,
        regions.map((region) => region.code),
      ),
    };
  })
  .filter(({ records }) => records.length > 0);

writeJsonLines(
  'assets/holidays.json',
  countries.flatMap(({ records }) => records),
);
writeJsonLines(
  'assets/countries.json',
  countries.map(({ records, ...country }) => country),
);
