import type { DeepLinks } from '@/platform/deep-links';

export class FakeDeepLinks implements DeepLinks {
  private readonly listeners = new Set<(url: string) => void>();

  constructor(public initialUrl: string | null = null) {}

  setInitialUrl(url: string): void {
    this.initialUrl = url;
  }

  openUrl(url: string): void {
    for (const listener of this.listeners) listener(url);
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  subscribe(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
