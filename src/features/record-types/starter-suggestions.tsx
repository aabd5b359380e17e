import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { type RecordTypeDraft, validateRecordTypeDraft } from '@/domain/record-types/record-type-draft';
import { useLocalization } from '@/i18n/localization-context';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { TypeChip } from '@/ui/type-chip';

import { listStarterTypes } from './starter-types';

interface StarterSuggestionsProps {
  existingNames: readonly string[];
  onSelect: (draft: RecordTypeDraft) => void;
}

export function StarterSuggestions({
  existingNames,
  onSelect,
}: StarterSuggestionsProps): ReactElement | null {
  const { t } = useLingui();
  const { i18n, preferences } = useLocalization();
  const starters = listStarterTypes(i18n, preferences.regionCode).filter(
    (starter) => !validateRecordTypeDraft(starter, existingNames),
  );
  if (starters.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={[layout.row, styles.chips]}
    >
      <Text variant="caption" tone="secondaryText">
        {t({ message: 'Ideas', comment: 'Label before suggested types' })}
      </Text>
      {starters.map((starter) => (
        <TypeChip key={starter.name} recordType={starter} onPress={() => onSelect(starter)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { paddingHorizontal: SPACING.lg },
});
