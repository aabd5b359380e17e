import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

import type { DeviceAuthenticator } from '@/platform/device-authenticator';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'app_cancel',
];

export const expoDeviceAuthenticator: DeviceAuthenticator = {
  async authenticate({ message, cancelLabel }) {
    // The error codes cannot decide this: `not_enrolled` and `not_available` also describe biometrics alone.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'not-enrolled';

    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      requireConfirmation: false,
    });
    if (result.success) return 'authenticated';
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
