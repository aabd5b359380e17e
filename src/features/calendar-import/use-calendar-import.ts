import { useEffect, useRef, useState } from 'react';

import { useServiceMutation } from '@/features/shared/use-service-mutation';
import {
  importCalendars,
  type ImportRequest,
  type ImportResult,
} from '@/services/calendar-import/import-calendars';

export interface CalendarImport {
  isRunning: boolean;
  /** From 0 to 1. At 1 every event is read, and the import can no longer be cancelled. */
  progress: number;
  result: ImportResult | undefined;
  error: Error | null;
  start: (request: Pick<ImportRequest, 'calendarIds' | 'range'>) => void;
  cancel: () => void;
  clearOutcome: () => void;
}

/** Runs one import at a time. Leaving the screen cancels it. */
export function useCalendarImport(onImported: () => void): CalendarImport {
  const [progress, setProgress] = useState(0);
  const runningController = useRef<AbortController | null>(null);
  const { mutate, reset, isPending, data, error } = useServiceMutation(importCalendars, ({ status }) => {
    if (status === 'imported') onImported();
  });

  useEffect(() => () => runningController.current?.abort(), []);

  const start: CalendarImport['start'] = (request) => {
    if (runningController.current) return;
    runningController.current = new AbortController();
    setProgress(0);
    mutate(
      { ...request, signal: runningController.current.signal, onProgress: setProgress },
      { onSettled: () => (runningController.current = null) },
    );
  };
  const cancel = (): void => runningController.current?.abort();
  return { isRunning: isPending, progress, result: data, error, start, cancel, clearOutcome: reset };
}
