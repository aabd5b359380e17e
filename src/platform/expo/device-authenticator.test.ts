import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { expoDeviceAuthenticator } from './device-authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };

beforeEach(() => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

it('authenticates on a device with a passcode and no biometrics', async () => {
  expect(await expoDeviceAuthenticator.authenticate(PROMPT)).toBe('authenticated');
});

it('passes the translated prompt and keeps the passcode fallback', async () => {
  await expoDeviceAuthenticator.authenticate(PROMPT);

  expect(authenticateAsync).toHaveBeenLastCalledWith({
    promptMessage: 'Unlock',
    cancelLabel: 'Cancel',
    requireConfirmation: false,
  });
});

it('reports a device without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await expoDeviceAuthenticator.authenticate(PROMPT)).toBe('not-enrolled');
});

it.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['lockout', 'failed'],
  ['not_enrolled', 'failed'],
  ['not_available', 'failed'],
] as const)('maps the error %s on a device with a passcode to %s', async (error, expectedResult) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await expoDeviceAuthenticator.authenticate(PROMPT)).toBe(expectedResult);
});
