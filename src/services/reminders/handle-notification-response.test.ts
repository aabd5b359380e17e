import { listEntriesInRange } from '@/database/entry-repository';
import { listReminders } from '@/database/reminder-repository';
import { deleteEntry } from '@/services/entries/delete-entry';
import { createReminderContext, deliverUntil } from '@test/reminder-context';

import { handleNotificationResponse } from './handle-notification-response';

const DAILY_AT_2350 = { fireAt: '2027-01-21T23:50', repeat: 'daily' } as const;

/** Leaves out the entry that holds the reminder, which is on January 1. */
function listLoggedEntries(context) {
  return listEntriesInRange(context.database, { startDate: '2027-01-02', endDate: '2027-12-31' });
}

function respondAt(context, now, action) {
  return context.platform.notifications.respond(deliverUntil(context, now).at(-1), action);
}

describe('the log action', () => {
  it('writes one entry on the date of a 23:50 reminder when pressed at 00:10', async () => {
    const context = await createReminderContext([DAILY_AT_2350]);

    await handleNotificationResponse(context, respondAt(context, '2027-01-22T00:10', 'log'));

    expect(await listLoggedEntries(context)).toMatchObject([{ startDate: '2027-01-21', time: '23:50' }]);
  });

  it('uses the date of the reminder when the delivery itself is after midnight', async () => {
    const context = await createReminderContext([DAILY_AT_2350]);
    const response = respondAt(context, '2027-01-22T00:10', 'log');

    await handleNotificationResponse(context, {
      ...response,
      deliveredAt: context.platform.clock.getEpochMilliseconds(),
    });

    expect(await listLoggedEntries(context)).toMatchObject([{ startDate: '2027-01-21' }]);
  });

  it('uses the current time when pressed on the date of the reminder', async () => {
    const context = await createReminderContext([DAILY_AT_2350]);

    await handleNotificationResponse(context, respondAt(context, '2027-01-21T23:55', 'log'));

    expect(await listLoggedEntries(context)).toMatchObject([{ time: '23:55' }]);
  });

  it('writes one entry and dismisses once when the task and the listener both get the response', async () => {
    const context = await createReminderContext([DAILY_AT_2350]);
    const response = respondAt(context, '2027-01-21T23:55', 'log');

    await Promise.all([
      handleNotificationResponse(context, response),
      handleNotificationResponse(context, response),
    ]);

    expect(await listLoggedEntries(context)).toHaveLength(1);
    expect(context.platform.notifications.dismissedIds).toEqual([response.notificationId]);
  });

  it('writes an entry for each occurrence', async () => {
    const context = await createReminderContext([DAILY_AT_2350]);

    await handleNotificationResponse(context, respondAt(context, '2027-01-21T23:55', 'log'));
    await handleNotificationResponse(context, respondAt(context, '2027-01-22T23:55', 'log'));

    expect(await listLoggedEntries(context)).toMatchObject([
      { startDate: '2027-01-21' },
      { startDate: '2027-01-22' },
    ]);
  });

  it('writes nothing when the reminder was deleted after the delivery', async () => {
    const context = await createReminderContext([DAILY_AT_2350]);
    const response = respondAt(context, '2027-01-21T23:55', 'log');
    const [{ entryId }] = await listReminders(context.database);
    await deleteEntry(context, entryId);

    await handleNotificationResponse(context, response);

    expect(await listLoggedEntries(context)).toEqual([]);
  });

  it('opens no date when it runs in the background', async () => {
    const context = await createReminderContext([DAILY_AT_2350]);

    expect(
      await handleNotificationResponse(context, respondAt(context, '2027-01-21T23:55', 'log')),
    ).toBeNull();
  });
});

describe('a tap', () => {
  it('opens the date of the occurrence', async () => {
    const context = await createReminderContext([DAILY_AT_2350]);

    const date = await handleNotificationResponse(context, respondAt(context, '2027-01-25T08:00', 'open'));

    expect(date).toBe('2027-01-24');
  });

  it('opens the date of the entry when a one-time reminder comes before it', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00' }], {
      entry: { startDate: '2027-01-25', endDate: '2027-01-25' },
    });

    const date = await handleNotificationResponse(context, respondAt(context, '2027-01-22T09:05', 'open'));

    expect(date).toBe('2027-01-25');
  });

  it('writes no entry', async () => {
    const context = await createReminderContext([DAILY_AT_2350]);

    await handleNotificationResponse(context, respondAt(context, '2027-01-21T23:55', 'open'));

    expect(await listLoggedEntries(context)).toEqual([]);
  });
});
