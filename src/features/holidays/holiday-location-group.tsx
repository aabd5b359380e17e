import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { HolidayLocation } from '@/domain/holidays/holiday';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

import { SearchableOptionSheet } from './searchable-option-sheet';
import { findCountry, useCountries } from './use-countries';

interface HolidayLocationGroupProps {
  location: HolidayLocation;
  onChange: (location: HolidayLocation) => void;
  footnote?: string;
  /** Further rows. */
  children?: ReactNode;
}

/** The country row, and the region row where the country has regions. */
export function HolidayLocationGroup({
  location,
  onChange,
  footnote,
  children,
}: HolidayLocationGroupProps): ReactElement {
  const { t } = useLingui();
  const countries = useCountries();
  const [openSheet, setOpenSheet] = useState<'country' | 'region' | null>(null);
  const country = findCountry(countries, location);
  const noCountry = { code: null, name: t({ message: 'None', context: 'holiday country' }) };
  const wholeCountry = { code: null, name: t`Whole country` };
  const region = country?.regions.find(({ code }) => code === location.region) ?? wholeCountry;

  const closeSheet = (): void => setOpenSheet(null);
  const selectLocation = (newLocation: HolidayLocation): void => {
    closeSheet();
    onChange(newLocation);
  };

  return (
    <>
      <RowGroup title={t`Holidays`} footnote={footnote}>
        <ListRow
          icon="earth"
          title={t`Country`}
          value={countries ? (country ?? noCountry).name : ''}
          hasChevron
          onPress={() => setOpenSheet('country')}
        />
        {country && country.regions.length > 0 && (
          <ListRow
            icon="map-marker-outline"
            title={t`Region`}
            value={region.name}
            hasChevron
            onPress={() => setOpenSheet('region')}
          />
        )}
        {children}
      </RowGroup>
      {openSheet === 'country' && countries && (
        <SearchableOptionSheet
          title={t`Country`}
          options={[noCountry, ...countries]}
          selectedCode={location.country}
          onDismiss={closeSheet}
          onSelect={(code) =>
            selectLocation({ country: code, region: code === location.country ? location.region : null })
          }
        />
      )}
      {openSheet === 'region' && country && (
        <SearchableOptionSheet
          title={t`Region`}
          options={[wholeCountry, ...country.regions]}
          selectedCode={location.region}
          onDismiss={closeSheet}
          onSelect={(code) => selectLocation({ ...location, region: code })}
        />
      )}
    </>
  );
}
