import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { InvalidBackupError } from '@/domain/backup/backup-errors';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { ProgressState } from '@/ui/progress-state';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { CountsTable } from './counts-table';
import { INVALID_BACKUP_CAUSES, useStorageAdvice } from './failure-messages';
import { PasswordStep } from './password-step';
import { PreviewStep } from './preview-step';
import { type StepProps, StepScreen } from './step-screen';

function FailureStep({ error, ...props }: StepProps & { error: Error }): ReactElement {
  const { flow, isRecovery } = props;
  const { t } = useLingui();
  const advice = useStorageAdvice(error) ?? t`Keep the backup file and try again.`;
  const isInvalid = error instanceof InvalidBackupError;
  // A recovery moves the database aside before it writes.
  const isDataUnchanged = !(isRecovery && flow.state.step === 'restore-failed');
  return (
    <StepScreen {...props} action={{ label: t`Choose file`, onPress: flow.pickFile }}>
      <EmptyState
        icon={isInvalid ? 'file-alert-outline' : 'alert-circle-outline'}
        title={isInvalid ? t`Invalid backup file` : t`Couldn't restore the backup`}
        description={isInvalid ? t(INVALID_BACKUP_CAUSES[error.reason]) : advice}
      >
        {isDataUnchanged && (
          <Text variant="detail" style={layout.centerText}>{t`Your data is unchanged.`}</Text>
        )}
      </EmptyState>
    </StepScreen>
  );
}

/** Every step after the start, which the restore screen and the recovery screen each draw themselves. */
export function RestoreSteps({ onDone, ...props }: StepProps & { onDone: () => void }): ReactElement | null {
  const { t } = useLingui();
  const { state, ratio, cancel } = props.flow;
  switch (state.step) {
    case 'start':
      return null;
    case 'password':
      return <PasswordStep {...props} {...state} />;
    case 'checking':
      return (
        <StepScreen {...props}>
          <ProgressState title={t`Checking the backup…`} ratio={ratio} onCancel={cancel} />
        </StepScreen>
      );
    case 'preview':
      return <PreviewStep {...props} {...state} />;
    case 'restoring':
      // Cancelling a recovery would leave an empty database.
      return (
        <StepScreen {...props}>
          <ProgressState
            title={t`Restoring…`}
            ratio={ratio}
            onCancel={props.isRecovery ? undefined : cancel}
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
