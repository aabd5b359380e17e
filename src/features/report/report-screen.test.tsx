import { act, screen, waitFor } from '@testing-library/react-native';

import { MAX_REPORT_PHOTOS } from '@/domain/report/report-limits';
import { buildEntry, buildRecordType } from '@test/builders';
import { press, renderApp } from '@test/render-app';

const headache = buildRecordType({ name: 'Headache' });
const diary = buildRecordType({ name: 'Diary' });
const recentEntries = [
  buildEntry(headache, '2027-01-05', { memo: 'With aura' }),
  buildEntry(diary, '2027-01-06', { memo: 'Private' }),
];

async function openReport(entries = recentEntries, recordTypes = [headache, diary]) {
  const { platform } = await renderApp({ recordTypes, entries });
  await press('Settings', 'tab');
  await press(/^PDF report/);
  return platform;
}

async function shareReport({ shareSheet }) {
  await press('Create PDF');
  await press('Save or share');
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  return shareSheet.getLastSharedFile();
}

it('shares a PDF of the last 90 days by default', async () => {
  const platform = await openReport();
  await screen.findByText('2 entries');

  expect(await shareReport(platform)).toMatchObject({
    name: 'pattern-calendar-2026-10-24-to-2027-01-21.pdf',
    mimeType: 'application/pdf',
  });
});

it('leaves a deselected type out of the report', async () => {
  const platform = await openReport();
  await press('Diary');
  await screen.findByText('1 entry');

  await shareReport(platform);

  expect(platform.printer.jobs[0].html).toContain('With aura');
  expect(platform.printer.jobs[0].html).not.toMatch(/Diary|Private/);
});

it('counts the entries of a preset range', async () => {
  await openReport([buildEntry(headache, '2026-03-01')]);
  await screen.findByText('No entries on these dates');

  await press('365 days', 'radio');

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
});

it('moves the start date back when the end date is set before it', async () => {
  await openReport();
  await press('30 days', 'radio');

  await press(/^To,/);
  await press('Previous month');
  await press('Tuesday, December 1, 2026');

  expect(await screen.findByRole('button', { name: 'From, Tue, Dec 1, 2026' })).toBeOnTheScreen();
});

it('asks for a type when none is chosen', async () => {
  await openReport();

  await press('Deselect all');

  await screen.findByText('Choose at least one type');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled());
});

it('names the photo limit before any work starts', async () => {
  await openReport(
    Array.from({ length: MAX_REPORT_PHOTOS + 1 }, (_, index) =>
      buildEntry(headache, '2027-01-05', { photoPath: `${index}.jpg` }),
    ),
  );

  await press(/^Include photos/, 'switch');

  expect(await screen.findByText('A report holds up to 100 photos')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeDisabled();
});

it('keeps the choices when printing fails', async () => {
  const { printer } = await openReport();
  await press('Diary');
  await screen.findByText('1 entry');
  printer.error = new Error('ERR_PDF_WRITE');

  await press('Create PDF');

  expect(await screen.findByText("Couldn't create the report")).toBeOnTheScreen();
  expect(screen.getByText('1 entry')).toBeOnTheScreen();
});

it('stays on the form when a cancelled report finishes printing', async () => {
  const { printer } = await openReport();
  const printing = Promise.withResolvers<string>();
  const printToFile = jest.spyOn(printer, 'printToFile').mockReturnValueOnce(printing.promise);
  await screen.findByText('2 entries');
  await press('Create PDF');
  await waitFor(() => expect(printToFile).toHaveBeenCalled());

  await press('Cancel');
  await act(async () => printing.resolve(await printer.printToFile('', { width: 1, height: 1, margin: 0 })));

  await expect(screen.findByText(/is ready|Couldn't/, {}, { timeout: 300 })).rejects.toThrow();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeOnTheScreen();
});

it('says when the share sheet fails', async () => {
  const { shareSheet } = await openReport();
  jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('ERR_SHARING_FAILED'));
  await screen.findByText('2 entries');
  await press('Create PDF');

  await press('Save or share');

  expect(await screen.findByText("Couldn't share the file. Please try again.")).toBeOnTheScreen();
});

it('asks for a type when none exists', async () => {
  await openReport([], []);

  expect(await screen.findByRole('button', { name: 'Create a type' })).toBeOnTheScreen();
});
