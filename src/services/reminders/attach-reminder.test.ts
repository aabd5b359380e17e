import { listReminders } from '@/database/reminder-repository';
import { buildReminder } from '@test/build-reminder';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { attachReminder } from './attach-reminder';

const walk = buildRecordType();
const entry = buildEntry(walk, '2027-01-10');
const TOMORROW = { fireAt: '2027-01-22T09:00', repeat: 'none' } as const;

it.each([
  ['granted', 'scheduled'],
  ['denied', 'failed'],
] as const)('when permission is %s saves the reminder as %s', async (promptAnswer, state) => {
  const context = await createTestContext({ recordTypes: [walk], entries: [entry] });
  context.platform.notifications.promptAnswer = promptAnswer;

  await attachReminder(context, entry.id, TOMORROW);

  expect(await listReminders(context.database)).toMatchObject([{ entryId: entry.id, ...TOMORROW, state }]);
});

it('never replaces a reminder', async () => {
  const reminder = buildReminder(entry, '2027-03-01T08:00');
  const context = await createTestContext({ recordTypes: [walk], entries: [entry], reminders: [reminder] });

  await expect(attachReminder(context, entry.id, TOMORROW)).rejects.toMatchObject({
    message: expect.stringContaining('reminders.entryId'),
  });

  expect(await listReminders(context.database)).toEqual([reminder]);
});

it('rejects a one-time reminder in the past', async () => {
  const context = await createTestContext({ recordTypes: [walk], entries: [entry] });

  await expect(
    attachReminder(context, entry.id, { fireAt: '2027-01-21T18:30', repeat: 'none' }),
  ).rejects.toThrow('fireAt 2027-01-21T18:30 is in the past');
});
