import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useIsRightToLeft } from '@/i18n/localization-context';

import { useColors } from './theme';
import { FONT_SIZE } from './tokens';

/** The limit for text in a bar or header whose size is fixed. Other text scales without a limit. */
export const COMPACT_FONT_SCALE = 1.3;

const variants = StyleSheet.create({
  title: { fontSize: FONT_SIZE.title, fontWeight: '700' },
  heading: { fontSize: FONT_SIZE.heading, fontWeight: '700' },
  subheading: { fontSize: FONT_SIZE.body, fontWeight: '600' },
  body: { fontSize: FONT_SIZE.body },
  label: { fontSize: FONT_SIZE.label, fontWeight: '600' },
  detail: { fontSize: FONT_SIZE.label },
  caption: { fontSize: FONT_SIZE.caption },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  tone?: 'text' | 'secondaryText' | 'danger' | 'surface';
}

export function Text({ variant = 'body', tone = 'text', style, ...props }: TextProps): ReactElement {
  const colors = useColors();
  const writingDirection = useIsRightToLeft() ? 'rtl' : 'ltr';
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' || variant === 'heading' ? COMPACT_FONT_SCALE : undefined}
      {...props}
      style={[variants[variant], { color: colors[tone], writingDirection }, style]}
    />
  );
}
