import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import {
  MAX_REPORT_ENTRIES,
  MAX_REPORT_PHOTOS,
  MAX_REPORT_YEARS,
  type ReportLimit,
  ReportLimitError,
} from '@/domain/report/report-limits';
import { isStorageFullError } from '@/services/storage-errors';
import { Notice } from '@/ui/notice';

export function ReportLimitNotice({ limit }: { limit: ReportLimit }): ReactElement {
  const { t } = useLingui();
  const titles: Record<ReportLimit, string> = {
    years: t`${plural(MAX_REPORT_YEARS, { one: 'A report covers up to # year', other: 'A report covers up to # years' })}`,
    entries: t`${plural(MAX_REPORT_ENTRIES, { one: 'A report holds up to # entry', other: 'A report holds up to # entries' })}`,
    photos: t`${plural(MAX_REPORT_PHOTOS, { one: 'A report holds up to # photo', other: 'A report holds up to # photos' })}`,
    bytes: t`This report is too large`,
  };
  return (
    <Notice
      tone="error"
      title={titles[limit]}
      description={limit === 'years' ? t`Choose fewer days.` : t`Choose fewer days or types.`}
    />
  );
}

export function ReportErrorNotice({ error }: { error: Error }): ReactElement {
  const { t } = useLingui();
  if (error instanceof ReportLimitError) return <ReportLimitNotice limit={error.limit} />;
  return (
    <Notice
      tone="error"
      title={t`Couldn't create the report`}
      description={
        isStorageFullError(error)
          ? t`Your phone's storage is full. Free some space and try again.`
          : t`Nothing was changed. Please try again.`
      }
    />
  );
}
