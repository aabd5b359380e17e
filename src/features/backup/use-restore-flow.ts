import { useEffect, useState } from 'react';

import type { BackupCounts } from '@/domain/backup/backup-manifest';
import { ArchiveError } from '@/platform/archive';
import type { Platform } from '@/platform/platform';
import { type BackupFile, discardBackupFile, pickBackupFile } from '@/services/backup/pick-backup-file';
import { stageBackup, type StagedBackup } from '@/services/backup/stage-backup';
import type { ProgressOptions } from '@/services/progress';

import { useProgressTask } from './use-progress-task';

export type RestoreState =
  | { step: 'start' }
  | { step: 'password'; file: BackupFile; rejectedPassword: string | null }
  | { step: 'checking'; file: BackupFile }
  | { step: 'preview' | 'restoring'; file: BackupFile; backup: StagedBackup }
  | { step: 'check-failed' | 'restore-failed'; error: Error }
  | { step: 'finished'; counts: BackupCounts };

export interface RestoreFlow {
  state: RestoreState;
  ratio: number;
  /** True while the picker is open or copies the file. */
  isPicking: boolean;
  pickFile: () => void;
  checkFile: (file: BackupFile, password?: string) => void;
  restoreFile: (file: BackupFile, backup: StagedBackup) => void;
  /** Stops the running step, and returns to the start. */
  cancel: () => void;
}

type Restore = (backup: StagedBackup, options: ProgressOptions) => Promise<void>;

/** The steps from picking a file to `restore`. It needs no open database, so the recovery screen uses it too. */
export function useRestoreFlow(platform: Platform, restore: Restore): RestoreFlow {
  const [state, setState] = useState<RestoreState>({ step: 'start' });
  const picking = useProgressTask();
  const task = useProgressTask();

  const currentFile = 'file' in state ? state.file : null;
  useEffect(() => {
    return () => {
      if (currentFile) void discardBackupFile(platform, currentFile);
    };
  }, [platform, currentFile]);

  const checkFile = async (file: BackupFile, password?: string): Promise<void> => {
    setState({ step: 'checking', file });
    const outcome = await task.run((options) => stageBackup(platform, file, { ...options, password }));
    if (outcome.status === 'finished') setState({ step: 'preview', file, backup: outcome.result });
    if (outcome.status === 'cancelled') setState({ step: 'start' });
    if (outcome.status === 'failed') {
      const { error } = outcome;
      const isWrongPassword = error instanceof ArchiveError && error.reason === 'wrong-password';
      setState(
        isWrongPassword
          ? { step: 'password', file, rejectedPassword: password ?? null }
          : { step: 'check-failed', error },
      );
    }
  };

  const pickFile = async (): Promise<void> => {
    const outcome = await picking.run(({ signal }) => pickBackupFile(platform, signal));
    if (outcome.status === 'failed') setState({ step: 'check-failed', error: outcome.error });
    if (outcome.status !== 'finished' || !outcome.result) return;
    const file = outcome.result;
    if (file.isEncrypted) setState({ step: 'password', file, rejectedPassword: null });
    else await checkFile(file);
  };

  const restoreFile = async (file: BackupFile, backup: StagedBackup): Promise<void> => {
    setState({ step: 'restoring', file, backup });
    const outcome = await task.run((options) => restore(backup, options));
    if (outcome.status === 'finished') setState({ step: 'finished', counts: backup.manifest.counts });
    if (outcome.status === 'cancelled') setState({ step: 'start' });
    if (outcome.status === 'failed') setState({ step: 'restore-failed', error: outcome.error });
  };

  // A running task sets the state when it has stopped, because its commit can precede the cancellation.
  const cancel = task.ratio === null ? () => setState({ step: 'start' }) : task.cancel;

  return {
    state,
    ratio: task.ratio ?? 0,
    isPicking: picking.ratio !== null,
    pickFile,
    checkFile,
    restoreFile,
    cancel,
  };
}
