import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { YearMonth } from '@/domain/dates/year-month';
import type { RecordType } from '@/domain/record-types/record-type';
import { CardPlaceholders } from '@/features/analysis/card-placeholders';
import { useAnalysisText } from '@/features/analysis/use-analysis-text';
import { useRecordTypes, useToday, useWeekStart } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadTypeYear } from '@/services/analysis/load-type-year';
import { EmptyState } from '@/ui/empty-state';
import { SPACING } from '@/ui/tokens';

import { MonthlyCountsCard } from './monthly-counts-card';
import { TypePicker } from './type-picker';
import { type ComparedType, useComparisonSides } from './use-comparison-sides';
import { WeekdayComparisonCard } from './weekday-comparison-card';

/** The types of `typeIds` that still exist, then the active ones, then the archived ones. */
function orderByPreference(recordTypes: readonly RecordType[], typeIds: readonly string[]): RecordType[] {
  const selectedTypes = typeIds.flatMap((typeId) => recordTypes.filter(({ id }) => id === typeId));
  const activeTypes = recordTypes.filter(({ archivedAt }) => archivedAt === null);
  return [...new Set([...selectedTypes, ...activeTypes, ...recordTypes])];
}

function ComparisonCards({
  comparedTypes,
  month,
}: {
  comparedTypes: readonly ComparedType[];
  month: YearMonth;
}): ReactElement {
  const { t } = useLingui();
  const sides = useComparisonSides(comparedTypes);
  const caption = useAnalysisText().describeRange('twelve-months', month);
  if (sides.every(({ entryCount }) => entryCount === 0))
    return <EmptyState title={t`No entries in these 12 months`} description={caption} />;
  return (
    <>
      <MonthlyCountsCard sides={sides} month={month} caption={caption} />
      <WeekdayComparisonCard sides={sides} caption={caption} />
    </>
  );
}

function Comparison({
  recordTypes,
  month,
}: {
  recordTypes: readonly RecordType[];
  month: YearMonth;
}): ReactElement {
  const request = { month, today: useToday(), weekStart: useWeekStart() };
  const query = useServiceQuery(
    ['comparison', recordTypes, request],
    (context) =>
      Promise.all(
        recordTypes.map(async (recordType) => ({
          recordType,
          ...(await loadTypeYear(context, { ...request, typeId: recordType.id })),
        })),
      ),
    { keepsPreviousData: true },
  );
  return (
    <QueryView query={query} placeholder={<CardPlaceholders heights={[315, 225]} />}>
      {(comparedTypes) => <ComparisonCards comparedTypes={comparedTypes} month={month} />}
    </QueryView>
  );
}

interface CompareViewProps {
  month: YearMonth;
  /** Empty until the user picks a type. */
  typeIds: readonly string[];
  onChangeTypeIds: (typeIds: readonly string[]) => void;
}

export function CompareView({ month, typeIds, onChangeTypeIds }: CompareViewProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [first, second] = orderByPreference(useRecordTypes(), typeIds);
  if (!first || !second) {
    return (
      <EmptyState
        title={t`Comparing needs two types`}
        action={{ label: t`Create a type`, onPress: () => navigation.navigate('TypeEditor', {}) }}
      />
    );
  }

  // Picking the type on the other side swaps the two.
  return (
    <>
      <View style={styles.pickers}>
        <TypePicker
          label={t`First type`}
          recordType={first}
          onSelect={(typeId) => onChangeTypeIds([typeId, typeId === second.id ? first.id : second.id])}
        />
        <TypePicker
          label={t`Second type`}
          recordType={second}
          onSelect={(typeId) => onChangeTypeIds([typeId === first.id ? second.id : first.id, typeId])}
        />
      </View>
      <Comparison recordTypes={[first, second]} month={month} />
    </>
  );
}

const styles = StyleSheet.create({ pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });
