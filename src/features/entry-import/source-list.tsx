import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { ImportFormat } from '@/domain/import/parsed-import';
import { RowGroup } from '@/ui/card';
import { Icon, type IconName } from '@/ui/icon';
import { ListRow } from '@/ui/list-row';
import { useColors } from '@/ui/theme';
import { IconTile } from '@/ui/type-marker';

import { APP_NAMES } from './import-messages';

const FORMAT_ICONS: Record<ImportFormat, IconName> = {
  daylio: 'emoticon-happy-outline',
  loop: 'checkbox-marked-circle-outline',
  'track-and-graph': 'chart-line',
  'pattern-calendar': 'table',
};

export function FormatIcon({ format }: { format: ImportFormat }): ReactElement {
  const { secondaryText, text } = useColors();
  return (
    <IconTile color={secondaryText}>
      <Icon name={FORMAT_ICONS[format]} size={22} color={text} />
    </IconTile>
  );
}

/** The apps whose exports can be imported. */
export function SourceList(): ReactElement {
  const { t } = useLingui();
  const sources: { format: ImportFormat; description: string }[] = [
    { format: 'daylio', description: t`CSV file with moods, activities and notes` },
    { format: 'loop', description: t`ZIP file with habits and notes` },
    { format: 'track-and-graph', description: t`CSV file with values and notes` },
    {
      format: 'pattern-calendar',
      description: t({
        message: 'CSV file from this app, or your own with the columns “type” and “date”',
        comment: 'Keep "type" and "date" in English: they are column names in a CSV file.',
      }),
    },
  ];
  return (
    <RowGroup footnote={t`Nothing is added until you confirm the preview.`}>
      {sources.map(({ format, description }) => (
        <ListRow
          key={format}
          leading={<FormatIcon format={format} />}
          title={APP_NAMES[format]}
          subtitle={description}
        />
      ))}
    </RowGroup>
  );
}
