import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/ui/card';
import { layout } from '@/ui/layout';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { FONT_SIZE, SPACING } from '@/ui/tokens';

export interface FigureValue {
  /** The whole phrase, such as "3 days". */
  text: string;
  /** The part of `text` in large type, such as "3". When a translation lacks it, all of `text` is large. */
  emphasis: string;
}

interface FigureProps {
  label: string;
  /** Null when there are too few entries for the figure. */
  value: FigureValue | null;
  notes?: readonly string[];
  isLarge?: boolean;
}

export function Figure({ label, value, notes = [], isLarge }: FigureProps): ReactElement {
  const hasLargeFont = useWindowDimensions().fontScale > COMPACT_FONT_SCALE;
  const text = value?.text ?? '–';
  const emphasis = value && text.includes(value.emphasis) ? value.emphasis : text;
  const emphasisIndex = text.indexOf(emphasis);
  return (
    <View
      accessible
      aria-label={[label, text, ...notes].join(', ')}
      style={[styles.figure, hasLargeFont && styles.wideFigure]}
    >
      <Text variant="caption" tone="secondaryText">
        {label}
      </Text>
      <Text variant={isLarge ? 'body' : 'caption'} tone="secondaryText">
        {text.slice(0, emphasisIndex)}
        <Text
          tone={value ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={isLarge ? COMPACT_FONT_SCALE : undefined}
          style={[styles.emphasis, isLarge && styles.largeEmphasis]}
        >
          {emphasis}
        </Text>
        {text.slice(emphasisIndex + emphasis.length)}
      </Text>
      {notes.map((note) => (
        <Text key={note} variant="caption" tone="secondaryText">
          {note}
        </Text>
      ))}
    </View>
  );
}

/** Three figures to a row, or fewer when they are wider than a third. */
export function FigureCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      <View style={[layout.wrap, styles.figures]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', columnGap: 0, rowGap: SPACING.lg },
  figure: { minWidth: '33.3%', flexShrink: 1, paddingEnd: SPACING.sm + 2, gap: 2 },
  wideFigure: { minWidth: '50%' },
  emphasis: { fontSize: FONT_SIZE.heading, fontWeight: '700' },
  largeEmphasis: { fontSize: 36 },
});
