import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { XML } from 'expo/config-plugins';

function listLinkedModules(platformName) {
  const cliArguments = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--platform',
    platformName,
    '--json',
  ];
  const { modules } = JSON.parse(execFileSync(process.execPath, cliArguments, { encoding: 'utf8' }));
  return modules.map(({ packageName }) => packageName);
}

it('links the midnight alarm on Android', () => {
  expect(listLinkedModules('android')).toContain('midnight-alarm');
});

it('links the backup exclusion on iOS', () => {
  expect(listLinkedModules('apple')).toContain('backup-exclusion');
});

it('starts the midnight receiver after each event that clears the alarm or changes the date or language', async () => {
  const manifestPath = 'modules/midnight-alarm/android/src/main/AndroidManifest.xml';
  const { manifest } = await XML.parseXMLAsync(readFileSync(manifestPath, 'utf8'));
  const actions = manifest.application[0].receiver[0]['intent-filter'][0].action;

  expect(actions.map(({ $ }) => $['android:name'].replace('android.intent.action.', ''))).toEqual([
    'BOOT_COMPLETED',
    'MY_PACKAGE_REPLACED',
    'TIME_SET',
    'TIMEZONE_CHANGED',
    'LOCALE_CHANGED',
  ]);
});

describe('the installed react-native-android-widget', () => {
  const readLibraryFile = (path) =>
    readFileSync(`node_modules/react-native-android-widget/android/${path}`, 'utf8');

  it('generates the BuildConfig class that it uses', () => {
    expect(readLibraryFile('build.gradle')).toContain('buildConfig true');
  });

  it('does not cancel the click intent of one date cell with that of the next', () => {
    expect(readLibraryFile('src/main/java/com/reactnativeandroidwidget/RNWidget.java')).not.toContain(
      'FLAG_CANCEL_CURRENT',
    );
  });

  it('puts a random token in the names of widget images', () => {
    expect(
      readLibraryFile('src/main/java/com/reactnativeandroidwidget/RNWidgetImageProvider.java'),
    ).toContain('randomUUID');
  });
});
