import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import type { PhotoEntry } from '@/domain/photo-timeline/photo-entry';
import { layout } from '@/ui/layout';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

import { tileStyles } from './photo-tile';

const COLUMN_COUNT = 3;

interface PhotoGridProps extends Pick<
  FlatListProps<PhotoEntry>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  entries: readonly PhotoEntry[];
  renderTile: (entry: PhotoEntry) => ReactElement;
}

export function PhotoGrid({ entries, renderTile, ...listProps }: PhotoGridProps): ReactElement {
  return (
    <FlatList
      {...listProps}
      data={entries}
      numColumns={COLUMN_COUNT}
      // Each mounted row holds decoded photos, so fewer rows than by default stay mounted.
      windowSize={5}
      renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
      columnWrapperStyle={styles.row}
      contentContainerStyle={[layout.screenContent, styles.content]}
    />
  );
}

export function PhotoGridPlaceholder(): ReactElement {
  const { outline } = useColors();
  return (
    <View aria-hidden style={layout.screenContent}>
      <View style={[styles.row, styles.placeholderRow]}>
        {Array.from({ length: COLUMN_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            <View style={[tileStyles.photo, { backgroundColor: outline }]} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  row: { marginHorizontal: -SPACING.xs },
  placeholderRow: { flexDirection: 'row' },
  cell: { width: `${100 / COLUMN_COUNT}%`, paddingHorizontal: SPACING.xs },
});
