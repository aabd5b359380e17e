import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { layout } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { FONT_SIZE, RADIUS, SPACING } from './tokens';

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, 'label' | 'error' | 'mode'> {
  label: string;
  /** Shown under the field, in place of `hint`. */
  error?: string | null;
  hint?: string;
  /** A unit, shown after the field. */
  suffix?: string | null;
  /** A button at the end of the field's row. */
  action?: ReactElement;
}

export function FieldError({ message }: { message: string | null | undefined }): ReactElement | null {
  return message ? (
    <Text variant="caption" tone="danger" role="alert">
      {message}
    </Text>
  ) : null;
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  action,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Text variant="caption" tone="secondaryText" aria-hidden>
        {label}
      </Text>
      <View style={layout.row}>
        <View style={layout.fill}>
          <TextInput
            mode="outlined"
            aria-label={label}
            error={Boolean(error)}
            keyboardAppearance={colors.isDark ? 'dark' : 'light'}
            outlineStyle={styles.outline}
            {...props}
            style={[styles.input, { backgroundColor: colors.background }, style]}
          />
        </View>
        {suffix ? <Text tone="secondaryText">{suffix}</Text> : null}
        {action}
      </View>
      <FieldError message={error} />
      {!error && hint ? (
        <Text variant="caption" tone="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs + 2 },
  input: { fontSize: FONT_SIZE.body },
  outline: { borderRadius: RADIUS.field },
});
