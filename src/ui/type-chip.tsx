import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';

import type { Marker } from '@/domain/record-types/record-type';

import { Icon } from './icon';
import { layout } from './layout';
import { COMPACT_FONT_SCALE, Text } from './text';
import { useColors, useTint } from './theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './tokens';
import { TypeMarker } from './type-marker';

interface TypeChipProps {
  recordType: Marker & { name: string };
  onPress?: () => void;
  /** Fills the chip with the type's tint and adds a check mark. */
  isSelected?: boolean;
  /** Fills the chip without a check mark. */
  isFilled?: boolean;
  /** Follows the name, such as "×2". */
  detail?: string;
  accessibilityLabel?: string;
}

const LINE_HEIGHT = 22;
// Fits a card on the narrowest phone, and leaves the next chip of a scrolling row in view.
const MAX_WIDTH = 270;

export function TypeChip({
  recordType,
  onPress,
  isSelected,
  isFilled = isSelected,
  detail,
  accessibilityLabel,
}: TypeChipProps): ReactElement {
  const colors = useColors();
  const tint = useTint(recordType.color);
  return (
    <Chip
      mode="outlined"
      onPress={onPress}
      selected={isSelected}
      accessibilityLabel={accessibilityLabel ?? recordType.name}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      // A long name is cut in the middle, which keeps the detail visible.
      ellipsizeMode="middle"
      icon={() => (
        <View style={[layout.center, styles.marker]}>
          <TypeMarker marker={recordType} />
        </View>
      )}
      style={[
        styles.chip,
        isFilled
          ? { backgroundColor: tint, borderColor: tint }
          : { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
      textStyle={[styles.text, { color: colors.text }]}
    >
      {recordType.name}
      {detail ? <Text variant="caption" style={styles.detail}>{`  ${detail}`}</Text> : null}
      {isSelected ? (
        <>
          {' '}
          <Icon name="check" size={16} color={colors.text} />
        </>
      ) : null}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.round, maxWidth: MAX_WIDTH, paddingStart: 2 },
  // Paper pads the icon on its left only, and this balances it.
  marker: { minWidth: 18, marginRight: SPACING.sm },
  text: {
    fontSize: 15,
    fontWeight: '600',
    letterSpacing: 0,
    lineHeight: LINE_HEIGHT,
    marginVertical: (MIN_TARGET_SIZE - LINE_HEIGHT) / 2,
    flexShrink: 1,
    marginLeft: 0,
    marginRight: 0,
    paddingEnd: SPACING.md + 2,
  },
  detail: { fontWeight: '700' },
});
