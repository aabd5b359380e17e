import { useEffect } from 'react';

import { useServiceContext } from '@/features/shared/app-state';
import { useServiceQuery } from '@/features/shared/use-service-query';
import { loadNotificationPermissions, type NotificationPermissions } from '@/services/reminders/permissions';

/** Undefined while loading. It reloads on each return to the foreground, such as from the system settings. */
export function useNotificationPermissions(): NotificationPermissions | undefined {
  const { lifecycle } = useServiceContext().platform;
  // A permission changes with no write, so a result is not shared with a later screen.
  const { data, refetch } = useServiceQuery(['notificationPermissions'], loadNotificationPermissions, {
    isExclusive: true,
  });
  useEffect(() => lifecycle.subscribe((state) => state === 'active' && void refetch()), [lifecycle, refetch]);
  return data;
}
