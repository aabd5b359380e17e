import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Entry, isPeriod } from '@/domain/entries/entry';
import { PhotoThumbnail } from '@/features/photos/photo-thumbnail';
import { useRecordType } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';
import { layout } from '@/ui/layout';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { TypeIcon } from '@/ui/type-marker';

interface EntryRowProps {
  entry: Entry;
  /** Replaces the memo's text, such as with a search excerpt. */
  memo?: ReactNode;
  /** A separate control at the end of the row. */
  trailing?: ReactNode;
}

/** Opens the entry in the editor. */
export function EntryRow({ entry, memo = entry.memo, trailing }: EntryRowProps): ReactElement | null {
  const { t } = useLingui();
  const format = useFormat();
  const navigation = useNavigation();
  const recordType = useRecordType(entry.typeId);
  if (!recordType) return null;

  const schedule = [
    isPeriod(entry) && format.dateRange(entry, 'monthDay'),
    entry.time && format.time(entry.time),
  ]
    .filter(Boolean)
    .join(' · ');
  const quantity = entry.value !== null && format.quantity(entry.value, recordType.unit);
  return (
    <View style={layout.row}>
      <Touchable
        aria-label={[recordType.name, quantity, schedule, entry.memo, entry.photoPath && t`Photo`]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
        style={[entryRowStyles.row, layout.fill]}
      >
        <TypeIcon marker={recordType} />
        <View style={layout.fill}>
          <Text variant="subheading" numberOfLines={2}>
            {recordType.name}
          </Text>
          {schedule || memo ? (
            <Text variant="detail" tone="secondaryText" numberOfLines={2}>
              {schedule && memo ? `${schedule} · ` : schedule}
              {memo}
            </Text>
          ) : null}
        </View>
        {entry.value !== null && (
          <Text variant="heading" style={styles.value}>
            {format.number(entry.value)}
            {recordType.unit ? (
              <Text
                variant="detail"
                tone="secondaryText"
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.unit}
              >{` ${recordType.unit}`}</Text>
            ) : null}
          </Text>
        )}
        {entry.photoPath && <PhotoThumbnail photoPath={entry.photoPath} size={44} />}
      </Touchable>
      {trailing}
    </View>
  );
}

export const entryRowStyles = StyleSheet.create({
  row: {
    minHeight: 58,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
});

const styles = StyleSheet.create({ value: { maxWidth: '45%' }, unit: { fontWeight: '400' } });
