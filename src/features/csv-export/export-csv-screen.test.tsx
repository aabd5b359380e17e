import { screen, waitFor } from '@testing-library/react-native';

import { buildEntry, buildRecordType } from '@test/builders';
import { press, renderApp } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });
const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });
const history = {
  recordTypes: [walk, weight],
  entries: [buildEntry(walk, '2026-01-04'), buildEntry(weight, '2026-01-05', { value: 65.5 })],
};

async function openExport(data) {
  const context = await renderApp(data);
  await press('Settings', 'tab');
  await press(/^Export CSV/);
  return context.platform;
}

async function waitForSharedRows({ shareSheet }) {
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  await screen.findByRole('button', { name: /^Export \d/, busy: false });
  return Buffer.from(shareSheet.getLastSharedFile().bytes).toString().trim().split('\r\n').slice(1);
}

it('shares all types by default', async () => {
  const platform = await openExport(history);

  await press('Export 2 entries');

  expect(await waitForSharedRows(platform)).toEqual([
    'Walk,count,2026-01-04,2026-01-04,,,,',
    'Weight,number,2026-01-05,2026-01-05,,65.5,kg,',
  ]);
});

it('shares only the chosen types', async () => {
  const platform = await openExport(history);

  await press('Weight');
  await press('Export 1 entry');

  expect(await waitForSharedRows(platform)).toEqual(['Walk,count,2026-01-04,2026-01-04,,,,']);
});

it('asks for a type when none is chosen', async () => {
  await openExport(history);

  await press('Deselect all');

  expect(screen.getByRole('button', { name: 'Choose at least one type' })).toBeDisabled();
});

it('says when there is nothing to export', async () => {
  await openExport({ recordTypes: [walk] });

  expect(await screen.findByText('No entries to export yet')).toBeOnTheScreen();
});

it('shows a failure to write the file', async () => {
  const platform = await openExport(history);
  jest.spyOn(platform.files, 'writeText').mockRejectedValue(new Error('No space left on device'));

  await press('Export 2 entries');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
});
