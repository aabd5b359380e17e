import type { AppLifecycle, LifecycleState } from '@/platform/app-lifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  systemSettingsOpenCount = 0;
  private state: LifecycleState = 'active';
  private readonly listeners = new Set<(state: LifecycleState) => void>();

  setState(state: LifecycleState): void {
    this.state = state;
    for (const listener of [...this.listeners]) listener(state);
  }

  getState(): LifecycleState {
    return this.state;
  }

  subscribe(listener: (state: LifecycleState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  async openSystemSettings(): Promise<void> {
    this.systemSettingsOpenCount += 1;
  }
}
