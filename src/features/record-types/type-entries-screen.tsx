import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryList } from '@/features/entries/entry-list';
import { useRecordType, useToday } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import type { RootScreenProps } from '@/features/shared/routes';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { deleteEntry } from '@/services/entries/delete-entry';
import { deleteEntriesOfType } from '@/services/record-types/delete-record-type';
import { loadNewestEntries } from '@/services/record-types/load-record-types';
import { Button, IconButton } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { ScreenFooter, ScreenFrame, ScreenHeader } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { TypeMarker } from '@/ui/type-marker';

import { useEntryCounts } from './use-entry-counts';

const PAGE_SIZE = 100;

type Deletion = { entryId: string } | 'all';

export function TypeEntriesScreen({
  route,
  navigation,
}: RootScreenProps<'TypeEntries'>): ReactElement | null {
  const { typeId } = route.params;
  const { t } = useLingui();
  const { secondaryText } = useColors();
  const today = useToday();
  const recordType = useRecordType(typeId);
  const entryCount = useEntryCounts().data?.[typeId] ?? 0;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [pendingDeletion, setPendingDeletion] = useState<Deletion | null>(null);
  const entriesQuery = useServiceQuery(
    ['typeEntries', typeId, limit],
    (context) => loadNewestEntries(context, typeId, limit),
    { keepsPreviousData: true },
  );
  const { mutate: deleteEntries, error } = useServiceMutation((context, deletion: Deletion) =>
    deletion === 'all' ? deleteEntriesOfType(context, typeId) : deleteEntry(context, deletion.entryId),
  );

  // The editor above this screen can delete the type.
  const shouldClose = useIsFocused() && !recordType;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);
  if (!recordType) return null;

  const summary = entryCount > 0 && (
    <View style={[layout.wrap, styles.summary]}>
      <Text
        variant="detail"
        tone="secondaryText"
      >{t`${plural(entryCount, { one: '# entry', other: '# entries' })}`}</Text>
      <Button variant="destructive" label={t`Delete all`} onPress={() => setPendingDeletion('all')} />
    </View>
  );

  return (
    <ScreenFrame>
      <ScreenHeader
        title={recordType.name}
        backButton="back"
        titlePrefix={<TypeMarker marker={recordType} size={20} />}
        actions={
          <>
            <IconButton
              icon="image-multiple-outline"
              label={t`Photo timeline`}
              onPress={() => navigation.navigate('PhotoTimeline', { typeId })}
            />
            <IconButton
              icon="pencil-outline"
              label={t`Edit type`}
              onPress={() => navigation.navigate('TypeEditor', { typeId })}
            />
          </>
        }
      />
      {summary}
      <QueryView query={entriesQuery}>
        {(entries) => (
          <EntryList
            entries={entries}
            onEndReached={() => setLimit(Math.max(limit, entries.length * 2))}
            ListEmptyComponent={
              <EmptyState
                title={t`No entries yet`}
                action={{
                  label: t`Add an entry`,
                  onPress: () => navigation.navigate('EntryEditor', { date: today, typeId }),
                }}
              />
            }
            renderTrailing={({ id }) => (
              <IconButton
                icon="trash-can-outline"
                color={secondaryText}
                label={t`Delete entry`}
                onPress={() => setPendingDeletion({ entryId: id })}
              />
            )}
          />
        )}
      </QueryView>
      {error && (
        <ScreenFooter>
          <WriteErrorNotice error={error} />
        </ScreenFooter>
      )}
      {pendingDeletion && (
        <ConfirmDialog
          title={
            pendingDeletion === 'all'
              ? t`${plural(entryCount, { one: 'Delete # entry?', other: 'Delete all # entries?' })}`
              : t`Delete this entry?`
          }
          description={t`This can't be undone.`}
          confirmLabel={t`Delete`}
          onCancel={() => setPendingDeletion(null)}
          onConfirm={() => {
            deleteEntries(pendingDeletion);
            setPendingDeletion(null);
          }}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', paddingStart: SPACING.xxl, paddingEnd: SPACING.lg },
});
