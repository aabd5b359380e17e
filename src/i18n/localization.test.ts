import { FakeDeviceLocale } from '@test/fakes/fake-device-locale';

import { loadLocalization } from './localization';

const loadWith = (overrides) => loadLocalization(new FakeDeviceLocale(overrides).getPreferences());

it.each([
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['pt-PT'], 'pt-BR'],
  [['de-CH'], 'de'],
  [['sv-SE', 'fr-FR', 'en-US'], 'fr'],
  [['fa-IR'], 'en'],
  [[], 'en'],
])('resolves %j to %s', async (languageTags, expectedLanguage) => {
  expect((await loadWith({ languageTags })).language).toBe(expectedLanguage);
});

it.each([
  ['th-TH', 'วันอังคารที่ 14 สิงหาคม 2018'],
  ['th-TH-u-ca-buddhist', 'วันอังคารที่ 14 สิงหาคม 2018'],
  ['fa-IR', 'Tuesday, August 14, 2018'],
])('shows 2018-08-14 as a Gregorian Tuesday in %s', async (languageTag, expectedText) => {
  const { format } = await loadWith({ languageTags: [languageTag] });

  expect(format.date('2018-08-14', 'full').replace('ค.ศ. ', '')).toBe(expectedText);
});

it('follows the 24-hour setting of the device', async () => {
  const { format } = await loadWith({ uses24HourClock: true });

  expect(format.time('00:05')).toBe('00:05');
});

it("uses the device's decimal separator when its language has another", async () => {
  const { format } = await loadWith({ languageTags: ['en-US'], decimalSeparator: ',' });

  expect(format.quantity(4.6, 'kg')).toBe('4,6 kg');
});

it('shows no sign on a value that rounds to zero', async () => {
  const { format } = await loadWith({});

  expect(format.number(-0.04, 1)).toBe('0');
});
