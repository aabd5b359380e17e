import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import { useServiceContext } from '@/features/shared/app-state';
import { openNotificationSettings } from '@/services/reminders/permissions';
import { runInBackground } from '@/services/run-in-background';
import { Notice } from '@/ui/notice';

import { useNotificationPermissions } from './use-notification-permissions';

/** Renders nothing while notifications are allowed. `title` replaces the default one. */
export function NotificationPermissionBanner({ title }: { title?: string }): ReactElement | null {
  const { t } = useLingui();
  const context = useServiceContext();
  if (useNotificationPermissions()?.canNotify !== false) return null;
  return (
    <Notice
      tone="error"
      icon="bell-off-outline"
      title={title ?? t`Notifications are off`}
      description={t`Allow notifications to get your reminders.`}
      action={{
        label: t`Open settings`,
        onPress: () => runInBackground('open notification settings', () => openNotificationSettings(context)),
      }}
    />
  );
}
