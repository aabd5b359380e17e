import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ChartTheme } from '@/domain/charts/chart-option';
import { useFormat, useIsRightToLeft } from '@/i18n/localization-context';
import { COMPACT_FONT_SCALE } from '@/ui/text';
import { useColors } from '@/ui/theme';

export const CHART_FONT_SIZE = 11;

export function useChartTheme(): ChartTheme {
  const colors = useColors();
  const format = useFormat();
  const isRtl = useIsRightToLeft();
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => ({
      textColor: colors.text,
      labelColor: colors.secondaryText,
      gridLineColor: colors.outline,
      surfaceColor: colors.surface,
      fontSize: Math.round(CHART_FONT_SIZE * Math.min(fontScale, COMPACT_FONT_SCALE)),
      isRtl,
      formatNumber: (value) => format.number(value),
    }),
    [colors, format, isRtl, fontScale],
  );
}
