import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useEffect } from 'react';

import { useEnterRecovery, useServiceContext } from '@/features/shared/app-state';
import type { RootScreenProps } from '@/features/shared/routes';
import { restoreBackup } from '@/services/backup/restore-backup';
import { isDatabaseCorruptError } from '@/services/storage-errors';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { RestoreSteps } from './restore-steps';
import { useRestoreFlow } from './use-restore-flow';
import { useStoredCounts } from './use-stored-counts';

export function RestoreBackupScreen({ navigation }: RootScreenProps<'RestoreBackup'>): ReactElement {
  const { t } = useLingui();
  const context = useServiceContext();
  const { data: currentCounts } = useStoredCounts();
  const flow = useRestoreFlow(context.platform, (backup, options) => restoreBackup(context, backup, options));

  // A damaged database cannot be overwritten in a transaction. Recovery replaces its file.
  const enterRecovery = useEnterRecovery();
  const restoreError = flow.state.step === 'restore-failed' ? flow.state.error : null;
  useEffect(() => {
    if (restoreError && isDatabaseCorruptError(restoreError)) enterRecovery(restoreError);
  }, [restoreError, enterRecovery]);

  if (flow.state.step !== 'start') {
    return (
      <RestoreSteps
        flow={flow}
        clock={context.platform.clock}
        currentCounts={currentCounts}
        // The screens below this one can refer to types and entries that no longer exist.
        onDone={() => navigation.reset({ routes: [{ name: 'Home' }] })}
      />
    );
  }
  return (
    <Screen
      title={t`Restore backup`}
      backButton="back"
      footer={
        <Button size="large" label={t`Choose file`} isLoading={flow.isPicking} onPress={flow.pickFile} />
      }
    >
      <EmptyState
        title={t`Bring back your entries and photos`}
        description={t`Choose a backup file. You'll see what it holds before anything is replaced.`}
      />
    </Screen>
  );
}
