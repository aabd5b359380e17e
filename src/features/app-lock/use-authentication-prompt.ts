import { useLingui } from '@lingui/react/macro';

import type { AuthenticationPrompt } from '@/platform/device-authenticator';

export function useAuthenticationPrompt(): AuthenticationPrompt {
  const { t } = useLingui();
  return { message: t`Unlock Pattern Calendar`, cancelLabel: t`Cancel` };
}
