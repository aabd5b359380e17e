import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

import { type PatternWithTypes, usePatternText } from './use-pattern-text';

interface GroupFigureProps extends PatternWithTypes {
  group: 'exposed' | 'unexposed';
}

/** One side of a pattern's comparison: its days, their rate or average, and a bar that starts at zero. */
export function GroupFigure({ group, ...patternWithTypes }: GroupFigureProps): ReactElement {
  const { secondaryText } = useColors();
  const { pattern, targetType } = patternWithTypes;
  const { label, dayCount, mean } = usePatternText(patternWithTypes)[group];
  const means = [pattern.exposed.mean, pattern.unexposed.mean];
  const fullScale = pattern.targetMeasure === 'occurrence' ? 1 : Math.max(...means);
  return (
    <View accessible style={styles.figure}>
      <View style={[layout.row, styles.texts]}>
        <Text variant="caption" tone="secondaryText" style={layout.fill}>{`${label} · ${dayCount}`}</Text>
        <Text variant="subheading" style={styles.mean}>
          {mean}
        </Text>
      </View>
      {Math.min(...means) >= 0 && (
        <Meter
          ratio={pattern[group].mean / fullScale}
          color={group === 'exposed' ? targetType.color : secondaryText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.sm - 2 },
  texts: { alignItems: 'flex-end' },
  mean: { maxWidth: '50%' },
});
