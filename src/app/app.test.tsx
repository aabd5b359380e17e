import { screen } from '@testing-library/react-native';

import { buildRecordType } from '@test/builders';
import { renderApp } from '@test/render-app';

const LAZY_MODULES =
  /echarts|zrender|holidays\.json|countries\.json|licences\.json|unicode-emoji-json|papaparse|jstat|i18n\/locales\/(?!en\.)/;

// This test is first, because the module registry is shared by the file.
it('evaluates no chart library, data file, importer or other catalog at launch', async () => {
  await renderApp({ recordTypes: [buildRecordType({ name: 'Walk' })] });
  await screen.findByRole('button', { name: 'Log Walk' });

  const evaluatedModules = Object.keys(require.cache);

  expect(evaluatedModules).toContainEqual(expect.stringContaining('locales/en.'));
  expect(evaluatedModules.filter((path) => LAZY_MODULES.test(path))).toEqual([]);
});

it('hides the splash screen once the first screen is ready', async () => {
  const { platform } = await renderApp();

  expect(platform.lifecycle.isSplashScreenVisible).toBe(false);
});

it('follows a language change without a restart', async () => {
  const { platform } = await renderApp();

  platform.locale.preferences = { ...platform.locale.preferences, languageTags: ['de-DE'] };
  platform.lifecycle.setState('active');

  expect(await screen.findByRole('button', { name: 'Januar 2027' })).toBeOnTheScreen();
});
