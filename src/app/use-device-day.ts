import { useCallback, useSyncExternalStore } from 'react';

import type { LocalDate } from '@/domain/dates/local-date';
import { MILLISECONDS_PER_MINUTE } from '@/domain/dates/local-time';
import type { Platform } from '@/platform/platform';
import { getToday } from '@/services/current-time';

/** Today's date and the time zone, checked at each full minute and on each return to the foreground. */
export function useDeviceDay({ clock, lifecycle }: Platform): { today: LocalDate; timeZone: string } {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const checkNow = (): void => {
        clearTimeout(timer);
        timer = setTimeout(
          checkNow,
          MILLISECONDS_PER_MINUTE - (clock.getEpochMilliseconds() % MILLISECONDS_PER_MINUTE),
        );
        onChange();
      };
      checkNow();
      const unsubscribe = lifecycle.subscribe(checkNow);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  return {
    today: useSyncExternalStore(subscribe, () => getToday(clock)),
    timeZone: useSyncExternalStore(subscribe, () => clock.getTimeZone()),
  };
}
