import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';

import type { Entry } from '@/domain/entries/entry';
import { useToday } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';
import { CardListItem, CardListTitle } from '@/ui/card-list';
import { layout } from '@/ui/layout';

import { EntryRow } from './entry-row';

interface EntryListProps extends Pick<
  FlatListProps<Entry>,
  'onEndReached' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** Sorted by start date. */
  entries: readonly Entry[];
  renderMemo?: (entry: Entry) => ReactNode;
  renderTrailing?: (entry: Entry) => ReactNode;
}

/** A virtualized list with one card per date. */
export function EntryList({
  entries,
  renderMemo,
  renderTrailing,
  ...listProps
}: EntryListProps): ReactElement {
  const format = useFormat();
  const today = useToday();

  const renderItem = ({ item: entry, index }: { item: Entry; index: number }): ReactElement => {
    const isFirstOfDate = entries[index - 1]?.startDate !== entry.startDate;
    const isLastOfDate = entries[index + 1]?.startDate !== entry.startDate;
    return (
      <View>
        {isFirstOfDate && <CardListTitle>{format.nearbyDate(entry.startDate, today)}</CardListTitle>}
        <CardListItem isFirst={isFirstOfDate} isLast={isLastOfDate}>
          <EntryRow entry={entry} memo={renderMemo?.(entry)} trailing={renderTrailing?.(entry)} />
        </CardListItem>
      </View>
    );
  };

  return (
    <FlatList
      {...listProps}
      data={entries}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={layout.screenContent}
    />
  );
}
