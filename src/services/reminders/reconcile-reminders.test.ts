import * as fc from 'fast-check';

import { listReminders } from '@/database/reminder-repository';
import { addDays } from '@/domain/dates/local-date';
import { addDaysToDateTime } from '@/domain/reminders/occurrences';
import { deleteEntry } from '@/services/entries/delete-entry';
import { saveSettings } from '@/services/settings/settings';
import { createReminderContext, deliverUntil, sourceI18n } from '@test/reminder-context';

import { reconcileReminders } from './reconcile-reminders';

// The clock starts on Thursday 2027-01-21 at 18:30 in New York, where DST starts on March 14 and ends on November 7.

function listDeliveryTimes(context, end) {
  return deliverUntil(context, end).map(({ localDateTime }) => localDateTime);
}

function reconcileAt(context, now) {
  context.platform.clock.setLocalNow(now);
  return reconcileReminders(context, sourceI18n);
}

async function getState(context) {
  const [reminder] = await listReminders(context.database);
  return reminder?.state;
}

describe('delivery', () => {
  it('fires a one-time reminder once', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00' }]);

    expect(listDeliveryTimes(context, '2027-02-28T00:00')).toEqual(['2027-01-22T09:00']);
  });

  it('keeps a daily reminder firing for a year while the app stays closed', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00', repeat: 'daily' }]);

    expect(listDeliveryTimes(context, '2028-01-22T00:00')).toHaveLength(365);
  });

  it('fires nothing before a weekly reminder that starts next month', async () => {
    const context = await createReminderContext([{ fireAt: '2027-02-15T09:00', repeat: 'weekly' }]);

    expect(listDeliveryTimes(context, '2027-03-02T00:00')).toEqual([
      '2027-02-15T09:00',
      '2027-02-22T09:00',
      '2027-03-01T09:00',
    ]);
  });

  it('replaces the date triggers with one repeating trigger once that cannot fire early', async () => {
    const context = await createReminderContext([{ fireAt: '2027-02-15T09:00', repeat: 'weekly' }]);

    await reconcileAt(context, '2027-02-08T09:00');

    expect([...context.platform.notifications.requests.values()]).toMatchObject([
      { trigger: { type: 'weekly', weekday: 1, time: '09:00' } },
    ]);
  });

  it.each(['2027-03-10T08:00', '2027-03-13T08:00'])(
    'fires a daily reminder at 12:00 on both sides of a DST change when scheduled at %s',
    async (now) => {
      const context = await createReminderContext([{ fireAt: '2027-03-13T12:00', repeat: 'daily' }], { now });

      expect(listDeliveryTimes(context, '2027-03-14T23:00')).toEqual([
        '2027-03-13T12:00',
        '2027-03-14T12:00',
      ]);
    },
  );

  it('fires a daily 02:30 reminder once on the night that skips 02:30, and again the next night', async () => {
    const context = await createReminderContext([{ fireAt: '2027-03-14T02:30', repeat: 'daily' }], {
      now: '2027-03-10T08:00',
    });

    await reconcileAt(context, '2027-03-14T03:10');

    expect(listDeliveryTimes(context, '2027-03-15T12:00')).toEqual(['2027-03-14T03:30', '2027-03-15T02:30']);
  });

  it('keeps the wall-clock time after a time zone change', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-01T09:00', repeat: 'daily' }]);

    context.platform.clock.timeZone = 'Europe/Berlin';
    await reconcileReminders(context, sourceI18n);

    expect(listDeliveryTimes(context, '2027-01-22T23:00')).toEqual(['2027-01-22T09:00']);
  });

  it('keeps a notification that is due but not yet delivered', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00' }]);

    await reconcileAt(context, '2027-01-22T09:05');
    await reconcileAt(context, '2027-01-22T09:06');

    expect(deliverUntil(context, '2027-01-22T09:10')).toHaveLength(1);
  });

  it('restores the alarms that a force stop dropped', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00', repeat: 'daily' }]);

    context.platform.notifications.forceStop();
    await reconcileReminders(context, sourceI18n);

    expect(listDeliveryTimes(context, '2027-01-22T12:00')).toEqual(['2027-01-22T09:00']);
  });

  it('cancels the notification of a deleted entry', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00', repeat: 'daily' }]);
    const [{ entryId }] = await listReminders(context.database);

    await deleteEntry(context, entryId);
    await reconcileReminders(context, sourceI18n);

    expect(context.platform.notifications.requests.size).toBe(0);
  });

  it('schedules nothing for a cancelled reminder', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00', state: 'cancelled' }]);

    expect(context.platform.notifications.requests.size).toBe(0);
  });

  it('delivers exactly the occurrences from fireAt on, whenever the app is opened', async () => {
    const timeArbitrary = fc.constantFrom('00:00', '01:15', '09:00', '09:20', '18:30', '23:50');
    const dateTimeArbitrary = fc
      .tuple(fc.integer({ min: 1, max: 30 }), timeArbitrary)
      .map(([dayCount, time]) => `${addDays('2027-03-01', dayCount)}T${time}`);
    const end = '2027-04-15T00:00';

    await fc.assert(
      fc.asyncProperty(
        dateTimeArbitrary,
        fc.constantFrom(['daily', 1] as const, ['weekly', 7] as const),
        fc.array(dateTimeArbitrary, { maxLength: 4 }),
        async (fireAt, [repeat, intervalDays], openTimes) => {
          const context = await createReminderContext([{ fireAt, repeat }], { now: '2027-03-01T12:00' });

          const deliveryTimes = [];
          for (const openTime of [...openTimes.sort(), end]) {
            deliveryTimes.push(...listDeliveryTimes(context, openTime));
            await reconcileReminders(context, sourceI18n);
          }

          const occurrences = Array.from({ length: 50 }, (_, index) =>
            addDaysToDateTime(fireAt, index * intervalDays),
          );
          expect(deliveryTimes).toEqual(occurrences.filter((occurrence) => occurrence <= end));
        },
      ),
      { numRuns: 30 },
    );
  });
});

