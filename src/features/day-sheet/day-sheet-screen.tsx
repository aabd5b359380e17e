import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { addDays, type LocalDate, MAX_DATE, MIN_DATE } from '@/domain/dates/local-date';
import { QuickEntryChips } from '@/features/quick-entry/quick-entry-chips';
import { useQuickEntry } from '@/features/quick-entry/use-quick-entry';
import { useActiveRecordTypes, useToday } from '@/features/shared/app-state';
import { QueryView } from '@/features/shared/query-view';
import type { RootScreenProps } from '@/features/shared/routes';
import { useFormat } from '@/i18n/localization-context';
import { BottomSheet } from '@/ui/bottom-sheet';
import { Button, IconButton } from '@/ui/button';
import { layout } from '@/ui/layout';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { DayContent } from './day-content';
import { useDayQuery } from './use-day-query';

function DayHeader({
  date,
  onChange,
}: {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const today = useToday();
  const { data } = useDayQuery(date);
  const entryCount = data?.entries.length ?? 0;
  const summary = [
    date === today && t`Today`,
    data && t`${plural(entryCount, { one: '# entry', other: '# entries' })}`,
  ];
  return (
    <View style={styles.header}>
      <View style={layout.fill}>
        <Text variant="heading" role="heading">
          {format.date(
            date,
            date.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'shortWeekdayMedium',
          )}
        </Text>
        <Text variant="detail" tone="secondaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {summary.filter(Boolean).join(' · ') || ' '}
        </Text>
        {data?.holidays.map(({ name }) => (
          <Text key={name} variant="label" tone="danger" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {name}
          </Text>
        ))}
      </View>
      <IconButton
        icon="chevron-left"
        label={t`Previous day`}
        disabled={date <= MIN_DATE}
        onPress={() => onChange(addDays(date, -1))}
      />
      <IconButton
        icon="chevron-right"
        label={t`Next day`}
        disabled={date >= MAX_DATE}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

function DayActions({ date }: { date: LocalDate }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const { logType, feedback } = useQuickEntry(date);
  const hasActiveTypes = useActiveRecordTypes().length > 0;
  if (!hasActiveTypes)
    return (
      <Button
        size="large"
        icon="plus"
        label={t`Create a type`}
        onPress={() => navigation.navigate('TypeEditor', {})}
      />
    );
  return (
    <>
      {feedback}
      <Text
        variant="caption"
        tone="secondaryText"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >{t`Tap to log`}</Text>
      {/* A row that is cut in half shows that the chips scroll. */}
      <ScrollView style={{ maxHeight: height > 700 ? 186 : 132 }} contentContainerStyle={layout.wrap}>
        <QuickEntryChips date={date} onPress={logType} />
      </ScrollView>
      <Button
        size="large"
        icon="pencil-outline"
        label={t({ message: 'Detailed', comment: 'Button that opens the full entry form' })}
        onPress={() => navigation.navigate('EntryEditor', { date })}
        style={styles.detailedButton}
      />
    </>
  );
}

export function DaySheetScreen({ route, navigation }: RootScreenProps<'Day'>): ReactElement {
  const { date } = route.params;
  const dayQuery = useDayQuery(date);
  return (
    // The height is fixed, so that the chips and the day buttons stay under the thumb as entries come and go.
    <BottomSheet
      height="tall"
      header={<DayHeader date={date} onChange={(newDate) => navigation.setParams({ date: newDate })} />}
      onDismiss={navigation.goBack}
    >
      <ScrollView key={date} style={layout.fill} contentContainerStyle={styles.content}>
        <QueryView query={dayQuery}>{(content) => <DayContent content={content} />}</QueryView>
      </ScrollView>
      <View style={styles.actions}>
        <DayActions key={date} date={date} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', marginEnd: -SPACING.sm },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  actions: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    gap: SPACING.sm,
  },
  detailedButton: { marginTop: SPACING.xs },
});
