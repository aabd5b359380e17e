import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { press, renderApp } from './render-app';

export const CHART_SIZE = { width: 312, height: 84 };

export async function openAnalysis(data, platform?) {
  const context = await renderApp(data, platform);
  await press('Analysis', 'tab');
  return context;
}

/** Opens the detail screen of the first of `data.recordTypes`. */
export async function openTypeDetail(data, platform?) {
  const context = await openAnalysis(data, platform);
  await press(new RegExp(`^${data.recordTypes[0].name}: `));
  return context;
}

/** The native SVG elements of one type in `chart`, such as RNSVGPath. */
export function listSvgElements(chart, type: string) {
  return chart.queryAll((element) => element.type === type);
}

export function listChartTexts(chart): string[] {
  return listSvgElements(chart, 'RNSVGTSpan').map(({ props }) => props.content);
}

/** Gives the chart with this text summary a size, as native layout does, and waits until it is drawn. */
export async function drawChart(summary: string | RegExp) {
  const chart = await screen.findByRole('img', { name: summary });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: CHART_SIZE } });
  await waitFor(() => expect(listSvgElements(chart, 'RNSVGPath')).not.toHaveLength(0), { timeout: 90_000 });
  return chart;
}

/** `x` and `y` are shares of the chart's width and height, from its top left corner. */
export async function tapChart(chart, x: number, y = 0.5) {
  const nativeEvent = { locationX: x * CHART_SIZE.width, locationY: y * CHART_SIZE.height };
  await fireEvent(chart, 'responderRelease', { nativeEvent });
}
