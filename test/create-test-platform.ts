import { randomUUID } from 'node:crypto';

import type { Platform } from '@/platform/platform';

import { FakeAppLifecycle } from './fakes/fake-app-lifecycle';
import { FakeClock } from './fakes/fake-clock';
import { FakeDeepLinks } from './fakes/fake-deep-links';
import { FakeDeviceLocale } from './fakes/fake-device-locale';
import { FakeHaptics } from './fakes/fake-haptics';
import { NodeSqliteStorage } from './node/node-sqlite-storage';

function createDefaultPlatform() {
  return {
    appVersion: '1.0.0',
    createUuid: (): string => randomUUID(),
    clock: new FakeClock(),
    deepLinks: new FakeDeepLinks(),
    haptics: new FakeHaptics(),
    lifecycle: new FakeAppLifecycle(),
    locale: new FakeDeviceLocale(),
    sqlite: new NodeSqliteStorage(),
  } satisfies Platform;
}

export type TestPlatform = ReturnType<typeof createDefaultPlatform>;

/** The default clock shows Thursday 2027-01-21 18:30 in New York, and the default locale is en-US. */
export function createTestPlatform(overrides: Partial<TestPlatform> = {}): TestPlatform {
  return { ...createDefaultPlatform(), ...overrides };
}
