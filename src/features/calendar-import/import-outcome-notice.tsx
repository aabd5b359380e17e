import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { useFormat } from '@/i18n/localization-context';
import { MAX_EVENTS_PER_IMPORT } from '@/services/calendar-import/import-calendars';
import { isStorageFullError } from '@/services/storage-errors';
import { Notice } from '@/ui/notice';

import type { CalendarImport } from './use-calendar-import';

export function ImportOutcomeNotice({
  result,
  error,
}: Pick<CalendarImport, 'result' | 'error'>): ReactElement | null {
  const { t } = useLingui();
  const format = useFormat();

  if (error && isStorageFullError(error)) return <WriteErrorNotice error={error} />;
  if (error) {
    return (
      <Notice
        tone="error"
        title={t`Couldn't import`}
        description={t`Nothing was changed. Please try again.`}
      />
    );
  }
  if (result?.status === 'too-many-events') {
    const maxEventCount = format.number(MAX_EVENTS_PER_IMPORT);
    return (
      <Notice
        tone="error"
        title={t`Couldn't import`}
        description={t`There are more than ${maxEventCount} events. Choose fewer calendars or dates.`}
      />
    );
  }
  if (result?.status === 'imported') {
    const { eventCount } = result;
    return (
      <Notice
        icon="check-circle-outline"
        title={t`${plural(eventCount, { one: '# event imported', other: '# events imported' })}`}
      />
    );
  }
  return null;
}
