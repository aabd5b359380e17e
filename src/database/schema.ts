import type { Kysely } from 'kysely';

import type { CalendarSource, ImportedEvent } from '@/domain/calendar-import/imported-event';
import type { Timestamp } from '@/domain/dates/local-time';
import type { Entry } from '@/domain/entries/entry';
import type { Goal } from '@/domain/goals/goal';
import type { Holiday } from '@/domain/holidays/holiday';
import type { RecordType } from '@/domain/record-types/record-type';
import type { Reminder } from '@/domain/reminders/reminder';
import type { Settings } from '@/domain/settings/settings';

/** SQLite stores a boolean as 0 or 1. */
type WithIntegerBooleans<Entity> = {
  [Key in keyof Entity]: Entity[Key] extends boolean ? number : Entity[Key];
};

export interface Schema {
  settings: WithIntegerBooleans<Settings> & { id: 1 };
  recordTypes: RecordType & { nameKey: string };
  goals: Omit<Goal, 'target'> & { targetThousandths: number };
  entries: Omit<Entry, 'value'> & { valueThousandths: number | null; memoSearchKey: string };
  reminders: Reminder;
  handledNotificationActions: { actionKey: string; handledAt: Timestamp };
  calendarSources: CalendarSource;
  importedEvents: WithIntegerBooleans<ImportedEvent>;
  holidays: Holiday;
}

/** The open database, or a transaction on it. */
export type Database = Kysely<Schema>;
