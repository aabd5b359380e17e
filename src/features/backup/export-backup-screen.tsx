import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InvalidBackupError } from '@/domain/backup/backup-errors';
import { useServiceContext } from '@/features/shared/app-state';
import { DiscardGuard } from '@/features/shared/discard-guard';
import type { RootScreenProps } from '@/features/shared/routes';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { createBackup, type CreatedBackup, shareBackup } from '@/services/backup/export-backup';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { layout } from '@/ui/layout';
import { ToggleRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ProgressState } from '@/ui/progress-state';
import { Screen } from '@/ui/screen';
import { SPACING } from '@/ui/tokens';

import { CountsTable } from './counts-table';
import { CreatedBackupView } from './created-backup-view';
import { INVALID_BACKUP_CAUSES, useStorageAdvice } from './failure-messages';
import { PasswordField } from './password-field';
import { useProgressTask } from './use-progress-task';
import { useStoredCounts } from './use-stored-counts';

function ExportErrorNotice({ error }: { error: Error }): ReactElement {
  const { t } = useLingui();
  const storageAdvice = useStorageAdvice(error);
  const isTooLarge = error instanceof InvalidBackupError && error.reason === 'too-large';
  const otherAdvice = isTooLarge
    ? t(INVALID_BACKUP_CAUSES['too-large'])
    : t`Nothing was changed. Please try again.`;
  return (
    <Notice
      tone="error"
      title={t`Couldn't create the backup file`}
      description={storageAdvice ?? otherAdvice}
    />
  );
}

export function ExportBackupScreen({ navigation }: RootScreenProps<'ExportBackup'>): ReactElement {
  const { t } = useLingui();
  const context = useServiceContext();
  const { data: counts } = useStoredCounts();
  const task = useProgressTask();
  const sharing = useServiceMutation(shareBackup);
  const [hasPassword, setHasPassword] = useState(false);
  const [password, setPassword] = useState('');
  const [repeatedPassword, setRepeatedPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const [backup, setBackup] = useState<CreatedBackup | null>(null);

  const passwordError = password === '' ? t`Enter a password.` : null;
  const repeatError = repeatedPassword === password ? null : t`The passwords don't match.`;

  const exportBackup = async (): Promise<void> => {
    setIsSubmitted(hasPassword);
    if (hasPassword && (passwordError || repeatError)) return;
    const outcome = await task.run((options) =>
      createBackup(context, { ...options, password: hasPassword ? password : undefined }),
    );
    setError(outcome.status === 'failed' ? outcome.error : null);
    if (outcome.status !== 'finished') return;
    setBackup(outcome.result);
    sharing.mutate(outcome.result);
  };

  if (backup)
    return <CreatedBackupView backup={backup} sharing={sharing} onDone={() => navigation.goBack()} />;
  if (task.ratio !== null) {
    return (
      <Screen title={t`Export backup`} backButton="back">
        <ProgressState title={t`Creating the backup file…`} ratio={task.ratio} onCancel={task.cancel} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t`Export backup`}
      backButton="back"
      banner={error && <ExportErrorNotice error={error} />}
      footer={<Button size="large" label={t`Create backup file`} onPress={exportBackup} />}
    >
      <RowGroup
        footnote={
          hasPassword
            ? t`If you forget the password, nobody can open this backup.`
            : t`Without a password, anyone who has the file can read it.`
        }
      >
        <ToggleRow
          control="switch"
          icon="lock-outline"
          title={t`Protect with a password`}
          isChecked={hasPassword}
          onChange={setHasPassword}
        />
        {hasPassword && (
          <View style={[layout.stack, styles.fields]}>
            <PasswordField
              autoFocus={password === ''}
              label={t`Password`}
              autoComplete="new-password"
              value={password}
              error={isSubmitted ? passwordError : null}
              onChangeText={setPassword}
            />
            <PasswordField
              label={t`Repeat password`}
              autoComplete="new-password"
              value={repeatedPassword}
              error={isSubmitted ? repeatError : null}
              onChangeText={setRepeatedPassword}
              onSubmitEditing={exportBackup}
            />
          </View>
        )}
      </RowGroup>
      <RowGroup
        title={t`In the backup`}
        footnote={t`It also holds your goals, reminders, imported events and settings.`}
      >
        <CountsTable counts={counts} />
      </RowGroup>
      <DiscardGuard hasChanges={hasPassword && password !== ''} isFinished={false} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { paddingVertical: SPACING.lg } });
