import { format } from 'node:util';

import { configureGlobal } from 'fast-check';

import { deleteTestFiles } from '@test/node/node-file-system';

afterAll(deleteTestFiles);

configureGlobal({ seed: 20270110 });

// Hermes has only Collator, DateTimeFormat and NumberFormat, and no NumberFormat.formatToParts on iOS.
for (const name of [
  'PluralRules',
  'Locale',
  'RelativeTimeFormat',
  'Segmenter',
  'ListFormat',
  'DisplayNames',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

let consoleErrors = [];

beforeEach(() => {
  console.error = (...values) => consoleErrors.push(format(...values));
});

afterEach(() => {
  const messages = consoleErrors;
  consoleErrors = [];
  if (messages.length > 0) throw new Error(`console.error was called:\n${messages.join('\n\n')}`);
});
