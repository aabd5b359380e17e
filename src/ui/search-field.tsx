import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { Icon } from './icon';
import { COMPACT_FONT_SCALE } from './text';
import { useColors } from './theme';
import { FONT_SIZE } from './tokens';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Searchbar
      {...props}
      aria-label={label}
      placeholder={label}
      autoCorrect={false}
      icon={() => <Icon name="magnify" />}
      searchAccessibilityLabel={t`Search`}
      clearAccessibilityLabel={t`Clear`}
      placeholderTextColor={colors.secondaryText}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      inputStyle={[styles.input, { color: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderWidth: 1 },
  input: { minHeight: 48, fontSize: FONT_SIZE.body },
});
