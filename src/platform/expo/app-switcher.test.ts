import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoAppSwitcher } from './app-switcher';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('sets FLAG_SECURE to hide the preview', async () => {
    await expoAppSwitcher.hidePreview();

    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });

  it('clears FLAG_SECURE to show the preview', async () => {
    await expoAppSwitcher.showPreview();

    expect(ScreenCapture.allowScreenCaptureAsync).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('enables the strongest blur to hide the preview', async () => {
    await expoAppSwitcher.hidePreview();

    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
  });

  it('disables the blur to show the preview', async () => {
    await expoAppSwitcher.showPreview();

    expect(ScreenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(1);
  });
});
