import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { splitDateTime, toLocalDateTime } from '@/domain/dates/local-time';
import { hasHolidayData, type HolidayLocation } from '@/domain/holidays/holiday';
import { useServiceContext, useSettings, useToday } from '@/features/shared/app-state';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { useFormat } from '@/i18n/localization-context';
import { getHolidayLocation, saveHolidayLocation } from '@/services/holidays/sync-holidays';
import { ListRow } from '@/ui/list-row';

import { HolidayLocationGroup } from './holiday-location-group';

export function HolidaySettingsSection(): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const settings = useSettings();
  const today = useToday();
  const { clock } = useServiceContext().platform;
  // Saving the current location again is a refresh.
  const save = useServiceMutation((context, newLocation: HolidayLocation) =>
    saveHolidayLocation(context, newLocation),
  );
  const location = getHolidayLocation(settings);
  const isOutdated = location.country !== null && (settings.holidaySyncFailed || !hasHolidayData(today));

  const describeLastSync = (syncedAt: string): string => {
    const local = splitDateTime(toLocalDateTime(Date.parse(syncedAt), clock.getTimeZone()));
    const date = format.date(local.date, 'medium');
    const time = format.time(local.time);
    return t`Last updated ${date}, ${time}`;
  };

  return (
    <>
      <HolidayLocationGroup
        location={location}
        onChange={save.mutate}
        footnote={isOutdated ? t`Holidays not updated` : undefined}
      >
        {location.country !== null && (
          <ListRow
            icon="refresh"
            title={t`Refresh`}
            subtitle={settings.holidaysSyncedAt ? describeLastSync(settings.holidaysSyncedAt) : undefined}
            disabled={save.isPending}
            onPress={() => save.mutate(location)}
          />
        )}
      </HolidayLocationGroup>
      <WriteErrorNotice error={save.error} />
    </>
  );
}
