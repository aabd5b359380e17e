import { setTimeout } from 'node:timers/promises';

import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';

import { buildEntry, buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import {
  listStoredEntries,
  openEntry,
  openNewEntry,
  saveAndClose,
  waitUntilEditorCloses,
} from '@test/entry-editor-steps';
import { enterText, press, pressTwice, renderApp } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });
const weight = buildRecordType({ name: 'Weight', kind: 'number', unit: 'kg' });
const walkEntry = buildEntry(walk, '2027-01-21');

/** On a phone each statement is an asynchronous native call, so a screen can close before a reload ends. */
function createSlowPlatform() {
  const platform = createTestPlatform();
  const openConnection = platform.sqlite.openConnection.bind(platform.sqlite);
  platform.sqlite.openConnection = async () => {
    const connection = await openConnection();
    return {
      closeAsync: () => connection.closeAsync(),
      getAllAsync: (statement, parameters) =>
        setTimeout(20).then(() => connection.getAllAsync(statement, parameters)),
    };
  };
  return platform;
}

describe('saving', () => {
  it('stores the chosen type, value, dates, time and memo', async () => {
    const context = await renderApp({ recordTypes: [walk, weight] });
    await openNewEntry();

    await press('Weight');
    await enterText('Value', '65.4');
    await press(/^Starts/);
    await press('Tuesday, January 19, 2027');
    await press('Time, No time');
    await press('Done');
    await enterText('Memo', 'After breakfast');
    await saveAndClose();

    expect(await listStoredEntries(context)).toMatchObject([
      {
        typeId: weight.id,
        value: 65.4,
        startDate: '2027-01-19',
        endDate: '2027-01-19',
        time: '18:30',
        memo: 'After breakfast',
      },
    ]);
  });

  it('writes one entry on two fast taps', async () => {
    const context = await renderApp({ recordTypes: [walk] });
    await openNewEntry();

    await pressTwice(screen.getByRole('button', { name: 'Save' }));
    await waitUntilEditorCloses();

    expect(await listStoredEntries(context)).toHaveLength(1);
  });

  it('shows the saved text when the entry is opened again and queries are slow', async () => {
    await renderApp({ recordTypes: [walk], entries: [walkEntry] }, createSlowPlatform());
    await openEntry('Walk');
    await enterText('Memo', 'Round the lake');
    await saveAndClose();

    await press('Walk, Round the lake');

    expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('Round the lake');
  });

  it('removes the time', async () => {
    const context = await renderApp({ recordTypes: [walk], entries: [{ ...walkEntry, time: '07:45' }] });
    await openEntry(/^Walk,/);

    await press('Remove time');
    await saveAndClose();

    expect(await listStoredEntries(context)).toMatchObject([{ time: null }]);
  });

  it('edits an entry of an archived type', async () => {
    const archivedWalk = { ...walk, archivedAt: '2027-01-01T00:00:00.000Z' };
    const context = await renderApp({ recordTypes: [archivedWalk, weight], entries: [walkEntry] });
    await openEntry('Walk');

    await enterText('Memo', 'Round the lake');
    await saveAndClose();

    expect(await listStoredEntries(context)).toMatchObject([{ typeId: walk.id, memo: 'Round the lake' }]);
  });

  it('shows a failed write and keeps the typed text', async () => {
    const { database } = await renderApp({ recordTypes: [walk] });
    await openNewEntry();
    await enterText('Memo', 'Round the lake');
    await sql`PRAGMA query_only = ON`.execute(database);

    await press('Save');

    expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByLabelText('Memo')).toHaveDisplayValue('Round the lake');
  });
});

describe('validation', () => {
  it('asks for a type', async () => {
    await renderApp({ recordTypes: [walk, weight] });
    await openNewEntry();

    await press('Save');

    expect(await screen.findByText('Choose a type.')).toBeOnTheScreen();
  });

  it('refuses an ambiguous value and shows both spellings', async () => {
    await renderApp({ recordTypes: [weight] });
    await openNewEntry();

    await enterText('Value', '1,234');
    await press('Save');

    expect(await screen.findByText(/1234 or 1\.234/)).toBeOnTheScreen();
  });

  it('offers no end date before the start date', async () => {
    await renderApp({ recordTypes: [walk] });
    await openNewEntry();

    await press('Ends, Same day');

    expect(await screen.findByRole('button', { name: 'Wednesday, January 20, 2027' })).toBeDisabled();
  });

  it('keeps a memo that is too long and says so', async () => {
    await renderApp({ recordTypes: [walk] });
    await openNewEntry();

    await enterText('Memo', 'a'.repeat(2001));

    expect(await screen.findByText('This memo is too long. 2,001 / 2,000')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('closes an unchanged form without a question', async () => {
    await renderApp({ recordTypes: [walk], entries: [walkEntry] });
    await openEntry('Walk');

    await press('Cancel');

    await waitUntilEditorCloses();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('keeps the typed text on "Keep editing"', async () => {
    await renderApp({ recordTypes: [walk], entries: [walkEntry] });
    await openEntry('Walk');
    await enterText('Memo', 'Round the lake');

    await press('Cancel');
    await press('Keep editing');

    expect(await screen.findByLabelText('Memo')).toHaveDisplayValue('Round the lake');
  });

  it('deletes the entry after a confirmation', async () => {
    const context = await renderApp({ recordTypes: [walk], entries: [walkEntry] });
    await openEntry('Walk');

    await press('Delete entry');
    await press('Delete');

    expect(await screen.findByRole('button', { name: 'Detailed' })).toBeOnTheScreen();
    expect(await listStoredEntries(context)).toEqual([]);
  });
});
