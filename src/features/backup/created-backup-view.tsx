import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { CreatedBackup } from '@/services/backup/export-backup';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { CountsTable } from './counts-table';
import { FileHeading } from './file-heading';

interface CreatedBackupViewProps {
  backup: CreatedBackup;
  sharing: UseMutationResult<void, Error, CreatedBackup>;
  onDone: () => void;
}

/** It never says that the file was saved, because the share sheet does not report that. */
export function CreatedBackupView({ backup, sharing, onDone }: CreatedBackupViewProps): ReactElement {
  const { t } = useLingui();
  const { missingPhotoCount } = backup;
  return (
    <Screen
      title={t`Export backup`}
      backButton="back"
      banner={
        sharing.isError && <Notice tone="error" title={t`Couldn't share the file. Please try again.`} />
      }
      footer={
        <>
          <Button
            size="large"
            label={t`Save or share`}
            disabled={sharing.isPending}
            onPress={() => sharing.mutate(backup)}
          />
          <Button variant="text" label={t`Done`} onPress={onDone} />
        </>
      }
    >
      {missingPhotoCount > 0 && (
        <Notice
          tone="error"
          icon="image-off-outline"
          title={t`${plural(missingPhotoCount, {
            one: '# photo was missing from this phone',
            other: '# photos were missing from this phone',
          })}`}
          description={t`Every entry is still in the backup.`}
        />
      )}
      <Card>
        <FileHeading icon="check" title={t`Backup file created`} fileName={backup.fileName} />
        <CountsTable counts={backup.manifest.counts} />
      </Card>
      <Notice
        icon="content-save-outline"
        title={t`Keep a copy away from this phone`}
        description={t`The app doesn't keep the file. Save it to a computer or a drive.`}
      />
    </Screen>
  );
}
