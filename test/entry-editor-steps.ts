import { screen, waitFor } from '@testing-library/react-native';

import { listEntriesInRange } from '@/database/entry-repository';
import { MAX_DATE } from '@/domain/dates/local-date';
import type { Entry } from '@/domain/entries/entry';

import type { TestContext } from './create-test-context';
import { press } from './render-app';

const TODAY_CELL = /^Thursday, January 21, 2027, Today/;

/** From Calendar, opens the editor for a new entry today. */
export async function openNewEntry(): Promise<void> {
  await press(TODAY_CELL);
  await press('Detailed');
  await screen.findByRole('heading', { name: 'New entry' });
}

/** From Calendar, opens the editor for the entry of today whose row has this name. */
export async function openEntry(rowName: string | RegExp): Promise<void> {
  await press(TODAY_CELL);
  await press(rowName);
  await screen.findByRole('button', { name: 'Save' });
}

export async function waitUntilEditorCloses(): Promise<void> {
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}

export async function saveAndClose(): Promise<void> {
  await press('Save');
  await waitUntilEditorCloses();
}

export function listStoredEntries({ database }: TestContext): Promise<Entry[]> {
  return listEntriesInRange(database, { startDate: '2000-01-01', endDate: MAX_DATE });
}
