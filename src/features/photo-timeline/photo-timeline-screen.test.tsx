import { screen } from '@testing-library/react-native';

import { buildEntry, buildRecordType } from '@test/builders';
import { press, renderApp } from '@test/render-app';

const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });
const rash = buildRecordType({ name: 'Rash' });
const weightEntries = [
  buildEntry(weight, '2026-12-01', { value: 66.5, photoPath: 'december.jpg' }),
  buildEntry(weight, '2027-01-15', { value: 65, photoPath: 'january.jpg' }),
  buildEntry(weight, '2026-11-01', { value: 66, photoPath: 'november.jpg' }),
];

async function openTypeEntries(entries, typeName = 'Weight') {
  const context = await renderApp({ recordTypes: [weight, rash], entries });
  await press('Types', 'tab');
  await press(new RegExp(`^${typeName}`));
  return context;
}

async function openTimeline(entries, typeName = 'Weight') {
  await openTypeEntries(entries, typeName);
  await press('Photo timeline');
}

it("shows only the type's photos, newest first", async () => {
  const otherEntries = [
    buildEntry(weight, '2027-01-02'),
    buildEntry(rash, '2027-01-03', { photoPath: 'rash.jpg' }),
  ];

  await openTimeline([...weightEntries, ...otherEntries]);

  await screen.findByText('First and latest');
  expect(
    screen.getAllByRole('button', { name: /, 202\d/ }).map((tile) => tile.props.accessibilityLabel),
  ).toEqual(['Jan 15, 2027, 65 kg', 'Dec 1, 2026, 66.5 kg', 'Nov 1, 2026, 66 kg']);
});

it('compares any two photos with the earlier one first', async () => {
  await openTimeline(weightEntries);
  await press('Compare photos');

  await press(/^Dec 1/, 'checkbox');
  await press(/^Nov 1/, 'checkbox');

  expect(await screen.findByText('30 days apart')).toBeOnTheScreen();
  expect(screen.getAllByText(/kg$|2026$/).map((text) => text.props.children)).toEqual([
    '\u200e+0.5 kg',
    'Nov 1, 2026',
    '66 kg',
    'Dec 1, 2026',
    '66.5 kg',
  ]);
});

it('deselects a photo on a second tap', async () => {
  await openTimeline(weightEntries);
  await press('Compare photos');

  await press(/^Dec 1/, 'checkbox');
  await press(/^Dec 1/, 'checkbox');

  expect(screen.getByText('Choose two photos')).toBeOnTheScreen();
});

it('compares the first and the latest photo in one tap', async () => {
  await openTimeline(weightEntries);

  await press(/^First and latest/);

  expect(await screen.findByText('75 days apart')).toBeOnTheScreen();
});

it('steps one side up to the photo before the other side', async () => {
  await openTimeline(weightEntries);
  await press(/^First and latest/);

  await press('Photo after Nov 1, 2026');

  expect(await screen.findByText('45 days apart')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo after Dec 1, 2026' })).toBeDisabled();
});

it('shows no change of value for a count type', async () => {
  const entries = ['a.jpg', 'b.jpg'].map((photoPath) => buildEntry(rash, '2027-01-03', { photoPath }));

  await openTimeline(entries, 'Rash');

  expect(await screen.findByRole('button', { name: 'First and latest, Same day' })).toBeOnTheScreen();
});

it('offers no comparison for a single photo', async () => {
  await openTimeline(weightEntries.slice(0, 1));

  await screen.findByRole('button', { name: 'Dec 1, 2026, 66.5 kg' });
  expect(screen.queryByRole('button', { name: 'Compare photos' })).toBeNull();
});

it('leads from the empty state to the editor', async () => {
  await openTimeline([]);
  await screen.findByText('Add photos to entries to see changes over time');

  await press('Add an entry');

  expect(await screen.findByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});

it('loads again on Retry after a failed read', async () => {
  const { platform } = await openTypeEntries(weightEntries);
  platform.sqlite.beforeStatement = (sql) => {
    if (sql.includes('"photoPath" is not null')) throw new Error('disk I/O error');
  };
  await press('Photo timeline');
  await screen.findByText("This couldn't be loaded");
  platform.sqlite.beforeStatement = () => undefined;

  await press('Retry');

  expect(await screen.findByText('First and latest')).toBeOnTheScreen();
});
