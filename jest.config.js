const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Name prefixes of packages that ship ES modules, JSX or Flow, and so need Babel.
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@formatjs',
  '@lingui',
  '@messageformat',
  '@react-native',
  '@react-navigation',
  '@wuba',
  '@zip.js',
  'color',
  'echarts',
  'expo',
  'fast-check',
  'kysely',
  'pure-rand',
  'react-native',
  'standard-navigation',
  'zrender',
];

// Layers that import no React Native module run in plain Node, which starts faster.
const NODE_DIRECTORIES = ['src/domain', 'src/database', 'src/services', 'src/i18n', 'test/configuration'];

function createProject(displayName, preset, options) {
  const { watchPlugins, passWithNoTests, ...presetOptions } = preset;
  const babelTransform = preset.transform['\\.[jt]sx?$'];
  return {
    ...presetOptions,
    displayName,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    transform: { ...preset.transform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    // The first two entries are the `paths` of tsconfig.json.
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      ...preset.moduleNameMapper,
    },
    ...options,
  };
}

const nodePreset = {
  transform: { '\\.[jt]sx?$': 'babel-jest' },
  moduleFileExtensions: ['ts', 'tsx', 'js', 'json'],
};
const setupFilesAfterEnv = ['<rootDir>/test/setup/common.ts'];
const screenSetupFiles = [...setupFilesAfterEnv, '<rootDir>/test/setup/screens.ts'];

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('node', nodePreset, {
      testMatch: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
      setupFilesAfterEnv,
    }),
    createProject('android', androidPreset, {
      testMatch: ['<rootDir>/{src,test,dev}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
      setupFilesAfterEnv: screenSetupFiles,
    }),
    createProject('ios', iosPreset, {
      testMatch: ['<rootDir>/{test/acceptance,src/platform/expo}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['\\.android\\.test\\.'],
      setupFilesAfterEnv: screenSetupFiles,
    }),
  ],
};
