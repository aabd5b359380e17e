import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useState } from 'react';

import { type LocalTime, splitDateTime } from '@/domain/dates/local-time';
import { useServiceContext } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';
import { getLocalNow } from '@/services/current-time';
import { ListRow } from '@/ui/list-row';
import { TimePickerSheet } from '@/ui/pickers/time-picker-sheet';

interface TimeRowProps {
  title: string;
  value: LocalTime | null;
  onChange: (time: LocalTime) => void;
  trailing?: ReactNode;
}

/** A row that shows a time and opens the time picker. With no time, the picker starts at the current time. */
export function TimeRow({ title, value, onChange, trailing }: TimeRowProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { clock } = useServiceContext().platform;
  const [pickerTime, setPickerTime] = useState<LocalTime | null>(null);
  const openPicker = (): void => setPickerTime(value ?? splitDateTime(getLocalNow(clock)).time);
  return (
    <>
      <ListRow
        icon="clock-outline"
        title={title}
        value={value ? format.time(value) : t`No time`}
        onPress={openPicker}
        trailing={trailing}
      />
      {pickerTime && (
        <TimePickerSheet
          title={title}
          value={pickerTime}
          onSelect={onChange}
          onDismiss={() => setPickerTime(null)}
        />
      )}
    </>
  );
}
