import { buildBarChartOption } from '@/domain/charts/bar-chart';
import { buildTrendChartOption } from '@/domain/charts/trend-chart';

import { renderChartSvg } from './render-chart-svg';

const SIZE = { width: 320, height: 180 };
const THEME = {
  textColor: '#1A1B1F',
  labelColor: '#666870',
  gridLineColor: '#E7E5E0',
  surfaceColor: '#FFFFFF',
  fontSize: 11,
  isRtl: false,
  formatNumber: String,
};

function renderTrend(values) {
  const points = values.map((average, index) => {
    const date = `2027-01-1${index}`;
    return { startDate: date, endDate: date, average, entryCount: 1 };
  });
  const entryRange = { startDate: points[0].startDate, endDate: points.at(-1).endDate };
  const data = {
    trend: { resolution: 'day', entryRange, points },
    color: '#3E7BFA',
    today: '2027-01-21',
    selectedIndex: null,
    formatTick: (date) => date,
  };
  return renderChartSvg(buildTrendChartOption(data, THEME), SIZE);
}

function listTexts(svg) {
  return [...svg.matchAll(/>([^<]+)<\/text>/g)].map(([, text]) => text);
}

const EDGE_CASES = [
  [[65]],
  [[0]],
  [[5, 5, 5]],
  [[-3, -8]],
  [[-1e6, 1e6]],
  [[1e6, 1e6]],
  [[0.001, 0.002]],
  [[999999.999, 1e6]],
];

it.each(EDGE_CASES)('draws the trend of %j without NaN', (values) => {
  expect(renderTrend(values)).not.toMatch(/NaN|Infinity|undefined/);
});

it.each(EDGE_CASES)('encloses the trend of %j in a labelled value axis', (values) => {
  const ticks = listTexts(renderTrend(values)).map(Number).filter(Number.isFinite);

  expect(ticks.length).toBeGreaterThanOrEqual(2);
  expect(Math.min(...ticks)).toBeLessThanOrEqual(Math.min(...values));
  expect(Math.max(...ticks)).toBeGreaterThanOrEqual(Math.max(...values));
});

it('labels the date axis of a trend', () => {
  expect(listTexts(renderTrend([65]))).toEqual(
    expect.arrayContaining(['2027-01-01', '2027-01-08', '2027-01-15']),
  );
});

it('writes each count above its bar', () => {
  const data = { labels: ['Mon', 'Tue'], counts: [3, 0], color: '#24A062', emphasizedIndex: null };

  expect(listTexts(renderChartSvg(buildBarChartOption(data, THEME), SIZE))).toEqual(['Mon', 'Tue', '3', '0']);
});
