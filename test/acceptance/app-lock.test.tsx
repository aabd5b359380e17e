import { act, screen, waitFor } from '@testing-library/react-native';

import type { AuthenticationResult } from '@/platform/device-authenticator';
import { loadSettings } from '@/services/settings/settings';
import { buildEntry, buildRecordType } from '@test/builders';
import { createTestPlatform } from '@test/create-test-platform';
import { FakeDeviceAuthenticator } from '@test/fakes/fake-device-authenticator';
import { enterText, press, renderApp } from '@test/render-app';

const LOCK_TITLE = 'Pattern Calendar is locked';
const walk = buildRecordType({ name: 'Walk' });
const data = { recordTypes: [walk], entries: [buildEntry(walk, '2027-01-05', { memo: 'Round the lake' })] };

function launchApp(appLockEnabled: boolean, result: AuthenticationResult = 'authenticated') {
  const platform = createTestPlatform({ authenticator: new FakeDeviceAuthenticator(result) });
  return renderApp({ ...data, settings: { appLockEnabled } }, platform);
}

async function leaveAndReturn({ lifecycle }) {
  await act(async () => lifecycle.setState('background'));
  await act(async () => lifecycle.setState('active'));
}

async function unlock({ authenticator }) {
  authenticator.result = 'authenticated';
  await press('Unlock');
}

async function toggleAppLock() {
  await press('Settings', 'tab');
  await press(/^App lock/, 'switch');
}

describe('the setting', () => {
  it('is off by default', async () => {
    const { platform } = await renderApp(data);

    await leaveAndReturn(platform);

    expect(platform.authenticator.promptCount).toBe(0);
    expect(platform.appSwitcher.isPreviewHidden).toBe(false);
  });

  it('turns on after one authentication and hides the app switcher preview', async () => {
    const { platform } = await launchApp(false);

    await toggleAppLock();

    await screen.findByRole('switch', { name: /^App lock/, checked: true });
    expect(platform.authenticator.promptCount).toBe(1);
    expect(platform.appSwitcher.isPreviewHidden).toBe(true);
  });

  it('shows the app switcher preview again when turned off', async () => {
    const { platform } = await launchApp(true);

    await toggleAppLock();

    await screen.findByRole('switch', { name: /^App lock/, checked: false });
    expect(platform.appSwitcher.isPreviewHidden).toBe(false);
  });

  it.each([
    ['not-enrolled', 'Your phone has no screen lock'],
    ['failed', "Couldn't confirm it's you. Please try again."],
  ] as const)('stays off when the result is %s', async (result, expectedText) => {
    const context = await launchApp(false, result);

    await toggleAppLock();

    await screen.findByText(expectedText);
    expect((await loadSettings(context)).appLockEnabled).toBe(false);
  });
});

describe('the lock screen', () => {
  it('is all that a screen reader finds after a cancelled prompt', async () => {
    await launchApp(true, 'cancelled');

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
    expect(screen.queryByText(/Walk/)).toBeNull();
  });

  it('opens the app after a second attempt', async () => {
    const { platform } = await launchApp(true, 'failed');
    await screen.findByText("Couldn't confirm it's you. Please try again.");

    await unlock(platform);

    expect(await screen.findByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  it('appears as soon as the app enters the background', async () => {
    const { platform } = await launchApp(true);
    await screen.findByRole('button', { name: 'Search' });

    await act(async () => platform.lifecycle.setState('background'));

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('turns the lock off once the device passcode is removed', async () => {
    const context = await launchApp(true, 'not-enrolled');

    await press('Turn off app lock');

    await screen.findByRole('button', { name: 'Search' });
    await waitFor(async () => expect((await loadSettings(context)).appLockEnabled).toBe(false));
  });

  it('opens the app without a device passcode even when the disk is full', async () => {
    const { platform } = await launchApp(true, 'not-enrolled');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    platform.sqlite.failWrites();

    await press('Turn off app lock');

    expect(await screen.findByRole('button', { name: 'Search' })).toBeOnTheScreen();
  });

  it('holds a deep link until the unlock', async () => {
    const { platform } = await launchApp(true, 'cancelled');

    await act(async () => platform.deepLinks.openUrl('patterncalendar://day/2027-01-05'));

    expect(screen.queryByText('Detailed', { includeHiddenElements: true })).toBeNull();
    await unlock(platform);
    expect(await screen.findByText(/Round the lake/)).toBeOnTheScreen();
  });
});

describe('with a draft in the editor', () => {
  async function openDraft() {
    const { platform } = await launchApp(true);
    await press(/^Thursday, January 21/);
    await press('Detailed');
    await enterText('Memo', 'Half a thought');
    platform.authenticator.result = 'cancelled';
    return platform;
  }

  it('hides the draft and an open dialog', async () => {
    const platform = await openDraft();
    await press('Cancel');
    await screen.findByText('Discard your changes?');

    await leaveAndReturn(platform);

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.queryByDisplayValue('Half a thought')).toBeNull();
  });

  it('keeps the draft and receives a photo that the camera returns while locked', async () => {
    const platform = await openDraft();
    const pickPhoto = platform.photoPicker.pickPhoto.bind(platform.photoPicker);
    platform.photoPicker.pickPhoto = (source, destinationUri) => {
      platform.lifecycle.setState('background');
      return pickPhoto(source, destinationUri).finally(() => platform.lifecycle.setState('active'));
    };
    await press('Camera');
    await screen.findByText(LOCK_TITLE);

    await unlock(platform);

    expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});
