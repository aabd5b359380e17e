import { type ReactElement, useState } from 'react';

import type { LocalDate } from '@/domain/dates/local-date';
import { useFormat } from '@/i18n/localization-context';
import type { IconName } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';

import { useToday } from './app-state';
import { DatePickerSheet } from './date-picker-sheet';

interface DateRowProps {
  title: string;
  icon: IconName;
  value: LocalDate;
  /** Replaces the formatted date, such as "Same day". */
  valueLabel?: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** A row that shows a date and opens the date picker. */
export function DateRow({ icon, valueLabel, onChange, ...picker }: DateRowProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={picker.title}
        value={valueLabel ?? format.nearbyDate(picker.value, today)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePickerSheet {...picker} onSelect={onChange} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
