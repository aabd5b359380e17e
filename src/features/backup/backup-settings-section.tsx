import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServiceContext, useSettings, useToday } from '@/features/shared/app-state';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { isBackupDue } from '@/services/backup/backup-status';
import { RowGroup } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';

import { useFormatBackupTime } from './use-format-backup-time';

export function BackupSettingsSection(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { background } = useColors();
  const today = useToday();
  const { lastBackupAt } = useSettings();
  const formatBackupTime = useFormatBackupTime(useServiceContext().platform.clock);
  const { data: isDue } = useServiceQuery(['isBackupDue', today], (context) => isBackupDue(context, today));
  const dateTime = lastBackupAt && formatBackupTime(lastBackupAt);

  return (
    <RowGroup
      title={t`Backup`}
      footnote={t`Your data lives only on this phone. If you lose the phone, only a backup file can bring it back.`}
    >
      <View>
        <ListRow
          icon="export-variant"
          title={t`Export backup`}
          subtitle={dateTime ? t`Backup file last created ${dateTime}` : t`No backup file created yet`}
          hasChevron
          onPress={() => navigation.navigate('ExportBackup')}
        />
        {isDue && (
          <View style={[styles.hint, { backgroundColor: background }]}>
            <Icon name="clock-alert-outline" size={18} />
            <Text
              variant="caption"
              style={layout.fill}
            >{t`A month or more of entries isn't in a backup yet.`}</Text>
          </View>
        )}
      </View>
      <ListRow
        icon="backup-restore"
        title={t`Restore backup`}
        hasChevron
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.field,
  },
});
