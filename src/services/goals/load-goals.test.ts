import { replaceGoal } from '@/database/goal-repository';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestContext } from '@test/create-test-context';

import { loadGoal, loadGoalHistory, loadGoalProgress } from './load-goals';

// The fake clock's date, a Thursday.
const TODAY = '2027-01-21';
const SUNDAY = 0;
const MONDAY = 1;
const run = buildRecordType({ name: 'Run', kind: 'number', unit: 'km' });

function createContext(goalOverrides, entries) {
  const goal = {
    typeId: run.id,
    comparison: 'at-least',
    metric: 'count',
    target: 2,
    interval: 'week',
    ...goalOverrides,
  };
  return createTestContext({ recordTypes: [run], goals: [goal], entries });
}

function buildRuns(...dates) {
  return dates.map((date) => buildEntry(run, date));
}

describe('loadGoalProgress', () => {
  it.each([
    [SUNDAY, 2],
    [MONDAY, 1],
  ])('counts from week start %i', async (weekStart, amount) => {
    const context = await createContext({}, buildRuns('2027-01-17', '2027-01-18'));

    expect(await loadGoalProgress(context, TODAY, weekStart)).toMatchObject([{ amount }]);
  });

  it('counts the whole of a week that spans two months', async () => {
    const context = await createContext({}, buildRuns('2026-12-28', '2027-01-02'));

    expect(await loadGoalProgress(context, '2026-12-30', MONDAY)).toMatchObject([{ amount: 2, isMet: true }]);
  });

  it('ignores entries after today', async () => {
    const context = await createContext({}, buildRuns(TODAY, '2027-01-22'));

    expect(await loadGoalProgress(context, TODAY, MONDAY)).toMatchObject([{ amount: 1, isMet: false }]);
  });

  it('counts a period once, on its start date', async () => {
    const context = await createContext({}, [buildEntry(run, '2027-01-15', { endDate: TODAY })]);

    expect(await loadGoalProgress(context, TODAY, MONDAY)).toMatchObject([{ amount: 0 }]);
  });

  it('meets an at-most total that the values reach exactly', async () => {
    const entries = [buildEntry(run, '2027-01-01', { value: 0.1 }), buildEntry(run, TODAY, { value: 0.2 })];
    const context = await createContext(
      { comparison: 'at-most', metric: 'total', target: 0.3, interval: 'month' },
      entries,
    );

    expect(await loadGoalProgress(context, TODAY, MONDAY)).toMatchObject([{ amount: 0.3, isMet: true }]);
  });
});

describe('loadGoalHistory', () => {
  it('lists the 12 intervals before the current one', async () => {
    const context = await createContext({ interval: 'month' }, buildRuns('2020-01-01'));

    const { past } = await loadGoalHistory(context, run.id, MONDAY);

    expect(past).toHaveLength(12);
    expect([past[0].range.startDate, past[11].range.endDate]).toEqual(['2026-01-01', '2026-12-31']);
  });

  it('leaves out the intervals before the first entry', async () => {
    const context = await createContext(
      { comparison: 'at-most', target: 0, interval: 'day' },
      buildRuns('2027-01-19'),
    );

    const { past } = await loadGoalHistory(context, run.id, MONDAY);

    expect(past.map((progress) => progress.isMet)).toEqual([false, true]);
  });
});

it('removes a goal that is replaced with null', async () => {
  const context = await createContext({}, []);

  await replaceGoal(context.database, run.id, null);

  expect(await loadGoal(context, run.id)).toBeNull();
});
