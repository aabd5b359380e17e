import { createWidgetTaskHandler } from '@/features/widgets/widget-task-handler';
import { loadLocalization } from '@/i18n/localization';
import type { WidgetName } from '@/platform/widget-host';

import { createTestContext } from './create-test-context';
import { createTestPlatform } from './create-test-platform';
import type { WidgetSize } from './fakes/fake-widget-host';
import type { SeedData } from './seed-database';

/** Registers the real widget task handler on a seeded database. No React tree is mounted. */
export async function createHomeScreen(data: SeedData = {}, platform = createTestPlatform()) {
  const context = await createTestContext(data, platform);
  const host = platform.widgets;
  const getLocalization = () => loadLocalization(platform.locale.getPreferences());
  host.registerTaskHandler(createWidgetTaskHandler(platform, async () => ({ context, getLocalization })));

  const addWidget = async (name: WidgetName, size: WidgetSize) => {
    const instance = await host.addWidget(name, size);
    return {
      instance,
      getTree: (theme: 'light' | 'dark' = 'light') => host.treesByWidgetId.get(instance.id)[theme],
    };
  };
  return { context, host, getLocalization, addWidget };
}
