/** Runs work that a later launch or write repeats, so a failure is logged and does not reach the caller. */
export async function runInBackground(taskName: string, task: () => Promise<unknown>): Promise<void> {
  try {
    await task();
  } catch (error) {
    console.warn(`Background task "${taskName}" failed`, error);
  }
}
