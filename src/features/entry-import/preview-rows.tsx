import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { RejectedRow, ShortenedRow } from '@/domain/import/parsed-import';
import type { PlannedType } from '@/domain/import/plan-import';
import { truncateGraphemes } from '@/domain/text/graphemes';
import { useFormat } from '@/i18n/localization-context';
import { ListRow } from '@/ui/list-row';
import { TypeIcon } from '@/ui/type-marker';

import { REASON_MESSAGES } from './import-messages';

const MAX_EXCERPT_LENGTH = 60;

function createExcerpt(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const excerpt = truncateGraphemes(line, MAX_EXCERPT_LENGTH);
  return excerpt === line ? line : `${excerpt}…`;
}

export function IssueRow({ issue }: { issue: RejectedRow | ShortenedRow }): ReactElement {
  const { t } = useLingui();
  const rowNumber = useFormat().number(issue.rowNumber);
  // The isolates keep the file's text from reordering its neighbours in a right-to-left language.
  const fileTexts = [issue.filePath, createExcerpt(issue.text)]
    .filter(Boolean)
    .map((text) => `\u2068${text}\u2069`);
  return (
    <ListRow
      title={t(REASON_MESSAGES[issue.reason])}
      subtitle={[t`Row ${rowNumber}`, ...fileTexts].join(' · ')}
    />
  );
}

export function PlannedTypeRow({ plannedType }: { plannedType: PlannedType }): ReactElement {
  const { t } = useLingui();
  const { name, color, source, existingType, newEntries } = plannedType;
  const newEntryCount = newEntries.length;
  const sourceName = source.name;
  const isArchived = existingType ? existingType.archivedAt !== null : source.isArchived;
  const details = [
    t`${plural(newEntryCount, { one: '# new entry', other: '# new entries' })}`,
    source.unit,
    isArchived && t`Archived`,
  ];
  const isRenamed = !existingType && name !== sourceName;
  return (
    <ListRow
      leading={<TypeIcon marker={existingType ?? { markerKind: 'color', color, emoji: null }} />}
      title={name}
      subtitle={[
        details.filter(Boolean).join(' · '),
        isRenamed && t`Renamed, because “${sourceName}” has another kind or unit`,
      ]
        .filter(Boolean)
        .join('\n')}
    />
  );
}
