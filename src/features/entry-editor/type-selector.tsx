import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRecordTypes } from '@/features/shared/app-state';
import { Button } from '@/ui/button';
import { layout } from '@/ui/layout';
import { FieldError } from '@/ui/text-field';
import { SPACING } from '@/ui/tokens';
import { TypeChip } from '@/ui/type-chip';

interface TypeSelectorProps {
  typeId: string | null;
  /** Listed first so that it is visible, and listed even when archived. */
  initialTypeId: string | null;
  hasError: boolean;
  onChange: (typeId: string) => void;
}

export function TypeSelector({ typeId, initialTypeId, hasError, onChange }: TypeSelectorProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const recordTypes = useRecordTypes();
  const options = [
    ...recordTypes.filter(({ id }) => id === initialTypeId),
    ...recordTypes.filter(({ id, archivedAt }) => id !== initialTypeId && archivedAt === null),
  ];
  return (
    <View style={styles.field}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[layout.row, styles.chips]}
      >
        {options.map((recordType) => (
          <TypeChip
            key={recordType.id}
            recordType={recordType}
            isSelected={recordType.id === typeId}
            onPress={() => onChange(recordType.id)}
          />
        ))}
        {options.length === 0 && (
          <Button
            variant="secondary"
            icon="plus"
            label={t`Create a type`}
            onPress={() => navigation.navigate('TypeEditor', {})}
          />
        )}
      </ScrollView>
      <FieldError message={hasError ? t`Choose a type.` : null} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  scrollView: { marginHorizontal: -SPACING.lg },
  chips: { paddingHorizontal: SPACING.lg },
});
