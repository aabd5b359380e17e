import { getCalendars, getLocales } from 'expo-localization';

import { expoClock, expoDeviceLocale } from './localization';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function setDevice({ decimalSeparator = '.', ...calendar }) {
  getLocales.mockReturnValue([
    { languageTag: 'ar-EG', regionCode: 'EG', decimalSeparator },
    { languageTag: 'fr-FR' },
  ]);
  getCalendars.mockReturnValue([calendar]);
}

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [6, 1],
  [null, 1],
])('maps firstWeekday %p to weekStart %i', (firstWeekday, expectedWeekStart) => {
  setDevice({ firstWeekday });

  expect(expoDeviceLocale.getPreferences().weekStart).toBe(expectedWeekStart);
});

it('keeps the order of the languages', () => {
  setDevice({});

  expect(expoDeviceLocale.getPreferences().languageTags).toEqual(['ar-EG', 'fr-FR']);
});

it('maps the Arabic decimal separator to a point', () => {
  setDevice({ decimalSeparator: '\u066b' });

  expect(expoDeviceLocale.getPreferences().decimalSeparator).toBe('.');
});

it('reads the time zone again at each call', () => {
  setDevice({ timeZone: 'Africa/Cairo' });
  expoClock.getTimeZone();

  setDevice({ timeZone: 'Europe/Paris' });

  expect(expoClock.getTimeZone()).toBe('Europe/Paris');
});
