import { useLingui } from '@lingui/react/macro';

import { splitDateTime, type Timestamp, toLocalDateTime } from '@/domain/dates/local-time';
import { useFormat } from '@/i18n/localization-context';
import type { Clock } from '@/platform/clock';

/** Formats an instant as "Jan 21, 2027 at 6:30 PM" in the current time zone. */
export function useFormatBackupTime(clock: Clock): (timestamp: Timestamp) => string {
  const { t } = useLingui();
  const format = useFormat();
  return (timestamp) => {
    const localParts = splitDateTime(toLocalDateTime(Date.parse(timestamp), clock.getTimeZone()));
    const date = format.date(localParts.date, 'medium');
    const time = format.time(localParts.time);
    return t`${date} at ${time}`;
  };
}
