import type { BarSeriesOption, HeatmapSeriesOption, LineSeriesOption } from 'echarts/charts';
import type { GridComponentOption, VisualMapComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';

export type ChartOption = ComposeOption<
  BarSeriesOption | HeatmapSeriesOption | LineSeriesOption | GridComponentOption | VisualMapComponentOption
>;

export interface ChartSize {
  width: number;
  height: number;
}

/** What every chart takes from the colour scheme and the locale. Colours are `#RRGGBB`. */
export interface ChartTheme {
  textColor: string;
  labelColor: string;
  gridLineColor: string;
  surfaceColor: string;
  fontSize: number;
  isRtl: boolean;
  formatNumber(value: number): string;
}

export interface AxisStyle {
  axisLine: { show: false };
  axisTick: { show: false };
  splitLine: { show: false };
  axisLabel: { color: string; fontSize: number };
}

/** An axis that shows only its labels. */
export function buildAxisStyle(theme: ChartTheme): AxisStyle {
  return {
    axisLine: { show: false },
    axisTick: { show: false },
    splitLine: { show: false },
    axisLabel: { color: theme.labelColor, fontSize: theme.fontSize },
  };
}

/** A hidden axis with `count` equal bands. */
export function buildIndexAxis(
  count: number,
  { inverse }: { inverse: boolean },
): { type: 'category'; show: false; inverse: boolean; data: number[] } {
  return { type: 'category', show: false, inverse, data: Array.from({ length: count }, (_, index) => index) };
}

/** A vertical axis at the start edge, with round ticks and faint grid lines. */
export function buildValueAxis(
  theme: ChartTheme,
  { minInterval, includesZero }: { minInterval: number; includesZero: boolean },
): ChartOption['yAxis'] {
  const style = buildAxisStyle(theme);
  return {
    ...style,
    type: 'value',
    position: theme.isRtl ? 'right' : 'left',
    scale: !includesZero,
    splitNumber: 3,
    minInterval,
    splitLine: { lineStyle: { color: theme.gridLineColor } },
    axisLabel: { ...style.axisLabel, formatter: (value: number) => theme.formatNumber(value) },
  };
}

/** Static, because each animation frame would redraw the SVG on the JavaScript thread. */
export function buildBaseOption(padding: { top: number; bottom: number; horizontal: number }): ChartOption {
  return {
    animation: false,
    grid: {
      top: padding.top,
      bottom: padding.bottom,
      left: padding.horizontal,
      right: padding.horizontal,
      // Shrinks the plot until the axis labels fit.
      outerBounds: { top: 0, bottom: 0, left: 0, right: 0 },
      outerBoundsContain: 'axisLabel',
    },
  };
}
