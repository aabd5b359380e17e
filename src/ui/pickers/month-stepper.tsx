import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import {
  fromMonthIndex,
  MAX_MONTH_INDEX,
  MIN_MONTH_INDEX,
  toMonthIndex,
  type YearMonth,
} from '@/domain/dates/year-month';
import type { MonthStyle } from '@/i18n/formatters';
import { useFormat } from '@/i18n/localization-context';

import { MonthPickerSheet } from './month-picker-sheet';
import { Stepper } from './stepper';

interface MonthStepperProps {
  value: YearMonth;
  onChange: (yearMonth: YearMonth) => void;
  monthStyle?: MonthStyle;
}

/** Previous and next month. The label opens the month and year picker. */
export function MonthStepper({
  value,
  onChange,
  monthStyle = 'shortWithYear',
}: MonthStepperProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Stepper
        label={format.month(value, monthStyle)}
        previousLabel={t`Previous month`}
        nextLabel={t`Next month`}
        index={toMonthIndex(value)}
        minIndex={MIN_MONTH_INDEX}
        maxIndex={MAX_MONTH_INDEX}
        onChange={(monthIndex) => onChange(fromMonthIndex(monthIndex))}
        onPressLabel={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <MonthPickerSheet value={value} onSelect={onChange} onDismiss={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
