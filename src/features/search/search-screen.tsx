import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EntryList } from '@/features/entries/entry-list';
import { useActiveRecordTypes } from '@/features/shared/app-state';
import { LoadError } from '@/features/shared/query-view';
import type { RootScreenProps } from '@/features/shared/routes';
import { IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { ScreenFrame } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { TypeChip } from '@/ui/type-chip';

import { MemoExcerpt } from './memo-excerpt';
import { type SearchResults, useSearch } from './use-search';

const MAX_SUGGESTION_COUNT = 8;

function SearchIntroduction({ onSelect }: { onSelect: (typeName: string) => void }): ReactElement {
  const { t } = useLingui();
  const suggestedTypes = useActiveRecordTypes().slice(0, MAX_SUGGESTION_COUNT);
  return (
    <EmptyState title={t`Find an entry by its memo or type`}>
      <View style={[layout.wrap, styles.suggestions]}>
        {suggestedTypes.map((recordType) => (
          <TypeChip key={recordType.id} recordType={recordType} onPress={() => onSelect(recordType.name)} />
        ))}
      </View>
    </EmptyState>
  );
}

function ResultList({
  results,
  onEndReached,
}: {
  results: SearchResults;
  onEndReached: () => void;
}): ReactElement {
  const { t } = useLingui();
  const { terms, entries, matchCount: entryCount } = results;
  return (
    <EntryList
      entries={entries}
      renderMemo={({ memo }) => memo && <MemoExcerpt memo={memo} terms={terms} />}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <Text variant="subheading" aria-live="polite" style={styles.count}>
          {t`${plural(entryCount, { one: '# entry', other: '# entries' })}`}
        </Text>
      }
    />
  );
}

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactElement {
  const { t } = useLingui();
  const [queryText, setQueryText] = useState('');
  const { data: results, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useSearch(queryText);

  const loadNextPage = (): void => {
    if (hasNextPage && !isFetching) void fetchNextPage();
  };
  const renderMessage = (): ReactElement => {
    if (isError) return <LoadError onRetry={() => void refetch()} />;
    if (!results?.terms.length) return <SearchIntroduction onSelect={setQueryText} />;
    return <EmptyState title={t`No entries found`} description={t`Try fewer or shorter words.`} />;
  };

  return (
    <ScreenFrame>
      <View style={[layout.row, styles.header]}>
        <IconButton icon="arrow-left" label={t`Back`} onPress={() => navigation.goBack()} />
        <View style={layout.fill}>
          <SearchField autoFocus label={t`Search entries`} value={queryText} onChangeText={setQueryText} />
        </View>
      </View>
      {results?.matchCount && !isError ? (
        // The key scrolls new results to their top.
        <ResultList key={results.terms.join(' ')} results={results} onEndReached={loadNextPage} />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={layout.screenContent}
        >
          {renderMessage()}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.xs, paddingStart: SPACING.xs + 2, paddingEnd: SPACING.lg },
  suggestions: { justifyContent: 'center', maxWidth: '100%' },
  count: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
