import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { addDays, countDaysInRange, type DateRange, type LocalDate } from '@/domain/dates/local-date';
import { useToday } from '@/features/shared/app-state';
import { DateRow } from '@/features/shared/date-row';
import { RowGroup } from '@/ui/card';
import { SegmentedControl } from '@/ui/segmented-control';

const PRESET_DAY_COUNTS = [30, 90, 365];

export function getRecentRange(today: LocalDate, dayCount: number): DateRange {
  return { startDate: addDays(today, 1 - dayCount), endDate: today };
}

interface ReportRangeFieldsProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function ReportRangeFields({ range, onChange }: ReportRangeFieldsProps): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const { startDate, endDate } = range;
  return (
    <>
      <SegmentedControl
        options={PRESET_DAY_COUNTS.map((dayCount) => ({
          value: dayCount,
          label: t`${plural(dayCount, { one: '# day', other: '# days' })}`,
        }))}
        value={endDate === today ? countDaysInRange(range) : 0}
        onChange={(dayCount) => onChange(getRecentRange(today, dayCount))}
      />
      <RowGroup>
        <DateRow
          icon="calendar-start-outline"
          title={t`From`}
          value={startDate}
          onChange={(date) => onChange({ startDate: date, endDate: date > endDate ? date : endDate })}
        />
        <DateRow
          icon="calendar-end-outline"
          title={t`To`}
          value={endDate}
          onChange={(date) => onChange({ startDate: date < startDate ? date : startDate, endDate: date })}
        />
      </RowGroup>
    </>
  );
}
