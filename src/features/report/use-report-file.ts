import { useEffect, useRef, useState } from 'react';

import type { ReportRequest } from '@/domain/report/report-limits';
import { useServiceContext, useWeekStart } from '@/features/shared/app-state';
import { useLocalization } from '@/i18n/localization-context';

import { createReportLocale } from './report-locale';

export type ReportFileState =
  | { status: 'idle' }
  | { status: 'creating'; ratio: number }
  | { status: 'failed'; error: Error }
  | { status: 'ready'; uri: string };

interface ReportFile {
  state: ReportFileState;
  create: (request: ReportRequest) => Promise<void>;
  /** Also cancels a report that is being created. */
  reset: () => void;
}

export function useReportFile(): ReportFile {
  const context = useServiceContext();
  const localization = useLocalization();
  const weekStart = useWeekStart();
  const [state, setState] = useState<ReportFileState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const create = async (request: ReportRequest): Promise<void> => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setState({ status: 'creating', ratio: 0 });
    try {
      const { createReportFile } = await import('./document/create-report-file');
      const uri = await createReportFile(context, request, {
        locale: createReportLocale(localization),
        weekStart,
        signal,
        onProgress: (ratio) => setState({ status: 'creating', ratio }),
      });
      setState({ status: 'ready', uri });
    } catch (error) {
      if (!signal.aborted) setState({ status: 'failed', error: error as Error });
    }
  };

  const reset = (): void => {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  };

  return { state, create, reset };
}
