import { msg } from '@lingui/core/macro';
import type { JSX } from 'react';
import { FlexWidget, type HexColor } from 'react-native-android-widget';

import { getWeekday } from '@/domain/dates/local-date';
import type { RecordType } from '@/domain/record-types/record-type';
import type { WidgetContent } from '@/services/widgets/load-widget-content';
import { MIN_TARGET_SIZE, mixColors, SPACING, TINT } from '@/ui/tokens';

import { TodayWidgetItems } from './today-widget-items';
import { CHIP_GAP, layoutTodayWidget, type TodayWidgetLayout } from './today-widget-layout';
import {
  createOpenDayAction,
  ShrinkingText,
  splitIntoChunks,
  WIDGET_MESSAGES,
  WidgetCard,
  WidgetColumn,
  type WidgetEnvironment,
  WidgetRow,
  WidgetText,
  WidgetTitle,
} from './widget-parts';

export const LOG_ENTRY_ACTION = 'LOG_ENTRY';

const MAX_MESSAGE_LINES = 2;
const MIN_ROW_COUNT_FOR_ILLUSTRATION = 3;

interface PartProps {
  environment: WidgetEnvironment;
  layout: TodayWidgetLayout;
}

/** Gray, because coloured dots and bars on a widget would read as entries. */
function Illustration({ environment }: Pick<PartProps, 'environment'>): JSX.Element {
  const { secondaryText, surface } = environment.colors;
  const shape = {
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: mixColors(secondaryText, surface, TINT.bar),
  };
  return (
    <WidgetRow environment={environment} style={{ flexGap: 6, marginBottom: SPACING.sm }}>
      <FlexWidget style={shape} />
      <FlexWidget style={shape} />
      <FlexWidget style={{ ...shape, width: 34 }} />
      <FlexWidget style={shape} />
    </WidgetRow>
  );
}

function Message({
  environment,
  layout,
  text,
  isError,
}: PartProps & { text: string; isError: boolean }): JSX.Element {
  const { danger, secondaryText } = environment.colors;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {!isError && layout.rowCount >= MIN_ROW_COUNT_FOR_ILLUSTRATION && (
        <Illustration environment={environment} />
      )}
      <WidgetText
        text={text}
        color={isError ? danger : secondaryText}
        fontSize={layout.fontSize}
        textAlign="center"
        maxLines={Math.min(layout.rowCount, MAX_MESSAGE_LINES)}
      />
    </FlexWidget>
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
  const { colors, format } = environment;
  const { today, todayItems, chipTypes } = content;
  const layout = layoutTodayWidget(environment, {
    itemCount: todayItems.length,
    chipCount: chipTypes.length,
  });
  const message = getMessage(props);
  const visibleItems = todayItems.slice(0, layout.rowCount * layout.columnCount);
  const hiddenCount = todayItems.length - visibleItems.length;
  const chipRows = splitIntoChunks(chipTypes, layout.chipsPerRow).slice(0, layout.chipRowCount);

  return (
    <WidgetCard
      environment={environment}
      style={{ padding: layout.padding }}
      {...createOpenDayAction(today, [format.date(today, 'full'), message].filter(Boolean).join(', '))}
    >
      <WidgetRow
        environment={environment}
        style={{ width: 'match_parent', height: layout.titleHeight, paddingBottom: 2 }}
      >
        <WidgetColumn environment={environment} style={{ flex: 1, width: 0 }}>
          <WidgetTitle
            environment={environment}
            title={format.weekday(getWeekday(today), layout.isNarrow ? 'short' : 'long')}
            detail={format.date(today, 'monthDay')}
            fontSize={layout.titleFontSize}
          />
        </WidgetColumn>
        {hiddenCount > 0 && (
          <WidgetText
            text={`+${hiddenCount}`}
            color={colors.text}
            fontSize={layout.fontSize * 0.85}
            backgroundColor={colors.outline as HexColor}
            borderRadius={layout.fontSize}
            paddingHorizontal={6}
            paddingVertical={1}
          />
        )}
      </WidgetRow>
      <FlexWidget style={{ flex: 1, height: 0, width: 'match_parent' }}>
        {message ? (
          <Message environment={environment} layout={layout} text={message} isError={hasLogFailed} />
        ) : (
          <TodayWidgetItems environment={environment} layout={layout} items={visibleItems} today={today} />
        )}
      </FlexWidget>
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
