import { useEffect, useRef, useState } from 'react';

import type { ProgressOptions } from '@/services/progress';

export type TaskOutcome<Result> =
  | { status: 'finished'; result: Result }
  | { status: 'failed'; error: Error }
  | { status: 'cancelled' }
  /** Another task was running, as after two fast taps. */
  | { status: 'ignored' };

export interface ProgressTask {
  /** From 0 to 1 while a task runs, and null otherwise. */
  ratio: number | null;
  run: <Result>(task: (options: ProgressOptions) => Promise<Result>) => Promise<TaskOutcome<Result>>;
  cancel: () => void;
}

/** Runs one long task at a time, and cancels it when the component unmounts. */
export function useProgressTask(): ProgressTask {
  const [ratio, setRatio] = useState<number | null>(null);
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  const run: ProgressTask['run'] = async (task) => {
    if (activeController.current) return { status: 'ignored' };
    const controller = new AbortController();
    activeController.current = controller;
    setRatio(0);
    try {
      // Rounding limits a task with thousands of photos to a hundred renders.
      const onProgress = (fraction: number): void => setRatio(Math.round(fraction * 100) / 100);
      return { status: 'finished', result: await task({ signal: controller.signal, onProgress }) };
    } catch (error) {
      return controller.signal.aborted
        ? { status: 'cancelled' }
        : { status: 'failed', error: error as Error };
    } finally {
      activeController.current = null;
      setRatio(null);
    }
  };

  return { ratio, run, cancel: () => activeController.current?.abort() };
}
