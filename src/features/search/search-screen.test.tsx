import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays } from '@/domain/dates/local-date';
import { commitWrite } from '@/services/commit-write';
import { buildEntry, buildRecordType } from '@test/builders';
import { enterText, press, renderApp } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });
const headache = buildRecordType({ name: 'Headache' });

async function openSearch(entries) {
  const context = await renderApp({ recordTypes: [walk, headache], entries });
  await press('Search');
  return context;
}

it('lists matching entries under their dates, newest first', async () => {
  await openSearch([
    buildEntry(walk, '2025-03-02', { memo: 'Stopped at a café' }),
    buildEntry(headache, '2027-01-05', { memo: 'After the CAFE' }),
    buildEntry(walk, '2027-01-06', { memo: 'Round the lake' }),
  ]);

  await enterText('Search entries', 'cafe');

  await screen.findByText('2 entries');
  const [firstHeading, secondHeading] = screen.getAllByRole('heading');
  expect(firstHeading).toHaveTextContent('Tue, Jan 5');
  expect(secondHeading).toHaveTextContent('Sun, Mar 2, 2025');
});

it('shows a match that lies deep in a memo', async () => {
  await openSearch([buildEntry(headache, '2027-01-05', { memo: `${'雨'.repeat(1000)}頭痛` })]);

  await enterText('Search entries', '頭痛');

  expect(await screen.findByText(`…${'雨'.repeat(12)}頭痛`)).toBeOnTheScreen();
});

it('searches for a suggested type', async () => {
  await openSearch([buildEntry(headache, '2027-01-05'), buildEntry(walk, '2027-01-06')]);

  await press('Headache');

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await openSearch([buildEntry(walk, '2027-01-05')]);

  await enterText('Search entries', 'zebra');

  expect(await screen.findByText('No entries found')).toBeOnTheScreen();
});

it('opens a result in the editor', async () => {
  await openSearch([buildEntry(walk, '2027-01-05', { memo: 'Round the lake' })]);
  await enterText('Search entries', 'lake');

  await press('Walk, Round the lake');

  expect(await screen.findByDisplayValue('Round the lake')).toBeOnTheScreen();
});

it('updates the results after a write', async () => {
  const entries = [buildEntry(walk, '2027-01-05'), buildEntry(walk, '2027-01-06')];
  const context = await openSearch(entries);
  await enterText('Search entries', 'walk');
  await screen.findByText('2 entries');

  await commitWrite(context, (transaction) =>
    transaction.deleteFrom('entries').where('id', '=', entries[0].id).execute(),
  );

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
});

it('renders only the first rows of many results', async () => {
  await openSearch(Array.from({ length: 250 }, (_, index) => buildEntry(walk, addDays('2026-01-01', index))));

  await enterText('Search entries', 'walk');

  await screen.findByText('250 entries');
  expect(screen.getAllByRole('button', { name: 'Walk' }).length).toBeLessThan(30);
});

it('loads the next page at the end of the list', async () => {
  await openSearch(Array.from({ length: 150 }, (_, index) => buildEntry(walk, addDays('2026-01-01', index))));
  await enterText('Search entries', 'walk');
  const header = await screen.findByText('150 entries');

  await fireEvent(header, 'endReached');

  const countLoadedEntries = () =>
    screen.container.queryAll((element) => element.props.data?.[0]?.typeId)[0].props.data.length;
  await waitFor(() => expect(countLoadedEntries()).toBe(150));
});

it('searches again on Retry after a failed read', async () => {
  const { platform } = await openSearch([buildEntry(walk, '2027-01-05')]);
  platform.sqlite.beforeStatement = (sql) => {
    if (sql.includes('instr(')) throw new Error('disk I/O error');
  };
  await enterText('Search entries', 'walk');
  await screen.findByText("This couldn't be loaded");
  platform.sqlite.beforeStatement = () => undefined;

  await press('Retry');

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
});
