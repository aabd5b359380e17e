import type { JSX } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { LocalDate } from '@/domain/dates/local-date';
import type { DaySummaryItem } from '@/domain/widgets/summarize-day';

import { COLUMN_GAP, type TodayWidgetLayout } from './today-widget-layout';
import {
  createOpenDayAction,
  ShrinkingText,
  splitIntoChunks,
  WidgetColumn,
  type WidgetEnvironment,
  WidgetMark,
  WidgetRow,
  WidgetText,
} from './widget-parts';

// Text cannot be measured before the native renderer runs, so widths are estimated.
const CHARACTER_WIDTH_EM = 0.55;
const MAX_AMOUNT_WIDTH_RATIO = 0.55;

interface ItemListProps {
  environment: WidgetEnvironment;
  layout: TodayWidgetLayout;
  items: readonly DaySummaryItem[];
  today: LocalDate;
}

function ItemRow({
  environment,
  layout,
  item,
  today,
}: Omit<ItemListProps, 'items'> & { item: DaySummaryItem }): JSX.Element {
  const { colors, format } = environment;
  const { fontSize } = layout;
  const { name, unit, color, markerKind, emoji } = item.recordType;
  const countText = item.entryCount > 1 ? `×${item.entryCount}` : '';
  const amountText = item.value === null ? countText : format.quantity(item.value, unit);
  // A long amount gets a fixed width, so that it ends in an ellipsis and the row never clips a digit.
  const maxAmountWidth = layout.columnWidth * MAX_AMOUNT_WIDTH_RATIO;
  const isAmountLong = amountText.length * fontSize * CHARACTER_WIDTH_EM > maxAmountWidth;
  return (
    <WidgetRow
      environment={environment}
      style={{ height: layout.rowHeight, flexGap: 6 }}
      {...createOpenDayAction(today, `${name} ${amountText}`.trim())}
    >
      <FlexWidget style={{ width: fontSize * 1.3, alignItems: 'center' }}>
        <WidgetMark
          mark={{ source: 'entry', color, emoji: markerKind === 'emoji' ? emoji : null }}
          size={fontSize}
        />
      </FlexWidget>
      <ShrinkingText text={name} color={colors.text} fontSize={fontSize} />
      {amountText !== '' && (
        <WidgetText
          text={amountText}
          color={colors.text}
          fontSize={fontSize}
          fontWeight="700"
          width={isAmountLong ? maxAmountWidth : 'wrap_content'}
        />
      )}
    </WidgetRow>
  );
}

export function TodayWidgetItems({ items, ...props }: ItemListProps): JSX.Element {
  const { environment, layout } = props;
  const columns = splitIntoChunks(items, Math.ceil(items.length / layout.columnCount));
  return (
    <WidgetRow
      environment={environment}
      style={{ width: 'match_parent', alignItems: 'flex-start', flexGap: COLUMN_GAP }}
    >
      {columns.map((columnItems, columnIndex) => (
        <WidgetColumn key={columnIndex} environment={environment} style={{ flex: 1, width: 0 }}>
          {columnItems.map((item, rowIndex) => (
            <ItemRow key={rowIndex} item={item} {...props} />
          ))}
        </WidgetColumn>
      ))}
    </WidgetRow>
  );
}
