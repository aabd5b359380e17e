import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { WeekStart } from '@/domain/dates/local-date';
import type { ThemePreference } from '@/domain/settings/settings';
import { AppLockSettingsRow } from '@/features/app-lock/app-lock-settings-row';
import { BackupSettingsSection } from '@/features/backup/backup-settings-section';
import { HolidaySettingsSection } from '@/features/holidays/holiday-settings-section';
import { useSettings, useWeekStart } from '@/features/shared/app-state';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { useFormat } from '@/i18n/localization-context';
import { saveSettings } from '@/services/settings/settings';
import { RowGroup } from '@/ui/card';
import { ListRow, ToggleRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';

import { OptionRow } from './option-row';

const WEEK_STARTS: WeekStart[] = [6, 0, 1];

export function SettingsScreen(): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const navigation = useNavigation();
  const settings = useSettings();
  const weekStart = useWeekStart();
  const { mutate: save, error } = useServiceMutation(saveSettings);

  return (
    <Screen title={t`Settings`} banner={error && <WriteErrorNotice error={error} />}>
      <RowGroup title={t`Calendar`}>
        <OptionRow
          icon="calendar-week-begin-outline"
          title={t`Week starts on`}
          value={weekStart}
          options={WEEK_STARTS.map((value) => ({ value, label: format.weekday(value, 'long') }))}
          onSelect={(value) => save({ weekStart: value })}
        />
        <OptionRow<ThemePreference>
          icon="theme-light-dark"
          title={t`Theme`}
          value={settings.theme}
          options={[
            { value: 'system', label: t({ message: 'System', context: 'theme' }) },
            { value: 'light', label: t({ message: 'Light', context: 'theme' }) },
            { value: 'dark', label: t({ message: 'Dark', context: 'theme' }) },
          ]}
          onSelect={(theme) => save({ theme })}
        />
        <ToggleRow
          control="switch"
          icon="dots-circle"
          title={t`Expected dates`}
          subtitle={t`A faint mark on the day that something regular is due`}
          isChecked={settings.showExpectedDates}
          onChange={(showExpectedDates) => save({ showExpectedDates })}
        />
        <ListRow
          icon="bell-outline"
          title={t`Reminders`}
          hasChevron
          onPress={() => navigation.navigate('Reminders')}
        />
        <ListRow
          icon="calendar-import-outline"
          title={t`Import calendar`}
          hasChevron
          onPress={() => navigation.navigate('ImportCalendar')}
        />
      </RowGroup>
      <HolidaySettingsSection />
      <BackupSettingsSection />
      <RowGroup title={t`Share and import`}>
        <ListRow
          icon="file-document-outline"
          title={t`PDF report`}
          subtitle={t`For a doctor or a vet`}
          hasChevron
          onPress={() => navigation.navigate('Report')}
        />
        <ListRow
          icon="table-large"
          title={t`Export CSV`}
          subtitle={t`For a spreadsheet`}
          hasChevron
          onPress={() => navigation.navigate('ExportCsv')}
        />
        <ListRow
          icon="tray-arrow-down"
          title={t`Import entries`}
          subtitle="CSV, Daylio, Loop, Track & Graph"
          hasChevron
          onPress={() => navigation.navigate('ImportEntries')}
        />
      </RowGroup>
      <RowGroup title={t`Privacy and more`}>
        <AppLockSettingsRow />
        <ListRow
          icon="information-outline"
          title={t`About`}
          hasChevron
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
