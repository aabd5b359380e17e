import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { DateRange } from '@/domain/dates/local-date';
import type { ReportRequest } from '@/domain/report/report-limits';
import { useRecordTypes, useToday } from '@/features/shared/app-state';
import type { RootScreenProps } from '@/features/shared/routes';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { useFormat } from '@/i18n/localization-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { ProgressState } from '@/ui/progress-state';
import { Screen } from '@/ui/screen';

import { ReportForm } from './report-form';
import { getRecentRange } from './report-range-fields';
import { useReportFile } from './use-report-file';

const DEFAULT_DAY_COUNT = 90;

function ReadyReport({
  uri,
  range,
  onEdit,
}: {
  uri: string;
  range: DateRange;
  onEdit: () => void;
}): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const sharing = useServiceMutation(({ platform }, fileUri: string) =>
    platform.shareSheet.shareFile(fileUri, 'application/pdf'),
  );
  return (
    <Screen
      backButton="back"
      title={t`PDF report`}
      banner={
        sharing.isError && <Notice tone="error" title={t`Couldn't share the file. Please try again.`} />
      }
      footer={
        <>
          <Button
            size="large"
            icon="share-variant-outline"
            label={t`Save or share`}
            isLoading={sharing.isPending}
            onPress={() => sharing.mutate(uri)}
          />
          <Button size="large" variant="text" label={t`Change dates or types`} onPress={onEdit} />
        </>
      }
    >
      <EmptyState
        icon="file-check-outline"
        title={t`Your report is ready`}
        description={format.dateRange(range, 'medium')}
      />
    </Screen>
  );
}

export function ReportScreen({ navigation }: RootScreenProps<'Report'>): ReactElement {
  const { t } = useLingui();
  const today = useToday();
  const recordTypes = useRecordTypes();
  const { state, create, reset } = useReportFile();
  const [draft, setDraft] = useState<ReportRequest | null>(null);
  const request = draft ?? {
    typeIds: recordTypes.filter(({ archivedAt }) => archivedAt === null).map(({ id }) => id),
    range: getRecentRange(today, DEFAULT_DAY_COUNT),
    includesPhotos: false,
  };

  if (recordTypes.length === 0) {
    return (
      <Screen backButton="back" title={t`PDF report`}>
        <EmptyState
          title={t`Create a type to start logging`}
          action={{ label: t`Create a type`, onPress: () => navigation.navigate('TypeEditor', {}) }}
        />
      </Screen>
    );
  }
  if (state.status === 'creating') {
    return (
      <Screen backButton="back" title={t`PDF report`}>
        <ProgressState title={t`Creating your report`} ratio={state.ratio} onCancel={reset} />
      </Screen>
    );
  }
  if (state.status === 'ready') return <ReadyReport uri={state.uri} range={request.range} onEdit={reset} />;
  return (
    <ReportForm
      request={request}
      error={state.status === 'failed' ? state.error : null}
      onChange={(newRequest) => {
        reset();
        setDraft(newRequest);
      }}
      onSubmit={() => {
        setDraft(request);
        void create(request);
      }}
    />
  );
}
