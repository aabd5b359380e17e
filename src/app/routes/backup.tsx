import { RootStack } from '@/app/root-stack';
import { ExportBackupScreen } from '@/features/backup/export-backup-screen';
import { RestoreBackupScreen } from '@/features/backup/restore-backup-screen';

export const backupRoutes = (
  <RootStack.Group>
    <RootStack.Screen name="ExportBackup" component={ExportBackupScreen} />
    <RootStack.Screen name="RestoreBackup" component={RestoreBackupScreen} />
  </RootStack.Group>
);
