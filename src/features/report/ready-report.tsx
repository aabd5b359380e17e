import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReportRequest } from '@/domain/report/report-limits';
import { useRecordTypes } from '@/features/shared/app-state';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { useFormat } from '@/i18n/localization-context';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { TypeMarker } from '@/ui/type-marker';

interface ReadyReportProps {
  uri: string;
  request: ReportRequest;
  onEdit: () => void;
}

/** Names what the file holds, so that the user can check it before sharing. */
export function ReadyReport({ uri, request, onEdit }: ReadyReportProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const recordTypes = useRecordTypes().filter(({ id }) => request.typeIds.includes(id));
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
        description={format.dateRange(request.range, 'medium')}
      >
        <View style={[layout.wrap, styles.types]}>
          {recordTypes.map((recordType) => (
            <View key={recordType.id} style={[layout.row, layout.shrink]}>
              <TypeMarker marker={recordType} />
              <Text variant="detail" style={layout.shrink}>
                {recordType.name}
              </Text>
            </View>
          ))}
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  types: { justifyContent: 'center', columnGap: SPACING.lg, maxWidth: '100%' },
});
