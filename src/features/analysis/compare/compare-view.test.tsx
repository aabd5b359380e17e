import { screen } from '@testing-library/react-native';

import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import { drawChart, listChartTexts, listSvgElements, openAnalysis, tapChart } from '@test/analysis-screens';
import { buildEntry, buildRecordType } from '@test/builders';
import { press } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk', color: TYPE_PALETTE.green });
const coffee = buildRecordType({ name: 'Coffee', color: TYPE_PALETTE.green });
const tea = buildRecordType({ name: 'Tea', color: TYPE_PALETTE.amber });
// All dates are Mondays.
const data = {
  recordTypes: [walk, coffee, tea],
  entries: [
    ...['2026-12-07', '2026-12-14', '2026-12-21', '2027-01-04'].map((date) => buildEntry(walk, date)),
    ...['2026-12-07', '2027-01-04'].map((date) => buildEntry(coffee, date)),
  ],
};
const MONTHLY_SUMMARY =
  'Walk, December 2026: 3 entries, January 2027: 1 entry, Coffee, December 2026: 1 entry, January 2027: 1 entry';

async function openComparison(seedData = data) {
  await openAnalysis(seedData);
  await press('Compare', 'radio');
}

it('draws the monthly counts of the first two types on one axis', async () => {
  await openComparison();

  expect(listChartTexts(await drawChart(MONTHLY_SUMMARY))).toEqual(['0', '1', '2', '3']);
});

it('shows the count of a tapped month', async () => {
  await openComparison();

  await tapChart(await drawChart(MONTHLY_SUMMARY), 10.5 / 12);

  expect(screen.getByLabelText('Walk, 3 entries')).toBeOnTheScreen();
});

it('draws two types of the same colour with a different colour and dash', async () => {
  await openComparison();

  const paths = listSvgElements(await drawChart(MONTHLY_SUMMARY), 'RNSVGPath');

  const [first, second] = paths.map(({ props }) => props).filter(({ strokeWidth }) => strokeWidth === 2.5);
  expect(second.stroke).not.toEqual(first.stroke);
  expect(second.strokeDasharray).not.toEqual(first.strokeDasharray);
});

it('draws both day-of-week charts on one scale', async () => {
  const getMondayTop = (chart) =>
    Number(listSvgElements(chart, 'RNSVGPath')[1].props.d.match(/^M\S+ ([\d.]+)/)[1]);
  await openComparison();

  const walkChart = await drawChart(/^Walk, Sunday/);
  const coffeeChart = await drawChart(/^Coffee, Sunday/);

  expect(getMondayTop(coffeeChart)).toBeGreaterThan(getMondayTop(walkChart));
});

it('compares a picked type', async () => {
  await openComparison();

  await press('Second type, Coffee');
  await press('Tea', 'radio');

  expect(await screen.findByLabelText('Tea, 0 entries')).toBeOnTheScreen();
});

it('swaps the sides when the type of the other side is picked', async () => {
  await openComparison();

  await press('Second type, Coffee');
  await press('Walk', 'radio');

  expect(await screen.findByRole('button', { name: 'First type, Coffee' })).toBeOnTheScreen();
});

it('says when neither type has entries', async () => {
  await openComparison({ recordTypes: [walk, coffee] });

  expect(await screen.findByText('No entries in these 12 months')).toBeOnTheScreen();
});

it('asks for a second type', async () => {
  await openComparison({ recordTypes: [walk] });

  expect(await screen.findByText('Comparing needs two types')).toBeOnTheScreen();
});
