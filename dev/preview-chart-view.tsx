import { forwardRef } from 'react';

import type { ChartView } from '@/platform/chart-view';

async function createPreviewChartView(): Promise<ChartView> {
  // Only the package root resolves to the library's browser implementation.
  const { SvgChart, SVGRenderer } = await import('@wuba/react-native-echarts');
  // A browser mirrors SVG text anchors in a right-to-left page, and a phone does not.
  const LeftToRightChart = forwardRef(function LeftToRightChart(props, ref) {
    return (
      <div dir="ltr">
        <SvgChart {...props} ref={ref} />
      </div>
    );
  });
  return { SvgChart: LeftToRightChart, SVGRenderer };
}

let chartView: Promise<ChartView> | undefined;

export function loadPreviewChartView(): Promise<ChartView> {
  chartView ??= createPreviewChartView();
  return chartView;
}
