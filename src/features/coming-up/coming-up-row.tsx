import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween, type LocalDate } from '@/domain/dates/local-date';
import type { ReminderListItem } from '@/domain/reminders/group-reminders';
import { formatOccurrence, STATE_ICONS, STATE_LABELS } from '@/features/reminders/reminder-labels';
import { useRecordType, useToday } from '@/features/shared/app-state';
import { useSubmission } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { useFormat } from '@/i18n/localization-context';
import { addCycleReminder, type ComingUpItem } from '@/services/cycles/coming-up';
import { Button } from '@/ui/button';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { TypeIcon } from '@/ui/type-marker';

interface RemindButtonProps {
  typeName: string;
  entryId: string;
  expectedDate: LocalDate;
}

function RemindButton({ typeName, ...request }: RemindButtonProps): ReactElement {
  const { t } = useLingui();
  const { submit, isPending, error } = useSubmission(addCycleReminder);
  const label = t`Remind me`;
  return (
    <>
      <Button
        variant="secondary"
        icon="bell-outline"
        label={label}
        accessibilityLabel={`${label}: ${typeName}`}
        isLoading={isPending}
        onPress={() => submit(request)}
        style={styles.button}
      />
      <WriteErrorNotice error={error} />
    </>
  );
}

/** Opens the entry that holds the reminder, where it can be changed. */
function ReminderLink({ reminder, occurrence }: ReminderListItem): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const time = formatOccurrence(occurrence, useToday(), useFormat());
  const state = t(STATE_LABELS[reminder.state]);
  return (
    <Button
      variant="secondary"
      icon={STATE_ICONS[reminder.state]}
      label={reminder.state === 'failed' ? `${state} · ${time}` : time}
      accessibilityLabel={[t`Reminder`, state, time].join(', ')}
      onPress={() => navigation.navigate('EntryEditor', { entryId: reminder.entryId })}
      style={styles.button}
    />
  );
}

export function ComingUpRow(item: ComingUpItem): ReactElement | null {
  const { typeId, cycleDays, expectedDate, range, nextReminder, availableEntryId } = item;
  const { t } = useLingui();
  const format = useFormat();
  const dayCount = countDaysBetween(expectedDate, useToday());
  const recordType = useRecordType(typeId);
  if (!recordType) return null;

  return (
    <View style={styles.row}>
      <TypeIcon marker={recordType} />
      <View style={[layout.fill, styles.content]}>
        <View accessible>
          <View style={styles.titleLine}>
            <Text variant="subheading" style={layout.fill}>
              {recordType.name}
            </Text>
            <Text variant="subheading">
              {dayCount === 0 ? t`Today` : format.date(expectedDate, 'monthDay')}
            </Text>
          </View>
          <View style={styles.line}>
            <Text variant="caption" tone="secondaryText" style={layout.shrink}>
              {t`${plural(cycleDays, { one: 'About every # day', other: 'About every # days' })}`}
            </Text>
            {dayCount > 0 ? (
              <Text variant="caption" tone="danger" style={layout.shrink}>
                {t`${plural(dayCount, { one: '# day ago', other: '# days ago' })}`}
              </Text>
            ) : (
              range.startDate !== range.endDate && (
                <Text variant="caption" tone="secondaryText" style={layout.shrink}>
                  {format.dateRange(range, 'monthDay')}
                </Text>
              )
            )}
          </View>
        </View>
        {nextReminder ? (
          <ReminderLink {...nextReminder} />
        ) : (
          availableEntryId && (
            <RemindButton typeName={recordType.name} entryId={availableEntryId} expectedDate={expectedDate} />
          )
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  content: { gap: SPACING.sm },
  titleLine: { flexDirection: 'row', gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  button: { alignSelf: 'flex-start' },
});
