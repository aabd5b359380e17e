import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { useStorageAdvice } from '@/features/backup/failure-messages';
import { RestoreSteps } from '@/features/backup/restore-steps';
import { useRestoreFlow } from '@/features/backup/use-restore-flow';
import type { Platform } from '@/platform/platform';
import { isNewerDatabaseError, restoreOverUnreadableDatabase } from '@/services/backup/recover-database';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { ScreenFooter, ScreenFrame } from '@/ui/screen';
import { Text } from '@/ui/text';
import { FieldError } from '@/ui/text-field';

interface RecoveryScreenProps {
  platform: Platform;
  /** Why the database did not open. */
  error: Error;
  /** Opens the database again. */
  onRetry: () => void;
}

/** Replaces the app when its database cannot be opened. It renders with no ServiceContext and no navigator. */
export function RecoveryScreen({ platform, error, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useLingui();
  const storageAdvice = useStorageAdvice(error);
  const [retriedError, setRetriedError] = useState<Error | null>(null);
  const flow = useRestoreFlow(platform, (backup, options) =>
    restoreOverUnreadableDatabase(platform, backup, options),
  );
  const retry = (): void => {
    setRetriedError(error);
    onRetry();
  };
  if (flow.state.step !== 'start')
    return <RestoreSteps isRecovery flow={flow} clock={platform.clock} onDone={onRetry} />;

  const isNewer = isNewerDatabaseError(error);
  const hasRetryFailed = retriedError !== null && retriedError !== error;
  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={layout.screenContent}>
        <EmptyState
          icon={isNewer ? 'update' : 'database-alert-outline'}
          title={isNewer ? t`Your data needs a newer version of the app` : t`Your data couldn't be opened`}
          description={
            isNewer
              ? t`Update the app to open it.`
              : (storageAdvice ?? t`Try again, or restore a backup file.`)
          }
        >
          <Text variant="detail" style={layout.centerText}>
            {t`Nothing was deleted. Don't uninstall the app, because that deletes your data.`}
          </Text>
          <FieldError message={hasRetryFailed ? t`It still can't be opened.` : null} />
        </EmptyState>
      </ScrollView>
      <ScreenFooter>
        <Button size="large" label={t`Retry`} onPress={retry} />
        <Button
          size="large"
          variant="secondary"
          label={t`Restore backup`}
          isLoading={flow.isPicking}
          onPress={flow.pickFile}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}
