import { msg } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { MAX_ABSOLUTE_VALUE } from '@/domain/entries/entry';
import type { ValueErrorReason } from '@/domain/entries/parse-entry-value';
import type { Localization } from '@/i18n/localization';
import { useLocalization } from '@/i18n/localization-context';

import { IconButton } from './button';
import { TextField, type TextFieldProps } from './text-field';

function describeValueError(
  { i18n, format, preferences }: Localization,
  reason: ValueErrorReason,
  text: string,
): string {
  switch (reason) {
    case 'empty':
      return i18n._(msg`Enter a value.`);
    case 'not-a-number':
      return i18n._(msg`Enter a number only, without a unit or other text.`);
    case 'exponent':
      return i18n._(msg`Write the number out in full.`);
    case 'too-many-decimals':
      return i18n._(msg`Use at most 3 decimals.`);
    case 'out-of-range': {
      const minimum = format.number(-MAX_ABSOLUTE_VALUE);
      const maximum = format.number(MAX_ABSOLUTE_VALUE);
      return i18n._(msg`Enter a value from ${minimum} to ${maximum}.`);
    }
    case 'ambiguous-separator': {
      const wholeNumber = text.trim().replace(/[.,，．]/, '');
      const decimalNumber = text.trim().replace(/[.,，．]/, preferences.decimalSeparator);
      return i18n._(msg`Do you mean ${wholeNumber} or ${decimalNumber}? Type it that way.`);
    }
  }
}

interface ValueFieldProps extends Omit<TextFieldProps, 'error' | 'value' | 'onChangeText' | 'action'> {
  value: string;
  onChangeText: (text: string) => void;
  errorReason: ValueErrorReason | null;
}

/** A decimal keypad for `parseEntryValue`. The iOS keypad has no minus key, so a button changes the sign. */
export function ValueField({ errorReason, ...props }: ValueFieldProps): ReactElement {
  const localization = useLocalization();
  const { value, onChangeText } = props;
  const toggleSign = (): void => onChangeText(/^[-−]/.test(value) ? value.slice(1) : `-${value}`);
  return (
    <TextField
      {...props}
      keyboardType="decimal-pad"
      error={errorReason && describeValueError(localization, errorReason, value)}
      action={
        <IconButton
          icon="plus-minus-variant"
          label={localization.i18n._(msg`Change sign`)}
          onPress={toggleSign}
        />
      }
    />
  );
}
