import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { useEntryCounts } from '@/features/record-types/use-entry-counts';
import { useRecordTypes } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import type { RootScreenProps } from '@/features/shared/routes';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { exportCsv } from '@/services/csv-export/export-csv';
import { Button } from '@/ui/button';
import { Card, RowGroup } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { TypeMultiSelect } from '@/ui/type-multi-select';

export function ExportCsvScreen({ navigation }: RootScreenProps<'ExportCsv'>): ReactElement {
  const { t } = useLingui();
  const recordTypes = useRecordTypes();
  const [selectedIds, setSelectedIds] = useState(() => recordTypes.map(({ id }) => id));
  const countsQuery = useEntryCounts();
  const exportMutation = useServiceMutation(exportCsv);

  const typesWithEntries = recordTypes.filter(({ id }) => countsQuery.data?.[id]);
  const entryCount = selectedIds.reduce((total, id) => total + (countsQuery.data?.[id] ?? 0), 0);
  const exportButton = (
    <Button
      size="large"
      label={
        entryCount === 0
          ? t`Choose at least one type`
          : t`${plural(entryCount, { one: 'Export # entry', other: 'Export # entries' })}`
      }
      disabled={entryCount === 0}
      isLoading={exportMutation.isPending}
      onPress={() => exportMutation.mutate(selectedIds)}
    />
  );

  return (
    <Screen
      title={t`Export CSV`}
      backButton="back"
      banner={exportMutation.error && <WriteErrorNotice error={exportMutation.error} />}
      footer={typesWithEntries.length > 0 && exportButton}
    >
      <QueryView query={countsQuery}>
        {() =>
          typesWithEntries.length === 0 ? (
            <EmptyState
              title={t`No entries to export yet`}
              action={{
                label: t`Go to Calendar`,
                onPress: () => navigation.popTo('Home', { screen: 'Calendar' }),
              }}
            />
          ) : (
            <>
              <RowGroup>
                <ListRow
                  icon="table"
                  title={t`Opens in any spreadsheet app`}
                  subtitle={t`Dates, times, values and memos`}
                />
                <ListRow
                  icon="image-off-outline"
                  title={t`No photos or reminders`}
                  subtitle={t`To keep everything, export a backup`}
                />
              </RowGroup>
              <Card>
                <TypeMultiSelect
                  recordTypes={typesWithEntries}
                  selectedIds={selectedIds}
                  onChange={setSelectedIds}
                />
              </Card>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
