import { useQuery } from '@tanstack/react-query';

import type { HolidayLocation } from '@/domain/holidays/holiday';
import type { Language } from '@/i18n/catalogs';
import { useLocalization } from '@/i18n/localization-context';

export interface Country {
  code: string;
  name: string;
  englishName: string;
  regions: { code: string; name: string }[];
}

async function loadCountries(language: Language): Promise<Country[]> {
  const { default: countries } = await import('../../../assets/countries.json');
  const collator = new Intl.Collator(language);
  const sortByName = <Item extends { name: string }>(items: readonly Item[]): Item[] =>
    [...items].sort((a, b) => collator.compare(a.name, b.name));
  return sortByName(
    countries.map(({ code, names, regions }) => ({
      code,
      name: names[language],
      englishName: names.en,
      regions: sortByName(regions),
    })),
  );
}

/** The countries that have holiday data, sorted by name in the app's language. Undefined while loading. */
export function useCountries(): Country[] | undefined {
  const { language } = useLocalization();
  // 'static' data is not reloaded after a write.
  return useQuery({
    queryKey: ['countries', language],
    queryFn: () => loadCountries(language),
    staleTime: 'static',
  }).data;
}

export function findCountry(
  countries: Country[] | undefined,
  location: HolidayLocation,
): Country | undefined {
  return countries?.find(({ code }) => code === location.country);
}
