import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import { createDraftFromEntry, createEmptyDraft, type EntryDraft } from '@/domain/entries/entry-draft';
import { useActiveRecordTypes, useServiceContext } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import type { RootScreenProps } from '@/features/shared/routes';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { useLocalization } from '@/i18n/localization-context';
import { loadEntry } from '@/services/entries/load-entry';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { EntryForm } from './entry-form';

export function EntryEditorScreen({
  route: { params },
  navigation,
}: RootScreenProps<'EntryEditor'>): ReactElement {
  const { t } = useLingui();
  const { decimalSeparator } = useLocalization().preferences;
  const { platform } = useServiceContext();
  const activeTypes = useActiveRecordTypes();
  const onlyTypeId = activeTypes.length === 1 ? activeTypes[0]?.id : undefined;

  const [entryId] = useState(() => ('entryId' in params ? params.entryId : platform.createUuid()));
  const query = useServiceQuery(['entry', entryId], (context) => loadEntry(context, entryId), {
    isExclusive: true,
  });
  // Held in state, so that the form outlives a reload of the query, which follows every write.
  const [initialDraft, setInitialDraft] = useState(() =>
    'date' in params ? createEmptyDraft(params.date, params.typeId ?? onlyTypeId ?? null) : null,
  );
  const [saveCount, setSaveCount] = useState(0);
  if (initialDraft === null && query.data)
    setInitialDraft(createDraftFromEntry(query.data, decimalSeparator));

  if (initialDraft === null) {
    return (
      <Screen title={t`Edit entry`} backButton="close">
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="delete-outline"
              title={t`This entry was deleted`}
              action={{ label: t`Back`, onPress: navigation.goBack }}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const restartForm = (savedDraft: EntryDraft): void => {
    setInitialDraft(savedDraft);
    setSaveCount((count) => count + 1);
  };
  const initialMode = 'entryId' in params ? 'edit' : 'create';
  return (
    <EntryForm
      key={saveCount}
      entryId={entryId}
      mode={saveCount > 0 ? 'saved' : initialMode}
      initialDraft={initialDraft}
      storedReminder={query.data?.reminder ?? null}
      onReminderFailed={restartForm}
    />
  );
}
