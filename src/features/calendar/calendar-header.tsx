import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { addMonths, getYearMonth, type YearMonth } from '@/domain/dates/year-month';
import { useRecordTypes, useToday } from '@/features/shared/app-state';
import { useFormat } from '@/i18n/localization-context';
import { Button, IconButton } from '@/ui/button';
import { MonthPickerSheet } from '@/ui/pickers/month-picker-sheet';
import { Text } from '@/ui/text';
import { FONT_SIZE, MIN_TARGET_SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const YEAR_PATTERN = /(\d{4}(?:[年년]|\s[гр]\.)?)/;
// Estimates that choose a title size with no measuring pass.
const ACTIONS_WIDTH = 205;
const CHARACTER_WIDTH_EM = 0.52;

interface CalendarHeaderProps {
  yearMonth: YearMonth;
  onChangeMonth: (yearMonth: YearMonth) => void;
  onPressFilter: () => void;
}

export function CalendarHeader({
  yearMonth,
  onChangeMonth,
  onPressFilter,
}: CalendarHeaderProps): ReactElement {
  const { t } = useLingui();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const hasTypes = useRecordTypes().length > 0;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const titleWidth = useWindowDimensions().width - ACTIONS_WIDTH;
  const getFittingFontSize = (text: string): number =>
    Math.min(FONT_SIZE.title, titleWidth / (text.length * CHARACTER_WIDTH_EM));
  const longTitle = format.month(yearMonth, 'longWithYear');
  const title =
    getFittingFontSize(longTitle) >= FONT_SIZE.heading ? longTitle : format.month(yearMonth, 'shortWithYear');
  const fontSize = getFittingFontSize(title);

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={longTitle}
        accessibilityHint={t`Go to month`}
        accessibilityActions={[
          { name: 'previous', label: t`Previous month` },
          { name: 'next', label: t`Next month` },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChangeMonth(addMonths(yearMonth, nativeEvent.actionName === 'next' ? 1 : -1))
        }
        onPress={() => setIsPickerOpen(true)}
        style={styles.title}
      >
        <Text
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={{ fontSize }}
        >
          {title.split(YEAR_PATTERN).map((part, index) =>
            YEAR_PATTERN.test(part) ? (
              <Text
                key={index}
                tone="secondaryText"
                allowFontScaling={false}
                style={[styles.year, { fontSize }]}
              >
                {part}
              </Text>
            ) : (
              part
            ),
          )}
        </Text>
      </Touchable>
      {hasTypes && <IconButton icon="filter-variant" label={t`Filter by type`} onPress={onPressFilter} />}
      {hasTypes && (
        <IconButton icon="magnify" label={t`Search`} onPress={() => navigation.navigate('Search')} />
      )}
      <Button
        variant="secondary"
        size="compact"
        label={t({ message: 'Today', context: 'narrow button' })}
        onPress={() => onChangeMonth(getYearMonth(today))}
      />
      {isPickerOpen && (
        <MonthPickerSheet
          value={yearMonth}
          onSelect={onChangeMonth}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { height: 60, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.lg },
  title: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  year: { fontWeight: '400' },
});
