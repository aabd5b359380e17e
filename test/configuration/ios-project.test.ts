import englishStrings from '@/i18n/native/en.json';

import { runExpo } from './run-expo';

let infoPlist;
let entitlements;

beforeAll(() => {
  const config = JSON.parse(runExpo('.', ['config', '--type', 'introspect', '--json']));
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
});

it('has a translatable usage description for each permission in use, and no other', () => {
  // A build phase of the development client deletes its local network description from release builds.
  const { NSLocalNetworkUsageDescription, ...releasePlist } = infoPlist;
  const descriptions = Object.entries(releasePlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(Object.fromEntries(descriptions)).toEqual(englishStrings.ios);
});

it('has no entitlements, so no push and no iCloud', () => {
  expect(entitlements).toEqual({});
});

it('has no background mode for remote notifications', () => {
  expect(infoPlist.UIBackgroundModes).not.toContain('remote-notification');
});

it('does not expose its documents to the Files app', () => {
  expect(infoPlist).not.toHaveProperty('UIFileSharingEnabled');
});

it('declares its 20 languages', () => {
  expect(infoPlist.CFBundleLocalizations).toHaveLength(20);
});
