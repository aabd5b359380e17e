import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { findExceededLimit, type ReportRequest } from '@/domain/report/report-limits';
import { useRecordTypes } from '@/features/shared/app-state';
import { LoadError } from '@/features/shared/query-view';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadReportSize } from '@/services/report/load-report';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { layout } from '@/ui/layout';
import { ToggleRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TypeMultiSelect } from '@/ui/type-multi-select';

import { ReportErrorNotice, ReportLimitNotice } from './report-notices';
import { ReportRangeFields } from './report-range-fields';

interface ReportFormProps {
  request: ReportRequest;
  /** Of the latest attempt to create the report. */
  error: Error | null;
  onChange: (request: ReportRequest) => void;
  onSubmit: () => void;
}

export function ReportForm({ request, error, onChange, onSubmit }: ReportFormProps): ReactElement {
  const { t } = useLingui();
  const recordTypes = useRecordTypes();
  const { typeIds, range, includesPhotos } = request;
  const sizeQuery = useServiceQuery(
    ['reportSize', typeIds, range],
    (context) => loadReportSize(context, request),
    { keepsPreviousData: true },
  );
  const size = sizeQuery.data;
  const { entryCount = 0, photoCount = 0 } = size ?? {};
  const exceededLimit = size && findExceededLimit(request, size);

  const describeSelection = (): string => {
    // A space keeps the line's height while the count loads.
    if (!size) return ' ';
    if (typeIds.length === 0) return t`Choose at least one type`;
    if (entryCount === 0) return t`No entries on these dates`;
    return t`${plural(entryCount, { one: '# entry', other: '# entries' })}`;
  };
  const footer = (
    <>
      <Text variant="detail" tone="secondaryText" aria-live="polite" style={layout.centerText}>
        {describeSelection()}
      </Text>
      <Button
        size="large"
        label={t`Create PDF`}
        disabled={entryCount === 0 || Boolean(exceededLimit)}
        onPress={onSubmit}
      />
    </>
  );
  const fields = (
    <>
      <ReportRangeFields range={range} onChange={(newRange) => onChange({ ...request, range: newRange })} />
      <RowGroup footnote={t`The report has figures, charts, a calendar and every entry with its memo.`}>
        <ToggleRow
          control="switch"
          icon="image-outline"
          title={t`Include photos`}
          subtitle={size ? t`${plural(photoCount, { one: '# photo', other: '# photos' })}` : ' '}
          isChecked={includesPhotos}
          onChange={(isChecked) => onChange({ ...request, includesPhotos: isChecked })}
        />
      </RowGroup>
      <Card>
        <TypeMultiSelect
          recordTypes={recordTypes}
          selectedIds={typeIds}
          onChange={(selectedIds) => onChange({ ...request, typeIds: selectedIds })}
        />
      </Card>
    </>
  );

  return (
    <Screen
      backButton="back"
      title={t`PDF report`}
      banner={
        exceededLimit ? (
          <ReportLimitNotice limit={exceededLimit} />
        ) : (
          error && <ReportErrorNotice error={error} />
        )
      }
      footer={!sizeQuery.isError && footer}
    >
      {sizeQuery.isError ? <LoadError onRetry={() => void sizeQuery.refetch()} /> : fields}
    </Screen>
  );
}
