import { screen, waitFor } from '@testing-library/react-native';

import { loadDay } from '@/services/calendar/load-calendar';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import { FakeDeviceLocale } from '@test/fakes/fake-device-locale';
import { enterText, press, pressTwice, renderApp } from '@test/render-app';
import { swipe } from '@test/swipe';

const walk = buildRecordType({ name: 'Walk' });
const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });

async function openJanuary18(data = {}, platform = createTestPlatform()) {
  const context = await renderApp({ recordTypes: [walk, weight], ...data }, platform);
  await press(/January 18, 2027/);
  await screen.findByText('Tap to log');
  return context;
}

const listEntries = async (context) => (await loadDay(context, '2027-01-18')).entries;

it('lists a period that covers the date', async () => {
  await openJanuary18({ entries: [buildEntry(walk, '2026-12-30', { endDate: '2027-01-19' })] });

  expect(await screen.findByRole('button', { name: 'Walk, Dec 30 – Jan 19' })).toBeOnTheScreen();
});

it('names the holiday', async () => {
  await openJanuary18({ settings: { holidayCountry: 'US' } });

  expect(await screen.findByText('Martin Luther King Jr. Day')).toBeOnTheScreen();
});

it.each([
  ['Previous day', 'Sunday, Jan 17'],
  ['Next day', 'Tuesday, Jan 19'],
])('moves with "%s" to %s', async (buttonName, expectedTitle) => {
  await openJanuary18();

  await press(buttonName);

  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('closes when its header is dragged down', async () => {
  await openJanuary18();

  await swipe(screen.getByRole('heading', { name: 'Monday, Jan 18' }), { y: 200 });

  await waitFor(() => expect(screen.queryByText('Tap to log')).toBeNull());
});

describe('a count chip', () => {
  it("logs on the sheet's date at the current time", async () => {
    const context = await openJanuary18();

    await press('Log Walk');

    await screen.findByRole('button', { name: 'Log Walk, ×1' });
    expect(await listEntries(context)).toMatchObject([{ typeId: walk.id, time: '18:30' }]);
  });

  it('plays a haptic', async () => {
    const { platform } = await openJanuary18();

    await press('Log Walk');

    await waitFor(() => expect(platform.haptics.confirmationCount).toBe(1));
  });

  it('removes only the new entry with Undo', async () => {
    const earlierEntry = buildEntry(walk, '2027-01-18');
    const context = await openJanuary18({ entries: [earlierEntry] });
    await press(/^Log Walk/);

    await press('Undo');

    await waitFor(async () => expect(await listEntries(context)).toEqual([earlierEntry]));
  });

  it('reports a full disk', async () => {
    const { platform } = await openJanuary18();
    platform.sqlite.failWrites();

    await press('Log Walk');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('a number chip', () => {
  it('shows the last value as a hint', async () => {
    await openJanuary18({ entries: [buildEntry(weight, '2027-01-15', { value: 65.2 })] });

    await press('Log Weight');

    expect(await screen.findByText('Last: 65.2 kg · Fri, Jan 15')).toBeOnTheScreen();
  });

  it.each([
    [',', '4,6', 4.6],
    [',', '4.6', 4.6],
    ['.', '٦٥٫٥', 65.5],
  ])('with separator "%s" stores "%s" as %d', async (decimalSeparator, text, expectedValue) => {
    const context = await openJanuary18(
      {},
      createTestPlatform({ locale: new FakeDeviceLocale({ decimalSeparator }) }),
    );
    await press('Log Weight');

    await enterText('Value', text);
    await press('Save');

    await waitFor(async () => expect(await listEntries(context)).toMatchObject([{ value: expectedValue }]));
  });

  it("keeps its sheet open when an earlier tap's write finishes", async () => {
    const { database } = await openJanuary18();
    const blockingTransaction = await database.startTransaction().execute();
    await press('Log Walk');
    await press('Log Weight');

    await blockingTransaction.rollback().execute();

    await screen.findByText('Walk logged', { includeHiddenElements: true });
    expect(screen.getByLabelText('Value')).toBeOnTheScreen();
  });

  it('enters a negative value with the sign button', async () => {
    await openJanuary18();
    await press('Log Weight');
    await enterText('Value', '3');

    await press('Change sign');

    expect(screen.getByLabelText('Value')).toHaveDisplayValue('-3');
  });

  it('shows both spellings of an ambiguous value', async () => {
    await openJanuary18();
    await press('Log Weight');

    await enterText('Value', '1,234');
    await press('Save');

    expect(await screen.findByText('Do you mean 1234 or 1.234? Type it that way.')).toBeOnTheScreen();
  });

  it('stores one entry after two fast taps on Save', async () => {
    const context = await openJanuary18();
    await press('Log Weight');
    await enterText('Value', '65');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await pressTwice(saveButton);

    await screen.findByText('Weight logged');
    expect(await listEntries(context)).toHaveLength(1);
  });

  it('keeps the typed value after a failed write', async () => {
    const { platform } = await openJanuary18();
    await press('Log Weight');
    await enterText('Value', '65');
    platform.sqlite.failWrites();

    await press('Save');

    await screen.findByText("Couldn't save");
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('65');
  });
});
