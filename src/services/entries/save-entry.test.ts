import { findEntry, listEntriesInRange } from '@/database/entry-repository';
import { listReminders } from '@/database/reminder-repository';
import { reconcileReminders } from '@/services/reminders/reconcile-reminders';
import { buildReminder } from '@test/build-reminder';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';
import { listPhotoFiles, writePhotoFiles } from '@test/photo-files';
import { sourceI18n } from '@test/reminder-context';

import { saveEntry } from './save-entry';

const walk = buildRecordType({ name: 'Walk' });
const entry = buildEntry(walk, '2027-01-21', { photoPath: 'old.jpg' });
const { id, createdAt, updatedAt, ...entryFields } = entry;
const input = { ...entryFields, reminder: null };
const TOMORROW = { fireAt: '2027-01-22T09:00', repeat: 'none' } as const;

async function createContext(reminders = []) {
  const context = await createTestContext({ recordTypes: [walk], entries: [entry], reminders });
  await writePhotoFiles(context.platform.files, ['old.jpg']);
  return context;
}

it('creates one entry when the same id is saved twice at once', async () => {
  const context = await createTestContext({ recordTypes: [walk] });

  await Promise.all([saveEntry(context, id, input), saveEntry(context, id, input)]);

  expect(await listEntriesInRange(context.database, entry)).toHaveLength(1);
});

it('keeps createdAt and renews updatedAt on an edit', async () => {
  const context = await createContext();

  await saveEntry(context, id, { ...input, memo: 'Round the lake' });

  expect(await findEntry(context.database, id)).toMatchObject({
    memo: 'Round the lake',
    createdAt,
    updatedAt: '2027-01-21T23:30:00.000Z',
  });
});

describe('photo', () => {
  it('keeps the file of an unchanged photo', async () => {
    const context = await createContext();

    await saveEntry(context, id, input);

    expect(await listPhotoFiles(context.platform.files)).toEqual(['old.jpg']);
  });

  it('deletes the file of a replaced photo', async () => {
    const context = await createContext();
    await writePhotoFiles(context.platform.files, ['new.jpg']);

    await saveEntry(context, id, { ...input, photoPath: 'new.jpg' });

    expect(await listPhotoFiles(context.platform.files)).toEqual(['new.jpg']);
  });

  it('keeps the old file when the transaction fails', async () => {
    const context = await createContext();

    await expect(saveEntry(context, id, { ...input, photoPath: null, value: 1 })).rejects.toThrow('value 1');

    expect(await listPhotoFiles(context.platform.files)).toEqual(['old.jpg']);
  });
});

describe('reminder', () => {
  it('does not prompt for permission when the entry has none', async () => {
    const context = await createContext();

    await saveEntry(context, id, input);

    expect(context.platform.notifications.promptCount).toBe(0);
  });

  it.each([
    ['granted', 'scheduled'],
    ['denied', 'failed'],
  ] as const)('when permission is %s is saved as %s', async (promptAnswer, state) => {
    const context = await createContext();
    context.platform.notifications.promptAnswer = promptAnswer;

    await saveEntry(context, id, { ...input, reminder: TOMORROW });

    expect(await listReminders(context.database)).toMatchObject([{ ...TOMORROW, state }]);
  });

  it('is cancelled when turned off', async () => {
    const context = await createContext([buildReminder(entry, TOMORROW.fireAt)]);

    await saveEntry(context, id, { ...input, reminder: null });

    expect(await listReminders(context.database)).toMatchObject([{ state: 'cancelled' }]);
  });

  it('stays fired when its schedule is unchanged', async () => {
    const context = await createContext([buildReminder(entry, '2027-01-20T09:00', { state: 'fired' })]);

    await saveEntry(context, id, { ...input, reminder: { fireAt: '2027-01-20T09:00', repeat: 'none' } });

    expect(await listReminders(context.database)).toMatchObject([{ state: 'fired' }]);
  });

  it('goes from fired to scheduled when moved to the future', async () => {
    const context = await createContext([buildReminder(entry, '2027-01-20T09:00', { state: 'fired' })]);

    await saveEntry(context, id, { ...input, reminder: TOMORROW });

    expect(await listReminders(context.database)).toMatchObject([{ ...TOMORROW, state: 'scheduled' }]);
  });

  it('gets a new notification in place of the old one when the entry is edited', async () => {
    const context = await createContext([buildReminder(entry, TOMORROW.fireAt)]);
    const { notifications } = context.platform;
    notifications.permission = 'granted';
    await reconcileReminders(context, sourceI18n);
    const [previousId] = notifications.requests.keys();

    await saveEntry(context, id, { ...input, time: '07:45', reminder: TOMORROW });
    await reconcileReminders(context, sourceI18n);

    expect(notifications.requests.size).toBe(1);
    expect(notifications.requests.has(previousId)).toBe(false);
  });
});
