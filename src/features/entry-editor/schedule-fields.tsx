import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, countDaysInRange, MAX_DATE } from '@/domain/dates/local-date';
import { isPeriod, MAX_PERIOD_DAYS } from '@/domain/entries/entry';
import { changeStartDate, type EntryDraft, type EntryDraftErrors } from '@/domain/entries/entry-draft';
import { useToday } from '@/features/shared/app-state';
import { DateRow } from '@/features/shared/date-row';
import { useFormat } from '@/i18n/localization-context';
import { IconButton } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { FieldError } from '@/ui/text-field';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

import { TimeRow } from './time-row';

interface ScheduleFieldsProps {
  draft: EntryDraft;
  endDateError: EntryDraftErrors['endDate'];
  onChange: (changes: Partial<EntryDraft>) => void;
}

export function ScheduleFields({ draft, endDateError, onChange }: ScheduleFieldsProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const { secondaryText } = useColors();
  const latestEndDate = addDays(draft.startDate, MAX_PERIOD_DAYS - 1);
  const dayCount = countDaysInRange(draft);
  const periodLabel = `${format.nearbyDate(draft.endDate, today)} · ${t`${plural(dayCount, { one: '# day', other: '# days' })}`}`;
  const errorMessages = {
    'before-start': t`The end date can't be before the start date.`,
    'period-too-long': t`A period can last at most 366 days.`,
  };
  return (
    <RowGroup>
      <DateRow
        icon="calendar-start-outline"
        title={t({ message: 'Starts', comment: 'Label of the start date' })}
        value={draft.startDate}
        onChange={(startDate) => onChange(changeStartDate(draft, startDate))}
      />
      <View>
        <DateRow
          icon="calendar-end-outline"
          title={t({ message: 'Ends', comment: 'Label of the end date' })}
          value={draft.endDate}
          valueLabel={isPeriod(draft) ? periodLabel : t`Same day`}
          minDate={draft.startDate}
          maxDate={latestEndDate < MAX_DATE ? latestEndDate : MAX_DATE}
          onChange={(endDate) => onChange({ endDate })}
        />
        {endDateError && (
          <View style={styles.error}>
            <FieldError message={errorMessages[endDateError]} />
          </View>
        )}
      </View>
      <TimeRow
        title={t({ message: 'Time', comment: 'Label of a time of day' })}
        value={draft.time}
        onChange={(time) => onChange({ time })}
        trailing={
          draft.time && (
            <View style={styles.clearButton}>
              <IconButton
                icon="close-circle"
                color={secondaryText}
                label={t`Remove time`}
                onPress={() => onChange({ time: null })}
              />
            </View>
          )
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: SPACING.md },
  clearButton: { marginStart: -SPACING.sm, marginEnd: -SPACING.md },
});
