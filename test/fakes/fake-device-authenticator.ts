import type { AuthenticationResult, DeviceAuthenticator } from '@/platform/device-authenticator';

export class FakeDeviceAuthenticator implements DeviceAuthenticator {
  promptCount = 0;

  /** A promise as `result` keeps the prompt open until it settles. */
  constructor(public result: AuthenticationResult | Promise<AuthenticationResult> = 'authenticated') {}

  async authenticate(): Promise<AuthenticationResult> {
    this.promptCount += 1;
    return this.result;
  }
}
