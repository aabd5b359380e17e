import { screen } from '@testing-library/react-native';

import { addDays } from '@/domain/dates/local-date';
import { openAnalysis } from '@test/analysis-screens';
import { buildEntry, buildRecordType } from '@test/builders';
import { createRandom } from '@test/data/random';
import { press } from '@test/render-app';

const TODAY = '2027-01-21';
const wine = buildRecordType({ name: 'Wine' });
const headache = buildRecordType({ name: 'Headache' });
const sleep = buildRecordType({ name: 'Sleep', kind: 'number', unit: 'h' });
const PAST_DATES = Array.from({ length: 300 }, (_, index) => addDays(TODAY, index - 300));

function drawDates(seed) {
  const random = createRandom(seed);
  return PAST_DATES.filter(() => random() < 0.3);
}

const WINE_DATES = [...new Set([...drawDates(1), '2027-01-20'])];
const wineEntries = WINE_DATES.map((date) => buildEntry(wine, date));
const HEADACHE_AFTER_WINE = {
  recordTypes: [wine, headache],
  entries: [...wineEntries, ...WINE_DATES.map((date) => buildEntry(headache, addDays(date, 1)))],
};

async function openPatterns(data) {
  await openAnalysis(data);
  await press('Patterns', 'radio');
}

it('states a pattern with both rates and their day counts', async () => {
  await openPatterns(HEADACHE_AFTER_WINE);

  expect(await screen.findByText('Headache is more common the day after Wine')).toBeVisible();
  expect(screen.getByText(`Day after Wine · ${WINE_DATES.length} of ${WINE_DATES.length}`)).toBeVisible();
  expect(screen.getByText(/^Other days · 0 of \d+$/)).toBeVisible();
  expect(screen.getAllByText(/^\d+%$/).map((text) => text.props.children)).toEqual(['100%', '0%']);
});

it('gives averages with their unit for a number type', async () => {
  const sleepEntries = PAST_DATES.map((date) =>
    buildEntry(sleep, date, { value: WINE_DATES.includes(date) ? 6.5 : 8 }),
  );
  await openPatterns({ recordTypes: [wine, sleep], entries: [...wineEntries, ...sleepEntries] });

  expect(await screen.findByText('Sleep is lower on days with Wine')).toBeVisible();
  expect(screen.getByText('6.5 h')).toBeVisible();
  expect(screen.getByText('8 h')).toBeVisible();
});

it('leads from a pattern to the sheet of one of its days', async () => {
  await openPatterns(HEADACHE_AFTER_WINE);
  await screen.findByText('See the days');

  await press(/^See the days/);
  await press('Thu, Jan 21, Headache');

  expect(await screen.findByRole('button', { name: /^Log Headache, ×1/ })).toBeOnTheScreen();
});

it('says what a type still needs when there are not enough entries', async () => {
  await openPatterns({
    recordTypes: [wine, headache],
    entries: [...wineEntries, buildEntry(headache, TODAY)],
  });

  expect(await screen.findByText('Not enough entries yet')).toBeVisible();
  expect(screen.getByText('Needs 7 more days')).toBeVisible();
});

it('says that there is no clear pattern in unrelated entries', async () => {
  const headacheEntries = drawDates(2).map((date) => buildEntry(headache, date));
  await openPatterns({ recordTypes: [wine, headache], entries: [...wineEntries, ...headacheEntries] });

  expect(await screen.findByText('No clear pattern')).toBeVisible();
});

it('shows the cached result when the segment opens again', async () => {
  await openPatterns(HEADACHE_AFTER_WINE);
  await screen.findByText('See the days');

  await press('Summary', 'radio');
  await press('Patterns', 'radio');

  expect(screen.getByText('See the days')).toBeVisible();
});

it('finds the pattern with Retry after a failed read', async () => {
  const { platform } = await openAnalysis(HEADACHE_AFTER_WINE);
  await screen.findByText('By type');
  platform.sqlite.beforeStatement = () => {
    throw new Error('disk I/O error');
  };
  await press('Patterns', 'radio');
  await screen.findByText("This couldn't be loaded");
  platform.sqlite.beforeStatement = () => undefined;

  await press('Retry');

  expect(await screen.findByText('Headache is more common the day after Wine')).toBeVisible();
});
