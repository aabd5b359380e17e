import { loadLocalization, type Localization } from '@/i18n/localization';
import type { Platform } from '@/platform/platform';
import type { WidgetTask, WidgetTaskHandler } from '@/platform/widget-host';
import { runInBackground } from '@/services/run-in-background';
import type { ServiceContext } from '@/services/service-context';
import { logFromWidget } from '@/services/widgets/log-from-widget';

import { createWidgetViews } from './create-widget-views';
import { refreshWidgets } from './refresh-widgets';
import { LOG_ENTRY_ACTION } from './today-widget';

interface WidgetRuntime {
  context: ServiceContext;
  getLocalization(): Promise<Localization>;
}

async function handleTask(
  { context, getLocalization }: WidgetRuntime,
  { widget, click }: WidgetTask,
): Promise<void> {
  const localization = await getLocalization();
  if (click?.action !== LOG_ENTRY_ACTION) return refreshWidgets(context, localization, { widget });

  try {
    await logFromWidget(context, String(click.data.typeId));
  } catch (error) {
    console.warn('Logging an entry from a widget failed', error);
    return refreshWidgets(context, localization, { widget, hasLogFailed: true });
  }
  // The system can end the process when the task resolves, so the task waits for every widget.
  await refreshWidgets(context, localization);
}

/** The handler needs no React tree, and never rejects. */
export function createWidgetTaskHandler(
  platform: Platform,
  openRuntime: () => Promise<WidgetRuntime>,
): WidgetTaskHandler {
  return (task) =>
    runInBackground('widget task', async () => {
      const runtime = await openRuntime().catch((error) => {
        console.warn('Opening the database for a widget failed', error);
        return null;
      });
      if (runtime) return handleTask(runtime, task);

      const localization = await loadLocalization(platform.locale.getPreferences());
      await platform.widgets.drawWidget(
        task.widget,
        createWidgetViews(task.widget, localization, { content: null }),
      );
    });
}
