import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  clampImportRange,
  getLatestEndDate,
  getPresetRange,
  RANGE_PRESETS,
  type RangePreset,
} from '@/domain/calendar-import/import-range';
import type { DateRange } from '@/domain/dates/local-date';
import { useToday } from '@/features/shared/app-state';
import { DateRow } from '@/features/shared/date-row';
import { useFormat } from '@/i18n/localization-context';
import { RowGroup } from '@/ui/card';
import { SegmentedControl } from '@/ui/segmented-control';
import { SPACING } from '@/ui/tokens';

interface ImportRangeFieldsProps {
  range: DateRange;
  /** Receives valid ranges only. */
  onChange: (range: DateRange) => void;
}

export function ImportRangeFields({ range, onChange }: ImportRangeFieldsProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const presetLabels: Record<RangePreset, string> = {
    month: t`This month`,
    year: t`This year`,
    'two-years': t`2 years`,
  };
  const selectedPreset = RANGE_PRESETS.find((preset) => {
    const { startDate, endDate } = getPresetRange(preset, today);
    return startDate === range.startDate && endDate === range.endDate;
  });

  return (
    <RowGroup title={t`Dates`} footnote={t`You can import up to 2 years.`}>
      <View style={styles.presets}>
        <SegmentedControl<RangePreset | undefined>
          label={t`Dates`}
          options={RANGE_PRESETS.map((preset) => ({ value: preset, label: presetLabels[preset] }))}
          value={selectedPreset}
          onChange={(preset) => preset && onChange(getPresetRange(preset, today))}
        />
      </View>
      <DateRow
        icon="calendar-start-outline"
        title={t`From`}
        value={range.startDate}
        valueLabel={format.date(range.startDate, 'medium')}
        onChange={(startDate) => onChange(clampImportRange({ ...range, startDate }))}
      />
      <DateRow
        icon="calendar-end-outline"
        title={t`To`}
        value={range.endDate}
        valueLabel={format.date(range.endDate, 'medium')}
        minDate={range.startDate}
        maxDate={getLatestEndDate(range.startDate)}
        onChange={(endDate) => onChange(clampImportRange({ ...range, endDate }))}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ presets: { paddingTop: SPACING.lg, paddingBottom: SPACING.md } });
