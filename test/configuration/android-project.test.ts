import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { XML } from 'expo/config-plugins';

import { createDayLink } from '@/domain/links/day-link';
import { WIDGET_NAMES } from '@/platform/widget-host';

import { runExpo } from './run-expo';

const PROJECT_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/i18n/native'];

let projectDirectory;
let manifest;
let application;

function getSourcePath(path) {
  return join(projectDirectory, 'android/app/src', path);
}

function readXml(path) {
  return XML.parseXMLAsync(readFileSync(getSourcePath(path), 'utf8'));
}

async function readStrings(valuesDirectory) {
  const { resources } = await readXml(`main/res/${valuesDirectory}/strings.xml`);
  return Object.fromEntries(resources.string.map((item) => [item.$.name, item._]));
}

function listPermissions(manifestElement, mergeRule) {
  return manifestElement['uses-permission']
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

beforeAll(async () => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'pattern-calendar-prebuild-'));
  for (const path of PROJECT_INPUTS) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  runExpo(projectDirectory, ['prebuild', '--platform', 'android', '--no-install']);
  ({ manifest } = await readXml('main/AndroidManifest.xml'));
  [application] = manifest.application;
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('permissions', () => {
  it('declares only what the features and development builds need', () => {
    expect(listPermissions(manifest, undefined)).toEqual([
      'CAMERA',
      'INTERNET',
      'READ_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'WRITE_CALENDAR',
    'SYSTEM_ALERT_WINDOW',
    'READ_MEDIA_IMAGES',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('removes %s from every build', (permission) => {
    expect(listPermissions(manifest, 'remove')).toContain(permission);
  });

  it('removes INTERNET from release builds', async () => {
    const releaseManifest = (await readXml('release/AndroidManifest.xml')).manifest;

    expect(listPermissions(releaseManifest, 'remove')).toEqual(['INTERNET']);
  });
});

describe('cloud backup', () => {
  it('is off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('has extraction rules that exclude every storage domain in use', async () => {
    const rulesResource = application.$['android:dataExtractionRules'].replace('@', '');
    const rules = (await readXml(`main/res/${rulesResource}.xml`))['data-extraction-rules'];

    expect(rules['cloud-backup'][0].exclude.map(({ $ }) => $)).toEqual(
      expect.arrayContaining(
        ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
      ),
    );
  });
});

describe.each(WIDGET_NAMES)('%s', (widgetName) => {
  let receiver;
  let provider;

  beforeAll(async () => {
    receiver = application.receiver.find(({ $ }) => $['android:name'] === `.widget.${widgetName}`);
    const providerResource = receiver['meta-data'][0].$['android:resource'].replace('@', '');
    provider = (await readXml(`main/res/${providerResource}.xml`))['appwidget-provider'].$;
  });

  it('accepts no click broadcast from another app', () => {
    expect(receiver.$['android:exported']).toBe('false');
  });

  it('is resizable in both directions', () => {
    expect(provider['android:resizeMode']).toBe('horizontal|vertical');
  });

  it('updates every 30 minutes', () => {
    expect(provider['android:updatePeriodMillis']).toBe('1800000');
  });

  it('has a picker preview', () => {
    expect(
      existsSync(getSourcePath(`main/res/${provider['android:previewImage'].replace('@', '')}.png`)),
    ).toBe(true);
  });

  it.each(['values', 'values-b+de', 'values-b+zh+Hant'])(
    'has a picker label and description in %s',
    async (directory) => {
      const getName = (reference) => reference.replace('@string/', '');
      const descriptionAlias = (await readStrings('values'))[getName(provider['android:description'])];

      expect(Object.keys(await readStrings(directory))).toEqual(
        expect.arrayContaining([getName(receiver.$['android:label']), getName(descriptionAlias)]),
      );
    },
  );
});

it('opens day links in the main activity', () => {
  const dataElements = application.activity[0]['intent-filter'].flatMap((filter) => filter.data ?? []);

  expect(dataElements.map(({ $ }) => $['android:scheme'])).toContain(
    createDayLink('2027-01-21').split(':')[0],
  );
});

it('supports right-to-left layout and a per-app language', () => {
  expect(application.$).toMatchObject({
    'android:supportsRtl': 'true',
    'android:localeConfig': '@xml/locales_config',
  });
});

it('has a monochrome layer in the launcher icon', async () => {
  expect(await readXml('main/res/mipmap-anydpi-v26/ic_launcher.xml')).toHaveProperty(
    'adaptive-icon.monochrome',
  );
});

it('does not require a camera', () => {
  expect(manifest['uses-feature']).toEqual([
    { $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' } },
  ]);
});

it('embeds the holiday data as an asset', () => {
  expect(existsSync(getSourcePath('main/assets/holidays.json'))).toBe(true);
});
