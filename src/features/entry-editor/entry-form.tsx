import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import {
  type EntryDraft,
  type EntryDraftErrors,
  type EntryInput,
  type EntryValidationResult,
  hasDraftChanged,
  validateEntryDraft,
} from '@/domain/entries/entry-draft';
import type { Reminder } from '@/domain/reminders/reminder';
import { NotificationPermissionBanner } from '@/features/reminders/notification-permission-banner';
import { useRecordType, useRecordTypes, useServiceContext } from '@/features/shared/app-state';
import { DiscardGuard } from '@/features/shared/discard-guard';
import { useServiceMutation, useSubmission } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { useLocalization } from '@/i18n/localization-context';
import { deleteEntry } from '@/services/entries/delete-entry';
import { saveEntry } from '@/services/entries/save-entry';
import { pickPhoto } from '@/services/photos/pick-photo';
import { getZonedNow } from '@/services/reminders/zoned-now';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { layout } from '@/ui/layout';
import { ScreenFrame, ScreenHeader } from '@/ui/screen';
import { SPACING } from '@/ui/tokens';
import { ValueField } from '@/ui/value-field';

import { MemoField } from './memo-field';
import { PhotoField } from './photo-field';
import { ReminderFields } from './reminder-fields';
import { ScheduleFields } from './schedule-fields';
import { TypeSelector } from './type-selector';

interface EntryFormProps {
  entryId: string;
  /** `saved` is an edit that follows a save whose reminder failed. */
  mode: 'create' | 'edit' | 'saved';
  initialDraft: EntryDraft;
  storedReminder: Reminder | null;
  /** Called in place of closing when `draft` was saved and its reminder has just failed. */
  onReminderFailed: (draft: EntryDraft) => void;
}

export function EntryForm({
  entryId,
  mode,
  initialDraft,
  storedReminder,
  onReminderFailed,
}: EntryFormProps): ReactElement {
  const { t } = useLingui();
  const { decimalSeparator } = useLocalization().preferences;
  const { clock } = useServiceContext().platform;
  const recordTypes = useRecordTypes();
  const [draft, setDraft] = useState(initialDraft);
  // A count, so that each refused save renders again: a reminder time can pass while the form is open.
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const recordType = useRecordType(draft.typeId ?? undefined);
  const scrollView = useRef<ScrollViewInstance>(null);
  const memoOffset = useRef(0);

  const save = useSubmission(
    (context, input: EntryInput) => saveEntry(context, entryId, input),
    ({ hasReminderJustFailed }) => (hasReminderJustFailed ? onReminderFailed(draft) : setIsFinished(true)),
  );
  const deletion = useSubmission(deleteEntry, () => setIsFinished(true));
  const writeError = save.error ?? deletion.error;

  const changeDraft = (changes: Partial<EntryDraft>): void =>
    setDraft((current) => ({ ...current, ...changes }));
  const photoPick = useServiceMutation(pickPhoto, (result) => {
    if (result.status === 'picked') changeDraft({ photoPath: result.photoPath });
  });

  const scrollToFirstError = ({ type, value, endDate, memo }: EntryDraftErrors): void => {
    if (type || value || endDate) scrollView.current?.scrollTo({ y: 0 });
    else if (memo) scrollView.current?.scrollTo({ y: memoOffset.current });
    else scrollView.current?.scrollToEnd();
  };
  const validateDraft = (): EntryValidationResult =>
    validateEntryDraft(draft, { recordTypes, decimalSeparator, now: getZonedNow(clock), storedReminder });
  const submitDraft = (): void => {
    const result = validateDraft();
    if (result.ok) return save.submit(result.input);
    setFailedAttemptCount((count) => count + 1);
    scrollToFirstError(result.errors);
  };
  const confirmDeletion = (): void => {
    setIsConfirmingDeletion(false);
    deletion.submit(entryId);
  };

  const validation = validateDraft();
  const errors = validation.ok ? {} : validation.errors;
  const hasTriedToSave = failedAttemptCount > 0;

  return (
    <ScreenFrame>
      <ScreenHeader
        title={mode === 'create' ? t`New entry` : t`Edit entry`}
        backButton="close"
        actions={
          <Button size="compact" label={t`Save`} disabled={photoPick.isPending} onPress={submitDraft} />
        }
      />
      {writeError && (
        <View style={styles.banner}>
          <WriteErrorNotice error={writeError} />
        </View>
      )}
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.screenContent, layout.stack]}
      >
        {storedReminder?.state === 'failed' && draft.reminder && (
          <NotificationPermissionBanner
            title={mode === 'saved' ? t`Saved, but notifications are off` : undefined}
          />
        )}
        <TypeSelector
          typeId={draft.typeId}
          initialTypeId={initialDraft.typeId}
          hasError={hasTriedToSave && errors.type !== undefined}
          onChange={(typeId) => changeDraft({ typeId })}
        />
        {recordType?.kind === 'number' && (
          <Card>
            <ValueField
              label={t`Value`}
              suffix={recordType.unit}
              value={draft.valueText}
              errorReason={(hasTriedToSave && errors.value) || null}
              onChangeText={(valueText) => changeDraft({ valueText })}
            />
          </Card>
        )}
        <ScheduleFields draft={draft} endDateError={errors.endDate} onChange={changeDraft} />
        <View onLayout={({ nativeEvent }) => (memoOffset.current = nativeEvent.layout.y)}>
          <Card>
            <MemoField
              memo={draft.memo}
              isTooLong={errors.memo !== undefined}
              onChange={(memo) => changeDraft({ memo })}
            />
          </Card>
        </View>
        <PhotoField
          photoPath={draft.photoPath}
          pick={photoPick}
          onRemove={() => changeDraft({ photoPath: null })}
        />
        <ReminderFields
          draft={draft}
          storedReminder={storedReminder}
          isInPast={errors.reminder !== undefined}
          onChange={(reminder) => changeDraft({ reminder })}
        />
        {mode !== 'create' && (
          <Button
            variant="destructive"
            label={t`Delete entry`}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )}
      </ScrollView>
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={t`Delete this entry?`}
          description={t`This can't be undone.`}
          confirmLabel={t`Delete`}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardGuard hasChanges={hasDraftChanged(initialDraft, draft)} isFinished={isFinished} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
