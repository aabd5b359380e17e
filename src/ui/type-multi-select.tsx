import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RecordType } from '@/domain/record-types/record-type';

import { Button } from './button';
import { layout } from './layout';
import { Text } from './text';
import { TypeChip } from './type-chip';

interface TypeMultiSelectProps {
  recordTypes: readonly RecordType[];
  selectedIds: readonly string[];
  onChange: (selectedIds: string[]) => void;
}

/** A "Types" heading with "Select all" or "Deselect all", above one chip per type. */
export function TypeMultiSelect({ recordTypes, selectedIds, onChange }: TypeMultiSelectProps): ReactElement {
  const { t } = useLingui();
  const allIds = recordTypes.map(({ id }) => id);
  const isEverySelected = allIds.every((id) => selectedIds.includes(id));
  const toggleType = (typeId: string): void =>
    onChange(allIds.filter((id) => selectedIds.includes(id) !== (id === typeId)));
  return (
    <View>
      <View style={layout.row}>
        <Text variant="subheading" role="heading" style={layout.fill}>{t`Types`}</Text>
        <Button
          variant="text"
          size="compact"
          label={isEverySelected ? t`Deselect all` : t`Select all`}
          onPress={() => onChange(isEverySelected ? [] : allIds)}
        />
      </View>
      <View style={layout.wrap}>
        {recordTypes.map((recordType) => (
          <TypeChip
            key={recordType.id}
            recordType={recordType}
            isSelected={selectedIds.includes(recordType.id)}
            onPress={() => toggleType(recordType.id)}
          />
        ))}
      </View>
    </View>
  );
}
