import { findLatestEntryWithoutReminder } from '@/database/cycle-queries';
import { listCurrentReminderDetails } from '@/database/reminder-repository';
import { getCycleReminderTime, isDueSoon } from '@/domain/analysis/cycle';
import { calculatePredictionRange } from '@/domain/analysis/prediction-range';
import { countDaysBetween, type DateRange, type LocalDate } from '@/domain/dates/local-date';
import { groupReminders, type ReminderListItem } from '@/domain/reminders/group-reminders';
import { getLocalNow, getToday } from '@/services/current-time';
import { attachReminder } from '@/services/reminders/attach-reminder';
import { getZonedNow } from '@/services/reminders/zoned-now';
import type { ServiceContext } from '@/services/service-context';

import { loadCycles } from './load-expected-dates';

export interface ComingUpItem {
  typeId: string;
  cycleDays: number;
  expectedDate: LocalDate;
  range: DateRange;
  /** The type's soonest upcoming reminder. */
  nextReminder: ReminderListItem | null;
  /** The entry that a new reminder would be attached to. Null when every entry has one. */
  availableEntryId: string | null;
}

/** The regular cycles that are due soon or overdue, earliest first. */
export async function loadComingUp(context: ServiceContext): Promise<ComingUpItem[]> {
  const { database, platform } = context;
  const today = getToday(platform.clock);
  const cycles = (await loadCycles(context)).filter((cycle) => isDueSoon(cycle, today));
  if (cycles.length === 0) return [];

  const reminders = await listCurrentReminderDetails(database, getLocalNow(platform.clock));
  const { upcoming } = groupReminders(reminders, getZonedNow(platform.clock));
  const items = await Promise.all(
    cycles.map(async ({ typeId, cycleDays, expectedDate, recent }) => ({
      typeId,
      cycleDays,
      expectedDate,
      range: calculatePredictionRange(recent, expectedDate),
      nextReminder: upcoming.find(({ reminder }) => reminder.typeId === typeId) ?? null,
      availableEntryId: (await findLatestEntryWithoutReminder(database, typeId, today))?.id ?? null,
    })),
  );
  return items.sort((first, second) => countDaysBetween(second.expectedDate, first.expectedDate));
}

/** Attaches a one-time reminder to an existing entry. It rejects rather than replace a reminder. */
export async function addCycleReminder(
  context: ServiceContext,
  { entryId, expectedDate }: { entryId: string; expectedDate: LocalDate },
): Promise<void> {
  const fireAt = getCycleReminderTime(expectedDate, getLocalNow(context.platform.clock));
  await attachReminder(context, entryId, { fireAt, repeat: 'none' });
}
