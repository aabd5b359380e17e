import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { useFormat } from '@/i18n/localization-context';
import { Card } from '@/ui/card';
import { Icon, type IconName } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';

import { APP_NAMES } from './import-messages';
import { FormatIcon } from './source-list';
import type { PreviewStep } from './use-import-flow';

function Remark({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={layout.row}>
      <Icon name={icon} size={18} />
      <Text variant="detail" style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

export function PreviewSummary({ fileName, parsedImport, plan }: PreviewStep): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const { newEntryCount, duplicateCount, dateRange } = plan;
  const { roundedValueCount, ignoredColumns } = parsedImport;
  const columnNames = ignoredColumns.join(', ');
  return (
    <Card>
      <View style={[layout.row, layout.stack]}>
        <FormatIcon format={parsedImport.format} />
        <View style={layout.fill}>
          <Text variant="subheading">{APP_NAMES[parsedImport.format]}</Text>
          <Text variant="caption" tone="secondaryText" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
        </View>
      </View>
      <Divider />
      <View>
        <Text variant="title" role="heading">
          {newEntryCount === 0
            ? t`No new entries`
            : t`${plural(newEntryCount, { one: '# new entry', other: '# new entries' })}`}
        </Text>
        {dateRange && (
          <Text variant="detail" tone="secondaryText">
            {format.dateRange(dateRange, 'medium')}
          </Text>
        )}
      </View>
      {duplicateCount > 0 && (
        <Remark
          icon="check-all"
          text={t`${plural(duplicateCount, { one: '# entry is already in your calendar', other: '# entries are already in your calendar' })}`}
        />
      )}
      {roundedValueCount > 0 && (
        <Remark
          icon="approximately-equal"
          text={t`${plural(roundedValueCount, { one: '# value is rounded to three decimals', other: '# values are rounded to three decimals' })}`}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Remark
          icon="table-column-remove"
          text={
            parsedImport.format === 'loop'
              ? t`Habit descriptions, schedules and targets aren't imported`
              : t`Columns not imported: ${columnNames}`
          }
        />
      )}
    </Card>
  );
}
