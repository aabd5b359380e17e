import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { ReportRequest } from '@/domain/report/report-limits';
import { useRecordTypes, useToday } from '@/features/shared/app-state';
import type { RootScreenProps } from '@/features/shared/routes';
import { EmptyState } from '@/ui/empty-state';
import { ProgressState } from '@/ui/progress-state';
import { Screen } from '@/ui/screen';

import { ReadyReport } from './ready-report';
import { ReportForm } from './report-form';
import { getRecentRange } from './report-range-fields';
import { useReportFile } from './use-report-file';

const DEFAULT_DAY_COUNT = 90;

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
  if (state.status === 'ready') return <ReadyReport uri={state.uri} request={request} onEdit={reset} />;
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
