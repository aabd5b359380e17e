import { useEffect, useRef, useState } from 'react';

import {
  type DateOrderAmbiguity,
  type DecimalSeparatorAmbiguity,
  ImportError,
  type ImportOptions,
} from '@/domain/import/import-error';
import type { ParsedImport } from '@/domain/import/parsed-import';
import type { ImportPlan } from '@/domain/import/plan-import';
import { useServiceContext } from '@/features/shared/app-state';
import { commitImport, previewImport } from '@/services/entry-import/import-entries';
import {
  type ImportContent,
  parseImportContent,
  readImportFile,
} from '@/services/entry-import/read-import-file';
import type { ServiceContext } from '@/services/service-context';

interface ImportFile {
  name: string;
  content: ImportContent;
  /** The user's answers so far. */
  options: ImportOptions;
}

export interface QuestionStep {
  name: 'question';
  file: ImportFile;
  ambiguity: DateOrderAmbiguity | DecimalSeparatorAmbiguity;
}

export interface PreviewStep {
  name: 'preview';
  fileName: string;
  parsedImport: ParsedImport;
  plan: ImportPlan;
  writeError: Error | null;
}

export type ImportStep =
  | { name: 'start'; readError: Error | null }
  | { name: 'reading' }
  | QuestionStep
  | PreviewStep
  | { name: 'importing'; ratio: number }
  | { name: 'done'; plan: ImportPlan };

interface ImportFlow {
  step: ImportStep;
  chooseFile: () => void;
  answerQuestion: (step: QuestionStep, answer: ImportOptions) => void;
  confirmImport: (step: PreviewStep) => void;
  cancelTask: () => void;
}

const START_STEP: ImportStep = { name: 'start', readError: null };

async function createReviewStep(
  context: ServiceContext,
  file: ImportFile,
): Promise<QuestionStep | PreviewStep> {
  try {
    const parsedImport = await parseImportContent(file.content, file.options);
    const plan = await previewImport(context, parsedImport);
    return { name: 'preview', fileName: file.name, parsedImport, plan, writeError: null };
  } catch (error) {
    if (error instanceof ImportError && 'readings' in error.problem)
      return { name: 'question', file, ambiguity: error.problem };
    throw error;
  }
}

export function useImportFlow(): ImportFlow {
  const context = useServiceContext();
  const [step, setStep] = useState<ImportStep>(START_STEP);
  const runningTask = useRef<AbortController | null>(null);
  const cancelTask = (): void => runningTask.current?.abort();
  useEffect(() => cancelTask, []);

  /** `task` resolves to the next step. One task runs at a time, so a second tap does nothing. */
  const runTask = async (task: (signal: AbortSignal) => Promise<ImportStep>): Promise<void> => {
    if (runningTask.current) return;
    runningTask.current = new AbortController();
    setStep(
      await task(runningTask.current.signal).catch((readError: Error): ImportStep => ({
        name: 'start',
        readError,
      })),
    );
    runningTask.current = null;
  };

  const reviewFile = async (
    loadFile: () => Promise<ImportFile>,
    signal: AbortSignal,
  ): Promise<ImportStep> => {
    setStep({ name: 'reading' });
    const file = await loadFile();
    const nextStep = signal.aborted ? START_STEP : await createReviewStep(context, file);
    return signal.aborted ? START_STEP : nextStep;
  };

  return {
    step,
    cancelTask,
    chooseFile: () =>
      runTask(async (signal) => {
        const document = await context.platform.documentPicker.pickDocument();
        if (!document) return step;
        const { name, uri } = document;
        return reviewFile(
          async () => ({ name, content: await readImportFile(context, uri), options: {} }),
          signal,
        );
      }),
    answerQuestion: ({ file }, answer) =>
      runTask((signal) =>
        reviewFile(async () => ({ ...file, options: { ...file.options, ...answer } }), signal),
      ),
    confirmImport: (preview) =>
      runTask(async (signal) => {
        const onProgress = (ratio: number): void => setStep({ name: 'importing', ratio });
        onProgress(0);
        return commitImport(context, preview.parsedImport, { signal, onProgress }).then(
          (plan): ImportStep => ({ name: 'done', plan }),
          (error: Error): ImportStep => ({ ...preview, writeError: signal.aborted ? null : error }),
        );
      }),
  };
}
