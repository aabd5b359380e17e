import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { COMPACT_FONT_SCALE, Text } from './text';
import { useColors } from './theme';
import { MIN_TARGET_SIZE, mixColors, RADIUS, SPACING, TINT } from './tokens';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Names the group for screen readers. */
  label?: string;
  disabled?: boolean;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
  label,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const { outline, surface, text, isDark } = useColors();
  // The thumb is lighter than its track in both themes.
  const thumbColor = isDark ? mixColors(text, outline, TINT.chip) : surface;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: outline }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled && !isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: thumbColor }]}>
              <Text
                variant={isSelected ? 'label' : 'detail'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={layout.centerText}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.field },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADIUS.cell },
});
