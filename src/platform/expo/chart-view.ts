import type { ChartView } from '@/platform/chart-view';

export async function loadNativeChartView(): Promise<ChartView> {
  // The package root also imports Skia, which the app does not install.
  const { default: SvgChart, SVGRenderer } = await import('@wuba/react-native-echarts/svgChart');
  return { SvgChart, SVGRenderer };
}
