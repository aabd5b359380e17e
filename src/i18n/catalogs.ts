import type { Messages } from '@lingui/core';

/** Dynamic imports, so that only the active catalog is evaluated. */
export const CATALOG_LOADERS = {
  en: () => import('./locales/en'),
  ko: () => import('./locales/ko'),
  ja: () => import('./locales/ja'),
  'zh-Hans': () => import('./locales/zh-Hans'),
  'zh-Hant': () => import('./locales/zh-Hant'),
  es: () => import('./locales/es'),
  'pt-BR': () => import('./locales/pt-BR'),
  fr: () => import('./locales/fr'),
  de: () => import('./locales/de'),
  it: () => import('./locales/it'),
  nl: () => import('./locales/nl'),
  pl: () => import('./locales/pl'),
  ru: () => import('./locales/ru'),
  uk: () => import('./locales/uk'),
  tr: () => import('./locales/tr'),
  id: () => import('./locales/id'),
  vi: () => import('./locales/vi'),
  th: () => import('./locales/th'),
  hi: () => import('./locales/hi'),
  ar: () => import('./locales/ar'),
} satisfies Record<string, () => Promise<{ messages: Messages }>>;

export type Language = keyof typeof CATALOG_LOADERS;
