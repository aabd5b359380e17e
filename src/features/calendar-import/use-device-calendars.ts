import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { DeviceCalendar } from '@/domain/calendar-import/device-calendar';
import { useServiceContext } from '@/features/shared/app-state';

export type DeviceCalendars = DeviceCalendar[] | 'permission-denied';

/** Asks for permission once, and checks it again whenever the user returns from another app. */
export function useDeviceCalendars(): UseQueryResult<DeviceCalendars> {
  const { calendars, lifecycle } = useServiceContext().platform;
  const hasRequestedPermission = useRef(false);

  const query = useQuery({
    queryKey: ['deviceCalendars'],
    queryFn: async (): Promise<DeviceCalendars> => {
      // Closing the system prompt also brings the app to the foreground, so a second request would loop.
      const permission = hasRequestedPermission.current
        ? calendars.hasPermission()
        : calendars.requestPermission();
      hasRequestedPermission.current = true;
      return (await permission) ? calendars.listCalendars() : 'permission-denied';
    },
    // The device's calendars change without a write, so the result does not outlive the screen.
    gcTime: 0,
  });

  const { refetch } = query;
  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state === 'active') void refetch();
      }),
    [lifecycle, refetch],
  );
  return query;
}
