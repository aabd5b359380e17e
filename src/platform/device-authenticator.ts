/** `not-enrolled` means that the device has no passcode, and so no biometrics either. */
export type AuthenticationResult = 'authenticated' | 'cancelled' | 'failed' | 'not-enrolled';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
}

export interface DeviceAuthenticator {
  /** Asks for biometrics, with the device passcode as the fallback. */
  authenticate(prompt: AuthenticationPrompt): Promise<AuthenticationResult>;
}
