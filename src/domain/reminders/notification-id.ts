import type { LocalTime } from '@/domain/dates/local-time';

/**
 * What a notification id encodes. A response needs no other payload, which matters because Android's
 * background task receives the payload in a different format than a listener does.
 */
export interface NotificationKey {
  reminderId: string;
  time: LocalTime;
}

/** 32-bit FNV-1a over UTF-16 code units. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0).toString(16);
}

/** The id changes whenever `definition` does, so two notifications are equal when their ids are. */
export function createNotificationId({ reminderId, time }: NotificationKey, definition: object): string {
  return `${time}_${hashText(JSON.stringify(definition))}_${reminderId}`;
}

export function parseNotificationId(notificationId: string): NotificationKey | null {
  const [, time, reminderId] = /^(\d\d:\d\d)_[\da-f]+_(.+)$/.exec(notificationId) ?? [];
  return time && reminderId ? { reminderId, time } : null;
}
