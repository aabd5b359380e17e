import type { JSX } from 'react';

import type { Localization } from '@/i18n/localization';
import type { WidgetInstance, WidgetViews } from '@/platform/widget-host';
import type { WidgetContent } from '@/services/widgets/load-widget-content';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/ui/tokens';

import { MonthWidget } from './month-widget';
import { TodayWidget } from './today-widget';
import { UnavailableWidget } from './unavailable-widget';

export interface WidgetViewOptions {
  /** Null when the database cannot be read. */
  content: WidgetContent | null;
  hasLogFailed?: boolean;
}

export function createWidgetViews(
  { name, width, height, fontScale }: WidgetInstance,
  localization: Localization,
  { content, hasLogFailed = false }: WidgetViewOptions,
): WidgetViews {
  const createView = (colors: Colors): JSX.Element => {
    const environment = { ...localization, colors, width, height, fontScale };
    if (!content) return <UnavailableWidget environment={environment} />;
    if (name === 'MonthWidget') return <MonthWidget environment={environment} content={content} />;
    return <TodayWidget environment={environment} content={content} hasLogFailed={hasLogFailed} />;
  };
  // A theme that is chosen in the app overrides the system theme.
  return {
    light: createView(content?.theme === 'dark' ? DARK_COLORS : LIGHT_COLORS),
    dark: createView(content?.theme === 'light' ? LIGHT_COLORS : DARK_COLORS),
  };
}
