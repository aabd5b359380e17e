// The widget library calls these components as plain functions. They can use no hook or Fragment, and cannot return null.
import { msg } from '@lingui/core/macro';
import { Children, type JSX, type ReactNode } from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  TextWidget,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { Mark } from '@/domain/calendar/month-layout';
import type { LocalDate } from '@/domain/dates/local-date';
import { createDayLink } from '@/domain/links/day-link';
import type { Localization } from '@/i18n/localization';
import { type Colors, RADIUS } from '@/ui/tokens';

/** Passed down as a prop, in place of React context. */
export interface WidgetEnvironment extends Localization {
  colors: Colors;
  width: number;
  height: number;
  fontScale: number;
}

export const WIDGET_MESSAGES = {
  locked: msg`Open the app to see your entries`,
  'no-types': msg`Create a type to start logging`,
};

export function createOpenDayAction(date: LocalDate, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: createDayLink(date) }, accessibilityLabel };
}

export function splitIntoChunks<Item>(items: readonly Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, chunkIndex) =>
    items.slice(chunkIndex * chunkSize, (chunkIndex + 1) * chunkSize),
  );
}

interface ContainerProps extends ClickActionProps {
  environment: WidgetEnvironment;
  style?: FlexWidgetStyle;
  children: ReactNode;
}

/** The library always lays out from left to right, so the widgets mirror themselves. */
export function WidgetRow({ environment, style, children, ...clickProps }: ContainerProps): JSX.Element {
  const { isRightToLeft } = environment.preferences;
  const items = Children.toArray(children);
  const justifyContent = isRightToLeft ? 'flex-end' : 'flex-start';
  return (
    <FlexWidget
      {...clickProps}
      style={{ flexDirection: 'row', alignItems: 'center', justifyContent, ...style }}
    >
      {isRightToLeft ? items.reverse() : items}
    </FlexWidget>
  );
}

export function WidgetColumn({ environment, style, children, ...clickProps }: ContainerProps): JSX.Element {
  const alignItems = environment.preferences.isRightToLeft ? 'flex-end' : 'flex-start';
  return (
    <FlexWidget {...clickProps} style={{ alignItems, ...style }}>
      {Children.toArray(children)}
    </FlexWidget>
  );
}

export function WidgetCard({ style, ...props }: ContainerProps): JSX.Element {
  const cardStyle: FlexWidgetStyle = {
    width: 'match_parent',
    height: 'match_parent',
    borderRadius: RADIUS.card,
    backgroundColor: props.environment.colors.surface as HexColor,
  };
  return <WidgetColumn {...props} style={{ ...cardStyle, ...style }} />;
}

interface WidgetTextProps extends Omit<TextWidgetStyle, 'color'> {
  text: string;
  color: string;
  maxLines?: number;
}

/** Its size ignores the system font scale, because the layouts compute their own row heights. */
export function WidgetText({ text, color, maxLines = 1, ...style }: WidgetTextProps): JSX.Element {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...style, color: color as HexColor }}
    />
  );
}

/** Inside a row, gives up its width to the other children when the row is too narrow. */
export function ShrinkingText(props: WidgetTextProps): JSX.Element {
  return (
    <FlexWidget style={{ flex: 1 }}>
      <WidgetText {...props} />
    </FlexWidget>
  );
}

interface WidgetTitleProps {
  environment: WidgetEnvironment;
  title: string;
  detail: string;
  fontSize: number;
}

export function WidgetTitle({ environment, title, detail, fontSize }: WidgetTitleProps): JSX.Element {
  const { colors } = environment;
  return (
    <WidgetRow environment={environment} style={{ flexGap: 5 }}>
      <ShrinkingText text={title} color={colors.text} fontSize={fontSize} fontWeight="700" />
      <WidgetText text={detail} color={colors.secondaryText} fontSize={fontSize} />
    </WidgetRow>
  );
}

/** `size` is the font size of an emoji. An entry's dot is filled, and an event's mark is outlined. */
export function WidgetMark({ mark, size }: { mark: Omit<Mark, 'label'>; size: number }): JSX.Element {
  if (mark.emoji !== null) return <WidgetText text={mark.emoji} color={mark.color} fontSize={size} />;
  const color = mark.color as HexColor;
  const diameter = Math.round(size * 0.7);
  const style: FlexWidgetStyle =
    mark.source === 'event'
      ? { width: diameter + 1, height: diameter + 1, borderRadius: 2.5, borderWidth: 1.5, borderColor: color }
      : { width: diameter, height: diameter, borderRadius: diameter / 2, backgroundColor: color };
  return <FlexWidget style={style} />;
}
