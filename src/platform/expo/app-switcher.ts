import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcher } from '@/platform/app-switcher';

const MAX_BLUR_INTENSITY = 1;

// iOS blurs the inactive window. Android has no such overlay: FLAG_SECURE blanks the preview.
export const expoAppSwitcher: AppSwitcher = {
  hidePreview: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync(),
  showPreview: () =>
    Platform.OS === 'ios' ? disableAppSwitcherProtectionAsync() : allowScreenCaptureAsync(),
};
