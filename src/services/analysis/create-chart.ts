// Importing this module evaluates echarts, so only lazily loaded modules may import it.
// Each of these registers one part. The `echarts/charts` and `echarts/components` indexes would bundle every part.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/heatmap';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/grid';
import 'echarts/lib/component/visualMapPiecewise';

import { type ECharts, type EChartsInitOpts, init, use as registerModules } from 'echarts/core';

export type ChartRenderer = Exclude<Parameters<typeof registerModules>[0], unknown[] | { install: unknown }>;

/** `element` is null for a chart that renders to a string. The caller disposes of the chart. */
export function createChart(
  element: HTMLElement | null,
  renderer: ChartRenderer,
  options: EChartsInitOpts,
): ECharts {
  // The chart view's renderer and echarts' own both register the painter named "svg", and the last one wins.
  // echarts skips an installer that it has already run, so a new function is needed to register `renderer` again.
  registerModules((registers) => renderer(registers));
  return init(element, null, { ...options, renderer: 'svg' });
}
