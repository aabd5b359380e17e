import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from './button';
import { Icon } from './icon';
import { layout } from './layout';
import { COMPACT_FONT_SCALE } from './text';
import { useColors } from './theme';
import { FONT_SIZE, RADIUS, SPACING } from './tokens';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** Unlike Paper's Searchbar, it gives screen readers no inactive search and clear buttons. */
export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View style={[layout.row, styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}>
      <Icon name="magnify" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={[styles.input, { color: colors.text }]}
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          label={t`Clear`}
          color={colors.secondaryText}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderWidth: 1, borderRadius: RADIUS.round, paddingStart: SPACING.md, paddingEnd: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontSize: FONT_SIZE.body,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
