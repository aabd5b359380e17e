import { setImmediate as flushPromises } from 'node:timers/promises';

import { FakeAppLifecycle } from '@test/fakes/fake-app-lifecycle';
import { FakeClock } from '@test/fakes/fake-clock';
import { FakeDeviceAuthenticator } from '@test/fakes/fake-device-authenticator';

import { AppLock } from './app-lock';

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };

function startLock({ isLocked = false, lifecycleState = 'active' as 'active' | 'background' } = {}) {
  const { promise, resolve, reject } = Promise.withResolvers<never>();
  const platform = {
    authenticator: new FakeDeviceAuthenticator(promise),
    clock: new FakeClock(),
    lifecycle: new FakeAppLifecycle(),
  };
  platform.lifecycle.setState(lifecycleState);
  const lock = new AppLock(platform, isLocked);
  const stop = lock.start(() => PROMPT);
  const closePrompt = (result) => {
    if (result instanceof Error) reject(result);
    else resolve(result as never);
    return flushPromises();
  };
  return { ...platform, lock, stop, closePrompt };
}

it('prompts at launch', () => {
  const { authenticator } = startLock({ isLocked: true });

  expect(authenticator.promptCount).toBe(1);
});

it('does not prompt after a launch in the background', () => {
  const { lock } = startLock({ isLocked: true, lifecycleState: 'background' });

  expect(lock.getStatus()).toBe('prompt-pending');
});

it('unlocks after authentication', async () => {
  const { lock, closePrompt } = startLock({ isLocked: true });

  await closePrompt('authenticated');

  expect(lock.getStatus()).toBe('unlocked');
});

it('locks when the app enters the background', () => {
  const { lock, lifecycle } = startLock();

  lifecycle.setState('background');

  expect(lock.getStatus()).toBe('prompt-pending');
});

it('stays unlocked through an inactive state', () => {
  const { lock, lifecycle, clock } = startLock();

  lifecycle.setState('inactive');
  clock.advance(60_000);
  lifecycle.setState('active');

  expect(lock.getStatus()).toBe('unlocked');
});

it('does not prompt again when the passcode screen is cancelled', async () => {
  const { authenticator, lifecycle, closePrompt } = startLock({ isLocked: true });

  lifecycle.setState('background');
  await closePrompt('cancelled');
  lifecycle.setState('active');

  expect(authenticator.promptCount).toBe(1);
});

it('stays unlocked when the app resumes from the passcode screen', async () => {
  const { lock, lifecycle, closePrompt } = startLock({ isLocked: true });

  lifecycle.setState('background');
  await closePrompt('authenticated');
  lifecycle.setState('active');

  expect(lock.getStatus()).toBe('unlocked');
});

it('prompts again when the user left the app while authentication succeeded', async () => {
  const { lock, lifecycle, clock, closePrompt } = startLock({ isLocked: true });

  lifecycle.setState('background');
  await closePrompt('authenticated');
  clock.advance(60_000);
  lifecycle.setState('active');

  expect(lock.getStatus()).toBe('authenticating');
});

it('opens one prompt at a time', () => {
  const { lock, authenticator } = startLock({ isLocked: true });

  void lock.authenticate(PROMPT);

  expect(authenticator.promptCount).toBe(1);
});

it('stays locked when the authenticator rejects', async () => {
  const { lock, closePrompt } = startLock({ isLocked: true });

  await closePrompt(new Error('MissingActivity'));

  expect(lock.getStatus()).toBe('failed');
});

it('ignores the lifecycle once stopped', () => {
  const { lock, lifecycle, stop } = startLock();

  stop();
  lifecycle.setState('background');

  expect(lock.getStatus()).toBe('unlocked');
});
