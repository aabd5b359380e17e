import type { AuthenticationPrompt, AuthenticationResult } from '@/platform/device-authenticator';
import type { ServiceContext } from '@/services/service-context';
import { saveSettings } from '@/services/settings/settings';

/** Turns the lock on only after one successful authentication, which proves that the user can get back in. */
export async function enableAppLock(
  context: ServiceContext,
  prompt: AuthenticationPrompt,
): Promise<AuthenticationResult> {
  const result = await context.platform.authenticator.authenticate(prompt).catch(() => 'failed' as const);
  if (result === 'authenticated') await saveSettings(context, { appLockEnabled: true });
  return result;
}
