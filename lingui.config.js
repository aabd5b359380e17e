const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: [
    'en',
    'ko',
    'ja',
    'zh-Hans',
    'zh-Hant',
    'es',
    'pt-BR',
    'fr',
    'de',
    'it',
    'nl',
    'pl',
    'ru',
    'uk',
    'tr',
    'id',
    'vi',
    'th',
    'hi',
    'ar',
  ],
  catalogs: [{ path: '<rootDir>/src/i18n/locales/{locale}', include: ['src'], exclude: ['**/*.test.*'] }],
  // As object literals the catalogs share their keys in the bytecode, which JSON.parse strings cannot.
  compileNamespace: 'json',
  format: formatter({ lineNumbers: false }),
};
