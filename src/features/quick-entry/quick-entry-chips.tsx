import { useLingui } from '@lingui/react/macro';
import { memo, type ReactElement } from 'react';

import { groupBy } from '@/domain/collections/group-by';
import type { LocalDate } from '@/domain/dates/local-date';
import type { RecordType } from '@/domain/record-types/record-type';
import { useDayQuery } from '@/features/day-sheet/use-day-query';
import { useGoalLabels } from '@/features/goals/use-goal-labels';
import { useActiveRecordTypes } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';
import { TypeChip } from '@/ui/type-chip';

interface QuickEntryChipProps {
  recordType: RecordType;
  /** What is logged, such as "×2" or "65 kg". */
  loggedText: string;
  goalText?: string;
  goalLabel?: string;
  onPress: (recordType: RecordType) => void;
}

const QuickEntryChip = memo(function QuickEntryChip({
  recordType,
  loggedText,
  goalText,
  goalLabel,
  onPress,
}: QuickEntryChipProps): ReactElement {
  const { t } = useLingui();
  const typeName = recordType.name;
  const label = [t`Log ${typeName}`, loggedText, goalLabel].filter(Boolean).join(', ');
  return (
    <TypeChip
      recordType={recordType}
      isFilled={loggedText !== ''}
      detail={[loggedText, goalText].filter(Boolean).join(' · ')}
      accessibilityLabel={label}
      onPress={() => onPress(recordType)}
    />
  );
});

/** One chip per active type, showing what is logged on `date`. The parent lays them out. */
export function QuickEntryChips({
  date,
  onPress,
}: {
  date: LocalDate;
  onPress: (recordType: RecordType) => void;
}): ReactElement[] {
  const format = useFormat();
  const goalLabels = useGoalLabels(date);
  const dayEntries = useDayQuery(date).data?.entries ?? [];
  const entriesByTypeId = groupBy(
    dayEntries.filter((entry) => entry.startDate === date),
    (entry) => entry.typeId,
  );

  return useActiveRecordTypes().map((recordType) => {
    const entries = entriesByTypeId.get(recordType.id) ?? [];
    const latestValue = entries.at(-1)?.value ?? null;
    const countLabel = entries.length > 0 ? `×${entries.length}` : '';
    const loggedText = latestValue === null ? countLabel : format.quantity(latestValue, recordType.unit);
    return (
      <QuickEntryChip
        key={recordType.id}
        recordType={recordType}
        loggedText={loggedText}
        goalText={goalLabels.get(recordType.id)?.text}
        goalLabel={goalLabels.get(recordType.id)?.accessibilityLabel}
        onPress={onPress}
      />
    );
  });
}
