import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { TYPE_PALETTE } from '@/domain/record-types/record-type';
import {
  loadEntryCounts,
  loadNewestEntries,
  loadRecordTypes,
} from '@/services/record-types/load-record-types';
import { buildEntry, buildRecordType } from '@test/builders';
import { enterText, press, renderApp } from '@test/render-app';

const walk = buildRecordType({ name: 'Walk' });
const coffee = buildRecordType({ name: 'Coffee' });
const walkEntries = [buildEntry(walk, '2027-01-05'), buildEntry(walk, '2027-01-06')];

async function openTypes() {
  const context = await renderApp({ recordTypes: [walk, coffee], entries: walkEntries });
  await press('Types', 'tab');
  return context;
}

async function saveType(context) {
  await press('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
  return loadRecordTypes(context);
}

describe('the list', () => {
  it("shows a type's kind and entry count", async () => {
    await openTypes();

    expect(await screen.findByRole('button', { name: 'Walk, Count · 2 entries' })).toBeOnTheScreen();
  });

  it('moves a type up', async () => {
    const context = await openTypes();

    await press('Reorder');
    await press('Move Coffee up');

    await waitFor(async () =>
      expect(await loadRecordTypes(context)).toMatchObject([{ name: 'Coffee' }, { name: 'Walk' }]),
    );
  });

  it('deletes one entry of a type', async () => {
    const context = await openTypes();
    await press(/^Walk, Count/);
    await screen.findAllByRole('button', { name: 'Delete entry' });

    await userEvent.press(screen.getAllByRole('button', { name: 'Delete entry' })[0]);
    await press('Delete');

    await screen.findByText('1 entry');
    expect(await loadNewestEntries(context, walk.id, 10)).toEqual([walkEntries[0]]);
  });

  it('deletes all entries of a type', async () => {
    await openTypes();
    await press(/^Walk, Count/);

    await press('Delete all');
    await press('Delete');

    expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
  });
});

describe('a new type', () => {
  async function openNewType() {
    const context = await openTypes();
    await press('New type');
    return context;
  }

  it('is saved with its name, kind, unit and colour', async () => {
    const context = await openNewType();
    await enterText('Name', ' Water ');
    await press('Number', 'radio');
    await enterText('Unit (optional)', 'ml');
    await press('Cyan', 'radio');

    const recordTypes = await saveType(context);

    expect(recordTypes[2]).toMatchObject({
      name: 'Water',
      kind: 'number',
      unit: 'ml',
      color: TYPE_PALETTE.cyan,
    });
  });

  it('is only prefilled by a suggestion', async () => {
    const context = await openNewType();

    await press('Headache');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Headache');
    expect(await loadRecordTypes(context)).toHaveLength(2);
  });

  it.each([
    ['avocado', '🥑'],
    ['🧘🏽‍♀️', '🧘🏽‍♀️'],
  ])('gets the emoji found by "%s"', async (query, expectedEmoji) => {
    const context = await openNewType();
    await enterText('Name', 'Morning');
    await press('Emoji', 'radio');
    await press('More emoji');
    await enterText('Search, or type an emoji', query);
    await press(expectedEmoji, 'radio');

    const recordTypes = await saveType(context);

    expect(recordTypes[2]).toMatchObject({ markerKind: 'emoji', emoji: expectedEmoji });
  });

  it('shows a duplicate name as it is typed', async () => {
    await openNewType();

    await enterText('Name', 'WALK');

    expect(await screen.findByText('You already have a type with this name.')).toBeOnTheScreen();
  });

  it('needs a name', async () => {
    await openNewType();

    await press('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  it('asks before typed text is discarded', async () => {
    await openNewType();
    await enterText('Name', 'Water');

    await press('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the typed name after a failed write', async () => {
    const { platform } = await openNewType();
    await enterText('Name', 'Water');
    platform.sqlite.failWrites();

    await press('Save');

    await screen.findByText("Couldn't save");
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Water');
  });
});

describe('a type with entries', () => {
  it('cannot change its kind', async () => {
    await openTypes();

    await press('Edit Walk');

    expect(await screen.findByRole('radio', { name: 'Number' })).toBeDisabled();
  });

  it('keeps its entries when archived', async () => {
    const context = await openTypes();
    await press('Edit Walk');
    await press(/^Archive/, 'switch');

    await saveType(context);

    expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
    expect(await loadEntryCounts(context)).toEqual({ [walk.id]: 2 });
  });

  it('is deleted with its entries after a confirmation, which also closes its entry list', async () => {
    const context = await openTypes();
    await press(/^Walk, Count/);
    await press('Edit type');

    await press('Delete type');
    await press('Delete');

    await screen.findByRole('button', { name: 'Edit Coffee' });
    expect(await loadEntryCounts(context)).toEqual({});
  });
});
