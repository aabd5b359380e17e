import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { TargetDay } from '@/domain/patterns/pattern';
import { useRecordTypes, useToday } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import type { RootScreenProps } from '@/features/shared/routes';
import { useFormat } from '@/i18n/localization-context';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { ProgressState } from '@/ui/progress-state';
import { ScreenFrame, ScreenHeader } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { useColors } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { IconTile, TypeIcon } from '@/ui/type-marker';

import { GroupFigure } from './group-figure';
import { usePatternReport } from './use-pattern-report';
import { attachTypes, type PatternWithTypes, usePatternText } from './use-pattern-text';

function DayRow({ day, pattern, targetType }: PatternWithTypes & { day: TargetDay }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const format = useFormat();
  const { secondaryText } = useColors();
  const typeName = targetType.name;
  const isLogged = targetType.kind === 'number' || day.value > 0;
  const describeDay = (): string => {
    if (!isLogged) return t`${typeName} not logged`;
    if (targetType.kind === 'number') return `${typeName} ${format.quantity(day.value, targetType.unit)}`;
    return pattern.targetMeasure === 'amount' ? `${typeName} ×${format.number(day.value)}` : typeName;
  };
  return (
    <ListRow
      leading={
        isLogged ? (
          <TypeIcon marker={targetType} />
        ) : (
          <IconTile color={secondaryText}>
            <Icon name="minus" size={18} />
          </IconTile>
        )
      }
      title={format.nearbyDate(day.date, useToday())}
      subtitle={describeDay()}
      hasChevron
      onPress={() => navigation.navigate('Day', { date: day.date })}
    />
  );
}

function DayList(props: PatternWithTypes): ReactElement {
  const { surface } = useColors();
  const { sentence, exposed, unexposed } = usePatternText(props);
  const [group, setGroup] = useState<'exposed' | 'unexposed'>('exposed');
  const days = [...props.pattern[group].days].reverse();
  const header = (
    <View style={[layout.stack, styles.header]}>
      <Card title={sentence}>
        <GroupFigure {...props} group="exposed" />
        <GroupFigure {...props} group="unexposed" />
      </Card>
      <SegmentedControl
        options={
          [
            { value: 'exposed', label: exposed.label },
            { value: 'unexposed', label: unexposed.label },
          ] as const
        }
        value={group}
        onChange={setGroup}
      />
    </View>
  );
  return (
    <FlatList
      data={days}
      keyExtractor={({ date }) => date}
      contentContainerStyle={layout.screenContent}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: surface },
            index === 0 && styles.firstRow,
            index === days.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          <DayRow {...props} day={item} />
        </View>
      )}
    />
  );
}

/** The days behind both figures of a pattern card, newest first. */
export function PatternDaysScreen({ route }: RootScreenProps<'PatternDays'>): ReactElement {
  const { t } = useLingui();
  const recordTypes = useRecordTypes();
  const typeIds = [route.params.sourceTypeId, route.params.targetTypeId];
  return (
    <ScreenFrame>
      <ScreenHeader title={t`Patterns`} backButton="back" />
      <QueryView query={usePatternReport()} placeholder={<ProgressState title={t`Looking for patterns…`} />}>
        {({ patterns }) => {
          // An edit made from this screen can change the pair's pattern, or end it.
          const pattern = patterns.find(
            ({ sourceTypeId, targetTypeId }) =>
              typeIds.includes(sourceTypeId) && typeIds.includes(targetTypeId),
          );
          const patternWithTypes = pattern && attachTypes(pattern, recordTypes);
          return patternWithTypes ? (
            <DayList {...patternWithTypes} />
          ) : (
            <EmptyState title={t`No clear pattern`} />
          );
        }}
      </QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.md },
  row: { paddingHorizontal: SPACING.lg },
  firstRow: { borderTopStartRadius: RADIUS.card, borderTopEndRadius: RADIUS.card },
  lastRow: { borderBottomStartRadius: RADIUS.card, borderBottomEndRadius: RADIUS.card },
});
