import type { Haptics } from '@/platform/haptics';

export class FakeHaptics implements Haptics {
  confirmationCount = 0;

  playConfirmation(): void {
    this.confirmationCount += 1;
  }
}
