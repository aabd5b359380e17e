import { listEntriesInRange } from '@/database/entry-repository';
import { listRecordTypes } from '@/database/record-type-repository';
import { getSettings } from '@/database/settings-repository';
import type { MonthLayout } from '@/domain/calendar/month-layout';
import type { LocalDate, WeekStart } from '@/domain/dates/local-date';
import { getYearMonth } from '@/domain/dates/year-month';
import type { RecordType } from '@/domain/record-types/record-type';
import type { ThemePreference } from '@/domain/settings/settings';
import { type DaySummaryItem, summarizeDay } from '@/domain/widgets/summarize-day';
import { loadMonth } from '@/services/calendar/load-calendar';
import { getToday } from '@/services/current-time';
import type { ServiceContext } from '@/services/service-context';

import { hasWidgetChip } from './log-from-widget';

export interface WidgetContent {
  state: 'ready' | 'no-types' | 'locked';
  today: LocalDate;
  weekStart: WeekStart;
  theme: ThemePreference;
  month: MonthLayout;
  todayItems: DaySummaryItem[];
  chipTypes: RecordType[];
}

/** While app lock is on, the result holds dates and holidays only, so no view can show more. */
export async function loadWidgetContent(
  context: ServiceContext,
  deviceWeekStart: WeekStart,
): Promise<WidgetContent> {
  const { database, platform } = context;
  const settings = await getSettings(database);
  const today = getToday(platform.clock);
  const weekStart = settings.weekStart ?? deviceWeekStart;
  const commonContent = { today, weekStart, theme: settings.theme };
  const monthQuery = { yearMonth: getYearMonth(today), weekStart };

  if (settings.appLockEnabled) {
    const month = await loadMonth(context, { ...monthQuery, typeIds: [] });
    return { ...commonContent, state: 'locked', month, todayItems: [], chipTypes: [] };
  }

  const recordTypes = await listRecordTypes(database);
  const todayEntries = await listEntriesInRange(database, { startDate: today, endDate: today });
  return {
    ...commonContent,
    state: recordTypes.length === 0 ? 'no-types' : 'ready',
    month: await loadMonth(context, monthQuery),
    todayItems: summarizeDay(todayEntries, recordTypes),
    chipTypes: recordTypes.filter(hasWidgetChip),
  };
}
