import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import type { LocalDate } from '@/domain/dates/local-date';
import type { Entry } from '@/domain/entries/entry';
import type { RecordType } from '@/domain/record-types/record-type';
import { useRecordType, useServiceContext } from '@/features/shared/app-state';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { getToday } from '@/services/current-time';
import { deleteEntry } from '@/services/entries/delete-entry';
import { logEntry } from '@/services/entries/log-entry';

import { UndoBar } from './undo-bar';
import { ValueSheet } from './value-sheet';

interface QuickEntryControls {
  /** Logs a count type at once, and asks for the value of a number type. */
  logType: (recordType: RecordType) => void;
  /** The value sheet, the undo bar or a failed write. */
  feedback: ReactElement;
}

/** Without `date`, an entry gets the date at the moment of the tap. */
export function useQuickEntry(date?: LocalDate): QuickEntryControls {
  const { haptics, clock } = useServiceContext().platform;
  const navigation = useNavigation();
  const [numberType, setNumberType] = useState<RecordType | null>(null);
  const [loggedEntry, setLoggedEntry] = useState<Entry | null>(null);
  const loggedType = useRecordType(loggedEntry?.typeId);
  const hideUndo = useCallback(() => setLoggedEntry(null), []);

  const undo = useServiceMutation(deleteEntry, hideUndo);
  const confirmEntry = (entry: Entry): void => {
    haptics.playConfirmation();
    undo.reset();
    setLoggedEntry(entry);
  };
  const log = useServiceMutation(logEntry, confirmEntry);
  const { mutate: logCount } = log;

  const logType = useCallback(
    (recordType: RecordType) =>
      recordType.kind === 'number' ? setNumberType(recordType) : logCount({ typeId: recordType.id, date }),
    [logCount, date],
  );

  const clearErrors = (): void => {
    log.reset();
    undo.reset();
  };

  const feedback = (
    <>
      <WriteErrorNotice error={log.error ?? undo.error} onDismiss={clearErrors} />
      {loggedEntry && loggedType && !log.error && (
        <UndoBar
          key={loggedEntry.id}
          typeName={loggedType.name}
          onEdit={() => {
            hideUndo();
            navigation.navigate('EntryEditor', { entryId: loggedEntry.id });
          }}
          onUndo={() => undo.mutate(loggedEntry.id)}
          onTimeout={hideUndo}
        />
      )}
      {numberType && (
        <ValueSheet
          recordType={numberType}
          date={date ?? getToday(clock)}
          onLogged={(entry) => {
            setNumberType(null);
            clearErrors();
            confirmEntry(entry);
          }}
          onDismiss={() => setNumberType(null)}
        />
      )}
    </>
  );
  return { logType, feedback };
}
