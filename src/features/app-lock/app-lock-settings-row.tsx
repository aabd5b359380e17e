import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/features/shared/app-state';
import { useServiceMutation } from '@/features/shared/use-service-mutation';
import { WriteErrorNotice } from '@/features/shared/write-error-notice';
import { enableAppLock } from '@/services/app-lock/enable-app-lock';
import { saveSettings } from '@/services/settings/settings';
import { ToggleRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { SPACING } from '@/ui/tokens';

import { useAuthenticationPrompt } from './use-authentication-prompt';

export function AppLockSettingsRow(): ReactElement {
  const { t } = useLingui();
  const { appLockEnabled } = useSettings();
  const prompt = useAuthenticationPrompt();
  const {
    mutate,
    isPending,
    data: result,
    error,
  } = useServiceMutation(async (context, isEnabled: boolean) =>
    isEnabled ? enableAppLock(context, prompt) : saveSettings(context, { appLockEnabled: false }),
  );
  const hasNotice = error !== null || result === 'not-enrolled' || result === 'failed';

  return (
    <View style={hasNotice && styles.withNotice}>
      <ToggleRow
        control="switch"
        icon="lock-outline"
        title={t`App lock`}
        subtitle={t`Asks for your fingerprint, face or passcode. Widgets and reminders hide your entries.`}
        isChecked={appLockEnabled}
        disabled={isPending}
        onChange={(isEnabled) => mutate(isEnabled)}
      />
      {result === 'not-enrolled' && (
        <Notice
          title={t`Your phone has no screen lock`}
          description={t`Set one up in your phone's settings first.`}
        />
      )}
      {result === 'failed' && <Notice tone="error" title={t`Couldn't confirm it's you. Please try again.`} />}
      <WriteErrorNotice error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ withNotice: { paddingBottom: SPACING.lg } });
