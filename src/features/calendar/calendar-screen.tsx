import { useLingui } from '@lingui/react/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isLocalDate, type LocalDate } from '@/domain/dates/local-date';
import { getYearMonth, type YearMonth } from '@/domain/dates/year-month';
import { hasHolidayData } from '@/domain/holidays/holiday';
import { useRecordTypes, useSettings, useToday, useWeekStart } from '@/features/shared/app-state';
import type { TabParamList } from '@/features/shared/routes';
import { layout } from '@/ui/layout';
import { ScreenFrame } from '@/ui/screen';
import { Text } from '@/ui/text';
import { WeekdayHeader } from '@/ui/weekday-header';

import { CalendarHeader } from './calendar-header';
import { LogTodayBar } from './log-today-bar';
import { MonthPage } from './month-page';
import { GRID_PADDING, MonthPager } from './month-pager';
import { ActiveFilterBar, TypeFilterSheet } from './type-filter';

export function CalendarScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParamList, 'Calendar'>): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const recordTypes = useRecordTypes();
  const currentMonth = getYearMonth(useToday());
  // Unlike focus, this stays true under the day sheet, where the grid is visible.
  const isSelectedTab = useNavigationState((state) => state.routes[state.index]?.key === route.key);
  // Null follows today, also into a new month.
  const [chosenMonth, setChosenMonth] = useState<YearMonth | null>(null);
  const [chosenTypeIds, setChosenTypeIds] = useState<string[]>([]);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const yearMonth = chosenMonth ?? currentMonth;
  const lacksHolidayData = useSettings().holidayCountry !== null && !hasHolidayData(`${yearMonth}-01`);
  const changeMonth = useCallback(
    (month: YearMonth) => setChosenMonth(month === currentMonth ? null : month),
    [currentMonth],
  );
  const openDay = useCallback(
    (date: LocalDate) => isLocalDate(date) && navigation.navigate('Day', { date }),
    [navigation],
  );
  const typeIds = useMemo(() => {
    const existingIds = chosenTypeIds.filter((typeId) => recordTypes.some(({ id }) => id === typeId));
    return existingIds.length > 0 ? existingIds : null;
  }, [chosenTypeIds, recordTypes]);

  const requestedDate = route.params?.date;
  if (requestedDate && getYearMonth(requestedDate) !== yearMonth) changeMonth(getYearMonth(requestedDate));
  useEffect(() => {
    if (!requestedDate) return;
    tabNavigation.setParams({ date: undefined });
    openDay(requestedDate);
  }, [requestedDate, tabNavigation, openDay]);

  return (
    <ScreenFrame>
      <CalendarHeader
        yearMonth={yearMonth}
        onChangeMonth={changeMonth}
        onPressFilter={() => setIsFilterOpen(true)}
      />
      {typeIds && (
        <ActiveFilterBar
          typeIds={typeIds}
          onEdit={() => setIsFilterOpen(true)}
          onClear={() => setChosenTypeIds([])}
        />
      )}
      <View style={styles.weekdays}>
        <WeekdayHeader weekStart={useWeekStart()} />
      </View>
      <MonthPager
        yearMonth={yearMonth}
        onChange={changeMonth}
        renderPage={(pageMonth, height) => (
          <MonthPage
            yearMonth={pageMonth}
            height={height}
            typeIds={typeIds}
            isEnabled={isSelectedTab}
            onPressDate={openDay}
          />
        )}
      />
      {lacksHolidayData && (
        <Text
          variant="caption"
          tone="secondaryText"
          style={layout.centerText}
        >{t`Holidays not updated`}</Text>
      )}
      <LogTodayBar />
      {isFilterOpen && (
        <TypeFilterSheet
          typeIds={typeIds ?? []}
          onChange={setChosenTypeIds}
          onDismiss={() => setIsFilterOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ weekdays: { paddingHorizontal: GRID_PADDING } });
