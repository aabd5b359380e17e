import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RecordType } from '@/domain/record-types/record-type';
import { useRecordTypes } from '@/features/shared/app-state';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { OptionSheet } from '@/ui/option-sheet';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TypeIcon, TypeMarker } from '@/ui/type-marker';

interface TypePickerProps {
  label: string;
  recordType: RecordType;
  onSelect: (typeId: string) => void;
}

export function TypePicker({ label, recordType, onSelect }: TypePickerProps): ReactElement {
  const { surface } = useColors();
  const recordTypes = useRecordTypes();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}, ${recordType.name}`}
        onPress={() => setIsOpen(true)}
        style={[layout.row, styles.button, { backgroundColor: surface }]}
      >
        <TypeMarker marker={recordType} />
        <Text variant="label" style={styles.name}>
          {recordType.name}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={recordTypes.map((option) => ({
            value: option.id,
            label: option.name,
            leading: <TypeIcon marker={option} />,
          }))}
          value={recordType.id}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A long name widens its button, which then moves to a row of its own.
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '47%',
    minHeight: 48,
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    borderRadius: RADIUS.field,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});
