import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_LOGGED_DAY_COUNT, type PatternReport } from '@/domain/patterns/pattern';
import { useRecordTypes, useToday } from '@/features/shared/app-state';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { layout } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { TypeIcon } from '@/ui/type-marker';

const MAX_LISTED_TYPE_COUNT = 5;

export function NotEnoughEntries(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const today = useToday();
  const action =
    useRecordTypes().length < 2
      ? { label: t`Create a type`, onPress: () => navigation.navigate('TypeEditor', {}) }
      : { label: t`Log today`, onPress: () => navigation.navigate('Day', { date: today }) };
  return (
    <EmptyState
      title={t`Not enough entries yet`}
      description={t`Log two or more types, such as a symptom and a habit, for at least two months.`}
      action={action}
    />
  );
}

/** The types that are closest to being checked, and how many days each still needs. */
export function SparseTypesCard({ sparseTypes }: Pick<PatternReport, 'sparseTypes'>): ReactElement | null {
  const { t } = useLingui();
  const recordTypes = useRecordTypes();
  const rows = sparseTypes
    .flatMap(({ typeId, loggedDayCount }) => {
      const recordType = recordTypes.find(({ id }) => id === typeId);
      return recordType?.archivedAt === null ? [{ recordType, loggedDayCount }] : [];
    })
    .sort((first, second) => second.loggedDayCount - first.loggedDayCount)
    .slice(0, MAX_LISTED_TYPE_COUNT);
  if (rows.length === 0) return null;

  return (
    <Card
      title={t({
        message: 'Not checked yet',
        comment: 'Heads the types with too few entries to look for patterns',
      })}
    >
      {rows.map(({ recordType, loggedDayCount }) => {
        const dayCount = MIN_LOGGED_DAY_COUNT - loggedDayCount;
        return (
          <View key={recordType.id} accessible style={styles.row}>
            <TypeIcon marker={recordType} />
            <View style={[layout.fill, styles.content]}>
              <View style={[layout.wrap, styles.texts]}>
                <Text variant="label" style={layout.shrink}>
                  {recordType.name}
                </Text>
                <Text variant="caption" tone="secondaryText" style={layout.shrink}>
                  {t`${plural(dayCount, { one: 'Needs # more day', other: 'Needs # more days' })}`}
                </Text>
              </View>
              <Meter ratio={loggedDayCount / MIN_LOGGED_DAY_COUNT} color={recordType.color} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: { gap: SPACING.sm - 2 },
  texts: { justifyContent: 'space-between', rowGap: 0 },
});
