import type { ChartView } from '@/platform/chart-view';

export async function loadPreviewChartView(): Promise<ChartView> {
  // Only the package root resolves to the library's browser implementation.
  const { SvgChart, SVGRenderer } = await import('@wuba/react-native-echarts');
  return { SvgChart, SVGRenderer };
}
