import type { TestContext } from '@test/create-test-context';
import { createTestPlatform } from '@test/create-test-platform';
import { press, renderApp } from '@test/render-app';

import { type SampleData, writePhotos } from './sample-data';

export async function openSettings(data: SampleData): Promise<TestContext> {
  const platform = createTestPlatform();
  // Setting the first reminder asked for the permission.
  if (data.reminders) platform.notifications.permission = 'granted';
  await writePhotos(platform, data);
  const context = await renderApp(data, platform);
  await press('Settings', 'tab');
  return context;
}

/** From a screen that has the "Restore backup" button. */
export async function chooseBackupFile(
  { platform }: TestContext,
  content: Uint8Array | string,
): Promise<void> {
  platform.documentPicker.setNextDocument('backup.zip', content);
  await press('Restore backup');
  await press('Choose file');
}

/** Makes each call of the method wait until the returned function is called. */
export function pauseMethod<Target extends object>(target: Target, name: keyof Target): () => void {
  const method = target[name] as (...parameters: unknown[]) => Promise<unknown>;
  const { promise, resolve } = Promise.withResolvers<void>();
  Reflect.set(target, name, (...parameters: unknown[]) =>
    promise.then(() => method.apply(target, parameters)),
  );
  return resolve;
}
