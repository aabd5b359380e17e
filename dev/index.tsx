import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { openRuntime } from '@/app/runtime';
import { createWidgetTaskHandler } from '@/features/widgets/widget-task-handler';

import { createPreviewPlatform } from './create-preview-platform';
import { getPreviewPreferences } from './preview-locale';
import { parsePreviewOptions } from './preview-options';
import { PreviewRoot } from './preview-root';
import { loadScenario } from './scenarios/load-scenario';

async function startPreview(): Promise<void> {
  // Otherwise the browser takes a swipe to the right for its back gesture.
  document.documentElement.style.overscrollBehavior = 'none';
  const options = parsePreviewOptions(location.search);
  const platform = await createPreviewPlatform(options);
  await Promise.all([loadScenario(platform, options), loadAsync({ MaterialDesignIcons: iconFont })]);
  // With no App mounted, nothing else loads holidays or redraws the widgets.
  const syncWidgetView = async (): Promise<void> => {
    if (options.view === 'widgets') await (await openRuntime(platform)).syncDevice();
  };
  await syncWidgetView();
  const switchLanguage = (languageTag: string): void => {
    platform.locale.preferences = getPreviewPreferences(languageTag);
    platform.lifecycle.setState('active');
    void syncWidgetView();
  };
  const blockDatabase = async (): Promise<void> =>
    void (await (await openRuntime(platform)).context.database.startTransaction().execute());
  // Playwright drives the fakes through these.
  Object.assign(window, { platform, switchLanguage, blockDatabase });
  platform.widgets.registerTaskHandler(createWidgetTaskHandler(platform, () => openRuntime(platform)));
  registerRootComponent(() => <PreviewRoot platform={platform} initialView={options.view} />);
}

void startPreview();
