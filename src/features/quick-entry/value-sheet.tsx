import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useState } from 'react';

import type { LocalDate } from '@/domain/dates/local-date';
import type { Entry } from '@/domain/entries/entry';
import { parseEntryValue, type ValueErrorReason } from '@/domain/entries/parse-entry-value';
import type { RecordType } from '@/domain/record-types/record-type';
import { useSubmission } from '@/features/shared/use-service-mutation';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { useLocalization } from '@/i18n/localization-context';
import { loadLatestEntry } from '@/services/entries/load-latest-entry';
import { logEntry } from '@/services/entries/log-entry';
import { Button } from '@/ui/button';
import { ModalSheet, SheetBody } from '@/ui/modal-sheet';
import { ValueField } from '@/ui/value-field';

interface ValueSheetProps {
  recordType: RecordType;
  date: LocalDate;
  onLogged: (entry: Entry) => void;
  onDismiss: () => void;
}

export function ValueSheet({ recordType, date, onLogged, onDismiss }: ValueSheetProps): ReactElement {
  const { t } = useLingui();
  const { format, preferences } = useLocalization();
  const [text, setText] = useState('');
  const [errorReason, setErrorReason] = useState<ValueErrorReason | null>(null);
  const { data: latestEntry } = useServiceQuery(['latestEntry', recordType.id, date], (context) =>
    loadLatestEntry(context, recordType.id, date),
  );
  const { submit, error } = useSubmission(logEntry, onLogged);

  const submitValue = (): void => {
    const result = parseEntryValue(text, preferences.decimalSeparator);
    if (result.ok) submit({ typeId: recordType.id, date, value: result.value });
    else setErrorReason(result.reason);
  };
  const describeLastValue = ({ value, startDate }: Entry): string => {
    const lastValue = format.quantity(value ?? 0, recordType.unit);
    const lastDate = format.nearbyDate(startDate, date);
    return t`Last: ${lastValue} · ${lastDate}`;
  };

  return (
    <ModalSheet title={recordType.name} onDismiss={onDismiss}>
      <SheetBody>
        <WriteErrorNotice error={error} />
        <ValueField
          autoFocus
          label={t`Value`}
          suffix={recordType.unit}
          hint={latestEntry ? describeLastValue(latestEntry) : undefined}
          value={text}
          errorReason={errorReason}
          onChangeText={(newText) => {
            setText(newText);
            setErrorReason(null);
          }}
          onSubmitEditing={submitValue}
        />
        <Button size="large" label={t`Save`} onPress={submitValue} />
      </SheetBody>
    </ModalSheet>
  );
}
