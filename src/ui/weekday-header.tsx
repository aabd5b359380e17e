import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listWeekdays, type WeekStart } from '@/domain/dates/local-date';
import { useFormat } from '@/i18n/localization-context';

import { layout } from './layout';
import { Text } from './text';
import { SPACING } from './tokens';

const MAX_LABEL_LENGTH = 6;

/** Hidden from screen readers, because each day's label names its weekday. */
export function WeekdayHeader({ weekStart }: { weekStart: WeekStart }): ReactElement {
  const format = useFormat();
  const weekdays = listWeekdays(weekStart);
  // In some languages, such as Arabic, the short names are whole words that are wider than a column.
  const width = weekdays.some((weekday) => format.weekday(weekday, 'short').length > MAX_LABEL_LENGTH)
    ? 'narrow'
    : 'short';
  return (
    <View aria-hidden style={styles.header}>
      {weekdays.map((weekday) => (
        <Text
          key={weekday}
          variant="caption"
          tone="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          style={[layout.fill, layout.centerText]}
        >
          {format.weekday(weekday, width)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', paddingVertical: SPACING.xs } });
