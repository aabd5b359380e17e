import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { Goal } from '@/domain/goals/goal';
import { createGoalDraft, parseGoalDraft } from '@/domain/goals/goal-draft';
import { type RecordType, selectNextColor } from '@/domain/record-types/record-type';
import { type RecordTypeDraft, validateRecordTypeDraft } from '@/domain/record-types/record-type-draft';
import { GoalFields } from '@/features/goals/goal-fields';
import { useRecordType, useRecordTypes } from '@/features/shared/app-state';
import { DiscardGuard } from '@/features/shared/discard-guard';
import { LoadError } from '@/features/shared/query-view';
import type { RootScreenProps } from '@/features/shared/routes';
import { useSubmission } from '@/features/shared/use-service-mutation';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { useLocalization } from '@/i18n/localization-context';
import { loadGoal } from '@/services/goals/load-goals';
import { deleteRecordType } from '@/services/record-types/delete-record-type';
import { loadEntryCounts } from '@/services/record-types/load-record-types';
import { saveRecordType } from '@/services/record-types/save-record-type';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { ToggleRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';

import { DeleteTypeButton } from './delete-type-button';
import { StarterSuggestions } from './starter-suggestions';
import { TypeFields } from './type-fields';
import { TypePreview } from './type-preview';

interface TypeFormProps {
  /** Undefined for a new type. */
  storedType?: RecordType;
  goal?: Goal | null;
  entryCount?: number;
}

function createDraft(storedType: RecordType | undefined, otherTypes: readonly RecordType[]): RecordTypeDraft {
  if (storedType) return { ...storedType, unit: storedType.unit ?? '' };
  return {
    name: '',
    kind: 'count',
    unit: '',
    markerKind: 'color',
    emoji: null,
    color: selectNextColor(otherTypes.map(({ color }) => color)),
  };
}

function TypeForm({ storedType, goal = null, entryCount = 0 }: TypeFormProps): ReactElement {
  const { t } = useLingui();
  const { decimalSeparator } = useLocalization().preferences;
  const recordTypes = useRecordTypes();
  // Fixed at mount, so that the saved type is not reported as its own duplicate while the screen closes.
  const [otherTypes] = useState(() => recordTypes.filter(({ id }) => id !== storedType?.id));
  const [initialForm] = useState(() => ({
    draft: createDraft(storedType, otherTypes),
    goalDraft: createGoalDraft(goal, decimalSeparator),
    isArchived: Boolean(storedType?.archivedAt),
  }));
  const [form, setForm] = useState(initialForm);
  const [hasTriedToSave, setHasTriedToSave] = useState(false);
  const saving = useSubmission(saveRecordType);
  const deletion = useSubmission(deleteRecordType);

  const { draft, goalDraft, isArchived } = form;
  const otherNames = otherTypes.map(({ name }) => name);
  const errors = validateRecordTypeDraft(draft, otherNames);
  const goalResult = parseGoalDraft(goalDraft, draft.kind, decimalSeparator);
  // A missing value is an error only once the user tries to save.
  const visibleErrors = hasTriedToSave
    ? { ...errors }
    : { name: errors?.name === 'empty' ? undefined : errors?.name, unit: errors?.unit };
  const writeError = saving.error ?? deletion.error;

  const saveType = (): void => {
    setHasTriedToSave(true);
    if (!errors && goalResult.ok)
      saving.submit({ typeId: storedType?.id, draft, isArchived, goal: goalResult.goal });
  };
  const isBlocked = hasTriedToSave && (errors !== null || !goalResult.ok);

  return (
    <Screen
      title={storedType ? t`Edit type` : t`New type`}
      backButton="close"
      actions={<Button size="compact" label={t`Save`} onPress={saveType} />}
      banner={
        isBlocked ? (
          <Notice tone="error" title={t`Check the marked fields.`} />
        ) : (
          writeError && <WriteErrorNotice error={writeError} />
        )
      }
    >
      <TypePreview draft={draft} />
      {!storedType && (
        <StarterSuggestions
          existingNames={otherNames}
          onSelect={(starter) => setForm({ ...form, draft: starter })}
        />
      )}
      <TypeFields
        draft={draft}
        errors={visibleErrors}
        isKindLocked={entryCount > 0}
        onChange={(changes) => setForm({ ...form, draft: { ...draft, ...changes } })}
      />
      <GoalFields
        draft={goalDraft}
        kind={draft.kind}
        unit={draft.unit.trim() || null}
        error={hasTriedToSave && !goalResult.ok ? goalResult.reason : null}
        onChange={(newGoalDraft) => setForm({ ...form, goalDraft: newGoalDraft })}
      />
      {storedType && (
        <>
          <RowGroup>
            <ToggleRow
              control="switch"
              icon="archive-outline"
              title={t({ message: 'Archive', comment: 'Verb: archive this type' })}
              subtitle={t`Hides it from logging and keeps its history`}
              isChecked={isArchived}
              onChange={(isChecked) => setForm({ ...form, isArchived: isChecked })}
            />
          </RowGroup>
          <DeleteTypeButton
            typeName={storedType.name}
            entryCount={entryCount}
            onDelete={() => deletion.submit(storedType.id)}
          />
        </>
      )}
      <DiscardGuard
        hasChanges={JSON.stringify(form) !== JSON.stringify(initialForm)}
        isFinished={saving.isSuccess || deletion.isSuccess}
      />
    </Screen>
  );
}

function StoredTypeEditor({ storedType }: { storedType: RecordType }): ReactElement {
  const { t } = useLingui();
  const query = useServiceQuery(
    ['typeEditor', storedType.id],
    async (context) => ({
      goal: await loadGoal(context, storedType.id),
      entryCount: (await loadEntryCounts(context))[storedType.id],
    }),
    { isExclusive: true },
  );
  if (query.data) return <TypeForm storedType={storedType} {...query.data} />;
  return (
    <Screen title={t`Edit type`} backButton="close">
      {query.isError && <LoadError onRetry={() => void query.refetch()} />}
    </Screen>
  );
}

export function TypeEditorScreen({ route }: RootScreenProps<'TypeEditor'>): ReactElement {
  // Fixed at mount, so that the form outlives the deletion of its type.
  const [storedType] = useState(useRecordType(route.params.typeId));
  return storedType ? <StoredTypeEditor storedType={storedType} /> : <TypeForm />;
}
