import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { RecoveryScreen } from '@/features/recovery/recovery-screen';
import type { Localization } from '@/i18n/localization';
import { LocalizationProvider } from '@/i18n/localization-context';
import type { Platform } from '@/platform/platform';
import { cleanUpStorage } from '@/services/clean-up-storage';
import { runInBackground } from '@/services/run-in-background';

import { AppFrame } from './app-frame';
import { MainApp } from './main-app';
import { createQueryClient } from './query-client';
import { getLocalization, openRuntime, type Runtime } from './runtime';

type LaunchResult = { runtime: Runtime } | { error: Error };

/** A language change does not restart the app, so the preferences are read again on each return to it. */
function useDeviceLocalization(platform: Platform): Localization | null {
  const [localization, setLocalization] = useState<Localization | null>(null);
  useEffect(() => {
    const reloadLocalization = (): void => void getLocalization(platform).then(setLocalization);
    reloadLocalization();
    return platform.lifecycle.subscribe(reloadLocalization);
  }, [platform]);
  return localization;
}

async function launchRuntime(platform: Platform): Promise<LaunchResult> {
  try {
    const runtime = await openRuntime(platform);
    // It finishes before any screen can create a file. The headless tasks never run it.
    await runInBackground('clean up storage', () => cleanUpStorage(runtime.context));
    return { runtime };
  } catch (error) {
    return { error: error as Error };
  }
}

/** It needs a SafeAreaProvider above it. */
export function App({ platform }: { platform: Platform }): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [launchResult, setLaunchResult] = useState<LaunchResult | null>(null);
  const localization = useDeviceLocalization(platform);
  useEffect(() => void launchRuntime(platform).then(setLaunchResult), [platform]);
  const showRecovery = useCallback(
    (error: Error) => {
      queryClient.clear();
      setLaunchResult({ error });
    },
    [queryClient],
  );

  if (!localization || !launchResult) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <LocalizationProvider localization={localization}>
        {'runtime' in launchResult ? (
          <MainApp runtime={launchResult.runtime} onClosed={showRecovery} />
        ) : (
          <AppFrame platform={platform} theme="system">
            <RecoveryScreen
              platform={platform}
              error={launchResult.error}
              onRetry={() => void launchRuntime(platform).then(setLaunchResult)}
            />
          </AppFrame>
        )}
      </LocalizationProvider>
    </QueryClientProvider>
  );
}
