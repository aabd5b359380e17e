import { readdirSync, readFileSync } from 'node:fs';

import { CATALOG_LOADERS } from '@/i18n/catalogs';
import englishStrings from '@/i18n/native/en.json';

const DIRECTORY = 'src/i18n/native';
const TRANSLATION_FILES = readdirSync(DIRECTORY).filter((fileName) => fileName !== 'en.json');

describe.each(TRANSLATION_FILES)('%s', (fileName) => {
  const strings = JSON.parse(readFileSync(`${DIRECTORY}/${fileName}`, 'utf8'));

  it.each(['android', 'ios'])('has exactly the English keys for %s', (platformName) => {
    expect(Object.keys(strings[platformName])).toEqual(Object.keys(englishStrings[platformName]));
  });

  it('has no empty or English value', () => {
    const untranslatedValues = ['', ...Object.values({ ...englishStrings.android, ...englishStrings.ios })];
    const values = Object.values({ ...strings.android, ...strings.ios });

    expect(values.filter((value) => untranslatedValues.includes(value))).toEqual([]);
  });
});

it('has one file for each language of the app', () => {
  expect(readdirSync(DIRECTORY).sort()).toEqual(
    Object.keys(CATALOG_LOADERS)
      .map((language) => `${language}.json`)
      .sort(),
  );
});
