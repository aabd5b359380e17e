import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Animated, Easing, PanResponder, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  fromMonthIndex,
  MAX_MONTH_INDEX,
  MIN_MONTH_INDEX,
  toMonthIndex,
  type YearMonth,
} from '@/domain/dates/year-month';
import { useIsRightToLeft } from '@/i18n/localization-context';
import { useAnimationDuration } from '@/ui/reduced-motion';

export const GRID_PADDING = 6;

const SWIPE_START_DISTANCE = 12;
/** A release projects the drag this far ahead, so that a short flick also turns the page. */
const FLICK_MILLISECONDS = 200;
const PAGE_TURN_RATIO = 0.3;

interface MonthPagerProps {
  yearMonth: YearMonth;
  onChange: (yearMonth: YearMonth) => void;
  renderPage: (yearMonth: YearMonth, height: number) => ReactNode;
}

/** Shows one month, and keeps its two neighbours rendered beside it. */
export function MonthPager({ yearMonth, onChange, renderPage }: MonthPagerProps): ReactElement {
  const window = useWindowDimensions();
  const [height, setHeight] = useState(window.height * 0.65);
  // The horizontal distance from one month to the next.
  const pageOffset = useIsRightToLeft() ? -window.width : window.width;
  const duration = useAnimationDuration(220);
  const monthIndex = toMonthIndex(yearMonth);
  // The visible position in months. It is fractional during a swipe.
  const [position] = useState(() => new Animated.Value(monthIndex));

  const settlePosition = useCallback(
    () =>
      Animated.timing(position, {
        toValue: monthIndex,
        duration,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(),
    [position, monthIndex, duration],
  );
  useEffect(settlePosition, [settlePosition]);

  const panResponder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
          Math.abs(dx) > Math.max(SWIPE_START_DISTANCE, Math.abs(dy)),
        onPanResponderMove: (_, { dx }) => position.setValue(monthIndex - dx / pageOffset),
        onPanResponderRelease: (_, { dx, vx }) => {
          const pageCount = -(dx + vx * FLICK_MILLISECONDS) / pageOffset;
          const targetIndex = monthIndex + Math.sign(pageCount);
          if (Math.abs(pageCount) > PAGE_TURN_RATIO && isSupportedMonth(targetIndex))
            onChange(fromMonthIndex(targetIndex));
          else settlePosition();
        },
        onPanResponderTerminate: settlePosition,
      }),
    [position, monthIndex, pageOffset, onChange, settlePosition],
  );

  // The neighbours render after the visible month, so they never delay it.
  const centerIndex = useDeferredValue<number | null>(monthIndex, null);
  const neighbourIndexes = centerIndex === null ? [] : [centerIndex - 1, centerIndex, centerIndex + 1];
  const pageIndexes = [...new Set([...neighbourIndexes, monthIndex])].filter(isSupportedMonth);

  return (
    <View
      {...panResponder.panHandlers}
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && setHeight(nativeEvent.layout.height)}
      style={styles.pager}
    >
      {pageIndexes.map((pageIndex) => {
        const translateX = position.interpolate({
          inputRange: [pageIndex, pageIndex + 1],
          outputRange: [0, -pageOffset],
        });
        return (
          <Animated.View
            key={pageIndex}
            aria-hidden={pageIndex !== monthIndex}
            style={[styles.page, { transform: [{ translateX }] }]}
          >
            {renderPage(fromMonthIndex(pageIndex), height)}
          </Animated.View>
        );
      })}
    </View>
  );
}

function isSupportedMonth(monthIndex: number): boolean {
  return monthIndex >= MIN_MONTH_INDEX && monthIndex <= MAX_MONTH_INDEX;
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  page: { position: 'absolute', inset: 0, paddingHorizontal: GRID_PADDING },
});
