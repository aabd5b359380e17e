import { join } from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

// With no device-transfer section, a direct phone-to-phone transfer still moves the user's data.
const DATA_EXTRACTION_RULES = {
  'data-extraction-rules': {
    'cloud-backup': { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) },
  },
};

// `android.blockedPermissions` applies to every build type, and a development build needs INTERNET to reach Metro.
const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  },
};

/** Excludes all app data from cloud backup, and removes network access from release builds. */
const withAndroidPrivacy: ConfigPlugin = (config) => {
  const configWithRules = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });

  return withDangerousMod(configWithRules, [
    'android',
    async (projectConfig) => {
      const sourceDirectory = join(projectConfig.modRequest.platformProjectRoot, 'app', 'src');
      await XML.writeXMLAsync({
        path: join(sourceDirectory, 'main', 'res', 'xml', 'data_extraction_rules.xml'),
        xml: DATA_EXTRACTION_RULES,
      });
      await XML.writeXMLAsync({
        path: join(sourceDirectory, 'release', 'AndroidManifest.xml'),
        xml: RELEASE_MANIFEST,
      });
      return projectConfig;
    },
  ]);
};

export default withAndroidPrivacy;
