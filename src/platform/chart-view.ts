import type { SvgChart, SVGRenderer } from '@wuba/react-native-echarts';

/** The component that echarts draws into, and the echarts renderer that belongs to it. */
export interface ChartView {
  SvgChart: typeof SvgChart;
  SVGRenderer: typeof SVGRenderer;
}

/** A loader, so that launch evaluates no chart code. */
export type ChartViewLoader = () => Promise<ChartView>;
