import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { DAYS_PER_WEEK, getDateParts, listWeekdays } from '@/domain/dates/local-date';
import type { WidgetContent } from '@/services/widgets/load-widget-content';

import { MonthWidgetWeek } from './month-widget-week';
import {
  createOpenDayAction,
  WIDGET_MESSAGES,
  WidgetCard,
  WidgetColumn,
  type WidgetEnvironment,
  WidgetRow,
  WidgetText,
  WidgetTitle,
} from './widget-parts';

const REGULAR_SIZES = {
  padding: 8,
  titleHeight: 32,
  titleFontSize: 18,
  weekdayHeight: 20,
  captionFontSize: 11,
};
const COMPACT_SIZES = {
  padding: 4,
  titleHeight: 22,
  titleFontSize: 15,
  weekdayHeight: 15,
  captionFontSize: 10,
};
const MIN_REGULAR_HEIGHT = 330;
const MESSAGE_HEIGHT = 18;

// Some languages have no abbreviation that fits a column.
const MAX_WEEKDAY_LENGTH = 5;

export function MonthWidget({
  environment,
  content,
}: {
  environment: WidgetEnvironment;
  content: WidgetContent;
}): JSX.Element {
  const { colors, format, i18n, width, height } = environment;
  const { month, today, state } = content;
  const sizes = height >= MIN_REGULAR_HEIGHT ? REGULAR_SIZES : COMPACT_SIZES;
  const message = state === 'ready' ? null : i18n._(WIDGET_MESSAGES[state]);
  const gridHeight =
    height - 2 * sizes.padding - sizes.titleHeight - sizes.weekdayHeight - (message ? MESSAGE_HEIGHT : 0);
  const cellSize = {
    width: Math.max(0, width - 2 * sizes.padding) / DAYS_PER_WEEK,
    height: Math.max(0, gridHeight) / month.weeks.length,
  };
  const weekdays = listWeekdays(content.weekStart);
  const hasLongWeekday = weekdays.some(
    (weekday) => format.weekday(weekday, 'short').length > MAX_WEEKDAY_LENGTH,
  );
  const captionProps = { color: colors.secondaryText, fontSize: sizes.captionFontSize };

  return (
    <WidgetCard
      environment={environment}
      style={{ padding: sizes.padding }}
      {...createOpenDayAction(
        today,
        [format.month(month.yearMonth, 'longWithYear'), message].filter(Boolean).join(', '),
      )}
    >
      <WidgetColumn
        environment={environment}
        style={{ height: sizes.titleHeight, justifyContent: 'center', paddingHorizontal: 10 }}
      >
        <WidgetTitle
          environment={environment}
          title={format.month(month.yearMonth, 'long')}
          detail={`${getDateParts(today).year}`}
          fontSize={sizes.titleFontSize}
        />
      </WidgetColumn>
      <WidgetRow environment={environment} style={{ width: 'match_parent', height: sizes.weekdayHeight }}>
        {weekdays.map((weekday) => (
          <FlexWidget key={weekday} style={{ flex: 1, width: 0, alignItems: 'center' }}>
            <WidgetText
              text={format.weekday(weekday, hasLongWeekday ? 'narrow' : 'short')}
              {...captionProps}
            />
          </FlexWidget>
        ))}
      </WidgetRow>
      {month.weeks.map((week) => (
        <MonthWidgetWeek
          key={week.startDate}
          environment={environment}
          week={week}
          today={today}
          cellSize={cellSize}
        />
      ))}
      {message && <WidgetText text={message} width="match_parent" textAlign="center" {...captionProps} />}
    </WidgetCard>
  );
}
