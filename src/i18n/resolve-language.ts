import { CATALOG_LOADERS, type Language } from './catalogs';

export interface ResolvedLanguage {
  language: Language;
  /** The device's own tag for that language, such as en-GB. It decides date and number formats. */
  formatTag: string;
}

const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function matchLanguage(languageTag: string): Language | null {
  const [code = '', ...subtags] = languageTag.split('-');
  if (code === 'zh') {
    const isTraditional =
      subtags.includes('Hant') ||
      (!subtags.includes('Hans') && subtags.some((subtag) => TRADITIONAL_CHINESE_REGIONS.includes(subtag)));
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  if (code === 'pt') return 'pt-BR';
  return code in CATALOG_LOADERS ? (code as Language) : null;
}

/** The first of `languageTags` that has a catalog, or else English. */
export function resolveLanguage(languageTags: readonly string[]): ResolvedLanguage {
  for (const languageTag of languageTags) {
    const language = matchLanguage(languageTag);
    // Extensions such as -u-ca-buddhist are dropped: the formatters set their own.
    if (language) return { language, formatTag: languageTag.replace(/-[a-z]-.*$/, '') };
  }
  return { language: 'en', formatTag: 'en' };
}
