import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listMonthWeeks } from '@/domain/calendar/month-layout';
import {
  getDateParts,
  listDatesInRange,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from '@/domain/dates/local-date';
import { getYearMonth } from '@/domain/dates/year-month';
import { useFormat } from '@/i18n/localization-context';
import { layout } from '@/ui/layout';
import { ModalSheet, SheetBody } from '@/ui/modal-sheet';
import { MonthStepper } from '@/ui/pickers/month-stepper';
import { COMPACT_FONT_SCALE, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { MIN_TARGET_SIZE, RADIUS } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { WeekdayHeader } from '@/ui/weekday-header';

import { useToday, useWeekStart } from './app-state';

interface DatePickerSheetProps {
  title: string;
  value: LocalDate;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  /** Also called after `onSelect`. */
  onDismiss: () => void;
}

/** The calendar of react-native-paper-dates cannot start a week on Saturday, so this one uses the app's own grid. */
export function DatePickerSheet({
  title,
  value,
  minDate = MIN_DATE,
  maxDate = MAX_DATE,
  onSelect,
  onDismiss,
}: DatePickerSheetProps): ReactElement {
  const format = useFormat();
  const colors = useColors();
  const today = useToday();
  const weekStart = useWeekStart();
  const [yearMonth, setYearMonth] = useState(getYearMonth(value));

  const renderDay = (date: LocalDate): ReactElement => (
    <Touchable
      key={date}
      aria-label={format.date(date, 'full')}
      aria-selected={date === value}
      disabled={date < minDate || date > maxDate}
      onPress={() => {
        onSelect(date);
        onDismiss();
      }}
      style={[layout.fill, layout.center]}
    >
      <View
        style={[
          styles.day,
          layout.center,
          date === today && { borderColor: colors.text },
          date === value && { backgroundColor: colors.text },
        ]}
      >
        <Text tone={date === value ? 'surface' : 'text'} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {getDateParts(date).day}
        </Text>
      </View>
    </Touchable>
  );

  return (
    <ModalSheet title={title} onDismiss={onDismiss}>
      <SheetBody>
        <MonthStepper value={yearMonth} onChange={setYearMonth} monthStyle="longWithYear" />
        <WeekdayHeader weekStart={weekStart} />
        <View style={styles.weeks}>
          {listMonthWeeks(yearMonth, weekStart).map((week) => (
            <View key={week.startDate} style={styles.week}>
              {listDatesInRange(week).map((date) =>
                getYearMonth(date) === yearMonth ? renderDay(date) : <View key={date} style={layout.fill} />,
              )}
            </View>
          ))}
        </View>
      </SheetBody>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  // Always six rows high, so that the stepper stays under the thumb.
  weeks: { height: MIN_TARGET_SIZE * 6 },
  week: { flexDirection: 'row', height: MIN_TARGET_SIZE },
  day: { width: 40, height: 40, borderRadius: RADIUS.round, borderWidth: 1.5, borderColor: 'transparent' },
});
