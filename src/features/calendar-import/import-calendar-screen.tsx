import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { getPresetRange } from '@/domain/calendar-import/import-range';
import { useServiceContext, useToday } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadCalendarSources } from '@/services/calendar-import/calendar-sources';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ProgressState } from '@/ui/progress-state';
import { Screen } from '@/ui/screen';

import { DeviceCalendarList } from './device-calendar-list';
import { ImportOutcomeNotice } from './import-outcome-notice';
import { ImportRangeFields } from './import-range-fields';
import { ImportedSourceList } from './imported-source-list';
import { useCalendarImport } from './use-calendar-import';
import { type DeviceCalendars, useDeviceCalendars } from './use-device-calendars';

export function ImportCalendarScreen(): ReactElement {
  const { t } = useLingui();
  const { lifecycle } = useServiceContext().platform;
  const today = useToday();
  const sourcesQuery = useServiceQuery(['calendarSources'], loadCalendarSources);
  const calendarsQuery = useDeviceCalendars();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [range, setRange] = useState(() => getPresetRange('two-years', today));
  const calendarImport = useCalendarImport(() => setSelectedIds([]));
  const { progress, result, error } = calendarImport;

  if (calendarImport.isRunning) {
    return (
      <Screen key="progress" title={t`Import calendar`} backButton="back">
        <ProgressState
          title={t`Importing…`}
          ratio={progress}
          onCancel={progress < 1 ? calendarImport.cancel : undefined}
        />
      </Screen>
    );
  }

  // A selected calendar can be hidden or deleted in another app while this screen is open.
  const availableCalendars = Array.isArray(calendarsQuery.data) ? calendarsQuery.data : [];
  const calendarIds = availableCalendars
    .filter(({ id, isHidden }) => selectedIds.includes(id) && !isHidden)
    .map(({ id }) => id);

  const renderForm = (calendars: DeviceCalendars): ReactElement => {
    if (calendars === 'permission-denied') {
      return (
        <EmptyState
          icon="calendar-lock-outline"
          title={t`Calendar access is off`}
          description={t`Allow access to show your events beside your entries. They are only read, never changed.`}
          action={{ label: t`Open settings`, onPress: () => void lifecycle.openSystemSettings() }}
        />
      );
    }
    if (calendars.length === 0) {
      return (
        <EmptyState
          title={t`No calendars on this phone`}
          description={t`Add one in your calendar app, then come back.`}
          action={{ label: t`Retry`, onPress: () => void calendarsQuery.refetch() }}
        />
      );
    }
    return (
      <>
        <DeviceCalendarList calendars={calendars} selectedIds={selectedIds} onChange={setSelectedIds} />
        <ImportRangeFields range={range} onChange={setRange} />
      </>
    );
  };

  return (
    <Screen
      title={t`Import calendar`}
      backButton="back"
      banner={(result || error) && <ImportOutcomeNotice result={result} error={error} />}
      footer={
        availableCalendars.length > 0 && (
          <Button
            size="large"
            label={t`Import`}
            disabled={calendarIds.length === 0}
            onPress={() => calendarImport.start({ calendarIds, range })}
          />
        )
      }
    >
      <QueryView query={sourcesQuery}>
        {(sources) => (
          <>
            <ImportedSourceList sources={sources} onRemoved={calendarImport.clearOutcome} />
            <QueryView query={calendarsQuery}>{renderForm}</QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
