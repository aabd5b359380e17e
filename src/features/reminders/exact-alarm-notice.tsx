import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useServiceContext } from '@/features/shared/app-state';
import { runInBackground } from '@/services/run-in-background';
import { Notice } from '@/ui/notice';

import { useNotificationPermissions } from './use-notification-permissions';

/** Renders nothing unless Android withholds exact alarms. */
export function ExactAlarmNotice(): ReactElement | null {
  const { t } = useLingui();
  const { notifications } = useServiceContext().platform;
  if (useNotificationPermissions()?.canUseExactAlarms !== false) return null;
  return (
    <Notice
      icon="alarm"
      title={t`Reminders may arrive late`}
      description={t`Allow alarms and reminders to get them on time.`}
      action={{
        label: t({ message: 'Allow', comment: 'Button that grants a permission' }),
        onPress: () =>
          runInBackground('request exact alarms', () => notifications.requestExactAlarmPermission()),
      }}
    />
  );
}
