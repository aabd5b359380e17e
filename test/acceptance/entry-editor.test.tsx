import { screen, waitFor } from '@testing-library/react-native';

import { listReminders } from '@/database/reminder-repository';
import { buildEntry, buildRecordType } from '@test/builders';
import { openEntry, openNewEntry, saveAndClose } from '@test/entry-editor-steps';
import { listPhotoFiles } from '@test/photo-files';
import { press, renderApp } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });

it('acceptance check 4: an entry from the 3rd to the 6th is one bar across those four cells', async () => {
  await renderApp({ recordTypes: [walk] });
  await press(/^Sunday, January 3, 2027/);
  await press('Detailed');

  await press('Ends, Same day');
  await press('Wednesday, January 6, 2027');
  await saveAndClose();
  await press('Close');

  const cells = await screen.findAllByRole('button', { name: /, 2027, Walk$/ });
  expect(cells.map((cell) => /January \d+/.exec(cell.props.accessibilityLabel)[0])).toEqual([
    'January 3',
    'January 4',
    'January 5',
    'January 6',
  ]);
  // The page of December shows the same week, so the bar can be rendered twice.
  for (const bar of screen.getAllByTestId('period-bar', { includeHiddenElements: true })) {
    expect(bar).toHaveStyle({ start: '0%', width: `${(4 / 7) * 100}%` });
  }
});

it('acceptance check 5: removing a gallery photo removes its thumbnail and its file', async () => {
  const { platform } = await renderApp({ recordTypes: [walk], entries: [buildEntry(walk, '2027-01-21')] });
  await openEntry('Walk');
  await press('Gallery');
  await screen.findByRole('button', { name: 'View photo' });
  await saveAndClose();
  await screen.findByRole('img', { name: 'Photo' });
  expect(await listPhotoFiles(platform.files)).toHaveLength(1);

  await press(/^Walk/);
  await press('Remove photo');
  await saveAndClose();

  await waitFor(() => expect(screen.queryByRole('img', { name: 'Photo' })).toBeNull());
  expect(await listPhotoFiles(platform.files)).toEqual([]);
});

it('acceptance check 8: with permission denied, a saved reminder is failed and a banner offers settings', async () => {
  const { platform, database } = await renderApp({ recordTypes: [walk] });
  platform.notifications.promptAnswer = 'denied';
  await openNewEntry();

  await press('Reminder', 'switch');
  await press('Save');

  expect(await screen.findByText('Failed')).toBeOnTheScreen();
  expect(await listReminders(database)).toMatchObject([{ state: 'failed' }]);
  await press('Open settings');
  await waitFor(() => expect(platform.lifecycle.systemSettingsOpenCount).toBe(1));
});
