import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { BackupFile } from '@/services/backup/pick-backup-file';
import type { StagedBackup } from '@/services/backup/stage-backup';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Notice } from '@/ui/notice';

import { CountsTable } from './counts-table';
import { FileHeading } from './file-heading';
import { type StepProps, StepScreen } from './step-screen';
import { useFormatBackupTime } from './use-format-backup-time';

interface PreviewStepProps extends StepProps {
  file: BackupFile;
  backup: StagedBackup;
}

export function PreviewStep({ file, backup, ...props }: PreviewStepProps): ReactElement {
  const { flow, clock, currentCounts, isRecovery } = props;
  const { t } = useLingui();
  const formatBackupTime = useFormatBackupTime(clock);
  const [isConfirming, setIsConfirming] = useState(false);
  const { exportedAt, counts } = backup.manifest;
  const isPhoneEmpty = currentCounts?.types === 0;
  const restoreFile = (): void => flow.restoreFile(file, backup);
  const consequence = isRecovery
    ? t`The data that can't be opened and its photos are kept on this phone under another name.`
    : t`Anything that isn't in the backup will be deleted. This can't be undone.`;
  return (
    <StepScreen
      {...props}
      action={{ label: t`Restore`, onPress: isPhoneEmpty ? restoreFile : () => setIsConfirming(true) }}
    >
      <Card>
        <FileHeading icon="folder-zip-outline" title={formatBackupTime(exportedAt)} fileName={file.name} />
        <CountsTable counts={counts} currentCounts={currentCounts} />
      </Card>
      {!isPhoneEmpty && <Notice title={t`This replaces all data in the app`} description={consequence} />}
      {isConfirming && (
        <ConfirmDialog
          title={t`Replace all data?`}
          description={consequence}
          confirmLabel={t`Replace`}
          onConfirm={restoreFile}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </StepScreen>
  );
}
