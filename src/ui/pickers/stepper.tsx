import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/button';
import { layout } from '@/ui/layout';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { MIN_TARGET_SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface StepperProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  /** The current index and its inclusive bounds. */
  index: number;
  minIndex: number;
  maxIndex: number;
  onChange: (index: number) => void;
  onPressLabel?: () => void;
}

export function Stepper({
  label,
  previousLabel,
  nextLabel,
  index,
  minIndex,
  maxIndex,
  onChange,
  onPressLabel,
}: StepperProps): ReactElement {
  const text = (
    <Text variant="subheading" maxFontSizeMultiplier={COMPACT_FONT_SCALE} aria-live="polite">
      {label}
    </Text>
  );
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={previousLabel}
        disabled={index <= minIndex}
        onPress={() => onChange(index - 1)}
      />
      {onPressLabel ? (
        <Touchable onPress={onPressLabel} style={[layout.center, styles.label]}>
          {text}
        </Touchable>
      ) : (
        text
      )}
      <IconButton
        icon="chevron-right"
        label={nextLabel}
        disabled={index >= maxIndex}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { minHeight: MIN_TARGET_SIZE },
});
