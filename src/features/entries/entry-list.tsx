import type { ReactElement, ReactNode } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import type { Entry } from '@/domain/entries/entry';
import { useToday } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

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
  const { surface } = useColors();

  const renderItem = ({ item: entry, index }: { item: Entry; index: number }): ReactElement => {
    const isFirstOfDate = entries[index - 1]?.startDate !== entry.startDate;
    const isLastOfDate = entries[index + 1]?.startDate !== entry.startDate;
    return (
      <View>
        {isFirstOfDate && (
          <Text variant="label" tone="secondaryText" role="heading" style={styles.date}>
            {format.nearbyDate(entry.startDate, today)}
          </Text>
        )}
        <View
          style={[
            styles.item,
            { backgroundColor: surface },
            isFirstOfDate && styles.firstItem,
            isLastOfDate && styles.lastItem,
          ]}
        >
          <EntryRow entry={entry} memo={renderMemo?.(entry)} trailing={renderTrailing?.(entry)} />
        </View>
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

const styles = StyleSheet.create({
  date: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  item: { paddingHorizontal: SPACING.lg },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, paddingTop: SPACING.xs },
  lastItem: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    paddingBottom: SPACING.xs,
  },
});
