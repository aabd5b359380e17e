import './polyfills';

import { type I18n, setupI18n } from '@lingui/core';

import type { LocalePreferences } from '@/platform/device-locale';

import { type Language, loadMessages } from './catalogs';
import { createFormatters, type Formatters } from './formatters';
import { resolveLanguage } from './resolve-language';

export interface Localization {
  language: Language;
  i18n: I18n;
  format: Formatters;
  preferences: LocalePreferences;
}

export async function loadLocalization(preferences: LocalePreferences): Promise<Localization> {
  const { language, formatTag } = resolveLanguage(preferences.languageTags);
  // Gregorian dates and Latin digits in every locale, so that labels agree with the grid and with value fields.
  const intlLocale = `${formatTag}-u-ca-gregory-nu-latn`;
  const messages = await loadMessages(language);
  const i18n = setupI18n();
  i18n.loadAndActivate({ locale: language, locales: [intlLocale], messages });
  return { language, i18n, format: createFormatters(intlLocale, preferences), preferences };
}
