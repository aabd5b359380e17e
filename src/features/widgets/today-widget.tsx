import { msg } from '@lingui/core/macro';
import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { getWeekday, type LocalDate } from '@/domain/dates/local-date';
import type { RecordType } from '@/domain/record-types/record-type';
import type { DaySummaryItem } from '@/domain/widgets/summarize-day';
import type { WidgetContent } from '@/services/widgets/load-widget-content';
import { MIN_TARGET_SIZE, mixColors, SPACING, TINT } from '@/ui/tokens';

import { CHIP_GAP, COLUMN_GAP, layoutTodayWidget, type TodayWidgetLayout } from './today-widget-layout';
import {
  createOpenDayAction,
  ShrinkingText,
  splitIntoRows,
  WIDGET_MESSAGES,
  WidgetCard,
  WidgetColumn,
  type WidgetEnvironment,
  WidgetMark,
  WidgetRow,
  WidgetText,
  WidgetTitle,
} from './widget-parts';

export const LOG_ENTRY_ACTION = 'LOG_ENTRY';

const MAX_MESSAGE_LINES = 3;

interface PartProps {
  environment: WidgetEnvironment;
  layout: TodayWidgetLayout;
}

interface ItemRowProps extends PartProps {
  item: DaySummaryItem;
  today: LocalDate;
  /** The number of later items that do not fit. */
  hiddenCount: number;
}

function ItemRow({ environment, layout, item, today, hiddenCount }: ItemRowProps): JSX.Element {
  const { colors, format } = environment;
  const { fontSize } = layout;
  const { name, unit, color, markerKind, emoji } = item.recordType;
  const countText = item.entryCount > 1 ? `×${item.entryCount}` : null;
  const amountText = item.value === null ? countText : format.quantity(item.value, unit);
  return (
    <WidgetRow
      environment={environment}
      style={{ height: layout.rowHeight, flexGap: 6 }}
      {...createOpenDayAction(today, amountText ? `${name} ${amountText}` : name)}
    >
      <FlexWidget style={{ width: fontSize * 1.3, alignItems: 'center' }}>
        <WidgetMark
          mark={{ source: 'entry', color, emoji: markerKind === 'emoji' ? emoji : null }}
          size={fontSize}
        />
      </FlexWidget>
      <ShrinkingText text={name} color={colors.text} fontSize={fontSize} />
      {amountText && (
        <WidgetText text={amountText} color={colors.text} fontSize={fontSize} fontWeight="700" />
      )}
      {hiddenCount > 0 && (
        <WidgetText text={`+${hiddenCount}`} color={colors.secondaryText} fontSize={fontSize} />
      )}
    </WidgetRow>
  );
}

function ItemList({ environment, layout, content }: PartProps & { content: WidgetContent }): JSX.Element {
  const { todayItems, today } = content;
  const visibleItems = todayItems.slice(0, layout.rowCount * layout.columnCount);
  const rows = visibleItems.map((item, index) => (
    <ItemRow
      key={index}
      environment={environment}
      layout={layout}
      item={item}
      today={today}
      hiddenCount={index === visibleItems.length - 1 ? todayItems.length - visibleItems.length : 0}
    />
  ));
  return (
    <WidgetRow
      environment={environment}
      style={{ width: 'match_parent', alignItems: 'flex-start', flexGap: COLUMN_GAP }}
    >
      {splitIntoRows(rows, Math.ceil(rows.length / layout.columnCount)).map((columnRows, columnIndex) => (
        <WidgetColumn key={columnIndex} environment={environment} style={{ flex: 1, width: 0 }}>
          {columnRows}
        </WidgetColumn>
      ))}
    </WidgetRow>
  );
}

function LogChip({ environment, layout, recordType }: PartProps & { recordType: RecordType }): JSX.Element {
  const { colors, i18n } = environment;
  const typeName = recordType.name;
  return (
    <FlexWidget
      clickAction={LOG_ENTRY_ACTION}
      clickActionData={{ typeId: recordType.id }}
      accessibilityLabel={i18n._(msg`Log ${typeName}`)}
      style={{
        width: layout.chipWidth,
        height: MIN_TARGET_SIZE,
        paddingHorizontal: SPACING.sm,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: MIN_TARGET_SIZE / 2,
        backgroundColor: mixColors(recordType.color, colors.surface, TINT.chip),
      }}
    >
      <WidgetRow environment={environment} style={{ flexGap: SPACING.xs }}>
        <WidgetText text="+" color={colors.text} fontSize={layout.fontSize * 1.25} />
        <ShrinkingText text={typeName} color={colors.text} fontSize={layout.fontSize} fontWeight="600" />
      </WidgetRow>
    </FlexWidget>
  );
}

interface TodayWidgetProps {
  environment: WidgetEnvironment;
  content: WidgetContent;
  /** True after a click on a chip could not be saved. */
  hasLogFailed: boolean;
}

function getMessage({ environment: { i18n }, content, hasLogFailed }: TodayWidgetProps): string | null {
  if (hasLogFailed) return i18n._(msg`Couldn't save`);
  if (content.state !== 'ready') return i18n._(WIDGET_MESSAGES[content.state]);
  return content.todayItems.length === 0 ? i18n._(msg`Nothing logged today`) : null;
}

export function TodayWidget(props: TodayWidgetProps): JSX.Element {
  const { environment, content, hasLogFailed } = props;
  const { colors, format, preferences } = environment;
  const { today, todayItems, chipTypes } = content;
  const layout = layoutTodayWidget(environment, {
    itemCount: todayItems.length,
    chipCount: chipTypes.length,
  });
  const message = getMessage(props);
  const chipRows = splitIntoRows(chipTypes, layout.chipsPerRow).slice(0, layout.chipRowCount);

  return (
    <WidgetCard
      environment={environment}
      style={{ padding: layout.padding }}
      {...createOpenDayAction(today, [format.date(today, 'full'), message].filter(Boolean).join(', '))}
    >
      <FlexWidget style={{ height: layout.titleHeight }}>
        <WidgetTitle
          environment={environment}
          title={format.weekday(getWeekday(today), layout.isNarrow ? 'short' : 'long')}
          detail={format.date(today, 'monthDay')}
          fontSize={layout.titleFontSize}
        />
      </FlexWidget>
      <WidgetColumn environment={environment} style={{ flex: 1, height: 0, width: 'match_parent' }}>
        {message ? (
          <WidgetText
            text={message}
            color={hasLogFailed ? colors.danger : colors.secondaryText}
            fontSize={layout.fontSize}
            textAlign={preferences.isRightToLeft ? 'right' : 'left'}
            maxLines={Math.min(layout.rowCount, MAX_MESSAGE_LINES)}
          />
        ) : (
          <ItemList environment={environment} layout={layout} content={content} />
        )}
      </WidgetColumn>
      {chipRows.map((recordTypes, rowIndex) => (
        <WidgetRow
          key={rowIndex}
          environment={environment}
          style={{ marginTop: CHIP_GAP, flexGap: CHIP_GAP }}
        >
          {recordTypes.map((recordType) => (
            <LogChip key={recordType.id} environment={environment} layout={layout} recordType={recordType} />
          ))}
        </WidgetRow>
      ))}
    </WidgetCard>
  );
}
