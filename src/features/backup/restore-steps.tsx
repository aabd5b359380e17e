import { useLingui } from '@lingui/react/macro';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { InvalidBackupError } from '@/domain/backup/backup-errors';
import type { BackupCounts } from '@/domain/backup/backup-manifest';
import type { Clock } from '@/platform/clock';
import type { BackupFile } from '@/services/backup/pick-backup-file';
import type { StagedBackup } from '@/services/backup/stage-backup';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { type Action, EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressState } from '@/ui/progress-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { CountsTable } from './counts-table';
import { INVALID_BACKUP_CAUSES, useStorageAdvice } from './failure-messages';
import { FileHeading } from './file-heading';
import { PasswordField } from './password-field';
import { useFormatBackupTime } from './use-format-backup-time';
import type { RestoreFlow } from './use-restore-flow';

export interface RestoreStepsProps {
  flow: RestoreFlow;
  clock: Clock;
  /** Undefined when the current data cannot be read. */
  currentCounts?: BackupCounts;
  /** True on the recovery screen, which has no navigator and moves the unreadable database aside. */
  isRecovery?: boolean;
  onDone: () => void;
}

function StepScreen({
  isRecovery,
  ...props
}: {
  isRecovery?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const { t } = useLingui();
  return <Screen title={t`Restore backup`} backButton={isRecovery ? undefined : 'back'} {...props} />;
}

function StepActions({ flow, ...action }: Action & { flow: RestoreFlow }): ReactElement {
  const { t } = useLingui();
  return (
    <>
      <Button size="large" isLoading={flow.isPicking} {...action} />
      <Button variant="text" label={t`Cancel`} onPress={flow.cancel} />
    </>
  );
}

function PasswordStep({
  flow,
  isRecovery,
  file,
  rejectedPassword,
}: RestoreStepsProps & { file: BackupFile; rejectedPassword: string | null }): ReactElement {
  const { t } = useLingui();
  const [password, setPassword] = useState(rejectedPassword ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const submit = (): void => (password === '' ? setIsSubmitted(true) : flow.checkFile(file, password));
  const emptyError = isSubmitted && password === '' ? t`Enter a password.` : null;
  return (
    <StepScreen
      isRecovery={isRecovery}
      footer={<StepActions flow={flow} label={t`Open backup`} onPress={submit} />}
    >
      <Card>
        <FileHeading icon="lock-outline" title={t`This backup has a password`} fileName={file.name} />
        <PasswordField
          autoFocus
          label={t`Password`}
          autoComplete="current-password"
          value={password}
          error={password === rejectedPassword ? t`Wrong password. Try again.` : emptyError}
          onChangeText={setPassword}
          onSubmitEditing={submit}
        />
      </Card>
    </StepScreen>
  );
}

function PreviewStep({
  flow,
  clock,
  currentCounts,
  isRecovery,
  file,
  backup,
}: RestoreStepsProps & { file: BackupFile; backup: StagedBackup }): ReactElement {
  const { t } = useLingui();
  const formatBackupTime = useFormatBackupTime(clock);
  const [isConfirming, setIsConfirming] = useState(false);
  const { exportedAt, counts } = backup.manifest;
  const hasCurrentData = currentCounts?.types !== 0;
  const restore = (): void => flow.restoreFile(file, backup);
  const consequence = isRecovery
    ? t`The data that can't be opened and its photos are kept on this phone under another name.`
    : t`Anything that isn't in the backup will be deleted. This can't be undone.`;
  return (
    <StepScreen
      isRecovery={isRecovery}
      footer={
        <StepActions
          flow={flow}
          label={t`Restore`}
          onPress={hasCurrentData ? () => setIsConfirming(true) : restore}
        />
      }
    >
      <Card>
        <FileHeading icon="folder-zip-outline" title={formatBackupTime(exportedAt)} fileName={file.name} />
        <CountsTable counts={counts} currentCounts={currentCounts} />
      </Card>
      {hasCurrentData && <Notice title={t`This replaces all data on this phone`} description={consequence} />}
      {isConfirming && (
        <ConfirmDialog
          title={t`Replace all data?`}
          description={consequence}
          confirmLabel={t`Replace`}
          onConfirm={restore}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </StepScreen>
  );
}

function FailureStep({ flow, isRecovery, error }: RestoreStepsProps & { error: Error }): ReactElement {
  const { t } = useLingui();
  const storageAdvice = useStorageAdvice(error);
  const isInvalid = error instanceof InvalidBackupError;
  // A recovery moves the database aside before it can fail.
  const isDataUnchanged = !(isRecovery && flow.state.step === 'restore-failed');
  return (
    <StepScreen
      isRecovery={isRecovery}
      footer={<StepActions flow={flow} label={t`Choose file`} onPress={flow.pickFile} />}
    >
      <EmptyState
        icon={isInvalid ? 'file-alert-outline' : 'alert-circle-outline'}
        title={isInvalid ? t`Invalid backup file` : t`Couldn't restore the backup`}
        description={
          isInvalid
            ? t(INVALID_BACKUP_CAUSES[error.reason])
            : (storageAdvice ?? t`Keep the backup file and try again.`)
        }
      >
        {isDataUnchanged && (
          <Text variant="detail" style={layout.centerText}>{t`Your data is unchanged.`}</Text>
        )}
      </EmptyState>
    </StepScreen>
  );
}

/** Every step after the start, which each screen draws itself. */
export function RestoreSteps(props: RestoreStepsProps): ReactElement | null {
  const { t } = useLingui();
  const { flow, isRecovery, onDone } = props;
  const { state } = flow;
  switch (state.step) {
    case 'start':
      return null;
    case 'password':
      return <PasswordStep {...props} {...state} />;
    case 'checking':
      return (
        <StepScreen isRecovery={isRecovery}>
          <ProgressState title={t`Checking the backup…`} ratio={flow.ratio} onCancel={flow.cancel} />
        </StepScreen>
      );
    case 'preview':
      return <PreviewStep {...props} {...state} />;
    case 'restoring':
      return (
        <StepScreen isRecovery={isRecovery}>
          <ProgressState
            title={t`Restoring…`}
            ratio={flow.ratio}
            onCancel={isRecovery ? undefined : flow.cancel}
          />
        </StepScreen>
      );
    case 'check-failed':
    case 'restore-failed':
      return <FailureStep {...props} error={state.error} />;
    case 'finished':
      return (
        <Screen title={t`Restore backup`} footer={<Button size="large" label={t`Done`} onPress={onDone} />}>
          <EmptyState icon="check" title={t`Backup restored`}>
            <Card style={styles.summary}>
              <CountsTable counts={state.counts} />
            </Card>
          </EmptyState>
        </Screen>
      );
  }
}

const styles = StyleSheet.create({ summary: { alignSelf: 'stretch', paddingVertical: SPACING.xs } });
