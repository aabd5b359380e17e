export interface ProgressOptions {
  /** Aborting rejects the operation and leaves the stored data unchanged. */
  signal?: AbortSignal;
  /** `fraction` rises from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** The options for one stage of an operation, which fills the progress from `start` to `end`. */
export function createStage(
  { signal, onProgress }: ProgressOptions,
  start: number,
  end: number,
): ProgressOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

/** Throws when the operation was aborted. */
export function reportProgress({ signal, onProgress }: ProgressOptions, fraction: number): void {
  signal?.throwIfAborted();
  onProgress?.(fraction);
}

/** For work on the JavaScript thread: it first lets the screen draw and receive a press on Cancel. */
export async function yieldAndReportProgress(options: ProgressOptions, fraction: number): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  reportProgress(options, fraction);
}
