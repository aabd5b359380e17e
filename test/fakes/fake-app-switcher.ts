import type { AppSwitcher } from '@/platform/app-switcher';

export class FakeAppSwitcher implements AppSwitcher {
  isPreviewHidden = false;

  async hidePreview(): Promise<void> {
    this.isPreviewHidden = true;
  }

  async showPreview(): Promise<void> {
    this.isPreviewHidden = false;
  }
}
