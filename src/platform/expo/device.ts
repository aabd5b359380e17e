import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState, Linking } from 'react-native';

import type { AppLifecycle, LifecycleState } from '@/platform/app-lifecycle';
import type { DeepLinks } from '@/platform/deep-links';
import type { Haptics } from '@/platform/haptics';

function toLifecycleState(status: string | null | undefined): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const expoLifecycle: AppLifecycle = {
  getState: () => toLifecycleState(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(toLifecycleState(status)));
    return () => subscription.remove();
  },
  hideSplashScreen,
  openSystemSettings: () => Linking.openSettings(),
};

export const expoDeepLinks: DeepLinks = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

export const expoHaptics: Haptics = {
  // A phone without a vibrator rejects, and the confirmation on screen is enough.
  playConfirmation: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined),
};
