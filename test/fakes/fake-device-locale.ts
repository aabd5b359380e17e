import type { DeviceLocale, LocalePreferences } from '@/platform/device-locale';

export class FakeDeviceLocale implements DeviceLocale {
  preferences: LocalePreferences;

  constructor(overrides: Partial<LocalePreferences> = {}) {
    this.preferences = {
      languageTags: ['en-US'],
      regionCode: 'US',
      decimalSeparator: '.',
      uses24HourClock: false,
      weekStart: 0,
      isRightToLeft: false,
      ...overrides,
    };
  }

  getPreferences(): LocalePreferences {
    return this.preferences;
  }
}
