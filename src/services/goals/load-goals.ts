import { findLatestEntry } from '@/database/entry-repository';
import { listDailyTotals, listGoals } from '@/database/goal-repository';
import { addDays, type DateRange, type LocalDate, type WeekStart } from '@/domain/dates/local-date';
import type { Goal } from '@/domain/goals/goal';
import {
  calculateGoalProgress,
  type DailyTotal,
  getGoalRange,
  type GoalProgress,
  listPastGoalRanges,
} from '@/domain/goals/goal-progress';
import { getToday } from '@/services/current-time';
import type { ServiceContext } from '@/services/service-context';

export interface GoalHistory {
  current: GoalProgress;
  /** Up to 12 finished intervals, oldest first. Those before the type's first entry are left out. */
  past: GoalProgress[];
}

/** Entries dated after today never count toward a goal. */
function loadDailyTotals(
  context: ServiceContext,
  goals: readonly Goal[],
  range: DateRange,
): Promise<DailyTotal[]> {
  const today = getToday(context.platform.clock);
  const typeIds = goals.map((goal) => goal.typeId);
  const endDate = range.endDate < today ? range.endDate : today;
  return listDailyTotals(context.database, typeIds, { startDate: range.startDate, endDate });
}

export async function loadGoal(context: ServiceContext, typeId: string): Promise<Goal | null> {
  return (await listGoals(context.database)).find((goal) => goal.typeId === typeId) ?? null;
}

/** Each goal's progress in the day, week or month that holds `date`. */
export async function loadGoalProgress(
  context: ServiceContext,
  date: LocalDate,
  weekStart: WeekStart,
): Promise<GoalProgress[]> {
  const goals = await listGoals(context.database);
  if (goals.length === 0) return [];

  const week = getGoalRange('week', date, weekStart);
  const month = getGoalRange('month', date, weekStart);
  const dailyTotals = await loadDailyTotals(context, goals, {
    startDate: week.startDate < month.startDate ? week.startDate : month.startDate,
    endDate: week.endDate > month.endDate ? week.endDate : month.endDate,
  });
  return goals.map((goal) =>
    calculateGoalProgress(goal, getGoalRange(goal.interval, date, weekStart), dailyTotals),
  );
}

/** Null when the type has no goal. */
export async function loadGoalHistory(
  context: ServiceContext,
  typeId: string,
  weekStart: WeekStart,
): Promise<GoalHistory | null> {
  const goal = await loadGoal(context, typeId);
  if (!goal) return null;

  const today = getToday(context.platform.clock);
  const currentRange = getGoalRange(goal.interval, today, weekStart);
  const pastRanges = listPastGoalRanges(goal.interval, today, weekStart);
  const { startDate } = pastRanges[0] ?? currentRange;
  const dailyTotals = await loadDailyTotals(context, [goal], { startDate, endDate: today });
  const earlierEntry = await findLatestEntry(context.database, typeId, addDays(startDate, -1));

  // An at-most goal would otherwise count as met in every interval before tracking began.
  const trackedRanges = pastRanges.filter(
    (range) => earlierEntry !== null || dailyTotals.some((total) => total.date <= range.endDate),
  );
  return {
    current: calculateGoalProgress(goal, currentRange, dailyTotals),
    past: trackedRanges.map((range) => calculateGoalProgress(goal, range, dailyTotals)),
  };
}
