import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useServiceContext, useSettings } from '@/features/shared/app-state';
import { AppLock } from '@/services/app-lock/app-lock';
import { runInBackground } from '@/services/run-in-background';
import { saveSettings } from '@/services/settings/settings';
import { layout } from '@/ui/layout';

import { LockScreen } from './lock-screen';
import { useAuthenticationPrompt } from './use-authentication-prompt';

const IsLockedContext = createContext(false);

/** While it is true, deep links and notification taps must wait. */
export function useIsLocked(): boolean {
  return useContext(IsLockedContext);
}

/** Covers `children` while the app is locked. They stay mounted, so that drafts survive. */
export function AppLockGate({ children }: { children: ReactNode }): ReactElement {
  const context = useServiceContext();
  const { appSwitcher } = context.platform;
  const { appLockEnabled } = useSettings();
  const prompt = useAuthenticationPrompt();
  const getPrompt = useEffectEvent(() => prompt);
  const [lock] = useState(() => new AppLock(context.platform, appLockEnabled));
  const status = useSyncExternalStore(lock.subscribe, lock.getStatus);
  const isLocked = appLockEnabled && status !== 'unlocked';

  useEffect(() => {
    if (!appLockEnabled) return;
    void runInBackground('hide app switcher preview', () => appSwitcher.hidePreview());
    const stopLock = lock.start(() => getPrompt());
    return () => {
      stopLock();
      void runInBackground('show app switcher preview', () => appSwitcher.showPreview());
    };
  }, [appLockEnabled, appSwitcher, lock]);

  // It unlocks first, so that a failed write cannot keep the user out.
  const disableLock = (): void => {
    lock.unlock();
    void runInBackground('disable app lock', () => saveSettings(context, { appLockEnabled: false }));
  };

  return (
    <IsLockedContext value={isLocked}>
      <View collapsable={false} aria-hidden={isLocked} style={[layout.fill, isLocked && styles.hidden]}>
        <Portal.Host>{children}</Portal.Host>
      </View>
      {isLocked && (
        <LockScreen status={status} onUnlock={() => void lock.authenticate(prompt)} onDisable={disableLock} />
      )}
    </IsLockedContext>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
