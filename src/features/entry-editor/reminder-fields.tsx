import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { joinDateTime, splitDateTime } from '@/domain/dates/local-time';
import type { EntryDraft } from '@/domain/entries/entry-draft';
import { findNextOccurrence } from '@/domain/reminders/occurrences';
import { isScheduleUnchanged, type Reminder, type ReminderSchedule } from '@/domain/reminders/reminder';
import { suggestFireAt } from '@/domain/reminders/suggest-fire-at';
import { ExactAlarmNotice } from '@/features/reminders/exact-alarm-notice';
import { formatOccurrence, REPEAT_LABELS } from '@/features/reminders/reminder-labels';
import { ReminderStateLabel } from '@/features/reminders/reminder-state-label';
import { useServiceContext, useToday } from '@/features/shared/app-state';
import { DateRow } from '@/features/shared/date-row';
import { useFormat } from '@/i18n/localization-context';
import { getZonedNow } from '@/services/reminders/zoned-now';
import { RowGroup } from '@/ui/card';
import { layout } from '@/ui/layout';
import { ToggleRow } from '@/ui/list-row';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';
import { SPACING } from '@/ui/tokens';

import { TimeRow } from './time-row';

const REPEATS = ['none', 'daily', 'weekly'] as const;

interface ReminderSummaryProps {
  schedule: ReminderSchedule | null;
  storedReminder: Reminder | null;
}

/** The next occurrence, and the stored state for as long as it describes what the form shows. */
function ReminderSummary({ schedule, storedReminder }: ReminderSummaryProps): ReactElement | null {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const { clock } = useServiceContext().platform;
  const isStateCurrent = schedule
    ? isScheduleUnchanged(storedReminder, schedule)
    : storedReminder?.state === 'cancelled';
  const state = isStateCurrent && storedReminder?.state;
  const isRepeating = schedule !== null && schedule.repeat !== 'none';
  const occurrence = isRepeating && state !== 'failed' && findNextOccurrence(schedule, getZonedNow(clock));
  const nextDateTime = occurrence && formatOccurrence(occurrence, today, format);
  if (!state && !nextDateTime) return null;
  return (
    <View style={[layout.wrap, styles.summary]}>
      {state && <ReminderStateLabel state={state} />}
      {nextDateTime && (
        <Text variant="detail" tone="secondaryText" style={layout.shrink}>{t`Next: ${nextDateTime}`}</Text>
      )}
    </View>
  );
}

interface ScheduleRowsProps {
  schedule: ReminderSchedule;
  isInPast: boolean;
  onChange: (schedule: ReminderSchedule) => void;
}

function ScheduleRows({ schedule, isInPast, onChange }: ScheduleRowsProps): ReactElement {
  const { t, i18n } = useLingui();
  const today = useToday();
  const { date, time } = splitDateTime(schedule.fireAt);
  return (
    <View style={styles.scheduleRows}>
      <SegmentedControl
        label={t({ message: 'Repeat', comment: 'How often a reminder repeats' })}
        options={REPEATS.map((repeat) => ({ value: repeat, label: i18n._(REPEAT_LABELS[repeat]) }))}
        value={schedule.repeat}
        onChange={(repeat) => onChange({ ...schedule, repeat })}
      />
      <View>
        <DateRow
          icon="calendar-outline"
          title={schedule.repeat === 'none' ? t`Remind on` : t`Remind from`}
          value={date}
          minDate={today}
          onChange={(newDate) => onChange({ ...schedule, fireAt: joinDateTime(newDate, time) })}
        />
        <Divider />
        <TimeRow
          title={t`Remind at`}
          value={time}
          onChange={(newTime) => onChange({ ...schedule, fireAt: joinDateTime(date, newTime) })}
        />
        {isInPast && (
          <View style={styles.error}>
            <FieldError message={t`This time has passed. Choose a later one.`} />
          </View>
        )}
      </View>
    </View>
  );
}

interface ReminderFieldsProps {
  draft: EntryDraft;
  storedReminder: Reminder | null;
  isInPast: boolean;
  onChange: (schedule: ReminderSchedule | null) => void;
}

export function ReminderFields({
  draft,
  storedReminder,
  isInPast,
  onChange,
}: ReminderFieldsProps): ReactElement {
  const { t } = useLingui();
  const { clock } = useServiceContext().platform;
  const schedule = draft.reminder;
  const [previousSchedule, setPreviousSchedule] = useState<ReminderSchedule | null>(
    storedReminder && { fireAt: storedReminder.fireAt, repeat: storedReminder.repeat },
  );

  const turnOn = (): void => {
    const now = getZonedNow(clock);
    const canResume = previousSchedule !== null && findNextOccurrence(previousSchedule, now) !== null;
    onChange(canResume ? previousSchedule : { fireAt: suggestFireAt(draft, now), repeat: 'none' });
  };
  const turnOff = (): void => {
    setPreviousSchedule(schedule);
    onChange(null);
  };

  return (
    <>
      <RowGroup>
        <View>
          <ToggleRow
            control="switch"
            icon="bell-outline"
            title={t`Reminder`}
            isChecked={schedule !== null}
            onChange={schedule ? turnOff : turnOn}
          />
          <ReminderSummary schedule={schedule} storedReminder={storedReminder} />
        </View>
        {schedule && <ScheduleRows schedule={schedule} isInPast={isInPast} onChange={onChange} />}
      </RowGroup>
      {schedule && <ExactAlarmNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligned with the title of the row above, which follows a 22 pt icon.
  summary: {
    marginStart: 22 + SPACING.md,
    marginTop: -SPACING.sm,
    paddingBottom: SPACING.md,
    rowGap: 2,
    pointerEvents: 'none',
  },
  scheduleRows: { paddingTop: SPACING.md, gap: SPACING.xs },
  error: { paddingBottom: SPACING.md },
});
