import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildBarChartOption } from '@/domain/charts/bar-chart';
import { renderChartSvg } from '@/services/analysis/render-chart-svg';
import {
  CHART_SIZE,
  drawChart,
  listChartTexts,
  listSvgElements,
  openTypeDetail,
  tapChart,
} from '@test/analysis-screens';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import { FakeDeviceLocale } from '@test/fakes/fake-device-locale';
import { press } from '@test/render-app';

const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });
// A Monday morning, and two entries on a Wednesday evening.
const data = {
  recordTypes: [weight],
  entries: [
    buildEntry(weight, '2027-01-04', { time: '07:00', value: 67 }),
    buildEntry(weight, '2027-01-20', { time: '18:00', value: 66 }),
    buildEntry(weight, '2027-01-20', { time: '19:00', value: 65 }),
  ],
};
const WEEKDAY_SUMMARY = /^Sunday: 0 entries, Monday: 1 entry, /;

describe('trend', () => {
  const SUMMARY = 'Trend for Jan 4, 2027 – Jan 20, 2027: values between 65 kg and 67 kg';

  it('draws a value axis around the daily averages', async () => {
    await openTypeDetail(data);

    expect(listChartTexts(await drawChart(SUMMARY))).toEqual(['65.5', '66', '66.5', '67']);
  });

  it('fades the area under the line', async () => {
    await openTypeDetail(data);

    const [{ props }] = listSvgElements(await drawChart(SUMMARY), 'RNSVGLinearGradient');

    const [, topArgb, , bottomArgb] = props.gradient;
    expect([topArgb >>> 24, bottomArgb >>> 24]).toEqual([71, 0]);
  });

  it('leaves a drag to the scroll view', async () => {
    await openTypeDetail(data);

    const chart = await drawChart(SUMMARY);

    expect(chart.parent.queryAll(({ props }) => props.onMoveShouldSetResponder)).toEqual([]);
  });

  it('shows the value of the point nearest to a tap', async () => {
    await openTypeDetail(data);

    await tapChart(await drawChart(SUMMARY), 0.3);

    expect(screen.getByLabelText('Jan 4, 2027, 67 kg')).toBeOnTheScreen();
  });

  it('says when the tapped point is an average', async () => {
    await openTypeDetail(data);

    await tapChart(await drawChart(SUMMARY), 0.9);

    expect(screen.getByText('Average of 2 entries')).toBeOnTheScreen();
  });
});

describe('day-of-week bars', () => {
  it('draws each count above its bar', async () => {
    await openTypeDetail(data);

    expect(listChartTexts(await drawChart(WEEKDAY_SUMMARY))).toEqual(['0', '1', '0', '2', '0', '0', '0']);
  });

  it('follows the week start', async () => {
    await openTypeDetail({ ...data, settings: { weekStart: 1 } });

    expect(listChartTexts(await drawChart(/^Monday: /))).toEqual(['1', '0', '2', '0', '0', '0', '0']);
  });

  it('writes the weekdays as native text', async () => {
    await openTypeDetail(data);

    const chart = await drawChart(WEEKDAY_SUMMARY);

    expect(within(chart.parent).getByText('Wed', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('shows the value of a tapped bar', async () => {
    await openTypeDetail(data);

    await tapChart(await drawChart(WEEKDAY_SUMMARY), 1.5 / 7);

    expect(screen.getByText('Monday: 1 entry')).toBeOnTheScreen();
  });

  it('starts at the right edge in a right-to-left layout', async () => {
    await openTypeDetail(data, createTestPlatform({ locale: new FakeDeviceLocale({ isRightToLeft: true }) }));

    await tapChart(await drawChart(WEEKDAY_SUMMARY), 5.5 / 7);

    expect(screen.getByText('Monday: 1 entry')).toBeOnTheScreen();
  });
});

it('draws the time-of-day bars', async () => {
  await openTypeDetail(data);

  const chart = await drawChart(
    'Morning: 1 entry, Afternoon: 0 entries, Evening: 2 entries, Night: 0 entries',
  );

  expect(listChartTexts(chart)).toEqual(['1', '0', '2', '0']);
});

describe('day and time grid', () => {
  const SUMMARY = 'Monday · Morning: 1 entry, Wednesday · Evening: 2 entries';

  it('writes the count in each cell that has entries', async () => {
    await openTypeDetail(data);

    expect(listChartTexts(await drawChart(SUMMARY))).toEqual(['1', '2']);
  });

  it('shows the value of a tapped cell', async () => {
    await openTypeDetail(data);

    await tapChart(await drawChart(SUMMARY), 3.5 / 7, 2.5 / 4);

    expect(screen.getByText('Wednesday · Evening: 2 entries')).toBeOnTheScreen();
  });
});

describe('heatmap', () => {
  const SUMMARY = 'Logged on 2 days in 26 weeks, Jul 26, 2026 – Jan 21, 2027';
  const tapLastWednesday = (chart) => tapChart(chart, 25.5 / 26, 3.5 / 7);

  it('draws one cell per day up to today', async () => {
    await openTypeDetail(data);

    expect(listSvgElements(await drawChart(SUMMARY), 'RNSVGPath')).toHaveLength(25 * 7 + 5);
  });

  it('shows the value of a tapped day', async () => {
    await openTypeDetail(data);

    await tapLastWednesday(await drawChart(SUMMARY));

    expect(screen.getByText('Wed, Jan 20: 2 entries')).toBeOnTheScreen();
  });

  it('opens the selected day with its button', async () => {
    await openTypeDetail(data);
    await tapLastWednesday(await drawChart(SUMMARY));

    await press('Open day');

    expect(await screen.findByRole('heading', { name: /Wednesday, Jan 20/ })).toBeOnTheScreen();
  });

  it('opens the selected day on a second tap', async () => {
    await openTypeDetail(data);
    const chart = await drawChart(SUMMARY);
    await tapLastWednesday(chart);

    await tapLastWednesday(chart);

    expect(await screen.findByRole('heading', { name: /Wednesday, Jan 20/ })).toBeOnTheScreen();
  });
});

it('shows the text summary when the chart view fails to load', async () => {
  await openTypeDetail(
    data,
    createTestPlatform({ loadChartView: () => Promise.reject(new Error('load failed')) }),
  );

  const chart = await screen.findByRole('img', { name: WEEKDAY_SUMMARY });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: CHART_SIZE } });

  expect(await screen.findByText(WEEKDAY_SUMMARY)).toBeOnTheScreen();
});

describe('beside the report, which uses another SVG renderer', () => {
  const theme = { fontSize: 11, formatNumber: String };
  const renderReportChart = () =>
    renderChartSvg(
      buildBarChartOption({ counts: [42], color: '#24A062', emphasizedIndex: null }, theme),
      CHART_SIZE,
    );

  it('draws a chart after the report', async () => {
    renderReportChart();

    await openTypeDetail(data);

    expect(listChartTexts(await drawChart(WEEKDAY_SUMMARY))).toHaveLength(7);
  });

  it('renders the report after a chart', async () => {
    await openTypeDetail(data);
    await drawChart(WEEKDAY_SUMMARY);

    expect(renderReportChart()).toContain('>42</text>');
  });
});
