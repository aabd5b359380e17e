import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReminderState } from '@/domain/reminders/reminder';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

import { STATE_ICONS, STATE_LABELS } from './reminder-labels';

export function ReminderStateLabel({ state }: { state: ReminderState }): ReactElement {
  const { i18n } = useLingui();
  const colors = useColors();
  const tone = state === 'failed' ? 'danger' : 'secondaryText';
  return (
    <View style={[layout.row, layout.shrink, styles.label]}>
      <Icon name={STATE_ICONS[state]} size={16} color={colors[tone]} />
      <Text variant="label" tone={tone} style={layout.shrink}>
        {i18n._(STATE_LABELS[state])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ label: { gap: SPACING.xs } });
