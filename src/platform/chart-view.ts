import type { SVGChartProps, SVGRenderer } from '@wuba/react-native-echarts';
import type { ComponentType, RefAttributes } from 'react';

/** The component that echarts draws into, and the echarts renderer that belongs to it. */
export interface ChartView {
  /** Its ref is the element to pass to echarts' `init`. */
  SvgChart: ComponentType<SVGChartProps & RefAttributes<HTMLElement>>;
  SVGRenderer: typeof SVGRenderer;
}

/** A loader, so that launch evaluates no chart code. It resolves to the same component on every call. */
export type ChartViewLoader = () => Promise<ChartView>;
