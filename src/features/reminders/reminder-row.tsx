import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReminderListItem } from '@/domain/reminders/group-reminders';
import { entryRowStyles } from '@/features/entries/entry-row';
import { useToday } from '@/features/shared/app-state';
import { useLocalization } from '@/i18n/localization-context';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TypeIcon } from '@/ui/type-marker';

import { formatOccurrence, REPEAT_LABELS, STATE_LABELS } from './reminder-labels';
import { ReminderStateLabel } from './reminder-state-label';

/** Opens the reminder's entry in the editor. */
export function ReminderRow({ reminder, occurrence }: ReminderListItem): ReactElement {
  const { i18n, format } = useLocalization();
  const navigation = useNavigation();
  const today = useToday();
  const { typeName, repeat, state, memo } = reminder;
  const occurrenceText = formatOccurrence(occurrence, today, format);
  const schedule =
    repeat === 'none' ? occurrenceText : `${i18n._(REPEAT_LABELS[repeat])} · ${occurrenceText}`;
  return (
    <Touchable
      aria-label={[typeName, schedule, i18n._(STATE_LABELS[state]), memo].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('EntryEditor', { entryId: reminder.entryId })}
      style={[entryRowStyles.row, styles.row]}
    >
      <TypeIcon marker={reminder} />
      <View style={[layout.fill, styles.texts]}>
        <View style={[layout.wrap, styles.titleLine]}>
          <Text variant="subheading" numberOfLines={2} style={layout.shrink}>
            {typeName}
          </Text>
          {state !== 'scheduled' && <ReminderStateLabel state={state} />}
        </View>
        <Text variant="detail">{schedule}</Text>
        {memo !== '' && (
          <Text variant="detail" tone="secondaryText" numberOfLines={1}>
            {memo}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  texts: { gap: 2 },
  titleLine: { justifyContent: 'space-between', rowGap: 0 },
});
