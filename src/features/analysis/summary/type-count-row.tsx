import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TypeCount } from '@/domain/analysis/month-summary';
import { useAnalysisText } from '@/features/analysis/use-analysis-text';
import { useFormat } from '@/i18n/localization-context';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TypeIcon } from '@/ui/type-marker';

interface TypeCountRowProps extends TypeCount {
  /** The count that fills the bar. */
  maxEntryCount: number;
  onPress: () => void;
}

export function TypeCountRow({
  recordType,
  entryCount,
  maxEntryCount,
  onPress,
}: TypeCountRowProps): ReactElement {
  const { describeCount } = useAnalysisText();
  const format = useFormat();
  return (
    <Touchable aria-label={describeCount(recordType.name, entryCount)} onPress={onPress} style={styles.row}>
      <TypeIcon marker={recordType} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="label" style={layout.shrink}>
            {recordType.name}
          </Text>
          <Text variant="label" tone={entryCount > 0 ? 'text' : 'secondaryText'}>
            {format.number(entryCount)}
          </Text>
        </View>
        {entryCount > 0 && <Meter ratio={entryCount / maxEntryCount} color={recordType.color} />}
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm - 1 },
  content: { flex: 1, gap: SPACING.sm - 2 },
  texts: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: SPACING.sm },
});
