import type { Localization } from '@/i18n/localization';
import type { WidgetInstance } from '@/platform/widget-host';
import type { ServiceContext } from '@/services/service-context';
import { loadWidgetContent } from '@/services/widgets/load-widget-content';

import { createWidgetViews } from './create-widget-views';

export interface RefreshOptions {
  /** Defaults to every widget on the home screen. */
  widget?: WidgetInstance;
  hasLogFailed?: boolean;
}

const latestRefreshByContext = new WeakMap<ServiceContext, Promise<void>>();

async function drawWidgets(
  context: ServiceContext,
  localization: Localization,
  { widget: onlyWidget, hasLogFailed }: RefreshOptions,
): Promise<void> {
  const host = context.platform.widgets;
  const widgets = onlyWidget ? [onlyWidget] : await host.listWidgets();
  if (widgets.length === 0) return;

  const content = await loadWidgetContent(context, localization.preferences.weekStart).catch((error) => {
    console.warn('Loading the widget content failed', error);
    return null;
  });
  await Promise.all(
    widgets.map((widget) =>
      host.drawWidget(widget, createWidgetViews(widget, localization, { content, hasLogFailed })),
    ),
  );
}

/** Refreshes run in the order of their calls, so an older drawing never replaces a newer one. */
export function refreshWidgets(
  context: ServiceContext,
  localization: Localization,
  options: RefreshOptions = {},
): Promise<void> {
  const draw = (): Promise<void> => drawWidgets(context, localization, options);
  const refresh = (latestRefreshByContext.get(context) ?? Promise.resolve()).then(draw, draw);
  latestRefreshByContext.set(context, refresh);
  return refresh;
}
