/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share one further run,
 * and each call resolves when a run that started after it has finished.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunQueued = false;
  const startRun = (): Promise<void> => {
    isRunQueued = false;
    return task();
  };
  return () => {
    if (!isRunQueued) latestRun = latestRun.then(startRun, startRun);
    isRunQueued = true;
    return latestRun;
  };
}
