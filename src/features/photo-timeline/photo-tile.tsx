import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PhotoEntry } from '@/domain/photo-timeline/photo-entry';
import { StoredPhoto } from '@/features/photos/stored-photo';
import { useRecordType } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface PhotoTileProps {
  entry: PhotoEntry;
  /** When set, the tile is a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
}

export function PhotoTile({ entry, isSelected, onPress }: PhotoTileProps): ReactElement {
  const format = useFormat();
  const colors = useColors();
  const unit = useRecordType(entry.typeId)?.unit ?? null;
  const date = format.date(entry.startDate, 'medium');
  const detail =
    entry.value === null ? entry.time && format.time(entry.time) : format.quantity(entry.value, unit);
  const isSelectable = isSelected !== undefined;
  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={detail ? `${date}, ${detail}` : date}
      onPress={onPress}
    >
      <StoredPhoto isCompact photoPath={entry.photoPath} style={tileStyles.photo} />
      {isSelectable && (
        <View
          style={[
            styles.checkbox,
            layout.center,
            { backgroundColor: isSelected ? colors.text : colors.surface, borderColor: colors.text },
          ]}
        >
          {isSelected && <Icon name="check" size={18} color={colors.surface} />}
        </View>
      )}
      <Text variant="caption" style={styles.date}>
        {date}
      </Text>
      {detail !== null && (
        <Text variant="caption" tone="secondaryText">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

export const tileStyles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.field },
});

const styles = StyleSheet.create({
  checkbox: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: RADIUS.round,
  },
  date: { marginTop: SPACING.xs, fontWeight: '600' },
});
