import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ToggleRow } from './list-row';
import { ModalSheet, SheetBody } from './modal-sheet';
import type { Option } from './segmented-control';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly (Option<Value> & { leading?: ReactNode })[];
  value: Value;
  onSelect: (value: Value) => void;
  /** Also called after `onSelect`. */
  onDismiss: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onDismiss,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <ModalSheet title={title} onDismiss={onDismiss}>
      <SheetBody>
        <View role="radiogroup">
          {options.map((option) => (
            <ToggleRow
              key={option.label}
              control="radio"
              title={option.label}
              leading={option.leading}
              isChecked={option.value === value}
              onChange={() => {
                onSelect(option.value);
                onDismiss();
              }}
            />
          ))}
        </View>
      </SheetBody>
    </ModalSheet>
  );
}
