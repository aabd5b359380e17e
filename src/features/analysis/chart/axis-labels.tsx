// Words are native text beside the chart. react-native-svg draws text glyph by glyph on a phone, which breaks
// scripts that join or reorder letters, such as Arabic and Devanagari.
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';

import { useIsRightToLeft } from '@/i18n/localization-context';
import { layout } from '@/ui/layout';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { CHART_FONT_SIZE } from './use-chart-theme';

const LABEL_ROW_HEIGHT = 22;
const MAX_LABEL_WIDTH = 96;

export interface AxisLabel {
  /** A band index or a value, on the chart's horizontal axis. */
  position: number;
  text: string;
}

export function toBandLabels(texts: readonly string[]): AxisLabel[] {
  return texts.map((text, position) => ({ position, text }));
}

export function ChartText({
  children,
  style,
}: {
  children: string;
  style?: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <Text
      tone="secondaryText"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[styles.text, style]}
    >
      {children}
    </Text>
  );
}

/** Position `p` is `origin + p * unitWidth` pixels from the chart's left edge. */
export interface HorizontalScale {
  origin: number;
  unitWidth: number;
}

interface ColumnLabelsProps {
  labels: readonly AxisLabel[];
  /** Null until the chart is drawn. */
  scale: HorizontalScale | null;
  chartWidth: number;
}

export function ColumnLabels({ labels, scale, chartWidth }: ColumnLabelsProps): ReactElement {
  const isRtl = useIsRightToLeft();
  const centers = scale ? labels.map(({ position }) => scale.origin + position * scale.unitWidth) : [];
  const gaps = centers.slice(1).map((center, index) => Math.abs(center - (centers[index] ?? center)));
  const width = Math.min(MAX_LABEL_WIDTH, ...gaps);
  return (
    <View aria-hidden style={styles.columnLabels}>
      {centers.map((center, index) => (
        <View
          key={index}
          style={[styles.columnLabel, { width, start: (isRtl ? chartWidth - center : center) - width / 2 }]}
        >
          <ChartText style={layout.centerText}>{labels[index]?.text ?? ''}</ChartText>
        </View>
      ))}
    </View>
  );
}

/** One label per row of a grid chart that has its column labels on top. */
export function RowLabels({ labels }: { labels: readonly string[] }): ReactElement {
  return (
    <View aria-hidden style={styles.rowLabels}>
      {labels.map((label, index) => (
        <View key={index} style={styles.rowLabel}>
          <ChartText>{label}</ChartText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps stacked marks, such as Thai vowels, from being clipped.
  text: { fontSize: CHART_FONT_SIZE, paddingVertical: 2, marginVertical: -2 },
  columnLabels: { height: LABEL_ROW_HEIGHT },
  columnLabel: { position: 'absolute', height: LABEL_ROW_HEIGHT, justifyContent: 'center' },
  rowLabels: { maxWidth: '30%', paddingTop: LABEL_ROW_HEIGHT, paddingEnd: SPACING.xs },
  rowLabel: { flex: 1, justifyContent: 'center' },
});
