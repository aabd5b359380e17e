import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { useFormat } from '@/i18n/localization-context';
import {
  type CalendarSourceSummary,
  removeCalendarSource,
} from '@/services/calendar-import/calendar-sources';
import { IconButton } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Icon } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { useColors } from '@/ui/theme';
import { IconTile } from '@/ui/type-marker';

interface SourceRowProps {
  source: CalendarSourceSummary;
  onRemove: () => void;
}

function SourceRow({ source, onRemove }: SourceRowProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { secondaryText } = useColors();
  const [isConfirming, setIsConfirming] = useState(false);
  const { color, eventCount, rangeStart, rangeEnd } = source;
  const calendarName = source.title || t`Calendar`;
  const details = [
    t`${plural(eventCount, { one: '# event', other: '# events' })}`,
    format.dateRange({ startDate: rangeStart, endDate: rangeEnd }, 'medium'),
  ];

  return (
    <>
      <ListRow
        leading={
          <IconTile color={color}>
            <Icon name="square-rounded-outline" size={18} color={color} />
          </IconTile>
        }
        title={calendarName}
        subtitle={details.join('\n')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color={secondaryText}
            label={t`Remove ${calendarName}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t`Remove ${calendarName}?`}
          description={t`Its events are removed from this app only.`}
          confirmLabel={t`Remove`}
          onCancel={() => setIsConfirming(false)}
          onConfirm={() => {
            setIsConfirming(false);
            onRemove();
          }}
        />
      )}
    </>
  );
}

interface ImportedSourceListProps {
  sources: readonly CalendarSourceSummary[];
  onRemoved: () => void;
}

export function ImportedSourceList({ sources, onRemoved }: ImportedSourceListProps): ReactElement | null {
  const { t } = useLingui();
  const removal = useServiceMutation(removeCalendarSource, onRemoved);
  if (sources.length === 0) return null;
  return (
    <>
      <WriteErrorNotice error={removal.error} />
      <RowGroup
        title={t`Imported calendars`}
        footnote={t`Importing a calendar again replaces its events here.`}
      >
        {sources.map((source) => (
          <SourceRow key={source.id} source={source} onRemove={() => removal.mutate(source.id)} />
        ))}
      </RowGroup>
    </>
  );
}
