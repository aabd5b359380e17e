import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { LocalDate } from '@/domain/dates/local-date';
import { type LocalDateTime, splitDateTime } from '@/domain/dates/local-time';
import type { ReminderRepeat, ReminderState } from '@/domain/reminders/reminder';
import type { Formatters } from '@/i18n/formatters';
import type { IconName } from '@/ui/icon';

export const REPEAT_LABELS: Record<ReminderRepeat, MessageDescriptor> = {
  none: msg({ message: 'Once', context: 'reminder repeat' }),
  daily: msg({ message: 'Daily', context: 'reminder repeat' }),
  weekly: msg({ message: 'Weekly', context: 'reminder repeat' }),
};

export const STATE_LABELS: Record<ReminderState, MessageDescriptor> = {
  scheduled: msg({ message: 'Scheduled', context: 'reminder state' }),
  fired: msg({ message: 'Sent', context: 'reminder state' }),
  cancelled: msg({ message: 'Cancelled', context: 'reminder state' }),
  failed: msg({ message: 'Failed', context: 'reminder state' }),
};

export const STATE_ICONS: Record<ReminderState, IconName> = {
  scheduled: 'bell-ring-outline',
  fired: 'bell-check-outline',
  cancelled: 'bell-off-outline',
  failed: 'alert-circle-outline',
};

/** "Fri, Jan 22 · 9:00 AM" */
export function formatOccurrence(occurrence: LocalDateTime, today: LocalDate, format: Formatters): string {
  const { date, time } = splitDateTime(occurrence);
  return `${format.nearbyDate(date, today)} · ${format.time(time)}`;
}
