import { coalesceRuns } from './coalesce-runs';

it('answers all calls made during a run with one further run', async () => {
  const firstRun = Promise.withResolvers();
  const task = jest.fn().mockReturnValueOnce(firstRun.promise);
  const runTask = coalesceRuns(task);
  void runTask();
  await Promise.resolve();

  const laterCalls = [runTask(), runTask(), runTask()];
  firstRun.resolve();
  await Promise.all(laterCalls);

  expect(task).toHaveBeenCalledTimes(2);
});

it('runs again after a failed run', async () => {
  const runTask = coalesceRuns(jest.fn().mockRejectedValueOnce(new Error('first run failed')));
  await expect(runTask()).rejects.toThrow('first run failed');

  await expect(runTask()).resolves.toBeUndefined();
});
