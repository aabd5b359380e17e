import { type ReactElement, useState } from 'react';

import type { IconName } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { OptionSheet } from '@/ui/option-sheet';
import type { Option } from '@/ui/segmented-control';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

/** A row that shows the chosen option and opens the list of options. */
export function OptionRow<Value>({ icon, ...sheet }: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheet.options.find(({ value }) => value === sheet.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={sheet.title}
        value={selectedOption?.label}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheet} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
