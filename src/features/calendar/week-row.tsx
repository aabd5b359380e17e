import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitWeek } from '@/domain/calendar/fit-week';
import type { WeekLayout } from '@/domain/calendar/month-layout';
import { coversColumn } from '@/domain/calendar/period-lanes';
import type { LocalDate } from '@/domain/dates/local-date';
import { useLocalization } from '@/i18n/localization-context';

import { DayCell } from './day-cell';
import { describeDay } from './describe-day';
import { getCellMetrics } from './grid-metrics';
import { PeriodBar } from './period-bar';

interface WeekRowProps {
  week: WeekLayout;
  height: number;
  today: LocalDate;
  onPressDate: (date: LocalDate) => void;
}

/** The query cache keeps an unchanged week's identity, so a write re-renders only the weeks that it changed. */
export const WeekRow = memo(function WeekRow({
  week,
  height,
  today,
  onPressDate,
}: WeekRowProps): ReactElement {
  const localization = useLocalization();
  const { days, visibleBars, laneCount, laneHeight } = fitWeek(week, getCellMetrics(height));

  return (
    <View style={styles.week}>
      {days.map((day, column) => (
        <DayCell
          key={day.date}
          day={day}
          isToday={day.date === today}
          barsHeight={laneCount * laneHeight}
          label={describeDay(
            { day, bars: week.bars.filter((bar) => coversColumn(bar, column)), today },
            localization,
          )}
          onPress={() => onPressDate(day.date)}
        />
      ))}
      {visibleBars.map((bar) => (
        <PeriodBar key={bar.id} bar={bar} laneHeight={laneHeight} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ week: { flex: 1, flexDirection: 'row' } });
