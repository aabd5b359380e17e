import { screen, waitFor } from '@testing-library/react-native';

import { openSettings } from '@test/backup/screen-steps';
import { buildEntry, buildRecordType } from '@test/builders';
import { press } from '@test/render-app';

const HINT = "A month or more of entries isn't in a backup yet.";
const walk = buildRecordType();
const oldEntryData = { recordTypes: [walk], entries: [buildEntry(walk, '2026-12-01')] };

async function exportAndReturn() {
  await press(/^Export backup/);
  await press('Create backup file');
  await press('Done');
}

it('says that the data lives only on this phone', async () => {
  await openSettings({});

  expect(await screen.findByText(/Your data lives only on this phone/)).toBeOnTheScreen();
});

it('shows when the backup file was last created', async () => {
  await openSettings({});

  await exportAndReturn();

  expect(await screen.findByText(/^Backup file last created Jan 21, 2027 at 6:30\sPM$/)).toBeOnTheScreen();
});

it('hints at a backup after 30 days of entries', async () => {
  await openSettings(oldEntryData);

  expect(await screen.findByText(HINT)).toBeOnTheScreen();
});

it('removes the hint after an export', async () => {
  await openSettings(oldEntryData);
  await screen.findByText(HINT);

  await exportAndReturn();

  await screen.findByText(/^Backup file last created/);
  await waitFor(() => expect(screen.queryByText(HINT)).toBeNull());
});
