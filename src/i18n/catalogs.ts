import type { Messages } from '@lingui/core';

/** Dynamic imports, so that only the active catalog is evaluated. */
export const CATALOG_LOADERS = {
  en: () => import('./locales/en.json'),
  ko: () => import('./locales/ko.json'),
  ja: () => import('./locales/ja.json'),
  'zh-Hans': () => import('./locales/zh-Hans.json'),
  'zh-Hant': () => import('./locales/zh-Hant.json'),
  es: () => import('./locales/es.json'),
  'pt-BR': () => import('./locales/pt-BR.json'),
  fr: () => import('./locales/fr.json'),
  de: () => import('./locales/de.json'),
  it: () => import('./locales/it.json'),
  nl: () => import('./locales/nl.json'),
  pl: () => import('./locales/pl.json'),
  ru: () => import('./locales/ru.json'),
  uk: () => import('./locales/uk.json'),
  tr: () => import('./locales/tr.json'),
  id: () => import('./locales/id.json'),
  vi: () => import('./locales/vi.json'),
  th: () => import('./locales/th.json'),
  hi: () => import('./locales/hi.json'),
  ar: () => import('./locales/ar.json'),
} satisfies Record<string, () => Promise<unknown>>;

export type Language = keyof typeof CATALOG_LOADERS;

export async function loadMessages(language: Language): Promise<Messages> {
  const { default: catalog } = await CATALOG_LOADERS[language]();
  // The type checker widens the tuples in JSON to arrays.
  return catalog.messages as unknown as Messages;
}
