import './polyfills';

import { CATALOG_LOADERS, loadMessages } from './catalogs';
import linguiConfig from '../../lingui.config';

// A compiled message is a list of tokens: text, [name], or [name, 'plural', { form: message }].
const listArguments = (message) => (Array.isArray(message) ? message.filter(Array.isArray) : []);
const listPluralForms = ([, , forms = {}]) => Object.entries(forms).filter(([form]) => form !== 'offset');

function listPlaceholders(message) {
  const names = listArguments(message).flatMap((argument) => [
    argument[0],
    ...listPluralForms(argument).flatMap(([, form]) => listPlaceholders(form)),
  ]);
  return [...new Set(names)].sort();
}

const mapMessages = (messages, transform) =>
  Object.fromEntries(Object.entries(messages).map(([id, message]) => [id, transform(message)]));

it('has a loader for each configured locale', () => {
  expect(Object.keys(CATALOG_LOADERS)).toEqual(linguiConfig.locales);
});

describe.each(Object.keys(CATALOG_LOADERS))('the %s catalog', (language) => {
  it('has the placeholders of the English one', async () => {
    const messages = await loadMessages(language);
    const englishMessages = await loadMessages('en');

    expect(mapMessages(messages, listPlaceholders)).toEqual(mapMessages(englishMessages, listPlaceholders));
  });

  it('has every plural form that counts up to 200 need', async () => {
    const messages = await loadMessages(language);
    const pluralRules = new Intl.PluralRules(language.split('-')[0]);
    const requiredForms = ['other', ...Array.from({ length: 201 }, (_, count) => pluralRules.select(count))];

    const incompletePlurals = Object.values(messages)
      .flatMap(listArguments)
      .filter(([, kind, forms]) => kind === 'plural' && requiredForms.some((form) => !(form in forms)));

    expect(incompletePlurals).toEqual([]);
  });
});
