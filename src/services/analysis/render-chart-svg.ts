import { SVGRenderer } from 'echarts/renderers';

import type { ChartOption, ChartSize } from '@/domain/charts/chart-option';

import { createChart } from './create-chart';

export function renderChartSvg(option: ChartOption, size: ChartSize): string {
  const chart = createChart(null, SVGRenderer, { ...size, ssr: true });
  try {
    chart.setOption(option);
    return chart.renderToSVGString();
  } finally {
    chart.dispose();
  }
}
