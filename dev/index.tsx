import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { App } from '@/app/app';

import { createPreviewPlatform } from './create-preview-platform';
import { PhoneFrame } from './phone-frame';
import { getPreviewPreferences } from './preview-locale';
import { parsePreviewOptions } from './preview-options';
import { loadScenario } from './scenarios/load-scenario';

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  const platform = await createPreviewPlatform(options);
  await Promise.all([loadScenario(platform, options), loadAsync({ MaterialDesignIcons: iconFont })]);
  const switchLanguage = (languageTag: string): void => {
    platform.locale.preferences = getPreviewPreferences(languageTag);
    platform.lifecycle.setState('active');
  };
  // Playwright drives the fakes through these.
  Object.assign(window, { platform, switchLanguage });
  registerRootComponent(() => (
    <PhoneFrame platform={platform}>
      <App platform={platform} />
    </PhoneFrame>
  ));
}

void startPreview();
