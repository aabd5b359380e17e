import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/button';
import { layout } from '@/ui/layout';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const TIMEOUT_MILLISECONDS = 8000;

interface UndoBarProps {
  typeName: string;
  onEdit: () => void;
  onUndo: () => void;
  onTimeout: () => void;
}

export function UndoBar({ typeName, onEdit, onUndo, onTimeout }: UndoBarProps): ReactElement {
  const { t } = useLingui();
  const { text, surface } = useColors();
  const message = t`${typeName} logged`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onTimeout, TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [message, onTimeout]);

  return (
    <View style={[styles.bar, { backgroundColor: text }]}>
      <Text
        variant="detail"
        tone="surface"
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={layout.fill}
      >
        {message}
      </Text>
      <IconButton icon="pencil-outline" color={surface} label={t`Edit entry`} onPress={onEdit} />
      <Touchable onPress={onUndo} style={[layout.center, styles.undo]}>
        <Text variant="label" tone="surface" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>{t`Undo`}</Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingStart: SPACING.lg, borderRadius: RADIUS.field },
  undo: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.lg },
});
