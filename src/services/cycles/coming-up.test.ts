import { listReminders } from '@/database/reminder-repository';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';
import { buildCycleDates } from '@test/data/cycle-dates';

import { addCycleReminder, loadComingUp } from './coming-up';

// The fake clock's date is 2027-01-21.
function buildCycle(cycleDays, lastDate) {
  const recordType = buildRecordType({ name: `Every ${cycleDays} days` });
  const dates = buildCycleDates(new Array(4).fill(cycleDays), lastDate);
  return { recordTypes: [recordType], entries: dates.map((date) => buildEntry(recordType, date)) };
}

function buildReminder(entry, overrides) {
  return {
    id: `reminder ${entry.id}`,
    entryId: entry.id,
    fireAt: '2027-01-02T09:00',
    repeat: 'none',
    notificationId: null,
    state: 'fired',
    ...overrides,
  };
}

describe('loadComingUp', () => {
  it('lists overdue cycles before those that are due soon', async () => {
    const cycles = [buildCycle(30, '2027-01-01'), buildCycle(7, '2027-01-10')];
    const context = await createTestContext({
      recordTypes: cycles.flatMap(({ recordTypes }) => recordTypes),
      entries: cycles.flatMap(({ entries }) => entries),
    });

    expect(await loadComingUp(context)).toMatchObject([
      { expectedDate: '2027-01-17' },
      { expectedDate: '2027-01-31' },
    ]);
  });

  it('leaves out a cycle that is due in more than 30 days', async () => {
    expect(await loadComingUp(await createTestContext(buildCycle(90, '2027-01-01')))).toEqual([]);
  });

  it('offers the latest entry that has no reminder', async () => {
    const cycle = buildCycle(30, '2027-01-01');
    const context = await createTestContext({ ...cycle, reminders: [buildReminder(cycle.entries[4])] });

    expect(await loadComingUp(context)).toMatchObject([
      { nextReminder: null, availableEntryId: cycle.entries[3].id },
    ]);
  });

  it('offers no entry when each has a reminder', async () => {
    const cycle = buildCycle(30, '2027-01-01');
    const context = await createTestContext({
      ...cycle,
      reminders: cycle.entries.map((entry) => buildReminder(entry)),
    });

    expect(await loadComingUp(context)).toMatchObject([{ availableEntryId: null }]);
  });
});

describe('addCycleReminder', () => {
  it.each([
    ['2027-01-31', '2027-01-21T12:00', '2027-01-31T09:00'],
    ['2027-01-17', '2027-01-21T08:59', '2027-01-21T09:00'],
    ['2027-01-21', '2027-01-21T09:00', '2027-01-22T09:00'],
  ])('for %s, at %s, fires at %s', async (expectedDate, now, fireAt) => {
    const cycle = buildCycle(30, '2027-01-01');
    const context = await createTestContext(cycle);
    context.platform.clock.setLocalNow(now);

    await addCycleReminder(context, { entryId: cycle.entries[4].id, expectedDate });

    expect(await listReminders(context.database)).toMatchObject([{ fireAt, repeat: 'none' }]);
  });
});