describe('with 200 reminders', () => {
  const fireTimes = Array.from({ length: 200 }, (_, index) => addDaysToDateTime('2027-01-22T09:00', index));
  const reminders = fireTimes.map((fireAt) => ({ fireAt })).reverse();

  it('schedules the soonest 60', async () => {
    const context = await createReminderContext(reminders);

    expect(listDeliveryTimes(context, '2028-01-01T00:00')).toEqual(fireTimes.slice(0, 60));
  });

  it('changes nothing on a second run', async () => {
    const context = await createReminderContext(reminders);
    const writeListener = jest.fn();
    context.writeListeners.add(writeListener);
    context.platform.notifications.changeCount = 0;

    await reconcileReminders(context, sourceI18n);

    expect(context.platform.notifications.changeCount).toBe(0);
    expect(writeListener).not.toHaveBeenCalled();
  });

  it('schedules later ones as slots become free', async () => {
    const context = await createReminderContext(reminders);
    deliverUntil(context, '2027-01-31T12:00');

    await reconcileReminders(context, sourceI18n);

    expect(listDeliveryTimes(context, '2028-01-01T00:00')).toEqual(fireTimes.slice(10, 70));
  });
});

it('gives a distant reminder a slot before the later occurrences of another', async () => {
  const context = await createReminderContext([
    { fireAt: '2027-02-01T09:00', repeat: 'daily' },
    { fireAt: '2027-12-01T10:00' },
  ]);

  expect(listDeliveryTimes(context, '2028-01-01T00:00')).toContain('2027-12-01T10:00');
});

describe('state', () => {
  it('stores the id of the next notification', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00' }]);

    const [notificationId] = context.platform.notifications.requests.keys();
    expect(await listReminders(context.database)).toMatchObject([{ state: 'scheduled', notificationId }]);
  });

  it('is fired once a one-time reminder has passed', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00' }]);

    await reconcileAt(context, '2027-02-01T00:00');

    expect(await getState(context)).toBe('fired');
  });

  it('is failed after permission is revoked', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00' }]);

    context.platform.notifications.permission = 'denied';
    await reconcileReminders(context, sourceI18n);

    expect(await getState(context)).toBe('failed');
  });

  it('goes from failed to scheduled once permission is granted', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00', state: 'failed' }]);

    expect(await getState(context)).toBe('scheduled');
  });

  it('stays failed when permission is granted after fireAt', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-21T09:00', state: 'failed' }]);

    expect(await getState(context)).toBe('failed');
  });

  it('is failed when the system rejects the notification', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00' }]);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    context.platform.notifications.forceStop();
    context.platform.notifications.scheduleError = new Error('alarm limit reached');
    await reconcileReminders(context, sourceI18n);

    expect(await getState(context)).toBe('failed');
  });

  it('does not overwrite a cancellation that is saved while it runs', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00' }]);
    jest.spyOn(context.platform.notifications, 'listScheduled').mockImplementationOnce(async () => {
      await context.database.updateTable('reminders').set({ state: 'cancelled' }).execute();
      return [];
    });

    await reconcileAt(context, '2027-02-01T00:00');

    expect(await getState(context)).toBe('cancelled');
  });
});

describe('content', () => {
  it('shows the type and the memo', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00' }], {
      recordType: { name: 'Medication', emoji: '💊' },
      entry: { memo: 'With food' },
    });

    expect(deliverUntil(context, '2027-01-23T00:00')).toMatchObject([
      { title: '💊 Medication', body: 'With food' },
    ]);
  });

  it('shows no entry content after app lock is turned on', async () => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00' }], {
      entry: { memo: 'With food' },
    });

    await saveSettings(context, { appLockEnabled: true });
    await reconcileReminders(context, sourceI18n);

    expect(deliverUntil(context, '2027-01-23T00:00')).toMatchObject([
      { title: 'Reminder', body: 'Open the app to see it.' },
    ]);
  });

  it.each([
    ['count', 'daily', true],
    ['count', 'none', false],
    ['number', 'daily', false],
  ] as const)('for kind %s and repeat %s has a log action: %s', async (kind, repeat, hasLogAction) => {
    const context = await createReminderContext([{ fireAt: '2027-01-22T09:00', repeat }], {
      recordType: { kind },
    });

    expect(deliverUntil(context, '2027-01-23T00:00')).toMatchObject([{ hasLogAction }]);
  });
});
