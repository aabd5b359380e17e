import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { DeviceCalendar } from '@/domain/calendar-import/device-calendar';
import { RowGroup } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { ListRow, ToggleRow } from '@/ui/list-row';

interface DeviceCalendarListProps {
  calendars: readonly DeviceCalendar[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

export function DeviceCalendarList({
  calendars,
  selectedIds,
  onChange,
}: DeviceCalendarListProps): ReactElement {
  const { t } = useLingui();
  return (
    <RowGroup
      title={t`Calendars on this phone`}
      footnote={t`Events are copied. The originals are never changed.`}
    >
      {calendars.map(({ id, title, accountName, isHidden }) =>
        isHidden ? (
          <ListRow
            key={id}
            title={title || t`Calendar`}
            subtitle={t`Hidden. Show it in your calendar app to import it.`}
            trailing={<Icon name="eye-off-outline" />}
          />
        ) : (
          <ToggleRow
            key={id}
            control="checkbox"
            title={title || t`Calendar`}
            subtitle={accountName && accountName !== title ? accountName : undefined}
            isChecked={selectedIds.includes(id)}
            onChange={(isChecked) =>
              onChange(
                isChecked ? [...selectedIds, id] : selectedIds.filter((selectedId) => selectedId !== id),
              )
            }
          />
        ),
      )}
    </RowGroup>
  );
}
