import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMonthRange, getYearMonth, type YearMonth } from '@/domain/dates/year-month';
import type { RecordType } from '@/domain/record-types/record-type';
import { CardPlaceholders } from '@/features/analysis/card-placeholders';
import { ComingUpCard } from '@/features/coming-up/coming-up-card';
import { useRecordTypes, useToday } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { useFormat } from '@/i18n/localization-context';
import { loadMonthSummary } from '@/services/analysis/load-month-summary';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { TypeMarker } from '@/ui/type-marker';

import { TypeCountRow } from './type-count-row';

function Totals({
  entryCount,
  mostLoggedType,
}: {
  entryCount: number;
  mostLoggedType: RecordType;
}): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <View style={styles.totals}>
      <Card style={styles.total}>
        <View accessible aria-label={`${t`Entries`}, ${format.number(entryCount)}`}>
          <Text variant="caption" tone="secondaryText">{t`Entries`}</Text>
          <Text variant="heading">{format.number(entryCount)}</Text>
        </View>
      </Card>
      <Card style={styles.total}>
        <View accessible aria-label={`${t`Most logged`}, ${mostLoggedType.name}`}>
          <Text variant="caption" tone="secondaryText">{t`Most logged`}</Text>
          <View style={layout.row}>
            <TypeMarker marker={mostLoggedType} />
            <Text variant="heading" style={layout.shrink}>
              {mostLoggedType.name}
            </Text>
          </View>
        </View>
      </Card>
    </View>
  );
}

function EmptyMonth({ month }: { month: YearMonth }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const date = month === getYearMonth(today) ? today : getMonthRange(month).startDate;
  const action =
    useRecordTypes().length === 0
      ? { label: t`Create a type`, onPress: () => navigation.navigate('TypeEditor', {}) }
      : { label: t`Add an entry`, onPress: () => navigation.navigate('Day', { date }) };
  return <EmptyState title={t`No entries in this month`} action={action} />;
}

interface SummaryViewProps {
  month: YearMonth;
  onOpenType: (typeId: string) => void;
}

export function SummaryView({ month, onOpenType }: SummaryViewProps): ReactElement {
  const { t } = useLingui();
  const query = useServiceQuery(['monthSummary', month], (context) => loadMonthSummary(context, month), {
    keepsPreviousData: true,
  });
  return (
    <QueryView query={query} placeholder={<CardPlaceholders heights={[74, 360]} />}>
      {({ totalEntryCount, mostLoggedType, typeCounts }) => (
        <>
          {mostLoggedType ? (
            <Totals entryCount={totalEntryCount} mostLoggedType={mostLoggedType} />
          ) : (
            <EmptyMonth month={month} />
          )}
          {typeCounts.length > 0 && (
            <Card title={t`By type`} style={styles.typeList}>
              {typeCounts.map((typeCount) => (
                <TypeCountRow
                  key={typeCount.recordType.id}
                  {...typeCount}
                  maxEntryCount={typeCounts[0]?.entryCount ?? 0}
                  onPress={() => onOpenType(typeCount.recordType.id)}
                />
              ))}
            </Card>
          )}
          <ComingUpCard />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  // A long type name widens its card, which then moves to a row of its own.
  total: { flexGrow: 1, flexShrink: 1, minWidth: '47%' },
  typeList: { gap: SPACING.xs, paddingBottom: SPACING.sm },
});
