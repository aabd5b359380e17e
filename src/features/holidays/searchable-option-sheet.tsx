import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { createSearchKey } from '@/domain/text/search-key';
import { EmptyState } from '@/ui/empty-state';
import { ToggleRow } from '@/ui/list-row';
import { ModalSheet } from '@/ui/modal-sheet';
import { SearchField } from '@/ui/search-field';
import { SPACING } from '@/ui/tokens';

export interface SearchableOption {
  code: string | null;
  name: string;
  /** Matches a search too. */
  englishName?: string;
}

interface SearchableOptionSheetProps {
  title: string;
  options: readonly SearchableOption[];
  selectedCode: string | null;
  onSelect: (code: string | null) => void;
  onDismiss: () => void;
}

export function SearchableOptionSheet({
  title,
  options,
  selectedCode,
  onSelect,
  onDismiss,
}: SearchableOptionSheetProps): ReactElement {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  // The selected option comes first, where it is visible without scrolling.
  const indexedOptions = useMemo(
    () =>
      [
        ...options.filter(({ code }) => code === selectedCode),
        ...options.filter(({ code }) => code !== selectedCode),
      ].map((option) => ({
        ...option,
        searchKey: createSearchKey([option.name, option.englishName, option.code].join(' ')),
      })),
    [options, selectedCode],
  );
  const queryKey = createSearchKey(query.trim());
  return (
    <ModalSheet title={title} height="full" onDismiss={onDismiss}>
      <View style={styles.padded}>
        <SearchField label={t`Search`} value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={indexedOptions.filter(({ searchKey }) => searchKey.includes(queryKey))}
        keyExtractor={({ code }) => code ?? ''}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.padded}
        ListEmptyComponent={<EmptyState title={t`No matches`} />}
        renderItem={({ item }) => (
          <ToggleRow
            control="radio"
            title={item.name}
            isChecked={item.code === selectedCode}
            onChange={() => onSelect(item.code)}
          />
        )}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs } });
