import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useCallback, useEffect, useMemo } from 'react';

import { AppLockGate } from '@/features/app-lock/app-lock-gate';
import { AppStateContext } from '@/features/shared/app-state';
import { LoadError } from '@/features/shared/query-view';
import { loadRecordTypes } from '@/services/record-types/load-record-types';
import { loadSettings } from '@/services/settings/settings';

import { AppFrame } from './app-frame';
import { invalidateAllQueries } from './query-client';
import { RootNavigator } from './root-navigator';
import { closeRuntime, type Runtime } from './runtime';
import { useDeviceDay } from './use-device-day';

interface MainAppProps {
  runtime: Runtime;
  /** Called once the database is closed for recovery. */
  onClosed: (error: Error) => void;
}

/** The app once its database is open. */
export function MainApp({ runtime, onClosed }: MainAppProps): ReactElement | null {
  const { context, syncDevice } = runtime;
  const { platform } = context;
  const queryClient = useQueryClient();
  const { today, timeZone } = useDeviceDay(platform);
  const { data, isError, refetch } = useQuery({
    queryKey: ['appState'],
    queryFn: async () => ({
      settings: await loadSettings(context),
      recordTypes: await loadRecordTypes(context),
    }),
  });

  useEffect(() => {
    const invalidateQueries = (): void => void invalidateAllQueries(queryClient);
    context.writeListeners.add(invalidateQueries);
    return () => void context.writeListeners.delete(invalidateQueries);
  }, [context, queryClient]);

  useEffect(() => {
    void invalidateAllQueries(queryClient);
    void syncDevice();
  }, [queryClient, syncDevice, today, timeZone]);

  useEffect(
    () => platform.lifecycle.subscribe((state) => state === 'active' && void syncDevice()),
    [platform, syncDevice],
  );

  const enterRecovery = useCallback(
    (error: Error) => void closeRuntime(runtime).finally(() => onClosed(error)),
    [runtime, onClosed],
  );
  const appState = useMemo(
    () => data && { ...data, context, today, enterRecovery },
    [data, context, today, enterRecovery],
  );
  if (!appState) {
    return isError ? (
      <AppFrame platform={platform} theme="system">
        <LoadError onRetry={() => void refetch()} />
      </AppFrame>
    ) : null;
  }
  return (
    <AppStateContext value={appState}>
      <AppFrame platform={platform} theme={appState.settings.theme}>
        <AppLockGate>
          <RootNavigator />
        </AppLockGate>
      </AppFrame>
    </AppStateContext>
  );
}
