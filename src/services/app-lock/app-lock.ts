import type { AppLifecycle, LifecycleState } from '@/platform/app-lifecycle';
import type { Clock } from '@/platform/clock';
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  DeviceAuthenticator,
} from '@/platform/device-authenticator';

// Android's passcode screen is a separate activity, and reports success just before the app resumes.
const RESUME_TIMEOUT_MILLISECONDS = 3000;

export type LockStatus =
  | 'unlocked'
  /** Locked, and the prompt opens as soon as the app is active. */
  | 'prompt-pending'
  | 'authenticating'
  /** Locked, with the result of the latest prompt. Only the user opens the next one. */
  | Exclude<AuthenticationResult, 'authenticated'>;

interface LockPlatform {
  authenticator: DeviceAuthenticator;
  clock: Clock;
  lifecycle: AppLifecycle;
}

/** The state machine of the app lock. It locks whenever the app enters the background. */
export class AppLock {
  private status: LockStatus;
  private unlockedAt = 0;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly platform: LockPlatform,
    isLocked: boolean,
  ) {
    this.status = isLocked ? 'prompt-pending' : 'unlocked';
  }

  readonly getStatus = (): LockStatus => this.status;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Follows the app's lifecycle until the returned function is called. */
  start(getPrompt: () => AuthenticationPrompt): () => void {
    const { clock, lifecycle } = this.platform;
    let isInBackground = false;

    // 'inactive' is ignored: iOS reports it for the biometric prompt itself, and for Control Center.
    const handleLifecycleState = (state: LifecycleState): void => {
      if (state === 'background') {
        isInBackground = true;
        if (this.status !== 'authenticating') this.setStatus('prompt-pending');
      } else if (state === 'active') {
        const isUnlockStale =
          isInBackground &&
          this.status === 'unlocked' &&
          clock.getEpochMilliseconds() - this.unlockedAt > RESUME_TIMEOUT_MILLISECONDS;
        isInBackground = false;
        if (this.status === 'prompt-pending' || isUnlockStale) void this.authenticate(getPrompt());
      }
    };

    handleLifecycleState(lifecycle.getState());
    return lifecycle.subscribe(handleLifecycleState);
  }

  async authenticate(prompt: AuthenticationPrompt): Promise<void> {
    if (this.status === 'authenticating') return;
    this.setStatus('authenticating');
    const result = await this.platform.authenticator.authenticate(prompt).catch(() => 'failed' as const);
    if (result === 'authenticated') this.unlock();
    else this.setStatus(result);
  }

  unlock(): void {
    this.unlockedAt = this.platform.clock.getEpochMilliseconds();
    this.setStatus('unlocked');
  }

  private setStatus(status: LockStatus): void {
    this.status = status;
    for (const listener of this.listeners) listener();
  }
}
